import {
  type Club,
  type ClubMember,
  getListEntryId,
  type ListEntry,
  type ListEntryWrite,
  setClubSharingContract,
} from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { requireNotSuspended, requireUser } from '../lib/users';
import { findClub, getClubReference, queryClubsOfUser, requireClubMember } from './clubDocuments';
import { updateMember } from './membership';

/** An unlisted book is at 0, so the club learns nothing else of the list. A private one has no percent. */
function getSharedPercent(entry: ListEntry | null): number | null {
  if (entry === null || entry.deletedAt !== null) return 0;
  return entry.isPrivate ? null : entry.percent;
}

async function readSharedProgress(
  transaction: Transaction,
  { currentBook }: Club,
  { userId, sharesProgress }: ClubMember,
): Promise<ClubMember['progress']> {
  if (currentBook === null || !sharesProgress) return null;
  const entryReference = getCollection('listEntries').doc(getListEntryId(userId, currentBook.id));
  const entry = parseListEntry(await transaction.get(entryReference));
  return { bookId: currentBook.id, percent: getSharedPercent(entry) };
}

function syncProgress(clubId: string, isAffected: (member: ClubMember) => boolean): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const club = await findClub(clubId, transaction);
    if (club === null) return;
    const members = await Promise.all(
      club.members.map(async (member) =>
        isAffected(member)
          ? { ...member, progress: await readSharedProgress(transaction, club, member) }
          : member,
      ),
    );
    if (!isDeepStrictEqual(members, club.members)) {
      transaction.update(getClubReference(clubId), { members });
    }
  });
}

/** Copies the member's progress in the club's current book from their list. Safe to repeat. */
export function syncMemberProgress(clubId: string, userId: string): Promise<void> {
  return syncProgress(clubId, (member) => member.userId === userId);
}

/** Call this after the club's book has changed. */
export function syncClubProgress(clubId: string): Promise<void> {
  return syncProgress(clubId, () => true);
}

/** Copies the user's progress to each of their clubs. Call this after a write of many entries. */
export async function syncUserClubProgress(userId: string): Promise<void> {
  const { docs } = await queryClubsOfUser(userId).select().get();
  await Promise.all(docs.map(({ id }) => syncMemberProgress(id, userId)));
}

/** Reads nothing unless the write changed what a club could see. */
export async function publishClubProgress({ before, after }: ListEntryWrite): Promise<void> {
  const entry = after ?? before;
  if (entry === null || getSharedPercent(before) === getSharedPercent(after)) return;
  const { userId, bookId } = entry;
  const query = queryClubsOfUser(userId).where('currentBook.id', '==', bookId);
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ id }) => syncMemberProgress(id, userId)));
}

function requirePastBook({ id, pastBooks }: Club, pastBookId: string): void {
  if (!pastBooks.some((pastBook) => pastBook.id === pastBookId)) {
    throw createError('not-found', 'book_not_found', `club ${id} has no past book ${pastBookId}`);
  }
}

export const setClubSharing = createCallable(setClubSharingContract, async (request, uid) => {
  await firestore.runTransaction(async (transaction) => {
    const { club, member } = await requireClubMember(request.clubId, uid, transaction);
    const ratingsById = new Map(Object.entries(member.ratings));
    if (request.pastBookRating !== undefined) {
      const { pastBookId, rating } = request.pastBookRating;
      requirePastBook(club, pastBookId);
      if (rating === null) {
        ratingsById.delete(pastBookId);
      } else {
        requireNotSuspended(await requireUser(uid, transaction));
        ratingsById.set(pastBookId, rating);
      }
    }
    const ratings = Object.fromEntries(ratingsById);
    const sharesProgress = request.sharesProgress ?? member.sharesProgress;
    const progress = await readSharedProgress(transaction, club, { ...member, sharesProgress });
    updateMember(transaction, club, { ...member, sharesProgress, progress, ratings });
  });
  return {};
});
