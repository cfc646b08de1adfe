import { z } from 'zod';

import { bookSchema } from '../books/book';
import { type ListEntry, listEntrySchema } from '../reading-list/listEntry';
import { timestampSchema } from '../schemas';

export const RATING_BUCKETS = [1, 2, 3, 4, 5] as const;

/** The server's index of an entry on a public list, by which a book's readers are counted and found. */
export const publicEntrySchema = listEntrySchema
  .pick({ id: true, userId: true, bookId: true, status: true, rating: true })
  .extend({
    book: bookSchema,
    /** `rating` as one of `RATING_BUCKETS`. */
    ratingBucket: z.number().nullable(),
    hasReview: z.boolean(),
    updatedAt: timestampSchema,
  });
export type PublicEntry = z.infer<typeof publicEntrySchema>;

/** Like a shared list, this leaves out removed, private and abandoned books. */
export function isEntryShared(entry: ListEntry | null): entry is ListEntry {
  return entry?.deletedAt === null && !entry.isPrivate && !entry.isAbandoned;
}

/** Returns the indexed fields, or null for an entry that is not shared. */
export function selectPublicFields(
  entry: ListEntry | null,
): Omit<PublicEntry, 'id' | 'updatedAt'> | null {
  if (!isEntryShared(entry)) {
    return null;
  }
  const { userId, bookId, book, status, rating, review } = entry;
  const ratingBucket = rating === null ? null : Math.max(1, Math.round(rating));
  return { userId, bookId, book, status, rating, ratingBucket, hasReview: Boolean(review) };
}
