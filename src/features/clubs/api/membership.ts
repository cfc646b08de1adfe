import {
  acceptJoinRequestContract,
  type Book,
  type Club,
  type ClubInvitation,
  type ClubJoinRequest,
  clubJoinRequestSchema,
  type ClubMember,
  clubMemberSchema,
  clubSchema,
  createClubContract,
  deleteClubContract,
  getClubInvitationContract,
  getClubMemberId,
  type InvitationPreview,
  MAX_CLUB_MEMBERS,
  MAX_CLUBS_PER_USER,
  MAX_JOIN_REQUESTS_PER_CLUB,
  previewInvitationContract,
  removeClubMemberContract,
  requestToJoinClubContract,
  transferClubContract,
} from '@inkgrove/domain';
import { limit, query, where } from 'firebase/firestore';

import { callFunction } from '@/lib/firebase/callFunction';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import {
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

export function subscribeToOwnClubMemberships(
  { firebase, uid }: Session,
  observer: Observer<ClubMember[]>,
): Unsubscribe {
  const ownQuery = query(
    getCollection(firebase, 'clubMembers'),
    where('userId', '==', uid),
    limit(MAX_CLUBS_PER_USER),
  );
  return subscribeToQuery(ownQuery, clubMemberSchema, observer);
}

export function subscribeToClub(
  { firebase }: Session,
  clubId: string,
  observer: Observer<Club | null>,
): Unsubscribe {
  return subscribeToDocument(getDocumentReference(firebase, 'clubs', clubId), clubSchema, observer);
}

export function subscribeToClubMembers(
  { firebase }: Session,
  clubId: string,
  observer: Observer<ClubMember[]>,
): Unsubscribe {
  const memberQuery = query(
    getCollection(firebase, 'clubMembers'),
    where('clubId', '==', clubId),
    limit(MAX_CLUB_MEMBERS),
  );
  return subscribeToQuery(memberQuery, clubMemberSchema, observer);
}

/** Only the club's owner can read these. */
export function subscribeToJoinRequests(
  { firebase }: Session,
  clubId: string,
  observer: Observer<ClubJoinRequest[]>,
): Unsubscribe {
  const requestQuery = query(
    getCollection(firebase, 'clubJoinRequests'),
    where('clubId', '==', clubId),
    limit(MAX_JOIN_REQUESTS_PER_CLUB),
  );
  return subscribeToQuery(requestQuery, clubJoinRequestSchema, observer);
}

export function subscribeToOwnJoinRequest(
  { firebase, uid }: Session,
  clubId: string,
  observer: Observer<ClubJoinRequest | null>,
): Unsubscribe {
  const reference = getDocumentReference(
    firebase,
    'clubJoinRequests',
    getClubMemberId(clubId, uid),
  );
  return subscribeToDocument(reference, clubJoinRequestSchema, observer);
}

export async function createClub(
  { firebase }: Session,
  request: { clubId: string; name: string; book: Book | null },
): Promise<void> {
  await callFunction(firebase, createClubContract, request);
}

export async function deleteClub({ firebase }: Session, clubId: string): Promise<void> {
  await callFunction(firebase, deleteClubContract, { clubId });
}

export function fetchClubInvitation(
  { firebase }: Session,
  request: { clubId: string; shouldReplace: boolean },
): Promise<ClubInvitation> {
  return callFunction(firebase, getClubInvitationContract, request);
}

export function fetchInvitationPreview(
  { firebase }: Session,
  code: string,
): Promise<InvitationPreview> {
  return callFunction(firebase, previewInvitationContract, { code });
}

export async function requestToJoinClub({ firebase }: Session, code: string): Promise<void> {
  await callFunction(firebase, requestToJoinClubContract, { code });
}

export async function acceptJoinRequest(
  { firebase }: Session,
  clubId: string,
  userId: string,
): Promise<void> {
  await callFunction(firebase, acceptJoinRequestContract, { clubId, userId });
}

/** Also declines or withdraws a join request. */
export async function removeClubMember(
  { firebase }: Session,
  clubId: string,
  userId: string,
): Promise<void> {
  await callFunction(firebase, removeClubMemberContract, { clubId, userId });
}

export async function transferClub(
  { firebase }: Session,
  clubId: string,
  userId: string,
): Promise<void> {
  await callFunction(firebase, transferClubContract, { clubId, userId });
}
