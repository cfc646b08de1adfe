import {
  type Club,
  type ClubPoll,
  closeClubPollContract,
  DAY_MS,
  isPollOpen,
  MAX_POLL_BOOKS,
  MAX_POLL_DAYS,
  type PollCandidate,
  setClubVoteContract,
  startClubPollContract,
  suggestClubBookContract,
  tallyPoll,
} from '@inkgrove/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { publishBook } from '../books/publishBook';
import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { findUser, requireNotSuspended, requireUser } from '../lib/users';
import { writeNotification } from '../notifications/createNotification';
import { startClubBook } from './clubBooks';
import { getClubReference, requireClubMember, requireClubOwner } from './clubDocuments';
import { syncClubProgress } from './memberProgress';
import { updateMember } from './membership';

/** Reads and then writes, so call it after the transaction's other reads and before its other writes. */
async function notifyOfPoll(transaction: Transaction, club: Club, pollId: string): Promise<void> {
  const users = await Promise.all(club.members.map(({ userId }) => findUser(userId, transaction)));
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
      if (club.poll?.id === pollId) return;
      if (club.poll !== null) {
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
      const poll: ClubPoll = { id: pollId, candidates: [], closesAt, tiedIds: [] };
      transaction.update(getClubReference(clubId), { poll });
    });
    return {};
  },
);

function requireOpenPoll({ poll }: Club, pollId: string): ClubPoll {
  if (poll?.id !== pollId || !isPollOpen(poll, Date.now())) {
    throw createError('failed-precondition', 'poll_closed', `poll ${pollId} is not open`);
  }
  return poll;
}

export const suggestClubBook = createCallable(suggestClubBookContract, async (request, uid) => {
  const { clubId, pollId } = request;
  // Checked first as well, so that a request that must fail publishes no book.
  requireOpenPoll((await requireClubMember(clubId, uid)).club, pollId);
  const book = await publishBook(uid, request.book.id, request.book);
  await firestore.runTransaction(async (transaction) => {
    const { club } = await requireClubMember(clubId, uid, transaction);
    requireNotSuspended(await requireUser(uid, transaction));
    const { candidates } = requireOpenPoll(club, pollId);
    if (candidates.some((candidate) => candidate.book.id === book.id)) return;
    if (candidates.length >= MAX_POLL_BOOKS) {
      const message = `poll ${pollId} has ${MAX_POLL_BOOKS} books`;
      throw createError('resource-exhausted', 'poll_full', message);
    }
    transaction.update(getClubReference(clubId), {
      'poll.candidates': [...candidates, { id: book.id, book }],
      bookIds: FieldValue.arrayUnion(book.id),
    });
  });
  return {};
});

export const setClubVote = createCallable(setClubVoteContract, async (request, uid) => {
  const { clubId, pollId, candidateId, isSelected } = request;
  await firestore.runTransaction(async (transaction) => {
    const { club, member } = await requireClubMember(clubId, uid, transaction);
    requireNotSuspended(await requireUser(uid, transaction));
    if (!requireOpenPoll(club, pollId).candidates.some(({ id }) => id === candidateId)) {
      throw createError('not-found', 'book_not_found', `poll ${pollId} has no book ${candidateId}`);
    }
    const otherIds = member.votedIds.filter((id) => id !== candidateId);
    const votedIds = isSelected ? [...otherIds, candidateId] : otherIds;
    updateMember(transaction, club, { ...member, votedIds });
  });
  return {};
});

/** A tie stands as it was counted, also when a voter leaves before the owner breaks it. */
function listLeaders({ members }: Club, poll: ClubPoll): PollCandidate[] {
  return poll.tiedIds.length > 0
    ? poll.candidates.filter(({ id }) => poll.tiedIds.includes(id))
    : tallyPoll(poll, members).leaders;
}

/** Deletes the poll and its votes. A club without a book starts the winner at once. */
function endPoll(transaction: Transaction, club: Club, winner: PollCandidate | undefined): void {
  const members = club.members.map((member) => ({ ...member, votedIds: [] }));
  transaction.update(getClubReference(club.id), { poll: null, members });
  if (winner === undefined) return;
  if (club.currentBook === null) {
    startClubBook(transaction, club, winner.book, false);
  } else {
    transaction.update(getClubReference(club.id), { nextBook: winner.book });
  }
}

/** No schedule closes polls: the first member who sees that one is due calls this. */
export const closeClubPoll = createCallable(closeClubPollContract, async (request, uid) => {
  const { clubId, pollId, winnerId, isCancelled } = request;
  await firestore.runTransaction(async (transaction) => {
    const { club } = await requireClubMember(clubId, uid, transaction);
    const { poll } = club;
    if (poll?.id !== pollId) return;
    if (isCancelled || winnerId !== undefined || isPollOpen(poll, Date.now())) {
      await requireClubOwner(clubId, uid, transaction);
    }
    const leaders = isCancelled ? [] : listLeaders(club, poll);
    const winner = leaders.length === 1 ? leaders[0] : leaders.find(({ id }) => id === winnerId);
    if (leaders.length > 1 && winner === undefined) {
      transaction.update(getClubReference(clubId), { 'poll.tiedIds': leaders.map(({ id }) => id) });
    } else {
      endPoll(transaction, club, winner);
    }
  });
  await syncClubProgress(clubId);
  return {};
});
