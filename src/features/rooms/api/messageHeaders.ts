import { END_PERCENT, messageSchema } from '@inkgrove/domain';
import {
  collection,
  type CollectionReference,
  getCountFromServer,
  limit,
  orderBy,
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

const positionedHeaderSchema = messageSchema.omit({ body: true });
type PositionedHeader = z.infer<typeof positionedHeaderSchema>;

export function getMessageCollection(session: Session, roomId: string): CollectionReference {
  return collection(getDocumentReference(session.firebase, 'rooms', roomId), 'messages');
}

/** Emits the newest LATEST_HEADER_COUNT messages of the room, newest first. */
export function subscribeToLatestHeaders(
  session: Session,
  roomId: string,
  observer: Observer<MessageHeader[]>,
): Unsubscribe {
  const latestQuery = query(
    getMessageCollection(session, roomId),
    orderBy('sentAt', 'desc'),
    limit(LATEST_HEADER_COUNT),
  );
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

/** Returns the messages whose position is above `fromPercent` and at most `toPercent`, oldest first. */
export async function fetchHeadersInRange(
  session: Session,
  roomId: string,
  fromPercent: number,
  toPercent: number,
): Promise<PositionedHeader[]> {
  const messages = getMessageCollection(session, roomId);
  const queries = [
    query(
      messages,
      orderBy('sentAt'),
      where('progressPercent', '>', fromPercent),
      where('progressPercent', '<=', toPercent),
    ),
  ];
  // A message without a position opens at the end.
  if (toPercent === END_PERCENT) {
    queries.push(query(messages, where('progressPercent', '==', null), orderBy('sentAt')));
  }
  const results = await Promise.all(
    queries.map((item) =>
      fetchDocuments(query(item, limit(MAX_OPENED_MESSAGE_COUNT)), positionedHeaderSchema),
    ),
  );
  return results.flat().sort((left, right) => left.sentAt - right.sentAt);
}
