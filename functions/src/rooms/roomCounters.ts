import { messageSchema, MINUTE_MS } from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import {
  countDocuments,
  getCollection,
  getMessageCollection,
  readDocuments,
} from '../lib/documents';
import { reconcileField } from '../lib/reconcileField';

/**
 * Above this, `recountLargeRooms` counts the members instead of each join: a count costs a read for
 * each 1,000 members, and its write one for each member who is online.
 */
export const MAX_LIVE_MEMBER_COUNT = 100;

export function countMembers(roomId: string): Promise<number> {
  return countDocuments(getCollection('roomMembers').where('roomId', '==', roomId));
}

export function updateMemberCount(roomId: string): Promise<void> {
  return reconcileField(getCollection('rooms').doc(roomId), 'memberCount', () =>
    countMembers(roomId),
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
