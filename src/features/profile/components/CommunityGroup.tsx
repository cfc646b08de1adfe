import type { User } from '@inkgrove/domain';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { getDetailPath } from '@/lib/detailPaths';

import { RouteRow } from './RouteRow';

export function CommunityGroup({ user }: { user: User }): ReactElement {
  return (
    <ListGroup title="Community" className="mt-2">
      {user.role === 'moderator' && (
        <RouteRow icon={ShieldCheck} title="Moderator queue" path="/moderation" />
      )}
      <RouteRow
        icon={CircleUserRound}
        title="Public profile"
        path={getDetailPath('reader', user.id)}
      />
      <RouteRow icon={Users} title="Followers" path="/followers" />
      <RouteRow icon={UserRoundCheck} title="Following" path="/following" />
    </ListGroup>
  );
}
