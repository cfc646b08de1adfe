import {
  type Club,
  type ClubMember,
  clubMemberSchema,
  clubSchema,
  getClubMemberId,
} from '@inkgrove/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { createError } from '../lib/createError';
import { getCollection, readDocument, readDocuments } from '../lib/documents';

export function getClubReference(clubId: string): DocumentReference {
  return getCollection('clubs').doc(clubId);
}

export function getClubMemberReference(clubId: string, userId: string): DocumentReference {
  return getCollection('clubMembers').doc(getClubMemberId(clubId, userId));
}

export function getJoinRequestReference(clubId: string, userId: string): DocumentReference {
  return getCollection('clubJoinRequests').doc(getClubMemberId(clubId, userId));
}

/** Also returns a club that a moderator has closed. */
export function findClub(clubId: string, transaction?: Transaction): Promise<Club | null> {
  return readDocument(getClubReference(clubId), clubSchema, transaction);
}

export function findClubMember(
  clubId: string,
  userId: string,
  transaction?: Transaction,
): Promise<ClubMember | null> {
  return readDocument(getClubMemberReference(clubId, userId), clubMemberSchema, transaction);
}

/** Returns the members, longest-standing first. */
export async function readClubMembers(
  clubId: string,
  transaction?: Transaction,
): Promise<ClubMember[]> {
  const query = getCollection('clubMembers').where('clubId', '==', clubId);
  const members = await readDocuments(query, clubMemberSchema, transaction);
  return members.sort((first, second) => first.joinedAt - second.joinedAt);
}

/** A stranger gets the same error as for a club that does not exist. */
export async function requireClubMember(
  clubId: string,
  userId: string,
  transaction?: Transaction,
): Promise<{ club: Club; member: ClubMember }> {
  const club = await findClub(clubId, transaction);
  const member = await findClubMember(clubId, userId, transaction);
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
