import { z } from 'zod';

import {
  type ListEntry,
  type ListEntryChanges,
  listEntryChangesSchema,
  listEntrySchema,
} from './listEntry';

/** One queued write to a list entry. */
export const listEditSchema = z.object({
  bookId: z.string(),
  /** The entry to create, when the device held no entry or tombstone for the book. */
  newEntry: listEntrySchema.nullable(),
  changes: listEntryChangesSchema,
  updatedAt: z.number(),
});
export type ListEdit = z.infer<typeof listEditSchema>;

/** Written together, so that edits from two devices cannot merge into "read at 40%". */
const PROGRESS_FIELDS: readonly string[] = [
  'status',
  'isAbandoned',
  'currentPage',
  'percent',
  'finishedAt',
];

/** Returns the part of `changes` that differs from `entry`, with the fields that depend on it. */
export function selectChangedFields(entry: ListEntry, changes: ListEntryChanges): ListEntryChanges {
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

export function mergeListEdits(earlierEdit: ListEdit, laterEdit: ListEdit): ListEdit {
  return {
    ...laterEdit,
    newEntry: earlierEdit.newEntry ?? laterEdit.newEntry,
    changes: { ...earlierEdit.changes, ...laterEdit.changes },
  };
}

/** A new entry never replaces one that another device added, nor a tombstone's import flags. */
function selectBaseEntry(
  storedEntry: ListEntry | null,
  newEntry: ListEntry | null,
): ListEntry | null {
  if (storedEntry === null) {
    return newEntry;
  }
  if (newEntry === null || storedEntry.deletedAt === null) {
    return storedEntry;
  }
  const { isImported, isImportedAsRead, syncedAt } = storedEntry;
  return { ...newEntry, isImported, isImportedAsRead, syncedAt };
}

/** Applies `edit` last-write-wins: an edit older than `storedEntry` leaves it unchanged. */
export function applyListEdit(storedEntry: ListEntry | null, edit: ListEdit): ListEntry | null {
  if (storedEntry !== null && storedEntry.updatedAt > edit.updatedAt) {
    return storedEntry;
  }
  const baseEntry = selectBaseEntry(storedEntry, edit.newEntry);
  return baseEntry && { ...baseEntry, ...edit.changes, updatedAt: edit.updatedAt };
}
