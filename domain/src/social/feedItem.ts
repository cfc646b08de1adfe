import { z } from 'zod';

import type { User } from '../accounts/user';
import { bookSchema } from '../books/book';
import { type ListEntry, type Review, reviewSchema } from '../reading-list/listEntry';
import { percentSchema } from '../schemas';
import { truncateText } from '../text';
import { type Activity, activitySchema } from './activity';

/** Each step that a reader reaches costs one write for each follower. */
export const FEED_PERCENT_STEP = 25;
/** Keeps a feed page small, and a fan-out transaction under Firestore's 10 MiB. */
const MAX_FEED_REVIEW_LENGTH = 2000;
const NO_REVIEW: Review = { rating: null, review: null, hasSpoilers: false };

export const feedItemSchema = activitySchema.extend({
  /** The follower whose feed holds the item. */
  userId: z.string(),
  actorHandle: z.string(),
  actorLevel: z.number().int().positive(),
  book: bookSchema,
  /** The entry's progress, rounded down to a multiple of `FEED_PERCENT_STEP`. */
  percent: percentSchema,
  ...reviewSchema.shape,
});
export type FeedItem = z.infer<typeof feedItemSchema>;

export function getFeedItemId(followerId: string, activityId: string): string {
  return `${followerId}_${activityId}`;
}

export function calculateFeedPercent({ percent }: Pick<ListEntry, 'percent'>): number {
  return Math.floor(percent / FEED_PERCENT_STEP) * FEED_PERCENT_STEP;
}

function truncateReview({ rating, review, hasSpoilers }: Review): Review {
  return {
    rating,
    review: review && truncateText(review, MAX_FEED_REVIEW_LENGTH),
    hasSpoilers,
  };
}

export function createFeedItem(
  followerId: string,
  activity: Activity,
  actor: Pick<User, 'handle' | 'level'>,
  entry: ListEntry,
): FeedItem {
  return {
    ...activity,
    ...(activity.action === 'finished' ? truncateReview(entry) : NO_REVIEW),
    id: getFeedItemId(followerId, activity.id),
    userId: followerId,
    actorHandle: actor.handle,
    actorLevel: actor.level,
    book: entry.book,
    percent: calculateFeedPercent(entry),
  };
}
