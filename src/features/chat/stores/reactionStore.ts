import { type ReactionType, reactionTypeSchema } from '@inkgrove/domain';
import { z } from 'zod';

import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import type { MessageKey } from '../api/messages';
import { subscribeToOwnReactions, writeOwnReaction } from '../api/reactions';
import { memoizePerRoom } from './memoizePerRoom';

/** The user's own reactions by message id. They are cached for reading offline. */
export const getReactionStore = memoizePerRoom((session, roomId) =>
  createPersistedStore(
    session.storage.cache,
    `chat/reactions/${roomId}`,
    z.record(reactionTypeSchema),
    {},
  ),
);

function getCachedReaction(session: Session, { roomId, id }: MessageKey): ReactionType | null {
  return getReactionStore(session, roomId).getState().value[id] ?? null;
}

function cacheReaction(
  session: Session,
  { roomId, id }: MessageKey,
  type: ReactionType | null,
): void {
  getReactionStore(session, roomId)
    .getState()
    .updateValue((types) => {
      const otherEntries = Object.entries(types).filter(([messageId]) => messageId !== id);
      const entries = type === null ? otherEntries : [...otherEntries, [id, type] as const];
      return Object.fromEntries(entries);
    });
}

/** Replaces the cached reactions with those made since `startTime`, on any device. */
export function syncOwnReactions(session: Session, roomId: string, startTime: number): Unsubscribe {
  return subscribeToOwnReactions(session, roomId, startTime, {
    onData: (reactions) =>
      getReactionStore(session, roomId)
        .getState()
        .updateValue(() =>
          Object.fromEntries(reactions.map((item) => [item.messageId, item.type])),
        ),
    onError: (error) => reportError(`syncOwnReactions(${roomId})`, error),
  });
}

/** Sets the user's reaction to `type`, or removes it when it is `type` already. */
export async function toggleReaction(
  session: Session,
  key: MessageKey,
  type: ReactionType,
): Promise<void> {
  const previousType = getCachedReaction(session, key);
  const nextType = previousType === type ? null : type;
  cacheReaction(session, key, nextType);
  try {
    await writeOwnReaction(session, key, nextType);
  } catch (error) {
    cacheReaction(session, key, previousType);
    throw error;
  }
}
