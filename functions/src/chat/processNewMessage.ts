import { MINUTE_MS } from '@inkgrove/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { updateLastMessageAt } from '../rooms/roomCounters';
import { findMessage, findRoom } from '../rooms/roomDocuments';
import { awardStars } from '../stars/awardStars';
import { notifyQuotedAuthor } from './replyNotifications';

/** Applies a message's effects: a star, the room's time and a reply notification. */
export async function processNewMessage(roomId: string, messageId: string): Promise<void> {
  const [room, message] = await Promise.all([findRoom(roomId), findMessage(roomId, messageId)]);
  if (room === null || message === null || message.authorId === null) {
    return;
  }
  const isFirstOfMinute = message.sentAt >= (room.lastMessageAt ?? 0) + MINUTE_MS;
  await Promise.all([
    awardStars({
      userId: message.authorId,
      action: 'send_message',
      targetId: message.id,
      targetTitle: room.name,
      occurredAt: message.sentAt,
    }),
    notifyQuotedAuthor(message, room),
    isFirstOfMinute && updateLastMessageAt(roomId),
  ]);
}

export const onMessageCreated = onDocumentCreated(
  { document: 'rooms/{roomId}/messages/{messageId}', retry: true },
  async ({ data, params }) => {
    // A message that a book merge has moved here had its effects in its first room.
    if (data?.get('movedFromRoomId') === undefined) {
      await processNewMessage(params.roomId, params.messageId);
    }
  },
);
