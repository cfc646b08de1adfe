import { SECOND_MS } from '@inkgrove/domain';

import { getBlockStore } from '@/features/blocking/store';
import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { getErrorReason } from '@/lib/getErrorReason';
import { reportError } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import {
  fetchUnreadCount,
  type MessageHeader,
  subscribeToLatestHeaders,
} from '../api/messageHeaders';
import { subscribeToRoom } from '../api/rooms';
import { mayHaveOlderUnread } from '../unreadMessages';
import { getLatestStartTime } from './latestMessages';
import { getMembershipStore } from './membershipStore';
import { getReadPosition, getReadTimeStore, syncReadTimes } from './readTimeStore';
import { getRoomSummaryStore, removeSummary, updateSummary } from './roomSummaryStore';

/** A count costs queries, so a busy room's messages share one. */
const COUNT_INTERVAL_MS = 3 * SECOND_MS;

/** Keeps one room's summary current. */
function watchRoom(session: Session, roomId: string): Unsubscribe {
  const blockStore = getBlockStore(session);
  let latestHeaders: MessageHeader[] = [];
  let lastReadAt = getReadPosition(session, roomId);
  let lastRequestId = 0;
  let lastCountTime = 0;
  let countTimer: ReturnType<typeof setTimeout> | undefined;

  function onError(error: unknown): void {
    // A member-only room denies its listeners just before the loss of the membership arrives.
    if (getErrorReason(error) !== 'permission_denied') {
      reportError(`watchRoom(${roomId})`, error);
    }
  }

  function updateUnreadCount(): void {
    countTimer = undefined;
    const requestId = ++lastRequestId;
    const readAt = getReadPosition(session, roomId) ?? Infinity;
    if (!mayHaveOlderUnread(latestHeaders, readAt)) {
      return;
    }
    lastCountTime = Date.now();
    fetchUnreadCount(session, roomId, readAt, blockStore.getState().blockedUserIds)
      .then((totalUnreadCount) => {
        if (requestId === lastRequestId) {
          updateSummary(session, roomId, { totalUnreadCount });
        }
      })
      .catch(onError);
  }

  function scheduleCount(): void {
    countTimer ??= setTimeout(
      updateUnreadCount,
      Math.max(0, lastCountTime + COUNT_INTERVAL_MS - Date.now()),
    );
  }

  function handleReadTimeChange(): void {
    const readAt = getReadPosition(session, roomId);
    if (readAt !== lastReadAt) {
      lastReadAt = readAt;
      scheduleCount();
    }
  }

  const unsubscribes = [
    subscribeToRoom(session, roomId, {
      onData: (room) => updateSummary(session, roomId, { room }),
      onError,
    }),
    subscribeToLatestHeaders(session, roomId, getLatestStartTime(session, roomId), {
      onData: (headers) => {
        // A count from before the reader caught up says nothing about these messages.
        const hasCount = mayHaveOlderUnread(headers, getReadPosition(session, roomId) ?? Infinity);
        updateSummary(session, roomId, {
          latestHeaders: headers,
          ...(!hasCount && { totalUnreadCount: 0 }),
        });
        latestHeaders = headers;
        scheduleCount();
      },
      onError,
    }),
    blockStore.subscribe((state, previousState) => {
      if (state.blockedUserIds !== previousState.blockedUserIds) {
        scheduleCount();
      }
    }),
    getMembershipStore(session).subscribe(handleReadTimeChange),
    getReadTimeStore(session).subscribe(handleReadTimeChange),
  ];
  return () => {
    lastRequestId += 1;
    clearTimeout(countTimer);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}

/** Keeps the summaries and read positions of the user's rooms current. Call it once for a session. */
export function syncJoinedRooms(session: Session): void {
  const summaryStore = getRoomSummaryStore(session);
  const membershipStore = getMembershipStore(session);
  const unsubscribesByRoomId = new Map<string, Unsubscribe>();

  function updateListeners(): void {
    const { joinTimes } = membershipStore.getState();
    if (joinTimes === null) {
      return;
    }
    const knownIds = [
      ...unsubscribesByRoomId.keys(),
      ...Object.keys(summaryStore.getState().value),
    ];
    for (const roomId of new Set(knownIds.filter((id) => joinTimes[id] === undefined))) {
      unsubscribesByRoomId.get(roomId)?.();
      unsubscribesByRoomId.delete(roomId);
      removeSummary(session, roomId);
    }
    for (const roomId of Object.keys(joinTimes).filter((id) => !unsubscribesByRoomId.has(id))) {
      unsubscribesByRoomId.set(roomId, watchRoom(session, roomId));
    }
  }

  updateListeners();
  syncReadTimes(session);
  session.onDispose(membershipStore.subscribe(updateListeners));
  session.onDispose(() => unsubscribesByRoomId.forEach((unsubscribe) => unsubscribe()));
}
