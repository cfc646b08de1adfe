import type { Book } from '../books/book';
import { getListEntryId, type ListEntry, type ListEntryChanges } from './listEntry';

/** The editable fields of a book that was just added to Want to read. */
export function createInitialFields(book: Book, now: number): Required<ListEntryChanges> {
  // Catalog and custom books carry further fields, which the rules reject in an entry.
  const { id, source, title, author, year, genre, totalPages, hasCover } = book;
  return {
    book: { id, source, title, author, year, genre, totalPages, hasCover },
    status: 'want',
    totalPages,
    currentPage: null,
    percent: 0,
    startedAt: null,
    finishedAt: null,
    previousReads: [],
    isAbandoned: false,
    rating: null,
    review: null,
    hasSpoilers: false,
    addedAt: now,
    deletedAt: null,
  };
}

/** Creates an entry with `fields` over the defaults. A read entry is at 100%; no date is assumed. */
export function createListEntry(
  userId: string,
  book: Book,
  now: number,
  fields: ListEntryChanges & { isImported?: boolean } = {},
): ListEntry {
  const entry: ListEntry = {
    id: getListEntryId(userId, book.id),
    userId,
    bookId: book.id,
    isImported: false,
    isImportedAsRead: false,
    updatedAt: now,
    syncedAt: null,
    ...createInitialFields(book, now),
    ...fields,
  };
  if (entry.status !== 'read') {
    return entry;
  }
  return {
    ...entry,
    percent: 100,
    currentPage: entry.totalPages,
    isImportedAsRead: entry.isImported,
  };
}
