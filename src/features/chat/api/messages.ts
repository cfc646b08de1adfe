import {
  createMessageFields,
  type Message,
  MESSAGE_TOMBSTONE_FIELDS,
  messageSchema,
  type OutgoingMessage,
  type Schema,
} from '@inkgrove/domain';
import {
  doc,
  documentId,
  type DocumentReference,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';

import { getMessageCollection } from '@/features/rooms/api/messageHeaders';
import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import {
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

export const MESSAGE_PAGE_SIZE = 50;

export type MessageKey = Pick<Message, 'roomId' | 'id'>;

export interface MessagePage {
  /** The messages that the server has confirmed, newest first. */
  messages: Message[];
  /** Own messages that the listener has not confirmed yet. */
  pendingIds: ReadonlySet<string>;
  isFull: boolean;
}

// An invalid document stays in the result as null, so that a full page is still recognized.
const pageItemSchema: Schema<Message | null> = messageSchema.nullable().catch(({ error }) => {
  reportError('parseMessage', error);
  return null;
});

function getMessageReference(session: Session, { roomId, id }: MessageKey): DocumentReference {
  return doc(getMessageCollection(session, roomId), id);
}

/** Listens to the `pageSize` messages that precede `cursor`, or to the latest when `cursor` is null. */
export function subscribeToMessagePage(
  session: Session,
  roomId: string,
  cursor: Message | null,
  pageSize: number,
  { onData, onError }: Observer<MessagePage>,
): Unsubscribe {
  const pageQuery = query(
    getMessageCollection(session, roomId),
    orderBy('sentAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.sentAt), cursor.id)] : []),
    limit(pageSize),
  );
  return subscribeToQuery(pageQuery, pageItemSchema, {
    onData: (items, pendingIds) => {
      const messages = items
        .filter((item) => item !== null)
        .filter(({ id, isDeleted }) => isDeleted || !pendingIds.has(id));
      onData({ messages, pendingIds, isFull: items.length === pageSize });
    },
    onError,
  });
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

/** The client id is the document id, so the rules reject a resend instead of storing a copy. */
export function createMessage(session: Session, message: OutgoingMessage): Promise<void> {
  return setDoc(getMessageReference(session, message), {
    ...createMessageFields(message, session.userStore.getState()),
    sentAt: serverTimestamp(),
  });
}

export async function writeMessageTombstone(session: Session, key: MessageKey): Promise<void> {
  requireOnline(session);
  await updateDoc(getMessageReference(session, key), MESSAGE_TOMBSTONE_FIELDS);
}
