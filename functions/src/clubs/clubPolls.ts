import {
  type Club,
  type ClubPoll,
  clubPollSchema,
  closeClubPollContract,
  DAY_MS,
  isPollOpen,
  MAX_POLL_BOOKS,
  MAX_POLL_DAYS,
  type PollCandidate,
  pollVoteSchema,
  startClubPollContract,
  suggestClubBookContract,
  tallyPoll,
} from '@inkgrove/domain';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { publishBook } from '../books/publishBook';
import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection, readDocument, readDocuments } from '../lib/documents';
import { findUser, requireNotSuspended, requireUser } from '../lib/users';
import { writeNotification } from '../notifications/createNotification';
import {
  getClubReference,
  readClubMembers,
  requireClubMember,
  requireClubOwner,
} from './clubDocuments';
import { getPollReference, startClubBook } from './clubBooks';
import { syncClubProgress } from './memberProgress';

/** Reads and then writes, so call it after the transaction's other reads and before its other writes. */
async function notifyOfPoll(transaction: Transaction, club: Club, pollId: string): Promise<void> {
  const members = await readClubMembers(club.id, transaction);
  const users = await Promise.all(members.map(({ userId }) => findUser(userId, transaction)));
  for (const user of users) {
    if (user?.notificationsEnabled && user.id !== club.ownerId) {
      writeNotification(transaction, {
        userId: user.id,
        type: 'club_poll_started',
        subjectId: club.id,
        subjectTitle: club.name,
        sourceId: pollId,
      });
    }
  }
}

export const startClubPoll = createCallable(
  startClubPollContract,
  async ({ clubId, pollId, closesAt }, uid) => {
    await firestore.runTransaction(async (transaction) => {
      const club = await requireClubOwner(clubId, uid, transaction);
      requireNotSuspended(await requireUser(uid, transaction));
      if (club.pollId === pollId) return;
      if (club.pollId !== null) {
        throw createError('failed-precondition', 'poll_in_progress', `club ${clubId} has a poll`);
      }
      const durationMs = closesAt - Date.now();
      if (durationMs <= 0 || durationMs > MAX_POLL_DAYS * DAY_MS) {
        throw createError(
          'invalid-argument',
          'poll_closing_time',
          `closesAt must be within the next ${MAX_POLL_DAYS} days, got ${closesAt}`,
        );
      }
      await notifyOfPoll(transaction, club, pollId);
      transaction.set(getPollReference(clubId, pollId), {
        candidates: [],
        // For the rules, which cannot read a field of each element of `candidates`.
        candidateIds: [],
        closesAt: Timestamp.fromMillis(closesAt),
        tiedIds: [],
      });
      transaction.update(getClubReference(clubId), { pollId });
    });
    return {};
  },
);

async function requireOpenPoll(
  clubId: string,
  pollId: string,
  transaction?: Transaction,
): Promise<ClubPoll> {
  const poll = await readDocument(getPollReference(clubId, pollId), clubPollSchema, transaction);
  if (poll === null || !isPollOpen(poll, Date.now())) {
    throw createError('failed-precondition', 'poll_closed', `poll ${pollId} is not open`);
  }
  return poll;
}

export const suggestClubBook = createCallable(suggestClubBookContract, async (request, uid) => {
  const { clubId, pollId } = request;
  // Checked first as well, so that a request that must fail publishes no book.
  await requireClubMember(clubId, uid);
  await requireOpenPoll(clubId, pollId);
  const book = await publishBook(uid, request.book.id, request.book);
  await firestore.runTransaction(async (transaction) => {
    await requireClubMember(clubId, uid, transaction);
    requireNotSuspended(await requireUser(uid, transaction));
    const { candidates } = await requireOpenPoll(clubId, pollId, transaction);
    if (candidates.some((candidate) => candidate.book.id === book.id)) return;
    if (candidates.length >= MAX_POLL_BOOKS) {
      throw createError(
        'resource-exhausted',
        'poll_full',
        `poll ${pollId} has ${MAX_POLL_BOOKS} books`,
      );
    }
    transaction.update(getPollReference(clubId, pollId), {
      candidates: [...candidates, { id: book.id, book }],
      candidateIds: FieldValue.arrayUnion(book.id),
    });
    transaction.update(getClubReference(clubId), { bookIds: FieldValue.arrayUnion(book.id) });
  });
  return {};
});

