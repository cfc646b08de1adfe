import { isAuthorBlocked, messageSchema } from '@inkgrove/domain';
import { z } from 'zod';

import { getBlockStore } from '@/features/blocking/store';
import { getMembershipStore, isRoomJoined } from '@/features/rooms/stores/membershipStore';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { memoizePerRoom } from './memoizePerRoom';
import type { MessagePages } from './startMessagePager';

export const MESSAGE_KEY_PREFIX = 'chat/messages/';
const MAX_CACHED_MESSAGE_COUNT = 50;

const cachedHistorySchema = z.object({
  /** Consecutive messages, newest first. */
  messages: z.array(messageSchema),
  /** Own messages that the server has acknowledged and no snapshot has shown yet, oldest first. */
  deliveredMessages: z.array(messageSchema),
  hasOlder: z.boolean(),
});
type CachedHistory = z.infer<typeof cachedHistorySchema>;

export const EMPTY_HISTORY: CachedHistory = {
  messages: [],
  deliveredMessages: [],
  hasOlder: false,
};

/** The newest messages that this device has loaded of a joined room. */
export const getMessageCache = memoizePerRoom((session, roomId) =>
  createPersistedStore(
    session.storage.cache,
    MESSAGE_KEY_PREFIX + roomId,
    cachedHistorySchema,
    EMPTY_HISTORY,
  ),
);

/** Stores the changes without the messages of blocked authors. Does nothing for a non-member. */
export function updateMessageCache(
  session: Session,
  roomId: string,
  getChanges: (history: CachedHistory) => Partial<CachedHistory> = () => ({}),
): void {
  if (!isRoomJoined(getMembershipStore(session).getState(), roomId)) {
    return;
  }
  const { blockedUserIds } = getBlockStore(session).getState();
  getMessageCache(session, roomId)
    .getState()
    .updateValue((previousHistory) => {
      const history = { ...previousHistory, ...getChanges(previousHistory) };
      const messages = history.messages.filter((item) => !isAuthorBlocked(item, blockedUserIds));
      return { ...history, messages };
    });
}

/** Caches the newest of `pages`, unless the reader has gone back to before the cached messages. */
export function cachePages(session: Session, roomId: string, pages: MessagePages): void {
  const { items, hasOlder, hasNewer, pendingIds } = pages;
  updateMessageCache(session, roomId, ({ messages, deliveredMessages }) => {
    if (hasNewer && (items[0]?.sentAt ?? 0) < (messages[0]?.sentAt ?? 0)) {
      return {};
    }
    return {
      messages: items.slice(0, MAX_CACHED_MESSAGE_COUNT),
      hasOlder: hasOlder || items.length > MAX_CACHED_MESSAGE_COUNT,
      deliveredMessages: deliveredMessages.filter(({ id }) => hasNewer || pendingIds.has(id)),
    };
  });
}
