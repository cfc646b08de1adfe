import {
  type BookReader,
  type BookReview,
  type CommunityRating,
  getBookCommunityContract,
  listBookReviewsContract,
  PREVIEW_REVIEW_COUNT,
  publicEntrySchema,
  RATING_BUCKETS,
  type ReviewCursor,
} from '@inkgrove/domain';
import { AggregateField, FieldPath, Timestamp } from 'firebase-admin/firestore';

import { createCallable } from '../lib/createCallable';
import { getCollection, readDocuments } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { splitInFilterValues } from '../lib/splitInFilterValues';
import { listFolloweeIds } from '../social/followeeIndex';
import { readContentWarnings } from './contentWarnings';
import { readLikes } from './reviewLikes';
import { filterSharedEntries, type SharedEntry } from './sharedEntries';

const REVIEW_PAGE_SIZE = 10;

interface EntryPage {
  entries: SharedEntry[];
  nextCursor: ReviewCursor | null;
}

/** Each aggregation is billed one read for 1,000 ratings. */
async function readCommunityRating(bookId: string): Promise<CommunityRating | null> {
  const query = getCollection('publicEntries').where('bookId', '==', bookId);
  const fields = { count: AggregateField.count(), sum: AggregateField.sum('rating') };
  const buckets = await Promise.all(
    RATING_BUCKETS.map(async (bucket) =>
      (await query.where('ratingBucket', '==', bucket).aggregate(fields).get()).data(),
    ),
  );
  const count = buckets.reduce((total, bucket) => total + bucket.count, 0);
  const sum = buckets.reduce((total, bucket) => total + bucket.sum, 0);
  return count === 0
    ? null
    : { average: sum / count, count, spread: buckets.map((bucket) => bucket.count) };
}

async function listFolloweeEntries(bookId: string, viewerId: string): Promise<SharedEntry[]> {
  const query = getCollection('listEntries').where('bookId', '==', bookId);
  const snapshots = await Promise.all(
    splitInFilterValues(await listFolloweeIds(viewerId)).map((followeeIds) =>
      query.where('userId', 'in', followeeIds).get(),
    ),
  );
  return filterSharedEntries(snapshots.flatMap(({ docs }) => docs).map(parseListEntry), viewerId);
}

/** The index only finds the reviews. Their text and visibility are read from the lists themselves. */
async function readPublicReviewPage(
  bookId: string,
  viewerId: string,
  pageSize: number,
  cursor: ReviewCursor | null,
): Promise<EntryPage> {
  const query = getCollection('publicEntries')
    .where('bookId', '==', bookId)
    .where('hasReview', '==', true)
    .orderBy('updatedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(pageSize);
  const publicEntries = await readDocuments(
    cursor === null ? query : query.startAfter(Timestamp.fromMillis(cursor.updatedAt), cursor.id),
    publicEntrySchema,
  );
  const documents = await Promise.all(
    publicEntries.map(({ id }) => getCollection('listEntries').doc(id).get()),
  );
  const lastEntry = publicEntries[pageSize - 1];
  return {
    entries: await filterSharedEntries(documents.map(parseListEntry), viewerId),
    nextCursor: lastEntry ? { updatedAt: lastEntry.updatedAt, id: lastEntry.id } : null,
  };
}

function toBookReader({ entry: { userId, status, rating }, owner }: SharedEntry): BookReader {
  return { userId, handle: owner.handle, status, rating };
}

/** Keeps the first of each entry that has a review, since a followee's can also be public. */
function selectReviewedEntries(sharedEntries: SharedEntry[]): SharedEntry[] {
  const reviewedEntries = sharedEntries.filter(({ entry }) => entry.review);
  return [...new Map(reviewedEntries.map((shared) => [shared.entry.id, shared])).values()];
}

function readReviews(reviewedEntries: SharedEntry[], viewerId: string): Promise<BookReview[]> {
  return Promise.all(
    reviewedEntries.map(async (sharedEntry) => {
      const { bookId, userId, review, hasSpoilers } = sharedEntry.entry;
      const likes = await readLikes(bookId, userId, viewerId);
      return { ...toBookReader(sharedEntry), ...likes, review: review ?? '', hasSpoilers };
    }),
  );
}

export const getBookCommunity = createCallable(
  getBookCommunityContract,
  async ({ bookId }, uid) => {
    const [rating, warnings, followeeEntries, publicPage] = await Promise.all([
      readCommunityRating(bookId),
      readContentWarnings(bookId, uid),
      listFolloweeEntries(bookId, uid),
      // One more than is shown, since the caller's own review is left out.
      readPublicReviewPage(bookId, uid, PREVIEW_REVIEW_COUNT + 1, null),
    ]);
    const reviewedEntries = selectReviewedEntries([...followeeEntries, ...publicPage.entries]);
    return {
      rating,
      ...warnings,
      followees: followeeEntries.map(toBookReader),
      reviews: await readReviews(reviewedEntries.slice(0, PREVIEW_REVIEW_COUNT), uid),
      hasReviews: reviewedEntries.length > 0 || publicPage.nextCursor !== null,
    };
  },
);

export const listBookReviews = createCallable(
  listBookReviewsContract,
  async ({ bookId, cursor }, uid) => {
    const [rating, followeeEntries, { entries, nextCursor }] = await Promise.all([
      cursor === null ? readCommunityRating(bookId) : null,
      cursor === null ? listFolloweeEntries(bookId, uid) : [],
      readPublicReviewPage(bookId, uid, REVIEW_PAGE_SIZE, cursor),
    ]);
    const reviewedEntries = selectReviewedEntries([...followeeEntries, ...entries]);
    return { rating, reviews: await readReviews(reviewedEntries, uid), nextCursor };
  },
);
