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
  limit,
  query,
  serverTimestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import {
  createRangeQuery,
  getMessageCollection,
  type PercentRange,
} from '@/features/rooms/api/messageHeaders';
import { createLivePager, type LivePager } from '@/lib/firebase/createLivePager';
import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import { getDocumentReference } from '@/lib/firebase/references';
import {
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from '@/lib/firebase/subscriptions';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

export const MESSAGE_PAGE_SIZE = 50;
/** The list renders every message after the one that it opens at, so these pages are smaller. */
const NEWER_PAGE_SIZE = 30;

export const MAX_PART_MESSAGE_COUNT = 300;

export type MessageKey = Pick<Message, 'roomId' | 'id'>;

function getMessageReference(session: Session, { roomId, id }: MessageKey): DocumentReference {
  return doc(getMessageCollection(session, roomId), id);
}

/** Starts with the messages on both sides of `anchorTime`. */
export function createMessagePager(
  session: Session,
  roomId: string,
  anchorTime: number,
): LivePager<Message> {
  return createLivePager({
    baseQuery: getMessageCollection(session, roomId),
    schema: messageSchema,
    timeField: 'sentAt',
    pageSize: MESSAGE_PAGE_SIZE,
    anchor: { time: anchorTime, newerPageSize: NEWER_PAGE_SIZE },
  });
}

/** Emits the first MAX_PART_MESSAGE_COUNT confirmed messages whose position is in `range`, oldest first. */
export function subscribeToPartMessages(
  session: Session,
  roomId: string,
  range: PercentRange,
  { onData, onError }: Observer<Message[]>,
): Unsubscribe {
  const rangeQuery = createRangeQuery(session, roomId, range);
  return subscribeToQuery(query(rangeQuery, limit(MAX_PART_MESSAGE_COUNT)), messageSchema, {
    onData: (messages, pendingIds) => onData(omitPendingMessages(messages, pendingIds)),
    onError,
  });
}

/** An own message counts as sent only once confirmed, while its tombstone applies at once. */
export function omitPendingMessages(
  messages: Message[],
  pendingIds: ReadonlySet<string>,
): Message[] {
  return messages.filter(({ id, isDeleted }) => isDeleted || !pendingIds.has(id));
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
  await updateDoc(getMessageReference(session, key), MESSAGE_TOMBSTONE_FIELDS);
}
