import {
  type Club,
  type ClubMember,
  clubMemberSchema,
  findClubMember,
  getPrivateRoomId,
  MAX_CLUB_MEMBERS,
  MAX_CLUBS_PER_USER,
  type User,
} from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createError } from '../lib/createError';
import { countDocuments, getCollection } from '../lib/documents';
import { findUser } from '../lib/users';
import { writeNotification } from '../notifications/createNotification';
import { addPrivateRoomMember, removePrivateRoomMember } from '../rooms/privateRooms';
import {
  findClub,
  getClubReference,
  getMembershipReference,
  readClubsOfUser,
} from './clubDocuments';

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

export function requireBelowMemberLimit({ id, members }: Club): void {
  if (members.length >= MAX_CLUB_MEMBERS) {
    const message = `club ${id} has ${MAX_CLUB_MEMBERS} members`;
    throw createError('resource-exhausted', 'club_full', message);
  }
}

export function createMember({ id, handle }: Pick<User, 'id' | 'handle'>): ClubMember {
  return clubMemberSchema.parse({ userId: id, handle, joinedAt: Date.now() });
}

/** `memberIds` is for queries and the rules, which cannot read a field of an array's elements. */
export function createMemberFields(members: ClubMember[]): {
  members: ClubMember[];
  memberIds: string[];
} {
  return { members, memberIds: members.map(({ userId }) => userId) };
}

/** Opens the club's chat and meetups to the user. */
export function grantAccess(transaction: Transaction, clubId: string, userId: string): void {
  transaction.set(getMembershipReference(clubId, userId), { clubId, userId });
  addPrivateRoomMember(transaction, getPrivateRoomId('club', clubId), userId);
}

/** `onClubMemberDeleted` then frees the user's seats. */
export function revokeAccess(transaction: Transaction, clubId: string, userId: string): void {
  transaction.delete(getMembershipReference(clubId, userId));
  removePrivateRoomMember(transaction, getPrivateRoomId('club', clubId), userId);
}

export function insertMember(transaction: Transaction, club: Club, user: User): void {
  const members = [...club.members, createMember(user)];
  transaction.update(getClubReference(club.id), createMemberFields(members));
  grantAccess(transaction, club.id, user.id);
}

/** Also deletes the member's progress, ratings and votes. */
export function deleteMember(transaction: Transaction, club: Club, userId: string): void {
  const members = club.members.filter((member) => member.userId !== userId);
  transaction.update(getClubReference(club.id), createMemberFields(members));
  revokeAccess(transaction, club.id, userId);
}

/** Replaces the element of `club.members` that has the `userId` of `member`. */
export function updateMember(transaction: Transaction, club: Club, member: ClubMember): void {
  const members = club.members.map((other) => (other.userId === member.userId ? member : other));
  transaction.update(getClubReference(club.id), { members });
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

/** Writes the user's current handle to their clubs. Safe to repeat. */
export async function syncMemberHandle(userId: string): Promise<void> {
  for (const { id } of await readClubsOfUser(userId)) {
    await firestore.runTransaction(async (transaction) => {
      const club = await findClub(id, transaction);
      const user = await findUser(userId, transaction);
      const member = club && findClubMember(club, userId);
      if (member !== null && club !== null && user !== null && member.handle !== user.handle) {
        updateMember(transaction, club, { ...member, handle: user.handle });
      }
    });
  }
}
