import { type Notification, notificationSchema } from '@inkgrove/domain';
import {
  getDocsFromServer,
  limit,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';

import { createLivePager, type LivePager } from '@/lib/firebase/createLivePager';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

const PAGE_SIZE = 20;
const MAX_BATCH_SIZE = 200;

export function createNotificationPager({ firebase, uid }: Session): LivePager<Notification> {
  return createLivePager({
    baseQuery: query(getCollection(firebase, 'notifications'), where('userId', '==', uid)),
    schema: notificationSchema,
    timeField: 'createdAt',
    pageSize: PAGE_SIZE,
  });
}

export async function markNotificationsRead(
  session: Session,
  notificationIds: string[],
): Promise<void> {
  const batch = writeBatch(session.firebase.firestore);
  for (const id of notificationIds) {
    batch.update(getDocumentReference(session.firebase, 'notifications', id), {
      readAt: serverTimestamp(),
    });
  }
  await batch.commit();
}

export async function markAllNotificationsRead(session: Session): Promise<void> {
  requireOnline(session);
  const unreadQuery = query(
    getCollection(session.firebase, 'notifications'),
    where('userId', '==', session.uid),
    where('readAt', '==', null),
    limit(MAX_BATCH_SIZE),
  );
  let batchSize = MAX_BATCH_SIZE;
  while (batchSize === MAX_BATCH_SIZE) {
    const { docs } = await getDocsFromServer(unreadQuery);
    await markNotificationsRead(
      session,
      docs.map(({ id }) => id),
    );
    batchSize = docs.length;
  }
}
