import { z } from 'zod';

import { bookSchema } from '../books/book';
import {
  countSchema,
  documentIdSchema,
  localDateSchema,
  percentSchema,
  type Schema,
  timestampSchema,
} from '../schemas';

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

const ratingSchema = z.number().positive().max(MAX_RATING);

/** Without a `rating` of its own, a read has the entry's. */
const finishedReadSchema = readingDatesSchema.extend({ rating: ratingSchema.optional() });
export type FinishedRead = z.infer<typeof finishedReadSchema>;

/** A document stores "start/finish[/rating]", since the rules cannot validate a list of maps. */
export function encodeRead({ startedAt, finishedAt, rating }: FinishedRead): string {
  const dates = `${startedAt ?? ''}/${finishedAt ?? ''}`;
  return rating === undefined ? dates : `${dates}/${Math.max(0.01, Number(rating.toFixed(2)))}`;
}

function decodeRead(text: string): object {
  const [startedAt, finishedAt, rating] = text
    .split('/')
    .map((part) => (part === '' ? null : part));
  return { startedAt, finishedAt, ...(rating && { rating: Number(rating) }) };
}

/** The device cache and format version 1 documents hold the object itself. */
const previousReadSchema: Schema<FinishedRead> = z.preprocess(
  (value) => (typeof value === 'string' ? decodeRead(value) : value),
  finishedReadSchema,
);

export const reviewSchema = z.object({
  rating: ratingSchema.nullable(),
  review: z.string().max(MAX_REVIEW_LENGTH).nullable(),
  hasSpoilers: z.boolean(),
});
export type Review = z.infer<typeof reviewSchema>;

/** A review's text, without its rating. */
export const writtenReviewSchema = z.object({ review: z.string(), hasSpoilers: z.boolean() });
export type WrittenReview = z.infer<typeof writtenReviewSchema>;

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
  previousReads: z.array(previousReadSchema).max(MAX_PREVIOUS_READS),
  /** Rereads started and not cancelled. It identifies the read that an offline edit was made in. */
  rereadCount: countSchema.default(0),
  isAbandoned: z.boolean(),
  ...reviewSchema.shape,
  /** True when only the owner can see the entry, whatever the list's visibility. */
  isPrivate: z.boolean().default(false),
  /** Identifies the owner's own cover photo; null shows the book's cover. */
  ownCoverId: documentIdSchema.nullable().default(null),
  /** True when a library import created the entry. */
  isImported: z.boolean(),
  /** True when the import listed the book as read; finishing it then earns no stars. */
  isImportedAsRead: z.boolean(),
  addedAt: timestampSchema,
  /** The time of the latest edit. It never decreases, so it orders the entry's versions. */
  updatedAt: timestampSchema,
  /** Epoch milliseconds of each field group's last edit. A missing group has `updatedAt`. */
  editedAt: z.record(z.number()).default({}),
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
    book: true,
    isImported: true,
    isImportedAsRead: true,
    updatedAt: true,
    editedAt: true,
    syncedAt: true,
  })
  .partial();
export type ListEntryChanges = z.infer<typeof listEntryChangesSchema>;

/** Returns both texts as one review; null when there is only one, or when they exceed the limit. */
export function combineReviews(first: Review, second: WrittenReview): WrittenReview | null {
  if (first.review === null) {
    return null;
  }
  const review = `${first.review}\n\n${second.review}`;
  const hasSpoilers = first.hasSpoilers || second.hasSpoilers;
  return review.length > MAX_REVIEW_LENGTH ? null : { review, hasSpoilers };
}

export function getListEntryId(userId: string, bookId: string): string {
  return `${userId}_${bookId}`;
}
