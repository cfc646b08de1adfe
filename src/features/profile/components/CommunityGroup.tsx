import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { FollowRequestsRow } from '@/features/social/components/FollowRequestsRow';
import { getDetailPath } from '@/lib/detailPaths';

import { RouteRow } from './RouteRow';

export function CommunityGroup({ userId }: { userId: string }): ReactElement {
  return (
    <ListGroup title="Community" className="mt-2">
      <RouteRow
        icon={CircleUserRound}
        title="Public profile"
        path={getDetailPath('reader', userId)}
      />
      <FollowRequestsRow />
      <RouteRow icon={Users} title="Followers" path="/followers" />
      <RouteRow icon={UserRoundCheck} title="Following" path="/following" />
    </ListGroup>
  );
}
