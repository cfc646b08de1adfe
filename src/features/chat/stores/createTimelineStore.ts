import { AppError, isAuthorBlocked, type Message } from '@inkgrove/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBlockStore } from '@/features/blocking/store';
import { fetchUnreadCount } from '@/features/rooms/api/messageHeaders';
import { getReadPosition, markRoomRead } from '@/features/rooms/stores/readTimeStore';
import { listUnreadMessages, type Viewer } from '@/features/rooms/unreadMessages';
import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { fetchMessage } from '../api/messages';
import { cachePages, getMessageCache } from './messageCache';
import { type MessagePager, type MessagePages, startMessagePager } from './startMessagePager';

export interface UnreadDivider {
  /** The first unread message. */
  messageId: string;
  /** Null while the server counts. */
  count: number | null;
}

interface ScrollTarget {
  /** Differs for each request, also for the same message. */
  requestId: number;
  /** Null for the end of the list. */
  messageId: string | null;
}

export interface TimelineState {
  /** The messages that the server has confirmed. Null until it has answered; the cache applies then. */
  pages: MessagePages | null;
  /** False from the start of a pager until its first snapshot. */
  isLive: boolean;
  error: unknown;
  /** Messages after this time are unread. Null until the room has opened. */
  readAt: number | null;
  divider: UnreadDivider | null;
  scrollTarget: ScrollTarget;
  highlightedId: string | null;
  /** True while the list is scrolled to its newest row. */
  isAtEnd: boolean;

  /** Loads the messages around the read position, and scrolls to the first unread one. */
  showFirstUnread: () => void;
  /** Rejects when the message does not exist or cannot be fetched. */
  showMessage: (messageId: string) => Promise<void>;
  showLatest: () => void;
  setIsAtEnd: (isAtEnd: boolean) => void;
  loadOlder: () => void;
  loadNewer: () => void;
  /** Advances the read position over the messages that are on screen. */
  markMessagesShown: (messages: Message[]) => void;
  stop: () => void;
}

type History = Pick<MessagePages, 'items' | 'hasOlder' | 'hasNewer'>;

