import {
  createMessageFields,
  createRateLimitFields,
  getMessageRateLimitId,
  type Message,
  MESSAGE_TOMBSTONE_FIELDS,
  type MessageRateLimit,
  messageRateLimitSchema,
  messageSchema,
  type OutgoingMessage,
} from '@inkgrove/domain';
import {
  doc,
  type DocumentReference,
  serverTimestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { getMessageCollection } from '@/features/rooms/api/messageHeaders';
import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import { getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToDocument, type Unsubscribe } from '@/lib/firebase/subscriptions';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

export type MessageKey = Pick<Message, 'roomId' | 'id'>;

function getMessageReference(session: Session, { roomId, id }: MessageKey): DocumentReference {
  return doc(getMessageCollection(session, roomId), id);
}

export function subscribeToMessage(
  session: Session,
  key: MessageKey,
  observer: Observer<Message | null>,
): Unsubscribe {
  return subscribeToDocument(getMessageReference(session, key), messageSchema, observer);
}

export function fetchMessage(session: Session, key: MessageKey): Promise<Message | null> {
  return fetchDocument(getMessageReference(session, key), messageSchema);
}

function getRateLimitReference({ firebase, uid }: Session): DocumentReference {
  return getDocumentReference(firebase, 'rateLimits', getMessageRateLimitId(uid));
}

export function fetchMessageRateLimit(session: Session): Promise<MessageRateLimit | null> {
  return fetchDocument(getRateLimitReference(session), messageRateLimitSchema);
}

/**
 * Uses the rate limit's slot at `slotIndex`. The client id is the document id, so the rules reject
 * a resend instead of storing a copy.
 */
export function createMessage(
  session: Session,
  message: OutgoingMessage,
  slotIndex: number,
): Promise<void> {
  const rateLimitFields = createRateLimitFields(session.uid, message, slotIndex, serverTimestamp());
  return writeBatch(session.firebase.firestore)
    .set(getMessageReference(session, message), {
      ...createMessageFields(message, session.userStore.getState()),
      sentAt: serverTimestamp(),
    })
    .set(getRateLimitReference(session), rateLimitFields, { merge: true })
    .commit();
}

export async function writeMessageTombstone(session: Session, key: MessageKey): Promise<void> {
  requireOnline(session);
  await updateDoc(getMessageReference(session, key), {
    ...MESSAGE_TOMBSTONE_FIELDS,
    editedAt: serverTimestamp(),
  });
}
