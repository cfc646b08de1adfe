import type { Book } from '../books/book';
import { createListEntry } from './createListEntry';
import type { ClockReading } from './editTime';
import { FIELD_GROUPS, isFieldGroupEqual, pickFieldGroups, READ_GROUPS } from './fieldGroups';
import type { ListEdit } from './listEdit';
import type { ListEntry, ListEntryChanges } from './listEntry';

/** Returns null when `changes` would leave `entry` as it is. */
export function createChangeEdit(
  entry: ListEntry,
  changes: ListEntryChanges,
  { time, measurement }: ClockReading,
): ListEdit | null {
  const editedEntry = { ...entry, ...changes };
  const groups = FIELD_GROUPS.filter((group) => !isFieldGroupEqual(entry, editedEntry, group));
  if (groups.length === 0) {
    return null;
  }
  const changesRead = groups.some((group) => READ_GROUPS.includes(group));
  return {
    bookId: entry.bookId,
    newEntry: null,
    changes: pickFieldGroups(editedEntry, groups),
    base: pickFieldGroups(entry, changesRead ? [...groups, ...READ_GROUPS] : groups),
    updatedAt: time,
    clockMeasurement: measurement,
    isTimeUnknown: false,
  };
}

interface AddEditOptions {
  userId: string;
  book: Book;
  /** The entry or tombstone that the device holds for the book. */
  knownEntry: ListEntry | null;
  /** Receives an empty entry, or the removed one with everything that it held. */
  getChanges: (entry: ListEntry) => ListEntryChanges;
  clockReading: ClockReading;
}

/** Returns null for a book that is on the list. */
export function createAddEdit({
  userId,
  book,
  knownEntry,
  getChanges,
  clockReading,
}: AddEditOptions): ListEdit | null {
  if (knownEntry?.deletedAt === null) {
    return null;
  }
  const { time } = clockReading;
  const newEntry = createListEntry(userId, book, time);
  // An unknown entry counts as removed, so that the edit also restores another device's tombstone.
  const removedEntry = knownEntry ?? { ...newEntry, deletedAt: time };
  const changes = { ...getChanges(removedEntry), addedAt: time, deletedAt: null };
  const edit = createChangeEdit(removedEntry, changes, clockReading);
  return edit && { ...edit, newEntry: knownEntry === null ? newEntry : null };
}
