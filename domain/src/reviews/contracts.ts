import { z } from 'zod';

import { listEntrySchema } from '../reading-list/listEntry';
import { countSchema, documentIdSchema, emptyObjectSchema } from '../schemas';
import { CONTENT_WARNINGS, contentWarningsSchema } from './contentWarnings';

export const PREVIEW_REVIEW_COUNT = 2;

const bookRequestSchema = z.object({ bookId: documentIdSchema });

const bookReaderSchema = listEntrySchema
  .pick({ userId: true, status: true, rating: true })
  .extend({ handle: z.string() });
export type BookReader = z.infer<typeof bookReaderSchema>;

const bookReviewSchema = bookReaderSchema.extend({
  review: z.string(),
  hasSpoilers: z.boolean(),
  likeCount: countSchema,
  isLiked: z.boolean(),
});
export type BookReview = z.infer<typeof bookReviewSchema>;

const reviewCursorSchema = z.object({ updatedAt: z.number().int(), id: documentIdSchema });
export type ReviewCursor = z.infer<typeof reviewCursorSchema>;

/** Of public lists only. `spread` counts the ratings of each of `RATING_BUCKETS`. */
const communityRatingSchema = z.object({
  average: z.number(),
  count: countSchema,
  spread: z.array(countSchema),
});
export type CommunityRating = z.infer<typeof communityRatingSchema>;

const reviewPageSchema = z.object({
  /** Null on every page but the first. */
  rating: communityRatingSchema.nullable(),
  reviews: z.array(bookReviewSchema),
  nextCursor: reviewCursorSchema.nullable(),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

const bookCommunitySchema = z.object({
  rating: communityRatingSchema.nullable(),
  /** The first `PREVIEW_REVIEW_COUNT`, those of followees before public ones. */
  reviews: z.array(bookReviewSchema),
  /** Can be true with no `reviews`, when the caller may not read the newest. */
  hasReviews: z.boolean(),
  followees: z.array(bookReaderSchema),
  /** Most often given first. */
  warningCounts: z.array(z.object({ warning: z.enum(CONTENT_WARNINGS), count: countSchema })),
  ownWarnings: contentWarningsSchema,
});
export type BookCommunity = z.infer<typeof bookCommunitySchema>;

export const getBookCommunityContract = {
  name: 'getBookCommunity',
  requestSchema: bookRequestSchema,
  responseSchema: bookCommunitySchema,
};

/** Pages through the public reviews, newest first. The first page starts with those of followees. */
export const listBookReviewsContract = {
  name: 'listBookReviews',
  requestSchema: bookRequestSchema.extend({ cursor: reviewCursorSchema.nullable() }),
  responseSchema: reviewPageSchema,
};

export const setReviewLikeContract = {
  name: 'setReviewLike',
  requestSchema: bookRequestSchema.extend({ authorId: documentIdSchema, isLiked: z.boolean() }),
  responseSchema: emptyObjectSchema,
};

/** Replaces the caller's warnings for the book. */
export const setContentWarningsContract = {
  name: 'setContentWarnings',
  requestSchema: bookRequestSchema.extend({ warnings: contentWarningsSchema }),
  responseSchema: emptyObjectSchema,
};

export function getReviewLikeId(bookId: string, authorId: string, userId: string): string {
  return `${bookId}_${authorId}_${userId}`;
}
