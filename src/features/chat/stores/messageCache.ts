import { isAuthorBlocked, type Message, messageSchema } from '@inkgrove/domain';
import { z } from 'zod';

import { getBlockStore } from '@/features/blocking/store';
import type { Session } from '@/lib/session/Session';

import { MESSAGE_PAGE_SIZE } from '../api/messages';

const KEY_PREFIX = 'chat/messages/';

export interface MessageHistory {
  /** Consecutive messages, newest first. */
  messages: Message[];
  /** Own messages that the server has acknowledged and no snapshot has shown yet, oldest first. */
  deliveredMessages: Message[];
  hasOlder: boolean;
}

const messageHistorySchema = z.object({
  messages: z.array(messageSchema),
  deliveredMessages: z.array(messageSchema),
  hasOlder: z.boolean(),
});

export function truncateToLatestPage({
  messages,
  deliveredMessages,
  hasOlder,
}: MessageHistory): MessageHistory {
  return {
    messages: messages.slice(0, MESSAGE_PAGE_SIZE),
    deliveredMessages,
    hasOlder: hasOlder || messages.length > MESSAGE_PAGE_SIZE,
  };
}

export function readCachedHistory(
  session: Session,
  roomId: string,
): Promise<MessageHistory | null> {
  return session.storage.cache.read(KEY_PREFIX + roomId, messageHistorySchema);
}

/** Stores the latest page without the messages of blocked authors. */
export function writeCachedHistory(
  session: Session,
  roomId: string,
  history: MessageHistory,
): Promise<void> {
  const { blockedUserIds } = getBlockStore(session).getState();
  const latestPage = truncateToLatestPage(history);
  const messages = latestPage.messages.filter(
    (message) => !isAuthorBlocked(message, blockedUserIds),
  );
  return session.storage.cache.write(KEY_PREFIX + roomId, { ...latestPage, messages });
}

export function removeCachedHistory(session: Session, roomId: string): Promise<void> {
  return session.storage.cache.remove(KEY_PREFIX + roomId);
}

export async function listCachedRoomIds(session: Session): Promise<string[]> {
  const keys = await session.storage.cache.listKeys(KEY_PREFIX);
  return keys.map((key) => key.slice(KEY_PREFIX.length));
}
