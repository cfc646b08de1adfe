import { isAuthorBlocked, isMessageRemoved } from '@inkgrove/domain';

import { getBlockStore } from '@/features/blocking/store';
import type { Observer, Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

import { type MessageHeader, subscribeToMessageHeaders } from '../api/messageHeaders';

const WIDE_MESSAGE_COUNT = 10;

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
  let isWide = false;
  let lastHeaders: MessageHeader[] | null = null;
  let unsubscribe = subscribeToMessageHeaders(session, roomId, 1, {
    onData: handleHeaders,
    onError,
  });

  function handleHeaders(headers: MessageHeader[]): void {
    lastHeaders = headers;
    const { blockedUserIds } = blockStore.getState();
    const latestMessage =
      headers.find(
        (header) => !isMessageRemoved(header) && !isAuthorBlocked(header, blockedUserIds),
      ) ?? null;
    if (latestMessage === null && headers.length > 0 && !isWide) {
      isWide = true;
      unsubscribe();
      unsubscribe = subscribeToMessageHeaders(session, roomId, WIDE_MESSAGE_COUNT, {
        onData: handleHeaders,
        onError,
      });
    } else {
      onData(latestMessage);
    }
  }

  const unsubscribeFromBlocks = blockStore.subscribe(
    () => lastHeaders && handleHeaders(lastHeaders),
  );
  return () => {
    unsubscribe();
    unsubscribeFromBlocks();
  };
}
