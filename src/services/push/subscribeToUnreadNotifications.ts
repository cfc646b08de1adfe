import { type Notification, notificationSchema } from '@inkgrove/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';

import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';
import { getCollection } from '@/lib/firebase/references';
import { subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';

export const UNREAD_LIMIT = 10;

/** Push delivery and the unread badge share this query, so the SDK reads it once for both. */
export function subscribeToUnreadNotifications(
  firebase: FirebaseClient,
  uid: string,
  onData: (notifications: Notification[]) => void,
): Unsubscribe {
  const unreadQuery = query(
    getCollection(firebase, 'notifications'),
    where('userId', '==', uid),
    where('readAt', '==', null),
    orderBy('createdAt', 'desc'),
    limit(UNREAD_LIMIT),
  );
  return subscribeToQuery(unreadQuery, notificationSchema, {
    onData,
    onError: (error) => reportError('subscribeToUnreadNotifications', error),
  });
}
