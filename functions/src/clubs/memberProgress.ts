import {
  clubMemberSchema,
  getListEntryId,
  type ListEntry,
  type ListEntryWrite,
  setClubSharingContract,
} from '@inkgrove/domain';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection, readDocuments } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { requireNotSuspended, requireUser } from '../lib/users';
import {
  findClub,
  findClubMember,
  getClubMemberReference,
  readClubMembers,
  requireClubMember,
} from './clubDocuments';

/** An unlisted book is at 0, so the club learns nothing else of the list. A private one has no percent. */
function getSharedPercent(entry: ListEntry | null): number | null {
  if (entry === null || entry.deletedAt !== null) return 0;
  return entry.isPrivate ? null : entry.percent;
}

/** Copies the member's progress in the club's current book from their list. Safe to repeat. */
export function syncMemberProgress(clubId: string, userId: string): Promise<void> {
  const memberReference = getClubMemberReference(clubId, userId);
  return firestore.runTransaction(async (transaction) => {
    const member = await findClubMember(clubId, userId, transaction);
    if (member === null) return;
    const club = await findClub(clubId, transaction);
    const bookId = member.sharesProgress ? club?.currentBook?.id : undefined;
    if (bookId === undefined) {
      if (member.progress !== null) transaction.update(memberReference, { progress: null });
      return;
    }
    const entryReference = getCollection('listEntries').doc(getListEntryId(userId, bookId));
    const percent = getSharedPercent(parseListEntry(await transaction.get(entryReference)));
    if (member.progress?.bookId !== bookId || member.progress.percent !== percent) {
      transaction.update(memberReference, { progress: { bookId, percent } });
    }
  });
}

/** Call this after the club's book has changed. */
export async function syncClubProgress(clubId: string): Promise<void> {
  const members = await readClubMembers(clubId);
  await Promise.all(members.map(({ userId }) => syncMemberProgress(clubId, userId)));
}

/** Reads nothing unless the write changed what a club could see. */
export async function publishClubProgress({ before, after }: ListEntryWrite): Promise<void> {
  const entry = after ?? before;
  if (entry === null || getSharedPercent(before) === getSharedPercent(after)) return;
  const memberships = getCollection('clubMembers')
    .where('userId', '==', entry.userId)
    .where('progress.bookId', '==', entry.bookId);
  const members = await readDocuments(memberships, clubMemberSchema);
  await Promise.all(members.map(({ clubId, userId }) => syncMemberProgress(clubId, userId)));
}

export const setClubSharing = createCallable(setClubSharingContract, async (request, uid) => {
  const { clubId, sharesProgress, pastBookRating } = request;
  const memberReference = getClubMemberReference(clubId, uid);
  await firestore.runTransaction(async (transaction) => {
    const { club } = await requireClubMember(clubId, uid, transaction);
    if (pastBookRating !== undefined) {
      const { pastBookId, rating } = pastBookRating;
      if (rating !== null) requireNotSuspended(await requireUser(uid, transaction));
      if (!club.pastBooks.some(({ id }) => id === pastBookId)) {
        throw createError(
          'not-found',
          'book_not_found',
          `club ${clubId} has no past book ${pastBookId}`,
        );
      }
      transaction.update(
        memberReference,
        new FieldPath('ratings', pastBookId),
        rating ?? FieldValue.delete(),
      );
    }
    // Switching off erases the progress in the same commit.
    if (sharesProgress === false)
      transaction.update(memberReference, { sharesProgress, progress: null });
    if (sharesProgress === true) transaction.update(memberReference, { sharesProgress });
  });
  if (sharesProgress) await syncMemberProgress(clubId, uid);
  return {};
});
