import { type Message, messageSchema } from '@inkgrove/domain';
import { type Query, query, Timestamp, where } from 'firebase/firestore';

import {
  createLatestQuery,
  createRangeQuery,
  getMessageCollection,
  LATEST_HEADER_COUNT,
  type PercentRange,
} from '@/features/rooms/api/messageHeaders';
import { createLivePager, type LivePager } from '@/lib/firebase/createLivePager';
import { type PageSource, subscribeToPage } from '@/lib/firebase/subscribeToPage';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

const PAGE_SIZE = 30;

export interface MessagePage {
  /** Without the own messages that the server has not confirmed. */
  messages: Message[];
  pendingIds: ReadonlySet<string>;
  isFull: boolean;
}

/** An own message counts as sent only once confirmed, while its tombstone applies at once. */
export function omitPendingMessages(
  messages: Message[],
  pendingIds: ReadonlySet<string>,
): Message[] {
  return messages.filter(({ id, isDeleted }) => isDeleted || !pendingIds.has(id));
}

function createMessageSource(baseQuery: Query): PageSource<Message> {
  return { baseQuery, schema: messageSchema, timeField: 'sentAt', pageSize: PAGE_SIZE };
}

/** Emits once. Unlike a fetch, a listener waits for a connection and restarts after an error. */
function loadPage(
  source: PageSource<Message>,
  cursorMessage: Message | undefined,
  { onData, onError }: Observer<MessagePage>,
): Unsubscribe {
  const cursor = cursorMessage && [Timestamp.fromMillis(cursorMessage.sentAt), cursorMessage.id];
  const unsubscribe = subscribeToPage(source, cursor ?? null, {
    onData: ({ items, pendingIds, nextCursor }) => {
      unsubscribe();
      const messages = omitPendingMessages(items, pendingIds);
      onData({ messages, pendingIds, isFull: nextCursor !== null });
    },
    onError,
  });
  return unsubscribe;
}

/** Loads the page before `oldestMessage`, or without one the page that ends at `anchorTime`. */
export function loadOlderMessages(
  session: Session,
  roomId: string,
  anchorTime: number,
  oldestMessage: Message | undefined,
  observer: Observer<MessagePage>,
): Unsubscribe {
  const baseQuery = query(
    getMessageCollection(session, roomId),
    where('sentAt', '<=', Timestamp.fromMillis(anchorTime)),
  );
  return loadPage(createMessageSource(baseQuery), oldestMessage, observer);
}

/** Loads the page after `newestMessage`, or without one the room's first page. */
export function loadNewerMessages(
  session: Session,
  roomId: string,
  newestMessage: Message | undefined,
  observer: Observer<MessagePage>,
): Unsubscribe {
  const source = createMessageSource(getMessageCollection(session, roomId));
  return loadPage({ ...source, direction: 'asc' }, newestMessage, observer);
}

export function subscribeToLatestMessages(
  session: Session,
  roomId: string,
  startTime: number,
  { onData, onError }: Observer<MessagePage>,
): Unsubscribe {
  return subscribeToQuery(createLatestQuery(session, roomId, startTime), messageSchema, {
    onData: (items, pendingIds) =>
      onData({
        messages: omitPendingMessages(items, pendingIds),
        pendingIds,
        isFull: items.length === LATEST_HEADER_COUNT,
      }),
    onError,
  });
}

/** Emits the messages sent in [`from`, `to`] whose latest edit the server stored after `editedAfter`. */
export function subscribeToEditedMessages(
  session: Session,
  roomId: string,
  { from, to, editedAfter }: { from: number; to: number | null; editedAfter: number },
  { onData, onError }: Observer<Message[]>,
): Unsubscribe {
  const editedQuery = query(
    getMessageCollection(session, roomId),
    where('editedAt', '>', Timestamp.fromMillis(editedAfter)),
    where('sentAt', '>=', Timestamp.fromMillis(from)),
  );
  return subscribeToQuery(
    to === null ? editedQuery : query(editedQuery, where('sentAt', '<=', Timestamp.fromMillis(to))),
    messageSchema,
    {
      onData: (messages, pendingIds) => onData(messages.filter(({ id }) => !pendingIds.has(id))),
      onError,
    },
  );
}

/** Pages through the messages whose position is in `range`, oldest first. */
export function createPartPager(
  session: Session,
  roomId: string,
  range: PercentRange,
): LivePager<Message> {
  return createLivePager({
    ...createMessageSource(createRangeQuery(session, roomId, range)),
    rangeField: 'progressPercent',
    direction: 'asc',
  });
}
