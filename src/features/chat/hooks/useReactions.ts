import type { Message, ReactionType } from '@inkgrove/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '@/components/showErrorToast';
import { useSession } from '@/lib/session/useSession';

import { getReactionStore, syncOwnReactions, toggleReaction } from '../stores/reactionStore';

interface Reactions {
  ownType: ReactionType | undefined;
  toggleType: (type: ReactionType) => void;
}

export function useReactions(message: Message): Reactions {
  const session = useSession();
  return {
    ownType: useStore(
      getReactionStore(session, message.roomId),
      (state) => state.value[message.id],
    ),
    toggleType: (type) => void toggleReaction(session, message, type).catch(showErrorToast),
  };
}

/** Keeps the user's reactions to `messages`, newest first, current. Reads nothing while none has a reaction. */
export function useOwnReactionSync(roomId: string, messages: Message[]): void {
  const session = useSession();
  const ownTypes = useStore(getReactionStore(session, roomId), (state) => state.value);
  // A reaction is never older than its message.
  const startTime = messages.findLast(
    ({ id, reactionCounts }) =>
      id in ownTypes || Object.values(reactionCounts).some((count) => count > 0),
  )?.sentAt;
  useEffect(
    () => (startTime === undefined ? undefined : syncOwnReactions(session, roomId, startTime)),
    [session, roomId, startTime],
  );
}
