import { messageSchema, MINUTE_MS } from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import {
  countDocuments,
  getCollection,
  getMessageCollection,
  readDocuments,
} from '../lib/documents';
import { reconcileField } from '../lib/reconcileField';

export async function updateMemberCount(roomId: string): Promise<void> {
  await reconcileField(getCollection('rooms').doc(roomId), 'memberCount', () =>
    countDocuments(getCollection('roomMembers').where('roomId', '==', roomId)),
  );
}

/** Stores the newest message's time rounded down to the minute: at most one write a minute. */
export async function updateLastMessageAt(roomId: string): Promise<void> {
  await reconcileField(getCollection('rooms').doc(roomId), 'lastMessageAt', async () => {
    const query = getMessageCollection(roomId).orderBy('sentAt', 'desc').limit(1);
    const [message] = await readDocuments(query, messageSchema.pick({ sentAt: true }));
    return message
      ? Timestamp.fromMillis(Math.floor(message.sentAt / MINUTE_MS) * MINUTE_MS)
      : null;
  });
}
