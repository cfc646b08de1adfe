import { type ReactionType, reactionTypeSchema } from '@inkgrove/domain';
import { z } from 'zod';

import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import type { MessageKey } from '../api/messages';
import { fetchOwnReaction, writeOwnReaction } from '../api/reactions';
import { memoizePerRoom } from './memoizePerRoom';

const MAX_CACHED_REACTIONS = 200;

/** The user's own reactions by message id. They are cached, so opening a room reads none. */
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
      return Object.fromEntries(entries.slice(-MAX_CACHED_REACTIONS));
    });
}

/** Fetches a reaction that another device may have changed. */
export async function refreshReaction(session: Session, key: MessageKey): Promise<void> {
  const typeBeforeFetch = getCachedReaction(session, key);
  const storedType = await fetchOwnReaction(session, key);
  if (getCachedReaction(session, key) === typeBeforeFetch) {
    cacheReaction(session, key, storedType);
  }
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
