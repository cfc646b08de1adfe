import { END_PERCENT, getBookRoomId, messageSchema } from '@inkgrove/domain';
import {
  collection,
  type CollectionReference,
  getCountFromServer,
  limit,
  orderBy,
  type Query,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { z } from 'zod';

import { fetchDocuments } from '@/lib/firebase/fetchDocuments';
import { getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

export const LATEST_HEADER_COUNT = 5;
export const MAX_OPENED_MESSAGE_COUNT = 100;
const MAX_IN_FILTER_VALUES = 30;

/** Has no body, so the room list can neither show nor cache a spoiler. */
export const messageHeaderSchema = messageSchema.pick({
  id: true,
  authorId: true,
  sentAt: true,
  hidden: true,
  isDeleted: true,
});
export type MessageHeader = z.infer<typeof messageHeaderSchema>;

export function getMessageCollection(session: Session, roomId: string): CollectionReference {
  return collection(getDocumentReference(session.firebase, 'rooms', roomId), 'messages');
}

/** Selects the newest LATEST_HEADER_COUNT messages sent since `startTime`, newest first. */
export function createLatestQuery(session: Session, roomId: string, startTime: number): Query {
  return query(
    getMessageCollection(session, roomId),
    where('sentAt', '>=', Timestamp.fromMillis(startTime)),
    orderBy('sentAt', 'desc'),
    limit(LATEST_HEADER_COUNT),
  );
}

export function subscribeToLatestHeaders(
  session: Session,
  roomId: string,
  startTime: number,
  observer: Observer<MessageHeader[]>,
): Unsubscribe {
  const latestQuery = createLatestQuery(session, roomId, startTime);
  return subscribeToQuery(latestQuery, messageHeaderSchema, observer);
}

/** Counts the messages after `readAt` that are neither removed, own, nor by a blocked author. */
export async function fetchUnreadCount(
  session: Session,
  roomId: string,
  readAt: number,
  blockedUserIds: ReadonlySet<string>,
): Promise<number> {
  const laterQuery = query(
    getMessageCollection(session, roomId),
    where('hidden', '==', false),
    where('isDeleted', '==', false),
    where('sentAt', '>', Timestamp.fromMillis(readAt)),
  );
  const excludedIds = [session.uid, ...blockedUserIds];
  const queries = [laterQuery];
  while (excludedIds.length > 0) {
    const authorIds = excludedIds.splice(0, MAX_IN_FILTER_VALUES);
    queries.push(query(laterQuery, where('authorId', 'in', authorIds)));
  }
  const snapshots = await Promise.all(queries.map((item) => getCountFromServer(item)));
  const [laterCount = 0, ...excludedCounts] = snapshots.map((snapshot) => snapshot.data().count);
  return Math.max(0, laterCount - excludedCounts.reduce((sum, count) => sum + count));
}

/** The positions in a book that are above `fromPercent` and at most `toPercent`. */
export interface PercentRange {
  bookId: string;
  fromPercent: number;
  toPercent: number;
}

/** A book's own room needs no filter, and its old messages lack `bookId`. */
export function createRangeQuery(
  session: Session,
  roomId: string,
  { bookId, fromPercent, toPercent }: PercentRange,
): Query {
  const rangeQuery = query(
    getMessageCollection(session, roomId),
    where('progressPercent', '>', fromPercent),
    where('progressPercent', '<=', toPercent),
  );
  return roomId === getBookRoomId(bookId)
    ? rangeQuery
    : query(rangeQuery, where('bookId', '==', bookId));
}

/** Returns the messages whose position is in `range`, oldest first. */
export async function fetchHeadersInRange(
  session: Session,
  roomId: string,
  range: PercentRange,
): Promise<MessageHeader[]> {
  const messages = getMessageCollection(session, roomId);
  const queries = [createRangeQuery(session, roomId, range)];
  // In a book's room, a message without a position opens at the end.
  if (range.toPercent === END_PERCENT && roomId === getBookRoomId(range.bookId)) {
    queries.push(query(messages, where('progressPercent', '==', null)));
  }
  const results = await Promise.all(
    queries.map((item) =>
      fetchDocuments(
        query(item, orderBy('sentAt'), limit(MAX_OPENED_MESSAGE_COUNT)),
        messageHeaderSchema,
      ),
    ),
  );
  return results.flat().sort((left, right) => left.sentAt - right.sentAt);
}
