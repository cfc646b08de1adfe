import { type ListEntry, type ListEntryWrite, updateEntryBook } from '@inkgrove/domain';
import { isDeepStrictEqual } from 'node:util';

import { moveEntry } from '../books/moveEntry';
import { resolveBook } from '../books/resolveBook';
import { syncEntryStarTitles } from '../books/syncBookTitle';
import { firestore } from '../lib/admin';
import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { writeListEntry } from '../lib/writeListEntry';

/** Updates, redacts or restores the entry's copy of its book, by the book's current state. */
export function syncEntryBook(entryId: string): Promise<void> {
  const reference = getCollection('listEntries').doc(entryId);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const entry = parseListEntry(snapshot);
    const sharedBook = entry && (await resolveBook(entry.bookId, transaction));
    if (entry === null || sharedBook?.id !== entry.bookId) {
      return;
    }
    const book = updateEntryBook(entry.book, sharedBook);
    if (!isDeepStrictEqual(book, entry.book)) {
      writeListEntry(transaction, snapshot, { book });
    }
  });
}

/** An offline edit or an import can refer to a book that has been edited, hidden or merged since. */
function mayHaveOutdatedBook(before: ListEntry | null, after: ListEntry): boolean {
  const isListedThroughout = before?.deletedAt === null && after.deletedAt === null;
  return (
    after.book.source !== 'catalog' &&
    (!isListedThroughout || !isDeepStrictEqual(before.book, after.book))
  );
}

async function updateOutdatedBook(before: ListEntry | null, after: ListEntry): Promise<void> {
  const book = await resolveBook(after.bookId);
  if (book?.id === after.bookId) {
    await syncEntryBook(after.id);
  } else if (book !== null) {
    await moveEntry(after.id, book, before?.deletedAt === null ? null : before);
  }
}

function deleteUnusedCover(entryId: string, coverId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const entry = await transaction.get(getCollection('listEntries').doc(entryId));
    const cover = await transaction.get(getCollection('entryCovers').doc(entryId));
    if (cover.get('coverId') === coverId && entry.get('ownCoverId') !== coverId) {
      transaction.delete(cover.ref);
    }
  });
}

/** Keeps the book, star history and own cover in step with an entry. A page update reads nothing. */
export async function applyEntryBookChanges({ before, after }: ListEntryWrite): Promise<void> {
  if (after === null) {
    return;
  }
  if (mayHaveOutdatedBook(before, after)) {
    await updateOutdatedBook(before, after);
  }
  if (before !== null && before.book.title !== after.book.title) {
    await syncEntryStarTitles(after.id);
  }
  if (before?.ownCoverId && after.ownCoverId === null) {
    await deleteUnusedCover(after.id, before.ownCoverId);
  }
}
