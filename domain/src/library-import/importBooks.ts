import { z } from 'zod';

import { MAX_TOTAL_PAGES } from '../books/book';
import { createListEntry } from '../reading-list/createListEntry';
import { type ListEntry, listEntrySchema } from '../reading-list/listEntry';
import { marksEditSchema } from '../reading-list/marksEdit';
import { countSchema, emptyObjectSchema, storableTimeSchema } from '../schemas';
import { MAX_DUPLICATES_PER_BOOK, MAX_REREAD_COUNT } from './importedEntry';
import { mergeImportedEntry } from './mergeImportedEntry';

export const MAX_IMPORT_BATCH_SIZE = 250;
/** Older than any edit, so an edit that another device has queued wins over the imported values. */
export const IMPORT_UPDATED_AT = 0;

// The rules validate the whole entry at its next edit, so an import must keep their limits.
const bookIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

/** What a file can say about an entry. The server sets the owner, the flags and the edit times. */
const entryFieldsSchema = listEntrySchema
  .pick({
    status: true,
    totalPages: true,
    percent: true,
    startedAt: true,
    finishedAt: true,
    previousReads: true,
    isAbandoned: true,
    rating: true,
    review: true,
    hasSpoilers: true,
    isPrivate: true,
  })
  .extend({
    book: listEntrySchema.shape.book.extend({ id: bookIdSchema }),
    currentPage: countSchema.max(MAX_TOTAL_PAGES).nullable(),
    rereadCount: countSchema.max(MAX_REREAD_COUNT).default(0),
    addedAt: storableTimeSchema,
  });

/** What an import writes for one book. */
export const importItemSchema = z.object({
  /** Null when the book gains only marks. */
  entry: entryFieldsSchema.nullable(),
  /** What the preview found: no entry, a listed one, or a tombstone that the reader wants back. */
  action: z.enum(['add', 'merge', 'restore']),
  marksEdit: marksEditSchema
    .pick({ addedTags: true, defaults: true })
    .extend({ bookId: bookIdSchema })
    .nullable()
    .default(null),
  /** Other ids under which the list holds the book of `entry`. Their entries are merged into it. */
  duplicateIds: z.array(bookIdSchema).max(MAX_DUPLICATES_PER_BOOK).optional(),
});
export type ImportItem = z.infer<typeof importItemSchema>;

function areDistinct(bookIds: string[]): boolean {
  return new Set(bookIds).size === bookIds.length;
}

/** Merges the items into the caller's list and marks. Safe to repeat. */
export const importBooksContract = {
  name: 'importBooks',
  requestSchema: z.object({
    items: z
      .array(importItemSchema)
      .max(MAX_IMPORT_BATCH_SIZE)
      .refine(
        (items) =>
          areDistinct(items.flatMap(({ entry }) => entry?.book.id ?? [])) &&
          areDistinct(items.flatMap(({ marksEdit }) => marksEdit?.bookId ?? [])),
        'each item must name a different book',
      ),
  }),
  responseSchema: emptyObjectSchema,
};

/**
 * Returns the entry to store, or null for no change. Another device can have written `storedEntry`
 * since the preview.
 */
export function applyImportItem(
  userId: string,
  storedEntry: ListEntry | null,
  { entry, action }: { entry: z.infer<typeof entryFieldsSchema>; action: ImportItem['action'] },
): ListEntry | null {
  const { book, ...fields } = entry;
  const importedEntry = createListEntry(userId, book, IMPORT_UPDATED_AT, {
    ...fields,
    isImported: true,
  });
  if (storedEntry === null) {
    return importedEntry;
  }
  const wasRemovedAfterPreview = storedEntry.deletedAt !== null && action !== 'restore';
  return wasRemovedAfterPreview ? null : mergeImportedEntry(storedEntry, importedEntry);
}

/** A suspended reader cannot import a rating or review. */
export function addsRatingOrReview(storedEntry: ListEntry | null, entry: ListEntry): boolean {
  return (
    entry.rating !== (storedEntry?.rating ?? null) || entry.review !== (storedEntry?.review ?? null)
  );
}
