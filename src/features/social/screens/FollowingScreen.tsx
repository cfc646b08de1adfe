import type { ReactElement } from 'react';

import { FollowButton } from '../components/FollowButton';
import { FollowListLayout } from '../components/FollowListLayout';
import { ReaderMenu } from '../components/ReaderMenu';
import { openSuggestedReaders } from '../navigation';

const EMPTY_CONTENT = {
  title: 'You don’t follow anyone yet.',
  message: 'Follow readers to see what they start and finish.',
  action: { label: 'Find readers', onPress: openSuggestedReaders },
};

export function FollowingScreen(): ReactElement {
  return (
    <FollowListLayout
      title="Following"
      listName="following"
      emptyContent={EMPTY_CONTENT}
      renderActions={(profile) => (
        <>
          <FollowButton profile={profile} size="small" />
          <ReaderMenu profile={profile} isInRow />
        </>
      )}
    />
  );
}
