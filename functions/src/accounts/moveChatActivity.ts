import {
  getNotificationId,
  getNotificationSourceId,
  getReactionId,
  getRoomMemberId,
  isPublicRoomId,
  MAX_JOINED_ROOMS,
  notificationSchema,
  roomMemberSchema,
  type User,
} from '@inkgrove/domain';

import { MESSAGE_EDIT_FIELDS } from '../chat/messageEdits';
import { firestore } from '../lib/admin';
import { moveDocuments, updateDocuments } from '../lib/batches';
import { getCollection, parseSnapshot, readDocuments } from '../lib/documents';

/** Ends every membership of the source. The target takes its public rooms, up to the limit. */
function moveRoomMemberships(sourceId: string, targetId: string): Promise<void> {
  const members = getCollection('roomMembers');
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(members.where('userId', '==', sourceId));
    const targetQuery = members.where('userId', '==', targetId);
    const targetMemberships = await readDocuments(targetQuery, roomMemberSchema, transaction);
    const roomIds = new Set(targetMemberships.map(({ roomId }) => roomId).filter(isPublicRoomId));

    for (const document of docs) {
      const { roomId } = parseSnapshot(document, roomMemberSchema);
      if (isPublicRoomId(roomId) && !roomIds.has(roomId) && roomIds.size < MAX_JOINED_ROOMS) {
        roomIds.add(roomId);
        const reference = members.doc(getRoomMemberId(roomId, targetId));
        transaction.create(reference, { ...document.data(), userId: targetId });
      }
      transaction.delete(document.ref);
    }
  });
}

/** Gives the target the source's messages, reactions, rooms and notifications. Safe to repeat. */
export async function moveChatActivity(sourceId: string, target: User): Promise<void> {
  await updateDocuments(firestore.collectionGroup('messages').where('authorId', '==', sourceId), {
    authorId: target.id,
    authorHandle: target.handle,
    authorLevel: target.level,
    ...MESSAGE_EDIT_FIELDS,
  });

  const reactions = getCollection('reactions');
  await moveDocuments(
    reactions.where('userId', '==', sourceId),
    (reaction) =>
      reactions.doc(getReactionId(reaction.get('roomId'), reaction.get('messageId'), target.id)),
    { userId: target.id },
  );

  await moveRoomMemberships(sourceId, target.id);

  const notifications = getCollection('notifications');
  await moveDocuments(
    notifications.where('userId', '==', sourceId),
    (document) => {
      const notification = parseSnapshot(document, notificationSchema);
      const occurrenceId = getNotificationSourceId(notification);
      return notifications.doc(getNotificationId(target.id, notification.type, occurrenceId));
    },
    { userId: target.id },
  );
}
