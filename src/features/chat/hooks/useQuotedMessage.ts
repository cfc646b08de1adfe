import type { Message } from '@inkgrove/domain';
import { useMemo } from 'react';

import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { subscribeToMessage } from '../api/messages';

/** Returns `loadedMessage`, or else listens to the message. A null `messageId` listens to nothing. */
export function useQuotedMessage(
  roomId: string,
  messageId: string | null,
  loadedMessage: Message | undefined,
): LiveData<Message | null> {
  const session = useSession();
  const subscribe = useMemo<Subscribe<Message | null> | null>(
    () =>
      messageId === null
        ? null
        : (observer): Unsubscribe =>
            subscribeToMessage(session, { roomId, id: messageId }, observer),
    [session, roomId, messageId],
  );
  const liveData = useLiveData(loadedMessage ? null : subscribe);
  return { ...liveData, data: loadedMessage ?? liveData.data };
}
