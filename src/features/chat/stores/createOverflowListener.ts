import type { Message } from '@inkgrove/domain';

import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

import { MESSAGE_PAGE_SIZE, subscribeToMessagePage } from '../api/messages';
import { isOlder } from './mergeMessagePage';

interface OverflowObserver {
  /** `page` holds the messages that precede `cursor`, newest first. */
  onPage: (page: Message[], cursor: Message) => void;
  onError: (error: unknown) => void;
}

interface OverflowListener {
  /** Listens to the messages that were in the previous latest page and are older than this one. */
  setLatestPage: (page: Message[]) => void;
  reset: () => void;
}

/**
 * Keeps the messages that new ones push out of the latest page current, for at most 2 reads each.
 * Each gets a listener at once, and one listener replaces those of a whole page.
 */
export function createOverflowListener(
  session: Session,
  roomId: string,
  { onPage, onError }: OverflowObserver,
): OverflowListener {
  const pageUnsubscribes: Unsubscribe[] = [];
  const partialUnsubscribes: Unsubscribe[] = [];
  let partialMessageCount = 0;
  let previousPage: Message[] = [];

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

  function setLatestPage(page: Message[]): void {
    const cursor = page.at(-1);
    const overflowCount = previousPage.filter((item) => cursor && isOlder(item, cursor)).length;
    previousPage = page;
    if (cursor === undefined || overflowCount === 0) {
      return;
    }
    partialMessageCount += overflowCount;
    if (partialMessageCount < MESSAGE_PAGE_SIZE) {
      partialUnsubscribes.push(subscribeToOverflow(cursor, overflowCount));
    } else {
      pageUnsubscribes.push(subscribeToOverflow(cursor, partialMessageCount));
      stopPartialListeners();
    }
  }

  return {
    setLatestPage,
    reset: () => {
      pageUnsubscribes.splice(0).forEach((unsubscribe) => unsubscribe());
      stopPartialListeners();
      previousPage = [];
    },
  };
}
