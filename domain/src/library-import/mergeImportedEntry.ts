import type { Book } from '../books/book';
import { fillBookDetails } from '../books/fillBookDetails';
import type { FieldGroup } from '../reading-list/fieldGroups';
import type { ListEntry } from '../reading-list/listEntry';
import { mergeListEntries } from './mergeListEntries';

/** An entry's first edit gives all its other groups one time, so a later time marks an edit. */
function wasEdited({ editedAt }: ListEntry, group: FieldGroup): boolean {
  return (editedAt[group] ?? 0) > Math.min(...Object.values(editedAt));
}

/** Clearing a value is an edit too, which an import does not undo. */
function omitEditedValues(importedEntry: ListEntry, storedEntry: ListEntry): ListEntry {
  return {
    ...importedEntry,
    ...(wasEdited(storedEntry, 'rating') && storedEntry.rating === null && { rating: null }),
    ...(wasEdited(storedEntry, 'review') && { review: null }),
    ...(wasEdited(storedEntry, 'privacy') && { isPrivate: false }),
    ...(wasEdited(storedEntry, 'pageCount') && { totalPages: storedEntry.totalPages }),
  };
}

/** Returns `book` itself when nothing is added. The server maintains the copy of a custom book. */
function addSeriesAndIsbns(book: Book, importedBook: Book): Book {
  const { series, isbns } = fillBookDetails(book, importedBook);
  const isUnchanged = series === book.series && isbns.length === book.isbns.length;
  return isUnchanged || book.source === 'custom' ? book : { ...book, series, isbns };
}

/**
 * Returns `storedEntry` with what an import adds to it, or null when that is nothing. A tombstone
 * is put back on the list. The result is 1 ms newer, so any later edit still wins.
 */
export function mergeImportedEntry(
  storedEntry: ListEntry,
  importedEntry: ListEntry,
): ListEntry | null {
  const isRemoved = storedEntry.deletedAt !== null;
  const source = isRemoved ? importedEntry : omitEditedValues(importedEntry, storedEntry);
  const changes = mergeListEntries(storedEntry, source);
  const book = addSeriesAndIsbns(storedEntry.book, importedEntry.book);
  if (!isRemoved && book === storedEntry.book && Object.keys(changes).length === 0) {
    return null;
  }
  // The flags keep an imported read from earning stars.
  const addsRead = changes.status === 'read' || changes.previousReads !== undefined;
  return {
    ...storedEntry,
    ...changes,
    book,
    isImported: storedEntry.isImported || isRemoved || addsRead,
    isImportedAsRead: storedEntry.isImportedAsRead || changes.status === 'read',
    updatedAt: storedEntry.updatedAt + 1,
    deletedAt: null,
  };
}