/** A tie stands as it was counted, also when a voter leaves before the owner breaks it. */
async function listLeaders(
  clubId: string,
  poll: ClubPoll,
  transaction: Transaction,
): Promise<PollCandidate[]> {
  if (poll.tiedIds.length > 0) return poll.candidates.filter(({ id }) => poll.tiedIds.includes(id));
  const voteQuery = getPollReference(clubId, poll.id).collection('votes');
  const votes = await readDocuments(voteQuery, pollVoteSchema, transaction);
  const members = await readClubMembers(clubId, transaction);
  return tallyPoll(
    poll,
    votes,
    members.map(({ userId }) => userId),
  ).leaders;
}

/** A club without a book starts the winner at once. */
function endPoll(
  transaction: Transaction,
  club: Club,
  pollId: string,
  winner: PollCandidate | undefined,
): void {
  transaction.delete(getPollReference(club.id, pollId));
  transaction.update(getClubReference(club.id), { pollId: null });
  if (winner === undefined) return;
  if (club.currentBook === null) startClubBook(transaction, club, winner.book, false);
  else transaction.update(getClubReference(club.id), { nextBook: winner.book });
}

/** No schedule closes polls: the first member who sees that one is due calls this. */
export const closeClubPoll = createCallable(closeClubPollContract, async (request, uid) => {
  const { clubId, pollId, winnerId, isCancelled } = request;
  const pollReference = getPollReference(clubId, pollId);
  const isEnded = await firestore.runTransaction(async (transaction) => {
    const { club } = await requireClubMember(clubId, uid, transaction);
    const poll = await readDocument(pollReference, clubPollSchema, transaction);
    if (poll === null) return true;
    if (isCancelled || winnerId !== undefined || isPollOpen(poll, Date.now())) {
      await requireClubOwner(clubId, uid, transaction);
    }
    const leaders = isCancelled ? [] : await listLeaders(clubId, poll, transaction);
    const winner = leaders.length === 1 ? leaders[0] : leaders.find(({ id }) => id === winnerId);
    if (leaders.length > 1 && winner === undefined) {
      transaction.update(pollReference, { tiedIds: leaders.map(({ id }) => id) });
      return false;
    }
    endPoll(transaction, club, pollId, winner);
    return true;
  });
  if (isEnded) {
    await firestore.recursiveDelete(pollReference.collection('votes'));
    await syncClubProgress(clubId);
  }
  return {};
});

/** Also covers a deleted poll whose votes an interrupted call left behind. */
async function listVoteReferences(clubId: string, userId: string): Promise<DocumentReference[]> {
  const polls = await getClubReference(clubId).collection('polls').listDocuments();
  return polls.map((poll) => poll.collection('votes').doc(userId));
}

/** Call this when a member leaves, is removed or is deleted. Safe to repeat. */
export async function deleteMemberVotes(clubId: string, userId: string): Promise<void> {
  await Promise.all((await listVoteReferences(clubId, userId)).map((vote) => vote.delete()));
}

/** Returns a snapshot for each poll of the user's clubs; it does not exist if they have not voted. */
export async function readOwnVotes(userId: string): Promise<DocumentSnapshot[]> {
  const { docs } = await getCollection('clubMembers').where('userId', '==', userId).get();
  const references = await Promise.all(
    docs.map((member) => listVoteReferences(member.get('clubId'), userId)),
  );
  return Promise.all(references.flat().map((vote) => vote.get()));
}
