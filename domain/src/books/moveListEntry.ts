import { mergeReviews } from '../accounts/mergeReviews';
import { mergeListEntries } from '../library-import/mergeListEntries';
import { listEarnedStarActions } from '../reading-list/listEarnedStarActions';
import { getListEntryId, type ListEntry, listEntryChangesSchema } from '../reading-list/listEntry';
import type { Book } from './book';
import { updateEntryBook } from './embeddedBook';

const READER_FIELDS = listEntryChangesSchema.omit({ deletedAt: true }).keyof().options;

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Like an import, a moved entry creates no feed item, and earns no stars a second time. */
function markAsImported(entry: ListEntry, source: ListEntry): ListEntry {
  const isFinished = listEarnedStarActions(source).includes('finish_book');
  return {
    ...entry,
    isImported: true,
    isImportedAsRead: entry.isImportedAsRead || source.isImportedAsRead || isFinished,
  };
}

function combineEntries(first: ListEntry, second: ListEntry): ListEntry {
  return {
    ...first,
    ...mergeListEntries(first, second),
    ...mergeReviews(first, second),
    ownCoverId: first.ownCoverId ?? second.ownCoverId,
  };
}

/**
 * Returns the reader's entry for `book` once `source`, their entry for its duplicate, is moved
 * there. `target` is the entry or tombstone that the reader already has for `book`.
 */
export function moveListEntry(source: ListEntry, target: ListEntry | null, book: Book): ListEntry {
  const movedEntry = {
    ...source,
    id: getListEntryId(source.userId, book.id),
    bookId: book.id,
    book: updateEntryBook(source.book, book),
  };
  if (target === null) {
    return markAsImported(movedEntry, source);
  }
  if (source.deletedAt !== null) {
    return target;
  }
  const [first, second] = target.deletedAt === null ? [target, movedEntry] : [movedEntry, target];
  return markAsImported(combineEntries(first, second), second);
}

/** Returns `target` with an edit that an offline device made to the duplicate before the move. */
export function applyLateEdit(
  target: ListEntry,
  { before, after }: { before: ListEntry; after: ListEntry },
): ListEntry {
  const editedFields = READER_FIELDS.filter((field) => !isEqual(before[field], after[field]));
  if (editedFields.every((field) => isEqual(target[field], before[field]))) {
    return { ...target, ...Object.fromEntries(editedFields.map((field) => [field, after[field]])) };
  }
  const review = editedFields.includes('review') ? after.review : null;
  return combineEntries(target, { ...after, review });
}
