import {
  getRoomMemberId,
  isPublicRoomId,
  joinRoomContract,
  MAX_JOINED_ROOMS,
  roomMemberSchema,
} from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection, readDocuments } from '../lib/documents';
import { requireUser } from '../lib/users';
import { createMemberDocument, findRoom } from './roomDocuments';

/** The rules cannot count documents, so the limit on joined rooms needs a callable. */
export const joinRoom = createCallable(joinRoomContract, async ({ roomId }, uid) => {
  if (!isPublicRoomId(roomId) || (await findRoom(roomId)) === null) {
    throw createError('not-found', 'room_not_found', `rooms/${roomId} is no public room`);
  }
  const members = getCollection('roomMembers');
  await firestore.runTransaction(async (transaction) => {
    await requireUser(uid, transaction);
    const ownQuery = members.where('userId', '==', uid);
    const memberships = await readDocuments(ownQuery, roomMemberSchema, transaction);
    const roomIds = memberships.map((membership) => membership.roomId).filter(isPublicRoomId);
    if (roomIds.includes(roomId)) {
      return;
    }
    if (roomIds.length >= MAX_JOINED_ROOMS) {
      throw createError(
        'resource-exhausted',
        'joined_room_limit',
        `user ${uid} has joined ${MAX_JOINED_ROOMS} rooms`,
      );
    }
    transaction.create(
      members.doc(getRoomMemberId(roomId, uid)),
      createMemberDocument(roomId, uid),
    );
  });
  return {};
});
