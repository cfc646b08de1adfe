import { type Book, bookSchema } from '../books/book';
import { getListEntryId, type ListEntry, type ListEntryChanges } from './listEntry';

/** The editable fields of a book that was just added to Want to read. */
export function createInitialFields(book: Book, now: number): Required<ListEntryChanges> {
  return {
    status: 'want',
    totalPages: book.totalPages,
    currentPage: null,
    percent: 0,
    startedAt: null,
    finishedAt: null,
    previousReads: [],
    rereadCount: 0,
    isAbandoned: false,
    rating: null,
    review: null,
    hasSpoilers: false,
    isPrivate: false,
    ownCoverId: null,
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
    // Catalog and custom books carry further fields, which the rules reject in an entry.
    book: bookSchema.parse(book),
    isImported: false,
    isImportedAsRead: false,
    updatedAt: now,
    editedAt: {},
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
