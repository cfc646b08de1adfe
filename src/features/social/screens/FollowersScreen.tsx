import type { ReactElement } from 'react';

import { FollowButton } from '../components/FollowButton';
import { FollowListLayout } from '../components/FollowListLayout';
import { FollowRequestsRow } from '../components/FollowRequestsRow';
import { ReaderMenu } from '../components/ReaderMenu';
import { useShareList } from '../hooks/useShareList';

export function FollowersScreen(): ReactElement {
  const shareList = useShareList();
  const emptyContent = {
    title: 'No followers yet.',
    message: 'Send your list to a friend, or talk in a room so that readers can find you.',
    action: { label: 'Share my list', onPress: shareList },
  };
  return (
    <FollowListLayout
      title="Followers"
      listName="followers"
      emptyContent={emptyContent}
      header={<FollowRequestsRow />}
      renderActions={(profile) => (
        <>
          <FollowButton profile={profile} size="small" />
          <ReaderMenu profile={profile} isFollower isInRow />
        </>
      )}
    />
  );
}
