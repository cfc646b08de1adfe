import {
  type BookReader,
  type BookReview,
  type CommunityRating,
  followSchema,
  getBookCommunityContract,
  listBookReviewsContract,
  publicEntrySchema,
  RATING_BUCKETS,
  type ReviewCursor,
  type ReviewPage,
} from '@inkgrove/domain';
import { AggregateField, FieldPath, Timestamp } from 'firebase-admin/firestore';

import { createCallable } from '../lib/createCallable';
import { countDocuments, getCollection, readDocuments } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { readContentWarnings } from './contentWarnings';
import { readLikes } from './reviewLikes';
import { filterSharedEntries, type SharedEntry } from './sharedEntries';

const REVIEW_PAGE_SIZE = 10;
const MAX_COMPARED_FOLLOWEES = 150;
const MAX_IN_FILTER_VALUES = 30;

async function readCommunityRating(bookId: string): Promise<CommunityRating | null> {
  const query = getCollection('publicEntries').where('bookId', '==', bookId);
  const aggregate = query.aggregate({ average: AggregateField.average('rating') });
  const { average } = (await aggregate.get()).data();
  if (average === null) {
    return null;
  }
  const spread = await Promise.all(
    RATING_BUCKETS.map((bucket) => countDocuments(query.where('ratingBucket', '==', bucket))),
  );
  return { average, spread, count: spread.reduce((sum, count) => sum + count, 0) };
}

/** Compares the latest follows only, which bounds the reads. */
async function listFolloweeEntries(bookId: string, viewerId: string): Promise<SharedEntry[]> {
  const followQuery = getCollection('follows')
    .where('followerId', '==', viewerId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_COMPARED_FOLLOWEES);
  const followeeIds = (await readDocuments(followQuery, followSchema)).map(
    ({ followeeId }) => followeeId,
  );
  const requests = [];
  for (let offset = 0; offset < followeeIds.length; offset += MAX_IN_FILTER_VALUES) {
    const entryQuery = getCollection('listEntries')
      .where('bookId', '==', bookId)
      .where('userId', 'in', followeeIds.slice(offset, offset + MAX_IN_FILTER_VALUES));
    requests.push(entryQuery.get());
  }
  const documents = (await Promise.all(requests)).flatMap(({ docs }) => docs);
  return filterSharedEntries(documents.map(parseListEntry), viewerId);
}

function toBookReader({ entry: { userId, status, rating }, owner }: SharedEntry): BookReader {
  return { userId, handle: owner.handle, status, rating };
}

async function listReviews(sharedEntries: SharedEntry[], viewerId: string): Promise<BookReview[]> {
  const reviews = sharedEntries.map(async (sharedEntry) => {
    const { bookId, userId, review, hasSpoilers } = sharedEntry.entry;
    if (!review) {
      return [];
    }
    const likes = await readLikes(bookId, userId, viewerId);
    return [{ ...toBookReader(sharedEntry), ...likes, review, hasSpoilers }];
  });
  return (await Promise.all(reviews)).flat();
}

/** The index only finds the reviews. Their text and visibility are read from the lists themselves. */
async function readPublicReviewPage(
  bookId: string,
  viewerId: string,
  cursor: ReviewCursor | null,
): Promise<ReviewPage> {
  const query = getCollection('publicEntries')
    .where('bookId', '==', bookId)
    .where('hasReview', '==', true)
    .orderBy('updatedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(REVIEW_PAGE_SIZE);
  const publicEntries = await readDocuments(
    cursor === null ? query : query.startAfter(Timestamp.fromMillis(cursor.updatedAt), cursor.id),
    publicEntrySchema,
  );
  const documents = await Promise.all(
    publicEntries.map(({ id }) => getCollection('listEntries').doc(id).get()),
  );
  const sharedEntries = await filterSharedEntries(documents.map(parseListEntry), viewerId);
  const lastEntry = publicEntries[REVIEW_PAGE_SIZE - 1];
  return {
    reviews: await listReviews(sharedEntries, viewerId),
    nextCursor: lastEntry ? { updatedAt: lastEntry.updatedAt, id: lastEntry.id } : null,
  };
}

export const getBookCommunity = createCallable(
  getBookCommunityContract,
  async ({ bookId }, uid) => {
    const [rating, warnings, followeeEntries, publicPage] = await Promise.all([
      readCommunityRating(bookId),
      readContentWarnings(bookId, uid),
      listFolloweeEntries(bookId, uid),
      readPublicReviewPage(bookId, uid, null),
    ]);
    const followees = followeeEntries.map(toBookReader);
    const otherReviews = publicPage.reviews.filter(
      (review) => !followees.some(({ userId }) => userId === review.userId),
    );
    return {
      rating,
      ...warnings,
      followees,
      reviews: [...(await listReviews(followeeEntries, uid)), ...otherReviews],
      nextCursor: publicPage.nextCursor,
    };
  },
);

export const listBookReviews = createCallable(listBookReviewsContract, ({ bookId, cursor }, uid) =>
  readPublicReviewPage(bookId, uid, cursor),
);
