import { type Room, roomSchema } from '@inkgrove/domain';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore, type PersistedState } from '@/lib/storage/createPersistedStore';

import { messageHeaderSchema } from '../api/messageHeaders';
import { subscribeToRoom } from '../api/rooms';
import { getMembershipStore, type MembershipState } from './membershipStore';
import { watchLatestMessage } from './watchLatestMessage';

const roomSummarySchema = z.object({
  /** Null when the room no longer exists. */
  room: roomSchema.nullish(),
  latestMessage: messageHeaderSchema.nullish(),
});
export type RoomSummary = z.infer<typeof roomSummarySchema>;

type RoomSummaryStore = StoreApi<PersistedState<Record<string, RoomSummary>>>;

function updateSummary(store: RoomSummaryStore, roomId: string, changes: RoomSummary): void {
  store
    .getState()
    .updateValue((summaries) => ({ ...summaries, [roomId]: { ...summaries[roomId], ...changes } }));
}

function watchRoom(session: Session, store: RoomSummaryStore, roomId: string): Unsubscribe {
  const onError = (error: unknown): void => reportError(`watchRoom(${roomId})`, error);
  const unsubscribes = [
    subscribeToRoom(session, roomId, {
      onData: (room) => updateSummary(store, roomId, { room }),
      onError,
    }),
    watchLatestMessage(session, roomId, {
      onData: (latestMessage) => updateSummary(store, roomId, { latestMessage }),
      onError,
    }),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

function createRoomSummaryStore(session: Session): RoomSummaryStore {
  const store = createPersistedStore(
    session.storage.cache,
    'rooms/summaries',
    z.record(roomSummarySchema),
    {},
  );
  const unsubscribesByRoomId = new Map<string, Unsubscribe>();

  function watchJoinedRooms({ joinTimes }: MembershipState): void {
    const roomIds = Object.keys(joinTimes ?? {});
    for (const [roomId, unsubscribe] of unsubscribesByRoomId) {
      if (!roomIds.includes(roomId)) {
        unsubscribe();
        unsubscribesByRoomId.delete(roomId);
        store
          .getState()
          .updateValue((summaries) =>
            Object.fromEntries(Object.entries(summaries).filter(([id]) => id !== roomId)),
          );
      }
    }
    for (const roomId of roomIds.filter((id) => !unsubscribesByRoomId.has(id))) {
      unsubscribesByRoomId.set(roomId, watchRoom(session, store, roomId));
    }
  }

  const membershipStore = getMembershipStore(session);
  watchJoinedRooms(membershipStore.getState());
  session.onDispose(membershipStore.subscribe(watchJoinedRooms));
  session.onDispose(() => unsubscribesByRoomId.forEach((unsubscribe) => unsubscribe()));
  return store;
}

/** The document and the latest message of each joined room, by room id: cached, then live. */
export const getRoomSummaryStore = memoizePerSession(createRoomSummaryStore);

/** Caches `room` with the membership, so that a room joined offline is listed at once. */
export async function joinRoom(session: Session, room: Room): Promise<void> {
  await getMembershipStore(session).getState().joinRoom(room.id);
  updateSummary(getRoomSummaryStore(session), room.id, { room });
}
