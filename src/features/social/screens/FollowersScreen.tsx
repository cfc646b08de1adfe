import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { FollowList } from '../components/FollowList';
import { useShareList } from '../hooks/useShareList';

export function FollowersScreen(): ReactElement {
  const shareList = useShareList();

  return (
    <Screen header={<StackHeader title="Followers" />}>
      <FollowList
        direction="followers"
        emptyContent={{
          title: 'No followers yet.',
          message: 'Send your list to a friend, or talk in a room so that readers can find you.',
          action: { label: 'Share my list', onPress: shareList },
        }}
      />
    </Screen>
  );
}
