import { type FeedItem, feedItemSchema } from '@inkgrove/domain';
import { query, where } from 'firebase/firestore';

import { createLivePager, type LivePager } from '@/lib/firebase/createLivePager';
import { getCollection } from '@/lib/firebase/references';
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
