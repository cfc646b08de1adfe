import {
  type Book,
  type Club,
  MAX_PAST_BOOKS,
  setClubBookContract,
  setClubScheduleContract,
} from '@inkgrove/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { publishBook } from '../books/publishBook';
import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { requireNotSuspended, requireUser } from '../lib/users';
import { updatePrivateRoom } from '../rooms/privateRooms';
import { findClub, getClubReference, requireClubOwner } from './clubDocuments';
import { syncClubProgress } from './memberProgress';

/** Makes `book` the club's book, without a schedule. Call `syncClubProgress` after the commit. */
export function startClubBook(
  transaction: Transaction,
  club: Club,
  book: Book | null,
  isCurrentBookFinished: boolean,
): void {
  const { id, name, currentBook, nextBook } = club;
  const now = Date.now();
  const finishedBooks =
    currentBook && isCurrentBookFinished
      ? [{ id: String(now), book: currentBook, finishedAt: now }]
      : [];
  const pastBooks = [...finishedBooks, ...club.pastBooks];
  if (pastBooks.length > MAX_PAST_BOOKS) {
    const message = `club ${id} has ${MAX_PAST_BOOKS} past books`;
    throw createError('resource-exhausted', 'club_history_full', message);
  }
  transaction.update(getClubReference(id), {
    currentBook: book,
    milestones: [],
    nextBook: nextBook?.id === book?.id ? null : nextBook,
    pastBooks,
    ...(book && { bookIds: FieldValue.arrayUnion(book.id) }),
  });
  updatePrivateRoom(transaction, { kind: 'club', id, name, book });
}

export const setClubBook = createCallable(setClubBookContract, async (request, uid) => {
  const { clubId } = request;
  // Checked first as well, so that a stranger's request publishes no book.
  await requireClubOwner(clubId, uid);
  const book = request.book && (await publishBook(uid, request.book.id, request.book));
  await firestore.runTransaction(async (transaction) => {
    const club = await requireClubOwner(clubId, uid, transaction);
    requireNotSuspended(await requireUser(uid, transaction));
    if (club.currentBook?.id !== book?.id) {
      startClubBook(transaction, club, book, request.isCurrentBookFinished);
    }
  });
  await syncClubProgress(clubId);
  return {};
});

export const setClubSchedule = createCallable(
  setClubScheduleContract,
  async ({ clubId, bookId, milestones }, uid) => {
    await firestore.runTransaction(async (transaction) => {
      const club = await requireClubOwner(clubId, uid, transaction);
      requireNotSuspended(await requireUser(uid, transaction));
      if (club.currentBook?.id !== bookId) {
        throw createError(
          'failed-precondition',
          'club_book_changed',
          `book ${bookId} is not the current book of club ${clubId}`,
        );
      }
      transaction.update(getClubReference(clubId), { milestones });
    });
    return {};
  },
);

async function replaceClubBook(clubId: string, bookId: string, book: Book): Promise<void> {
  const replaceBook = (other: Book): Book => (other.id === bookId ? book : other);
  await firestore.runTransaction(async (transaction) => {
    const club = await findClub(clubId, transaction);
    if (club === null) return;
    const { currentBook, nextBook, pastBooks, poll } = club;
    transaction.update(getClubReference(clubId), {
      currentBook: currentBook && replaceBook(currentBook),
      nextBook: nextBook && replaceBook(nextBook),
      pastBooks: pastBooks.map((past) => ({ ...past, book: replaceBook(past.book) })),
      poll: poll && {
        ...poll,
        candidates: poll.candidates.map(({ id, book: other }) => ({
          id,
          book: replaceBook(other),
        })),
      },
      bookIds: FieldValue.arrayUnion(book.id),
    });
  });
  if (book.id !== bookId) await syncClubProgress(clubId);
}

/** Carries a book's edit, hide or merge to the clubs that embed it, which list it in `bookIds`. */
export async function syncClubBooks(bookId: string, book: Book): Promise<void> {
  const clubs = await getCollection('clubs')
    .where('bookIds', 'array-contains', bookId)
    .select()
    .get();
  for (const { id } of clubs.docs) {
    await replaceClubBook(id, bookId, book);
  }
}
