// The rooms of clubs and events. Their features call these in the transaction that changes the
// club or event, so that access to the room changes with it.
import {
  createPrivateRoomFields,
  getPrivateRoomId,
  getRoomMemberId,
  type PrivateRoomSubject,
} from '@inkgrove/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { deleteDocuments } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { createMemberDocument, createRoomDocument } from './roomDocuments';

function getRoomReference({ kind, id }: PrivateRoomSubject): DocumentReference {
  return getCollection('rooms').doc(getPrivateRoomId(kind, id));
}

function getMemberReference(roomId: string, userId: string): DocumentReference {
  return getCollection('roomMembers').doc(getRoomMemberId(roomId, userId));
}

export function createPrivateRoom(transaction: Transaction, subject: PrivateRoomSubject): void {
  transaction.create(
    getRoomReference(subject),
    createRoomDocument(createPrivateRoomFields(subject)),
  );
}

/** Copies the subject's name and book to its room, which must exist. */
export function updatePrivateRoom(transaction: Transaction, subject: PrivateRoomSubject): void {
  transaction.update(getRoomReference(subject), { ...createPrivateRoomFields(subject) });
}

/** Replaces an existing membership, and with it the read position. */
export function addPrivateRoomMember(
  transaction: Transaction,
  roomId: string,
  userId: string,
): void {
  transaction.set(getMemberReference(roomId, userId), createMemberDocument(roomId, userId));
}

export function removePrivateRoomMember(
  transaction: Transaction,
  roomId: string,
  userId: string,
): void {
  transaction.delete(getMemberReference(roomId, userId));
}

/** Deletes the room with its members, reactions and messages. Safe to repeat. */
export async function deletePrivateRoom(roomId: string): Promise<void> {
  await deleteDocuments(getCollection('roomMembers').where('roomId', '==', roomId));
  await deleteDocuments(getCollection('reactions').where('roomId', '==', roomId));
  await firestore.recursiveDelete(getCollection('rooms').doc(roomId));
}
