import { AppError, isPublicRoomId, MAX_JOINED_ROOMS } from '@inkgrove/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showRollbackToast } from '@/components/showRollbackToast';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { createMembership, deleteMembership, subscribeToMemberships } from '../api/memberships';

const timesByRoomIdSchema = z.record(z.number());
type TimesByRoomId = z.infer<typeof timesByRoomIdSchema>;

const membershipCacheSchema = z.object({
  joinTimes: timesByRoomIdSchema.nullable(),
  lastReadTimes: timesByRoomIdSchema.default({}),
});

/** A null `joinedAt` leaves the room. */
const membershipChangeSchema = z.object({ roomId: z.string(), joinedAt: z.number().nullable() });
type MembershipChange = z.infer<typeof membershipChangeSchema>;

interface MembershipState {
  /** Includes queued changes. Null until the device cache or the server has answered. */
  joinTimes: TimesByRoomId | null;
  /** The read position of each membership that the server holds. */
  lastReadTimes: TimesByRoomId;
  error: unknown;
  joinRoom: (roomId: string) => Promise<void>;
  leaveRoom: (roomId: string) => Promise<void>;
}

/** Shared with the room's messages: one that is queued between a join and a leave needs the membership. */
export function getRoomOrderKey({ roomId }: { roomId: string }): string {
  return `rooms/${roomId}`;
}

function applyChange(
  joinTimes: TimesByRoomId | null,
  { roomId, joinedAt }: MembershipChange,
): TimesByRoomId {
  const otherEntries = Object.entries(joinTimes ?? {}).filter(([id]) => id !== roomId);
  return Object.fromEntries(
    joinedAt === null ? otherEntries : [...otherEntries, [roomId, joinedAt]],
  );
}

export function isRoomJoined(state: MembershipState, roomId: string): boolean {
  return state.joinTimes?.[roomId] !== undefined;
}

function createMembershipStore(session: Session): StoreApi<MembershipState> {
  const store: StoreApi<MembershipState> = createStore<MembershipState>(() => ({
    joinTimes: null,
    lastReadTimes: {},
    error: null,
    joinRoom,
    leaveRoom: (roomId) => queue.enqueueOperation(roomId, { roomId, joinedAt: null }),
  }));
  const cache = createPersistedStore(
    session.storage.cache,
    'rooms/memberships',
    membershipCacheSchema,
    { joinTimes: null, lastReadTimes: {} },
  );
  const queue = session.outbox.registerHandler<MembershipChange>({
    kind: 'room_membership',
    payloadSchema: membershipChangeSchema,
    getOrderKey: getRoomOrderKey,
    send: ({ roomId, joinedAt }) =>
      joinedAt === null ? deleteMembership(session, roomId) : createMembership(session, roomId),
    onDelivered: (change) =>
      cache
        .getState()
        .updateValue((value) => ({ ...value, joinTimes: applyChange(value.joinTimes, change) })),
    onRolledBack: (_change, reason) => showRollbackToast('Your rooms weren’t updated', reason),
  });

  async function joinRoom(roomId: string): Promise<void> {
    const state = store.getState();
    if (isRoomJoined(state, roomId)) {
      return;
    }
    if (Object.keys(state.joinTimes ?? {}).filter(isPublicRoomId).length >= MAX_JOINED_ROOMS) {
      throw new AppError('joined_room_limit', `the user has joined ${MAX_JOINED_ROOMS} rooms`);
    }
    await queue.enqueueOperation(roomId, { roomId, joinedAt: session.clock.getTime() });
  }

  function publishMemberships(): void {
    const changes = queue.store.getState().operations.map(({ payload }) => payload);
    const { isLoaded, value } = cache.getState();
    if (isLoaded) {
      store.setState({ ...value, joinTimes: changes.reduce(applyChange, value.joinTimes) });
    }
  }

  cache.subscribe(publishMemberships);
  queue.store.subscribe(publishMemberships);
  session.onDispose(
    subscribeToMemberships(session, {
      onData: (members) => {
        cache.getState().updateValue(() => ({
          joinTimes: Object.fromEntries(members.map((item) => [item.roomId, item.joinedAt])),
          lastReadTimes: Object.fromEntries(
            members.map((item) => [item.roomId, item.lastReadAt ?? item.joinedAt]),
          ),
        }));
        store.setState({ error: null });
      },
      onError: (error) => store.setState({ error }),
    }),
  );
  return store;
}

export const getMembershipStore = memoizePerSession(createMembershipStore);