/** The messages that one room screen has loaded, and the reader's position among them. */
export function createTimelineStore(session: Session, roomId: string): StoreApi<TimelineState> {
  let pager: MessagePager | undefined;
  let isStopped = false;
  // After a jump, the read position stays until the reader has seen the first unread message.
  let canAdvanceReadPosition = false;

  const store: StoreApi<TimelineState> = createStore<TimelineState>(() => ({
    pages: null,
    isLive: false,
    error: null,
    readAt: null,
    divider: null,
    scrollTarget: { requestId: 0, messageId: null },
    highlightedId: null,
    isAtEnd: true,
    showFirstUnread,
    showMessage,
    showLatest,
    setIsAtEnd: (isAtEnd) =>
      store.setState((state) => (state.isAtEnd === isAtEnd ? state : { isAtEnd })),
    loadOlder: () => pager?.loadOlder(),
    loadNewer: () => pager?.loadNewer(),
    markMessagesShown,
    stop: () => {
      isStopped = true;
      pager?.stop();
      pager = undefined;
      store.setState({ isLive: false });
    },
  }));

  function getViewer(): Viewer {
    const { blockedUserIds } = getBlockStore(session).getState();
    return { viewerId: session.uid, blockedUserIds };
  }

  function getHistory(): History {
    const { messages, hasOlder } = getMessageCache(session, roomId).getState().value;
    return store.getState().pages ?? { items: messages, hasOlder, hasNewer: false };
  }

  /** A user who is no member has missed nothing from before this visit. */
  function loadReadPosition(): number {
    const knownTimes = [store.getState().readAt, getReadPosition(session, roomId)].filter(
      (time) => time !== null,
    );
    const readAt = knownTimes.length > 0 ? Math.max(...knownTimes) : session.clock.getTime();
    store.setState({ readAt });
    return readAt;
  }

  function advanceReadPosition(sentAt: number): void {
    if (sentAt > (store.getState().readAt ?? Infinity)) {
      store.setState({ readAt: sentAt });
      if (getReadPosition(session, roomId) !== null) {
        markRoomRead(session, roomId, sentAt);
      }
    }
  }

  function scrollTo(messageId: string | null, highlightedId: string | null = null): void {
    canAdvanceReadPosition = messageId === null;
    const requestId = store.getState().scrollTarget.requestId + 1;
    store.setState({ scrollTarget: { requestId, messageId }, highlightedId, isAtEnd: true });
  }

  /** A list at its end would otherwise follow a whole page of messages to the last one. */
  function scrollToArrivedPage(previous: History, { items, hasNewer }: History): void {
    const previousSentAt = previous.items[0]?.sentAt ?? 0;
    const { blockedUserIds } = getViewer();
    const firstArrived = items.findLast(
      (message) => message.sentAt > previousSentAt && !isAuthorBlocked(message, blockedUserIds),
    );
    if (firstArrived && store.getState().isAtEnd && (previous.hasNewer || hasNewer)) {
      if (canAdvanceReadPosition) {
        advanceReadPosition(previousSentAt);
      }
      scrollTo(firstArrived.id);
    }
  }

  function startPager(anchorTime: number, onFirstSnapshot: () => void): void {
    pager?.stop();
    isStopped = false;
    store.setState({ isLive: false, error: null });
    pager = startMessagePager(session, roomId, anchorTime, {
      onData: (pages) => {
        const { isLive, pages: previousPages } = store.getState();
        store.setState({ pages, isLive: true, error: null });
        if (isLive && previousPages) {
          scrollToArrivedPage(previousPages, pages);
        } else {
          onFirstSnapshot();
        }
        cachePages(session, roomId, pages);
      },
      onError: (error) => store.setState({ error }),
    });
  }

  async function countDividerMessages(messageId: string, readAt: number): Promise<void> {
    const count = await fetchUnreadCount(session, roomId, readAt, getViewer().blockedUserIds);
    if (store.getState().divider?.messageId === messageId) {
      store.setState({ divider: { messageId, count } });
    }
  }

  function showDivider(readAt: number): void {
    const { items, hasNewer } = getHistory();
    const unreadMessages = listUnreadMessages(items, readAt, getViewer());
    const messageId = unreadMessages.at(-1)?.id;
    if (messageId === undefined) {
      return;
    }
    store.setState({ divider: { messageId, count: hasNewer ? null : unreadMessages.length } });
    if (hasNewer) {
      runInBackground('fetchUnreadCount', countDividerMessages(messageId, readAt));
    }
    if (store.getState().isAtEnd) {
      scrollTo(messageId);
    }
  }

  function showFirstUnread(): void {
    const readAt = loadReadPosition();
    startPager(readAt, () => showDivider(readAt));
    if (!session.connectivity.getState().isOnline) {
      showDivider(readAt);
    }
  }

  async function showMessage(messageId: string): Promise<void> {
    isStopped = false;
    loadReadPosition();
    const loadedMessage = getHistory().items.find(({ id }) => id === messageId);
    const message = loadedMessage ?? (await fetchMessage(session, { roomId, id: messageId }));
    if (message === null || isAuthorBlocked(message, getViewer().blockedUserIds)) {
      throw new AppError(
        'message_not_found',
        `rooms/${roomId} has no readable message ${messageId}`,
      );
    }
    if (loadedMessage) {
      scrollTo(messageId, messageId);
    }
    if (!isStopped && !(loadedMessage && store.getState().isLive)) {
      startPager(message.sentAt, () => scrollTo(messageId, messageId));
    }
  }

  function showLatest(): void {
    const { pages, isAtEnd } = store.getState();
    if (pages?.hasNewer) {
      startPager(session.clock.getTime(), () => scrollTo(null));
    }
    if (isAtEnd) {
      canAdvanceReadPosition = true;
      store.setState({ highlightedId: null });
    } else {
      scrollTo(null);
    }
  }

  function markMessagesShown(messages: Message[]): void {
    const { readAt, isLive } = store.getState();
    const { items, hasOlder } = getHistory();
    // An unconfirmed own message has the device's time, which can be past messages not yet received.
    const shownTimes = messages.filter((item) => items.includes(item)).map(({ sentAt }) => sentAt);
    // Online, the server's messages are about to replace the ones on screen.
    if (
      readAt === null ||
      shownTimes.length === 0 ||
      (!isLive && session.connectivity.getState().isOnline)
    ) {
      return;
    }
    const firstUnreadAt = listUnreadMessages(items, readAt, getViewer()).at(-1)?.sentAt ?? Infinity;
    const includesReadPosition = !hasOlder || (items.at(-1)?.sentAt ?? 0) <= readAt;
    canAdvanceReadPosition ||= includesReadPosition && Math.min(...shownTimes) <= firstUnreadAt;
    if (canAdvanceReadPosition) {
      advanceReadPosition(Math.max(...shownTimes));
    }
  }

  return store;
}
