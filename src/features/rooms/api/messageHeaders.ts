import { messageSchema } from '@inkgrove/domain';
import { collection, type CollectionReference, limit, orderBy, query } from 'firebase/firestore';
import type { z } from 'zod';

import { getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

/** Has no body, so the room list can neither show nor cache a spoiler. */
export const messageHeaderSchema = messageSchema.pick({
  authorId: true,
  sentAt: true,
  hidden: true,
  isDeleted: true,
});
export type MessageHeader = z.infer<typeof messageHeaderSchema>;

export function getMessageCollection(session: Session, roomId: string): CollectionReference {
  return collection(getDocumentReference(session.firebase, 'rooms', roomId), 'messages');
}

/** Emits the newest `messageCount` messages of the room, newest first. */
export function subscribeToMessageHeaders(
  session: Session,
  roomId: string,
  messageCount: number,
  observer: Observer<MessageHeader[]>,
): Unsubscribe {
  const latestQuery = query(
    getMessageCollection(session, roomId),
    orderBy('sentAt', 'desc'),
    limit(messageCount),
  );
  return subscribeToQuery(latestQuery, messageHeaderSchema, observer);
}
