import type { Message, ReactionType } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { showErrorToast } from '@/components/showErrorToast';
import { useSession } from '@/lib/session/useSession';

import { getReactionStore, toggleReaction } from '../stores/reactionStore';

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
