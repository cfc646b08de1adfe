import {
  isMessageRemoved,
  type Message,
  messageSchema,
  MINUTE_MS,
  type Room,
} from '@inkgrove/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { getMessageCollection, readDocument } from '../lib/documents';
import { createNotification } from '../notifications/createNotification';
import { updateLastMessageAt } from '../rooms/roomCounters';
import { findRoom } from '../rooms/roomDocuments';
import { awardStars } from '../stars/awardStars';
import { applyMessageRateLimit } from './applyMessageRateLimit';

function findMessage(roomId: string, messageId: string): Promise<Message | null> {
  return readDocument(getMessageCollection(roomId).doc(messageId), messageSchema);
}

async function notifyQuotedAuthor(message: Message, room: Room): Promise<void> {
  if (message.replyToId === null || isMessageRemoved(message)) {
    return;
  }
  const quotedMessage = await findMessage(room.id, message.replyToId);
  if (quotedMessage === null || quotedMessage.authorId === null) {
    return;
  }
  await createNotification({
    userId: quotedMessage.authorId,
    type: 'message_reply',
    actorId: message.authorId,
    subjectId: room.id,
    subjectTitle: room.name,
    sourceId: message.id,
  });
}

/** Applies a message's effects: a star, the rate limit, the room's time and a reply notification. */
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
    applyMessageRateLimit(message.authorId, message.sentAt),
    notifyQuotedAuthor(message, room),
    isFirstOfMinute && updateLastMessageAt(roomId),
  ]);
}

export const onMessageCreated = onDocumentCreated(
  { document: 'rooms/{roomId}/messages/{messageId}', retry: true },
  ({ params }) => processNewMessage(params.roomId, params.messageId),
);
