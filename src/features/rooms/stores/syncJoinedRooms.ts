import { isAuthorBlocked, MINUTE_MS } from '@inkgrove/domain';

import { getBlockStore } from '@/features/blocking/store';
import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { MAX_ROOMS_PER_QUERY, subscribeToRoomChanges } from '../api/roomChanges';
import { subscribeToRoom } from '../api/rooms';
import { getMembershipStore } from './membershipStore';
import {
  getRoomSummaryStore,
  removeSummary,
  type RoomSummary,
  updateSummaries,
} from './roomSummaryStore';
import { watchLatestMessage } from './watchLatestMessage';

/** Only the first message of a minute marks its room as changed. The second minute allows for clock error. */
const OVERLAP_MS = 2 * MINUTE_MS;

/** Keeps one room's summary current, at 2 reads to start. */
function watchRoom(session: Session, roomId: string): Unsubscribe {
  const syncedAt = session.clock.getTime();
  const receivedFields: RoomSummary = {};
  const onError = (error: unknown): void => reportError(`watchRoom(${roomId})`, error);

  function applyChanges(changes: RoomSummary): void {
    Object.assign(receivedFields, changes);
    const isSynced =
      receivedFields.room !== undefined && receivedFields.latestMessage !== undefined;
    updateSummaries(session, [roomId], isSynced ? { ...changes, syncedAt } : changes);
  }

  const unsubscribes = [
    subscribeToRoom(session, roomId, { onData: (room) => applyChanges({ room }), onError }),
    watchLatestMessage(session, roomId, {
      onData: (latestMessage) => applyChanges({ latestMessage }),
      onError,
    }),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/**
 * Keeps the joined rooms' summaries current. A room with a usable cached summary is idle: it shares
 * a query for changes with other rooms, and gets listeners of its own once it changes.
 * Call it once for a session.
 */
export function syncJoinedRooms(session: Session): void {
  const summaryStore = getRoomSummaryStore(session);
  const membershipStore = getMembershipStore(session);
  const blockStore = getBlockStore(session);
  const idleRoomIds = new Set<string>();
  const unsubscribesByRoomId = new Map<string, Unsubscribe>();

  function getSyncedAt(roomId: string): number {
    return summaryStore.getState().value[roomId]?.syncedAt ?? Infinity;
  }

  /** A future `syncedAt` comes from a wrong clock; a blocked author's message can conceal an unread one. */
  function isSummaryUsable(roomId: string): boolean {
    const latestMessage = summaryStore.getState().value[roomId]?.latestMessage;
    return (
      getSyncedAt(roomId) <= session.clock.getTime() &&
      !(latestMessage && isAuthorBlocked(latestMessage, blockStore.getState().blockedUserIds))
    );
  }

  function activateRoom(roomId: string): void {
    if (idleRoomIds.delete(roomId)) {
      unsubscribesByRoomId.set(roomId, watchRoom(session, roomId));
    }
  }

  function removeRoom(roomId: string): void {
    idleRoomIds.delete(roomId);
    unsubscribesByRoomId.get(roomId)?.();
    unsubscribesByRoomId.delete(roomId);
    removeSummary(session, roomId);
  }

  function watchIdleRooms(roomIds: string[]): void {
    const startTime = Math.min(...roomIds.map(getSyncedAt)) - OVERLAP_MS;
    const unsubscribe = subscribeToRoomChanges(session, roomIds, startTime, {
      onData: (changes) => {
        changes.forEach(({ roomId }) => activateRoom(roomId));
        const unchangedRoomIds = roomIds.filter((roomId) => idleRoomIds.has(roomId));
        if (unchangedRoomIds.length === 0) {
          unsubscribe();
        } else {
          updateSummaries(session, unchangedRoomIds, { syncedAt: session.clock.getTime() });
        }
      },
      onError: (error) => reportError('watchIdleRooms', error),
    });
    session.onDispose(unsubscribe);
  }

  function updateListeners(): void {
    const { joinTimes } = membershipStore.getState();
    if (joinTimes === null || !summaryStore.getState().isLoaded) {
      return;
    }
    const knownRoomIds = [...idleRoomIds, ...unsubscribesByRoomId.keys()];
    const addedRoomIds = Object.keys(joinTimes).filter((id) => !knownRoomIds.includes(id));
    knownRoomIds.filter((id) => joinTimes[id] === undefined).forEach(removeRoom);
    addedRoomIds.forEach((id) => idleRoomIds.add(id));
    [...idleRoomIds].filter((id) => !isSummaryUsable(id)).forEach(activateRoom);

    const unqueriedRoomIds = addedRoomIds.filter((id) => idleRoomIds.has(id));
    while (unqueriedRoomIds.length > 0) {
      watchIdleRooms(unqueriedRoomIds.splice(0, MAX_ROOMS_PER_QUERY));
    }
  }

  updateListeners();
  session.onDispose(membershipStore.subscribe(updateListeners));
  session.onDispose(blockStore.subscribe(updateListeners));
  session.onDispose(
    summaryStore.subscribe((_state, previousState) => {
      if (!previousState.isLoaded) {
        updateListeners();
      }
    }),
  );
  session.onDispose(() => unsubscribesByRoomId.forEach((unsubscribe) => unsubscribe()));
}
