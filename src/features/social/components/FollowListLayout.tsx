import type { PublicProfile } from '@inkgrove/domain';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';

import { fetchFollowProfiles, type FollowListName } from '../api/follows';
import { FOLLOWS_QUERY_KEY } from '../hooks/useFollowerMutation';
import { useProfilePages } from '../hooks/useProfilePages';
import { FollowOfflineNotice } from './FollowOfflineNotice';
import { ReaderList } from './ReaderList';

type EmptyContent = ComponentProps<typeof EmptyState>;

interface FollowListLayoutProps {
  title: string;
  listName: FollowListName;
  emptyContent: EmptyContent;
  renderActions: (profile: PublicProfile) => ReactElement;
  header?: ReactElement;
  offlineMessage?: string;
}

const ANONYMOUS_CONTENT: EmptyContent = {
  title: 'You’re reading anonymously.',
  message: 'Link an account to follow readers and be followed.',
  action: { label: 'Link account', onPress: () => router.navigate('/link-account') },
};

export function FollowListLayout({
  title,
  listName,
  emptyContent,
  renderActions,
  header,
  offlineMessage,
}: FollowListLayoutProps): ReactElement {
  const { isAnonymous } = useCurrentUser();
  const query = useProfilePages([...FOLLOWS_QUERY_KEY, listName], (session, cursor) =>
    fetchFollowProfiles(session, listName, cursor),
  );
  useInvalidateOnFocus(FOLLOWS_QUERY_KEY);

  return (
    <Screen header={<StackHeader title={title} />}>
      <FollowOfflineNotice message={offlineMessage} />
      <ReaderList
        query={query}
        header={header}
        renderActions={renderActions}
        emptyState={
          <EmptyState icon={Users} {...(isAnonymous ? ANONYMOUS_CONTENT : emptyContent)} />
        }
      />
    </Screen>
  );
}
