import type { PublicProfile } from '@inkgrove/domain';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useUnblockUser } from '@/features/blocking/hooks/useUnblockUser';

import type { ListRestriction } from '../hooks/useSharedList';

interface ListRestrictionNoticeProps {
  owner: PublicProfile;
  restriction: ListRestriction;
}

export function ListRestrictionNotice({
  owner: { id, handle },
  restriction,
}: ListRestrictionNoticeProps): ReactElement {
  const unblockUser = useUnblockUser();

  switch (restriction) {
    case 'private':
      return (
        <EmptyState
          icon={Lock}
          tone="info"
          title="This list is private."
          message={`${handle} isn’t sharing their books.`}
        />
      );
    case 'followers':
      return (
        <EmptyState
          icon={Users}
          title="For followers only."
          message={`Follow ${handle} to see their books.`}
        />
      );
    case 'requested':
      return (
        <EmptyState
          icon={Clock}
          title="Request sent."
          message={`You’ll see their books once ${handle} accepts.`}
        />
      );
    case 'blocked':
      return (
        <EmptyState
          icon={Ban}
          tone="danger"
          title="You blocked this reader."
          message="Their list, messages and meetups are hidden from you."
          secondaryAction={{ label: 'Unblock', onPress: () => unblockUser({ userId: id, handle }) }}
        />
      );
  }
}
