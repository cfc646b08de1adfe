import type { Book } from '../books/book';
import { createInitialFields, createListEntry } from './createListEntry';
import type { ListEdit } from './listEdit';
import type { ListEntry, ListEntryChanges, ListStatus } from './listEntry';
import { formatLocalDate } from './localDates';
import { changeStatus } from './statusChanges';

/** Written together, so that edits from two devices cannot merge into "read at 40%". */
const PROGRESS_FIELDS: readonly string[] = [
  'status',
  'isAbandoned',
  'currentPage',
  'percent',
  'finishedAt',
];

/** Returns the part of `changes` that differs from `entry`, with the fields that depend on it. */
function selectChangedFields(entry: ListEntry, changes: ListEntryChanges): ListEntryChanges {
  const currentValues: Record<string, unknown> = entry;
  const changedFields = Object.entries(changes)
    .filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(currentValues[field]))
    .map(([field]) => field);
  if (changedFields.some((field) => PROGRESS_FIELDS.includes(field))) {
    changedFields.push(...PROGRESS_FIELDS);
  }
  return Object.fromEntries(
    Object.entries({ ...entry, ...changes }).filter(([field]) => changedFields.includes(field)),
  );
}

/** Orders an edit after the version it was made on, even when the device clock is behind. */
export function calculateUpdatedAt(previousUpdatedAt: number, now: number): number {
  return Math.max(now, previousUpdatedAt + 1);
}

/** Returns null when `changes` would leave `entry` as it is. */
export function createChangeEdit(
  entry: ListEntry,
  changes: ListEntryChanges,
  now: number,
): ListEdit | null {
  const changedFields = selectChangedFields(entry, changes);
  if (Object.keys(changedFields).length === 0) {
    return null;
  }
  return {
    bookId: entry.bookId,
    newEntry: null,
    changes: changedFields,
    updatedAt: calculateUpdatedAt(entry.updatedAt, now),
  };
}

interface AddEditOptions {
  userId: string;
  book: Book;
  status: ListStatus;
  /** The entry or tombstone that the device holds for the book. */
  knownEntry: ListEntry | null;
  now: number;
}

/** Returns null for a book that is on the list. A removed book starts again with empty fields. */
export function createAddEdit({
  userId,
  book,
  status,
  knownEntry,
  now,
}: AddEditOptions): ListEdit | null {
  const newEntry = createListEntry(userId, book, now);
  const statusChanges = selectChangedFields(
    newEntry,
    changeStatus(newEntry, status, formatLocalDate(now)),
  );
  if (knownEntry === null) {
    return { bookId: book.id, newEntry, changes: statusChanges, updatedAt: now };
  }
  if (knownEntry.deletedAt === null) {
    return null;
  }
  return createChangeEdit(knownEntry, { ...createInitialFields(book, now), ...statusChanges }, now);
}
