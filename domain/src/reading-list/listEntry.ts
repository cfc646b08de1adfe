import { z } from 'zod';

import { bookSchema } from '../books/book';
import { countSchema, localDateSchema, percentSchema, timestampSchema } from '../schemas';

export const MAX_LIST_ENTRIES = 20_000;
export const MAX_REVIEW_LENGTH = 20_000;
export const MAX_PREVIOUS_READS = 100;
export const MAX_RATING = 5;

export const LIST_STATUSES = ['want', 'reading', 'read'] as const;
export type ListStatus = (typeof LIST_STATUSES)[number];

export const LIST_STATUS_LABELS: Record<ListStatus, string> = {
  want: 'Want to read',
  reading: 'Reading',
  read: 'Read',
};

export const readingDatesSchema = z.object({
  startedAt: localDateSchema.nullable(),
  finishedAt: localDateSchema.nullable(),
});
export type ReadingDates = z.infer<typeof readingDatesSchema>;

export const reviewSchema = z.object({
  rating: z.number().positive().max(MAX_RATING).nullable(),
  review: z.string().max(MAX_REVIEW_LENGTH).nullable(),
  hasSpoilers: z.boolean(),
});
export type Review = z.infer<typeof reviewSchema>;

export const listEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  bookId: z.string(),
  book: bookSchema,
  status: z.enum(LIST_STATUSES),
  /** Pages of the reader's edition; starts as `book.totalPages`. */
  totalPages: bookSchema.shape.totalPages,
  /** Null before the first page, and while the reader tracks by percent. */
  currentPage: countSchema.nullable(),
  percent: percentSchema,
  ...readingDatesSchema.shape,
  /** Completed reads before the current one, oldest first. */
  previousReads: z.array(readingDatesSchema).max(MAX_PREVIOUS_READS),
  isAbandoned: z.boolean(),
  ...reviewSchema.shape,
  /** True when a library import created the entry. */
  isImported: z.boolean(),
  /** True when the import listed the book as read; finishing it then earns no stars. */
  isImportedAsRead: z.boolean(),
  addedAt: timestampSchema,
  /** The device's edit time, which orders writes. */
  updatedAt: timestampSchema,
  /** The server's write time, which incremental sync reads by. Null until the first write. */
  syncedAt: timestampSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
});
export type ListEntry = z.infer<typeof listEntrySchema>;

/** The fields that an edit can change. */
export const listEntryChangesSchema = listEntrySchema
  .omit({
    id: true,
    userId: true,
    bookId: true,
    isImported: true,
    isImportedAsRead: true,
    updatedAt: true,
    syncedAt: true,
  })
  .partial();
export type ListEntryChanges = z.infer<typeof listEntryChangesSchema>;

/** A suspended user cannot write an entry that gains either. */
export function hasRatingOrReview({ rating, review }: Review): boolean {
  return rating !== null || review !== null;
}

export function getListEntryId(userId: string, bookId: string): string {
  return `${userId}_${bookId}`;
}
