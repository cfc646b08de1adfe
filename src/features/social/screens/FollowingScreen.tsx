import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { FollowList } from '../components/FollowList';
import { openSuggestedReaders } from '../navigation';

export function FollowingScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Following" />}>
      <FollowList
        direction="following"
        emptyContent={{
          title: 'You don’t follow anyone yet.',
          message: 'Follow readers to see what they start and finish.',
          action: { label: 'Find readers', onPress: openSuggestedReaders },
        }}
      />
    </Screen>
  );
}
