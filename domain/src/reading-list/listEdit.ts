import { z } from 'zod';

import { type ListEntry, listEntryChangesSchema, listEntrySchema, reviewSchema } from './listEntry';

/** One queued write to a list entry. */
export const listEditSchema = z.object({
  bookId: z.string(),
  /** The entry to create, when the device held no entry or tombstone for the book. */
  newEntry: listEntrySchema.nullable(),
  changes: listEntryChangesSchema,
  updatedAt: z.number(),
});
export type ListEdit = z.infer<typeof listEditSchema>;

function isReviewEdit({ newEntry, changes }: ListEdit): boolean {
  return newEntry === null && Object.keys(changes).every((field) => field in reviewSchema.shape);
}

/** Returns null when only one edit is a review, whose rejection must not roll back the other. */
export function mergeListEdits(earlierEdit: ListEdit, laterEdit: ListEdit): ListEdit | null {
  if (isReviewEdit(earlierEdit) !== isReviewEdit(laterEdit)) {
    return null;
  }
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
