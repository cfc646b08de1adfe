import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { getRoomSummaryStore } from '@/features/rooms/stores/roomSummaryStore';
import { useSession } from '@/lib/session/useSession';

import { getHistoryStore, type HistoryState } from '../stores/historyStore';
import { createLocalMessage, getMessageQueue } from '../stores/messageQueue';
import { buildTimelineRows, type TimelineRow } from '../timeline/buildTimelineRows';
import { listTimelineEntries, type TimelineEntry } from '../timeline/listTimelineEntries';
import type { MessageVisibility } from '../timeline/messageVisibility';

function useQueuedEntries(roomId: string): TimelineEntry[] {
  const session = useSession();
  const operations = useStore(getMessageQueue(session).store, (state) => state.operations);
  return useMemo(
    () =>
      operations
        .filter(({ payload }) => payload.roomId === roomId)
        .map(({ payload, queuedAt, failureReason }) => ({
          message: createLocalMessage(session, payload, queuedAt),
          state: failureReason === null ? 'pending' : 'failed',
          failureReason,
        })),
    [session, roomId, operations],
  );
}

/** Listens to the room while mounted, and returns its rows with the outbox's messages added. */
export function useTimeline(
  roomId: string,
  visibility: MessageVisibility,
): { rows: TimelineRow[]; history: HistoryState } {
  const session = useSession();
  const history = useStore(getHistoryStore(session, roomId));
  const { messages, deliveredMessages, source, connect } = history;
  const queuedEntries = useQueuedEntries(roomId);
  // The room list knows a joined room's newest message, also when the cache ends before it.
  const hasGap = useStore(getRoomSummaryStore(session), ({ value }) => {
    const latestSentAt = value[roomId]?.latestMessage?.sentAt ?? 0;
    return source !== 'server' && latestSentAt > (messages[0]?.sentAt ?? 0);
  });
  useEffect(() => connect(), [connect]);

  const rows = useMemo(() => {
    const entries = listTimelineEntries(messages, deliveredMessages, queuedEntries);
    return buildTimelineRows(
      entries,
      visibility,
      hasGap && entries.length > 0 ? messages.length : null,
    );
  }, [messages, deliveredMessages, queuedEntries, visibility, hasGap]);
  return { rows, history };
}
