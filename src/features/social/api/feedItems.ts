import { type FeedItem, feedItemSchema } from '@inkgrove/domain';
import { documentId, limit, orderBy, query, startAfter, where } from 'firebase/firestore';

import { getCollection } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

export const FEED_PAGE_SIZE = 20;

/** Listens to the page after `cursor`, or to the newest page for null. */
export function subscribeToFeedPage(
  { firebase, uid }: Session,
  cursor: FeedItem | null,
  observer: Observer<FeedItem[]>,
): Unsubscribe {
  const firstPageQuery = query(
    getCollection(firebase, 'feedItems'),
    where('userId', '==', uid),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(FEED_PAGE_SIZE),
  );
  const pageQuery =
    cursor === null
      ? firstPageQuery
      : query(firstPageQuery, startAfter(new Date(cursor.createdAt), cursor.id));
  return subscribeToQuery(pageQuery, feedItemSchema, observer);
}
