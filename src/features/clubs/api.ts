import {
  type CallableContract,
  type Club,
  type ClubJoinRequest,
  clubJoinRequestSchema,
  clubSchema,
  getClubMemberId,
  MAX_JOIN_REQUESTS_PER_CLUB,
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
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

/** Has no limit of its own: reopening a closed club can take a user past `MAX_CLUBS_PER_USER`. */
export function subscribeToOwnClubs(
  { firebase, uid }: Session,
  observer: Observer<Club[]>,
): Unsubscribe {
  const ownQuery = query(
    getCollection(firebase, 'clubs'),
    where('hidden', '==', false),
    where('memberIds', 'array-contains', uid),
  );
  return subscribeToQuery(ownQuery, clubSchema, observer);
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

/** Nothing is queued offline: a club can move on before a queued change arrives. */
export async function callClubFunction<Request, Response>(
  session: Session,
  contract: CallableContract<Request, Response>,
  request: NoInfer<Request>,
): Promise<Response> {
  requireOnline(session);
  return callFunction(session.firebase, contract, request);
}
