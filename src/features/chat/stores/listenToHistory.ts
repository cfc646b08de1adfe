import type { Message } from '@inkgrove/domain';

import { setOpenPageSize } from '@/features/rooms/stores/watchLatestMessage';
import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

import { MESSAGE_PAGE_SIZE, type MessagePage, subscribeToMessagePage } from '../api/messages';
import { createOverflowListener } from './createOverflowListener';
import { mergeMessagePage, overlapsMessages } from './mergeMessagePage';
import type { MessageHistory } from './messageCache';

export interface LiveHistory extends MessageHistory {
  /** `unknown` while the device cache is being read; `none` when it holds nothing for the room. */
  source: 'unknown' | 'none' | 'cache' | 'server';
  isLoadingOlder: boolean;
  error: unknown;
}

interface HistoryTarget {
  getState: () => LiveHistory;
  setState: (changes: Partial<LiveHistory>) => void;
}

export interface HistoryListener {
  loadOlderPage: () => void;
  /** From now on, keeps the messages that leave the latest page, instead of dropping them. */
  retainOverflow: () => void;
  stop: () => void;
}

/** Keeps `target` current: its latest page, the messages that leave that page, and each older page. */
export function listenToHistory(
  session: Session,
  roomId: string,
  target: HistoryTarget,
): HistoryListener {
  const olderPageUnsubscribes: Unsubscribe[] = [];
  let retainsOverflow = false;
  const onError = (error: unknown): void => target.setState({ error });
  const overflowListener = createOverflowListener(session, roomId, {
    onPage: (page, cursor) =>
      target.setState({ messages: mergeMessagePage(target.getState().messages, page, cursor) }),
    onError,
  });
  const unsubscribeFromLatestPage = subscribeToMessagePage(
    session,
    roomId,
    null,
    MESSAGE_PAGE_SIZE,
    {
      onData: applyLatestPage,
      onError,
    },
  );
  setOpenPageSize(session, roomId, MESSAGE_PAGE_SIZE);

  function stopOlderPages(): void {
    olderPageUnsubscribes.splice(0).forEach((unsubscribe) => unsubscribe());
    overflowListener.reset();
  }

  function mergePage(page: MessagePage, cursor: Message | null): Partial<LiveHistory> {
    const history = target.getState();
    const messages = mergeMessagePage(history.messages, page.messages, cursor);
    const isOldestPage = page.messages.length === 0 || page.messages.at(-1) === messages.at(-1);
    return { messages, hasOlder: isOldestPage ? page.isFull : history.hasOlder };
  }

  function applyLatestPage(page: MessagePage): void {
    const { source, messages, deliveredMessages } = target.getState();
    // Cached messages may have been hidden since, and a page without overlap would leave a gap.
    const isContinuation =
      retainsOverflow &&
      source === 'server' &&
      page.isFull &&
      overlapsMessages(page.messages, messages);
    if (!isContinuation) {
      stopOlderPages();
    }
    overflowListener.setLatestPage(page);
    target.setState({
      ...(isContinuation
        ? mergePage(page, null)
        : { messages: page.messages, hasOlder: page.isFull, isLoadingOlder: false }),
      deliveredMessages: deliveredMessages.filter(({ id }) => page.pendingIds.has(id)),
      source: 'server',
      error: null,
    });
  }

  function loadOlderPage(): void {
    const { source, messages, hasOlder, isLoadingOlder } = target.getState();
    const cursor = messages.at(-1);
    if (source !== 'server' || !hasOlder || isLoadingOlder || cursor === undefined) {
      return;
    }
    retainsOverflow = true;
    target.setState({ isLoadingOlder: true });
    const unsubscribe = subscribeToMessagePage(session, roomId, cursor, MESSAGE_PAGE_SIZE, {
      onData: (page) => {
        const isLastRequested = olderPageUnsubscribes.at(-1) === unsubscribe;
        target.setState({
          ...mergePage(page, cursor),
          ...(isLastRequested && { isLoadingOlder: false, error: null }),
        });
      },
      onError,
    });
    olderPageUnsubscribes.push(unsubscribe);
  }

  return {
    loadOlderPage,
    retainOverflow: () => {
      retainsOverflow = true;
    },
    stop: () => {
      unsubscribeFromLatestPage();
      setOpenPageSize(session, roomId, null);
      stopOlderPages();
    },
  };
}
