import { type FeedItem, feedItemSchema, publicProfileSchema } from '@inkgrove/domain';
import { query, where } from 'firebase/firestore';

import { createLivePager, type LivePager } from '@/lib/firebase/createLivePager';
import { getCollection } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

const FEED_PAGE_SIZE = 20;

export function createFeedPager({ firebase, uid }: Session): LivePager<FeedItem> {
  return createLivePager({
    baseQuery: query(getCollection(firebase, 'feedItems'), where('userId', '==', uid)),
    schema: feedItemSchema,
    timeField: 'createdAt',
    pageSize: FEED_PAGE_SIZE,
  });
}

/** Emits the users whose items the server is still deleting from feeds. There is usually none. */
export function subscribeToWithdrawingIds(
  { firebase }: Session,
  { onData, onError }: Observer<string[]>,
): Unsubscribe {
  const profiles = getCollection(firebase, 'publicProfiles');
  return subscribeToQuery(
    query(profiles, where('isWithdrawing', '==', true)),
    publicProfileSchema,
    {
      onData: (withdrawingProfiles) => onData(withdrawingProfiles.map(({ id }) => id)),
      onError,
    },
  );
}
