import { isAuthorBlocked, isMessageRemoved } from '@inkgrove/domain';
import { createStore } from 'zustand/vanilla';

import { getBlockStore } from '@/features/blocking/store';
import type { Observer, Unsubscribe } from '@/lib/firebase/subscriptions';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { type MessageHeader, subscribeToMessageHeaders } from '../api/messageHeaders';

const WIDE_MESSAGE_COUNT = 10;

const getOpenPageSizeStore = memoizePerSession(() =>
  createStore<Record<string, number | null>>(() => ({})),
);

/**
 * Makes `watchLatestMessage` use the query of an open room's latest page, so that the SDK reads
 * each new message once for both. `pageSize` is null once the room is closed.
 */
export function setOpenPageSize(session: Session, roomId: string, pageSize: number | null): void {
  getOpenPageSizeStore(session).setState({ [roomId]: pageSize });
}

/**
 * Emits the newest message that the user can read. It listens to one message, and to
 * WIDE_MESSAGE_COUNT once the newest is unreadable and could conceal an unread one.
 */
export function watchLatestMessage(
  session: Session,
  roomId: string,
  { onData, onError }: Observer<MessageHeader | null>,
): Unsubscribe {
  const blockStore = getBlockStore(session);
  const openPageSizeStore = getOpenPageSizeStore(session);
  let isWide = false;
  let lastHeaders: MessageHeader[] | null = null;
  let listener: { messageCount: number; unsubscribe: Unsubscribe } | null = null;

  function updateListener(): void {
    const messageCount = openPageSizeStore.getState()[roomId] ?? (isWide ? WIDE_MESSAGE_COUNT : 1);
    if (messageCount !== listener?.messageCount) {
      listener?.unsubscribe();
      const observer = { onData: handleHeaders, onError };
      const unsubscribe = subscribeToMessageHeaders(session, roomId, messageCount, observer);
      listener = { messageCount, unsubscribe };
    }
  }

  function handleHeaders(headers: MessageHeader[]): void {
    lastHeaders = headers;
    const { blockedUserIds } = blockStore.getState();
    const latestMessage =
      headers.find(
        (header) => !isMessageRemoved(header) && !isAuthorBlocked(header, blockedUserIds),
      ) ?? null;
    if (latestMessage === null && headers.length > 0 && !isWide) {
      isWide = true;
      updateListener();
    } else {
      onData(latestMessage);
    }
  }

  updateListener();
  const unsubscribeFromPageSizes = openPageSizeStore.subscribe(updateListener);
  const unsubscribeFromBlocks = blockStore.subscribe(
    () => lastHeaders && handleHeaders(lastHeaders),
  );
  return () => {
    listener?.unsubscribe();
    unsubscribeFromPageSizes();
    unsubscribeFromBlocks();
  };
}
