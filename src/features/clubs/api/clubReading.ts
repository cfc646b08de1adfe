import {
  type CallableContract,
  type ClubPoll,
  clubPollSchema,
  MAX_CLUB_MEMBERS,
  type PollVote,
  pollVoteSchema,
} from '@inkgrove/domain';
import { collection, doc, type DocumentReference, limit, query, setDoc } from 'firebase/firestore';

import { callFunction } from '@/lib/firebase/callFunction';
import { getDocumentReference } from '@/lib/firebase/references';
import {
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from '@/lib/firebase/subscriptions';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';
import { withTimeout } from '@/lib/withTimeout';

export interface PollAddress {
  clubId: string;
  pollId: string;
}

function getPollReference(session: Session, { clubId, pollId }: PollAddress): DocumentReference {
  return doc(getDocumentReference(session.firebase, 'clubs', clubId), 'polls', pollId);
}

export function subscribeToPoll(
  session: Session,
  address: PollAddress,
  observer: Observer<ClubPoll | null>,
): Unsubscribe {
  return subscribeToDocument(getPollReference(session, address), clubPollSchema, observer);
}

export function subscribeToVotes(
  session: Session,
  address: PollAddress,
  observer: Observer<PollVote[]>,
): Unsubscribe {
  const votes = collection(getPollReference(session, address), 'votes');
  return subscribeToQuery(query(votes, limit(MAX_CLUB_MEMBERS)), pollVoteSchema, observer);
}

/** Not queued offline: a vote that arrived after the closing time would be dropped unseen. */
export async function saveVote(
  session: Session,
  address: PollAddress,
  candidateIds: string[],
): Promise<void> {
  requireOnline(session);
  const reference = doc(getPollReference(session, address), 'votes', session.uid);
  await withTimeout(setDoc(reference, { candidateIds }));
}

export async function callReadingFunction<Request>(
  session: Session,
  contract: CallableContract<Request, object>,
  request: Request,
): Promise<object> {
  requireOnline(session);
  return callFunction(session.firebase, contract, request);
}
