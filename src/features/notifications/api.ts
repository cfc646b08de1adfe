import { type Notification, notificationSchema } from '@inkgrove/domain';
import { orderBy, query, serverTimestamp, where, writeBatch } from 'firebase/firestore';

import { fetchPage, type Page, type PageCursor } from '@/lib/firebase/fetchDocuments';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import type { Session } from '@/lib/session/Session';

const PAGE_SIZE = 20;

export function fetchNotificationPage(
  session: Session,
  cursor: PageCursor,
): Promise<Page<Notification>> {
  const notificationsQuery = query(
    getCollection(session.firebase, 'notifications'),
    where('userId', '==', session.uid),
    orderBy('createdAt', 'desc'),
  );
  return fetchPage(notificationsQuery, notificationSchema, PAGE_SIZE, cursor);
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
