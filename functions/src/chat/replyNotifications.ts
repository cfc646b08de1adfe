import {
  getNotificationId,
  getRoomMemberId,
  isMessageRemoved,
  isPublicRoomId,
  type Message,
  messageSchema,
  type Room,
} from '@inkgrove/domain';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { getCollection, parseSnapshot } from '../lib/documents';
import { createNotification } from '../notifications/createNotification';
import { findMessage } from '../rooms/roomDocuments';

async function findQuotedAuthorId({ roomId, replyToId }: Message): Promise<string | null> {
  const quotedMessage = replyToId === null ? null : await findMessage(roomId, replyToId);
  return quotedMessage?.authorId ?? null;
}

async function canReadRoom(roomId: string, userId: string): Promise<boolean> {
  const reference = getCollection('roomMembers').doc(getRoomMemberId(roomId, userId));
  return isPublicRoomId(roomId) || (await reference.get()).exists;
}

async function deleteNotificationIfRemoved(reply: Message): Promise<void> {
  const userId = isMessageRemoved(reply) ? await findQuotedAuthorId(reply) : null;
  if (userId !== null) {
    const notificationId = getNotificationId(userId, 'message_reply', reply.id);
    await getCollection('notifications').doc(notificationId).delete();
  }
}

export async function notifyQuotedAuthor(reply: Message, room: Room): Promise<void> {
  const userId = isMessageRemoved(reply) ? null : await findQuotedAuthorId(reply);
  if (userId === null || !(await canReadRoom(room.id, userId))) {
    return;
  }
  await createNotification({
    userId,
    type: 'message_reply',
    actorId: reply.authorId,
    subjectId: room.id,
    subjectTitle: room.name,
    sourceId: reply.id,
  });
  // The reply may have been removed, and that trigger may have run, since `reply` was read.
  await deleteNotificationIfRemoved((await findMessage(room.id, reply.id)) ?? reply);
}

export const onMessageUpdated = onDocumentUpdated(
  { document: 'rooms/{roomId}/messages/{messageId}', retry: true },
  ({ data }) => data && deleteNotificationIfRemoved(parseSnapshot(data.after, messageSchema)),
);
