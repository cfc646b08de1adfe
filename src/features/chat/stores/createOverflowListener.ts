import { type Message, SECOND_MS } from '@inkgrove/domain';

import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

import { MESSAGE_PAGE_SIZE, type MessagePage, subscribeToMessagePage } from '../api/messages';
import { isOlder } from './mergeMessagePage';

const DEBOUNCE_MS = SECOND_MS;

interface OverflowObserver {
  /** `page` holds the messages that precede `cursor`, newest first. */
  onPage: (page: Message[], cursor: Message) => void;
  onError: (error: unknown) => void;
}

interface OverflowListener {
  /** Listens to the messages that were in the previous latest page and are older than this one. */
  setLatestPage: (page: MessagePage) => void;
  reset: () => void;
}

/**
 * Keeps the messages that new ones evict from the latest page current, for at most 2 reads each.
 * Each burst of messages adds a listener, and one listener replaces those of a whole page.
 */
export function createOverflowListener(
  session: Session,
  roomId: string,
  { onPage, onError }: OverflowObserver,
): OverflowListener {
  const pageUnsubscribes: Unsubscribe[] = [];
  const partialUnsubscribes: Unsubscribe[] = [];
  let partialMessageCount = 0;
  let unwatchedCount = 0;
  let previousMessages: Message[] = [];
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function subscribeToOverflow(cursor: Message, messageCount: number): Unsubscribe {
    return subscribeToMessagePage(session, roomId, cursor, messageCount, {
      onData: ({ messages }) => onPage(messages, cursor),
      onError,
    });
  }

  function stopPartialListeners(): void {
    partialUnsubscribes.splice(0).forEach((unsubscribe) => unsubscribe());
    partialMessageCount = 0;
  }

  function watchOverflow(cursor: Message): void {
    partialMessageCount += unwatchedCount;
    if (partialMessageCount < MESSAGE_PAGE_SIZE) {
      partialUnsubscribes.push(subscribeToOverflow(cursor, unwatchedCount));
    } else {
      pageUnsubscribes.push(subscribeToOverflow(cursor, partialMessageCount));
      stopPartialListeners();
    }
    unwatchedCount = 0;
  }

  function setLatestPage({ messages, pendingIds }: MessagePage): void {
    const cursor = messages.at(-1);
    unwatchedCount += previousMessages.filter((item) => cursor && isOlder(item, cursor)).length;
    previousMessages = messages;
    if (cursor === undefined || unwatchedCount === 0) {
      return;
    }
    clearTimeout(debounceTimer);
    // A room that never pauses gets a listener for each page, but not while an own write is pending.
    if (unwatchedCount >= MESSAGE_PAGE_SIZE && pendingIds.size === 0) {
      watchOverflow(cursor);
    } else {
      debounceTimer = setTimeout(() => watchOverflow(cursor), DEBOUNCE_MS);
    }
  }

  return {
    setLatestPage,
    reset: () => {
      clearTimeout(debounceTimer);
      pageUnsubscribes.splice(0).forEach((unsubscribe) => unsubscribe());
      stopPartialListeners();
      unwatchedCount = 0;
      previousMessages = [];
    },
  };
}
