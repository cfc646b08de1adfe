import type { ReactElement } from 'react';

import { FollowListLayout } from '../components/FollowListLayout';
import { openSuggestedReaders } from '../navigation';

const EMPTY_CONTENT = {
  title: 'You don’t follow anyone yet.',
  message: 'Follow readers to see what they start and finish.',
  action: { label: 'Find readers', onPress: openSuggestedReaders },
};

export function FollowingScreen(): ReactElement {
  return <FollowListLayout title="Following" direction="following" emptyContent={EMPTY_CONTENT} />;
}
