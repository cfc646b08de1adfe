import {
  type Club,
  type ClubMember,
  clubSchema,
  findClubMember,
  getClubMemberId,
} from '@inkgrove/domain';
import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import { createError } from '../lib/createError';
import { getCollection, readDocument, readDocuments } from '../lib/documents';

export function getClubReference(clubId: string): DocumentReference {
  return getCollection('clubs').doc(clubId);
}

/** `clubMembers/{id}` only grants access: the rules and the meetups check that it exists. */
export function getMembershipReference(clubId: string, userId: string): DocumentReference {
  return getCollection('clubMembers').doc(getClubMemberId(clubId, userId));
}

export function getJoinRequestReference(clubId: string, userId: string): DocumentReference {
  return getCollection('clubJoinRequests').doc(getClubMemberId(clubId, userId));
}

/** Also returns a club that a moderator has closed. */
export function findClub(clubId: string, transaction?: Transaction): Promise<Club | null> {
  return readDocument(getClubReference(clubId), clubSchema, transaction);
}

/** Includes the clubs that a moderator has closed. */
export function queryClubsOfUser(userId: string): Query {
  return getCollection('clubs').where('memberIds', 'array-contains', userId);
}

export function readClubsOfUser(userId: string): Promise<Club[]> {
  return readDocuments(queryClubsOfUser(userId), clubSchema);
}

/** False while the club is closed. */
export async function isClubMember(
  clubId: string,
  userId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const reference = getMembershipReference(clubId, userId);
  return (await (transaction ? transaction.get(reference) : reference.get())).exists;
}

/** Empty while the club is closed. */
export async function listClubMemberIds(
  clubId: string,
  transaction: Transaction,
): Promise<string[]> {
  const query = getCollection('clubMembers').where('clubId', '==', clubId);
  return (await transaction.get(query)).docs.map((membership) => membership.get('userId'));
}

/** A stranger gets the same error as for a club that does not exist. */
export async function requireClubMember(
  clubId: string,
  userId: string,
  transaction?: Transaction,
): Promise<{ club: Club; member: ClubMember }> {
  const club = await findClub(clubId, transaction);
  const member = club && findClubMember(club, userId);
  if (club === null || club.hidden || member === null) {
    throw createError('not-found', 'club_not_found', `user ${userId} is in no club ${clubId}`);
  }
  return { club, member };
}

export async function requireClubOwner(
  clubId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Club> {
  const { club } = await requireClubMember(clubId, userId, transaction);
  if (club.ownerId !== userId) {
    throw createError(
      'permission-denied',
      'not_club_owner',
      `user ${userId} does not own ${clubId}`,
    );
  }
  return club;
}
