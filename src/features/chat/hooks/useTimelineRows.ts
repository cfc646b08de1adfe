import type { Message } from '@inkgrove/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getRoomSummaryStore } from '@/features/rooms/stores/roomSummaryStore';
import { listUnreadMessages } from '@/features/rooms/unreadMessages';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { getMessageCache } from '../stores/messageCache';
import { createLocalMessage, getMessageQueue, getRateLimitStore } from '../stores/messageQueue';
import { buildTimelineRows, type TimelineRow } from '../timeline/buildTimelineRows';
import { listTimelineEntries, type TimelineEntry } from '../timeline/listTimelineEntries';
import { useTimelineContext } from './useTimelineContext';

export function useQueuedEntries(roomId: string): TimelineEntry[] {
  const session = useSession();
  const operations = useStore(getMessageQueue(session).store, (state) => state.operations);
  const waitingState = useStore(getRateLimitStore(session), ({ isLimited }) =>
    isLimited ? 'rateLimited' : 'pending',
  );
  return useMemo(
    () =>
      operations
        .filter(({ payload }) => payload.roomId === roomId)
        .map(({ payload, queuedAt, failureReason }) => ({
          message: createLocalMessage(session, payload, queuedAt),
          state: failureReason === null ? waitingState : 'failed',
          failureReason,
        })),
    [session, roomId, operations, waitingState],
  );
}

/** Returns the confirmed messages, newest first: from the device until the server has answered. */
export function useLoadedMessages(roomId: string): Message[] {
  const cachedMessages = useStore(
    getMessageCache(useSession(), roomId),
    (state) => state.value.messages,
  );
  const { timelineStore } = useTimelineContext();
  return useStore(timelineStore, (state) => state.pages?.items) ?? cachedMessages;
}

/** Returns the rows of the loaded messages, with the outbox's messages after the newest. */
export function useTimelineRows(roomId: string): TimelineRow[] {
  const session = useSession();
  const isOnline = useIsOnline();
  const { timelineStore, visibility } = useTimelineContext();
  const { pages, divider, highlightedId } = useStore(timelineStore);
  const messages = useLoadedMessages(roomId);
  const { deliveredMessages } = useStore(getMessageCache(session, roomId), (state) => state.value);
  const queuedEntries = useQueuedEntries(roomId);
  // The room list knows a joined room's newest messages, also when the cache ends before them.
  const isCacheBehind = useStore(getRoomSummaryStore(session), ({ value }) => {
    const headers = pages === null ? (value[roomId]?.latestHeaders ?? []) : [];
    return listUnreadMessages(headers, messages[0]?.sentAt ?? Infinity, visibility).length > 0;
  });
  const hasNewer = pages?.hasNewer === true;

  return useMemo(() => {
    // Online, newer pages are added at the end of the list, so no row can stand after them.
    const entries =
      hasNewer && isOnline
        ? listTimelineEntries(messages, [], [])
        : listTimelineEntries(messages, deliveredMessages, queuedEntries);
    const gapIndex = isCacheBehind || (hasNewer && !isOnline) ? messages.length : null;
    return buildTimelineRows(entries, visibility, { gapIndex, divider, highlightedId });
  }, [
    messages,
    deliveredMessages,
    queuedEntries,
    visibility,
    divider,
    highlightedId,
    hasNewer,
    isOnline,
    isCacheBehind,
  ]);
}
