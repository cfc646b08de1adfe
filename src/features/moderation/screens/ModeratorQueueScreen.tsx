import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { ModerationLists } from '../components/ModerationLists';

export function ModeratorQueueScreen(): ReactElement {
  const { role } = useCurrentUser();

  return (
    <Screen header={<StackHeader title="Moderator queue" />}>
      {role === 'moderator' ? (
        <ModerationLists />
      ) : (
        <NotFoundState
          title="For moderators only"
          message="To flag something, choose Report on the message, reader, meetup or book."
        />
      )}
    </Screen>
  );
}
