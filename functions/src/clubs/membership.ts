// The writes that add and remove members. Each changes the membership and the club's room together.
import {
  type Club,
  getPrivateRoomId,
  MAX_CLUBS_PER_USER,
  memberReadingSchema,
  type User,
} from '@inkgrove/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { createError } from '../lib/createError';
import { countDocuments, getCollection } from '../lib/documents';
import { writeNotification } from '../notifications/createNotification';
import { addPrivateRoomMember, removePrivateRoomMember } from '../rooms/privateRooms';
import { getClubMemberReference, getClubReference } from './clubDocuments';

export async function requireBelowClubLimit(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const query = getCollection('clubMembers').where('userId', '==', userId);
  if ((await countDocuments(query, transaction)) >= MAX_CLUBS_PER_USER) {
    const message = `user ${userId} is in ${MAX_CLUBS_PER_USER} clubs`;
    throw createError('resource-exhausted', 'club_limit', message);
  }
}

/** The caller updates `memberCount`. */
export function insertMember(transaction: Transaction, clubId: string, user: User): void {
  transaction.create(getClubMemberReference(clubId, user.id), {
    ...memberReadingSchema.parse({}),
    clubId,
    userId: user.id,
    handle: user.handle,
    joinedAt: FieldValue.serverTimestamp(),
  });
  addPrivateRoomMember(transaction, getPrivateRoomId('club', clubId), user.id);
}

/** The caller updates `memberCount`. `onClubMemberDeleted` frees the member's seats. */
export function deleteMember(transaction: Transaction, clubId: string, userId: string): void {
  transaction.delete(getClubMemberReference(clubId, userId));
  removePrivateRoomMember(transaction, getPrivateRoomId('club', clubId), userId);
}

export function writeNewOwner(transaction: Transaction, club: Club, ownerId: string): void {
  transaction.update(getClubReference(club.id), { ownerId });
  writeNotification(transaction, {
    userId: ownerId,
    type: 'club_transferred',
    subjectId: club.id,
    subjectTitle: club.name,
  });
}
