import type { ReactElement } from 'react';

import { FollowListLayout } from '../components/FollowListLayout';
import { useShareList } from '../hooks/useShareList';

export function FollowersScreen(): ReactElement {
  const shareList = useShareList();
  const emptyContent = {
    title: 'No followers yet.',
    message: 'Send your list to a friend, or talk in a room so that readers can find you.',
    action: { label: 'Share my list', onPress: shareList },
  };
  return <FollowListLayout title="Followers" direction="followers" emptyContent={emptyContent} />;
}
