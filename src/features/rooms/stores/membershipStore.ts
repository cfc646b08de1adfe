import { AppError, MAX_JOINED_ROOMS } from '@inkgrove/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showRollbackToast } from '@/components/showRollbackToast';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import {
  createMembership,
  deleteMembership,
  fetchMembership,
  subscribeToMemberships,
} from '../api/memberships';

/** The time of joining, by room id. */
type JoinTimes = Record<string, number>;

/** A null `joinedAt` leaves the room. */
const membershipChangeSchema = z.object({ roomId: z.string(), joinedAt: z.number().nullable() });
type MembershipChange = z.infer<typeof membershipChangeSchema>;

export interface MembershipState {
  /** Includes queued changes. Null until the device cache or the server has answered. */
  joinTimes: JoinTimes | null;
  error: unknown;
  joinRoom: (roomId: string) => Promise<void>;
  leaveRoom: (roomId: string) => Promise<void>;
}

function applyChange(
  joinTimes: JoinTimes | null,
  { roomId, joinedAt }: MembershipChange,
): JoinTimes {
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
    error: null,
    joinRoom,
    leaveRoom: (roomId) => queue.enqueueOperation(roomId, { roomId, joinedAt: null }),
  }));
  const cache = createPersistedStore(
    session.storage.cache,
    'rooms/joinTimes',
    z.record(z.number()).nullable(),
    null,
  );
  // Changes do not coalesce: a message queued between a join and a leave needs the membership.
  const queue = session.outbox.registerHandler<MembershipChange>({
    kind: 'room_membership',
    payloadSchema: membershipChangeSchema,
    send: ({ roomId, joinedAt }) =>
      joinedAt === null ? deleteMembership(session, roomId) : createMembership(session, roomId),
    inspectTarget: async ({ roomId, joinedAt }) => {
      if (joinedAt === null) {
        return null;
      }
      return (await fetchMembership(session, roomId)) === null ? 'room_not_found' : 'duplicate';
    },
    onDelivered: (change) =>
      cache.getState().updateValue((joinTimes) => applyChange(joinTimes, change)),
    onRolledBack: (_change, reason) => showRollbackToast('Your rooms weren’t updated', reason),
  });

  async function joinRoom(roomId: string): Promise<void> {
    const state = store.getState();
    if (isRoomJoined(state, roomId)) {
      return;
    }
    if (Object.keys(state.joinTimes ?? {}).length >= MAX_JOINED_ROOMS) {
      throw new AppError('joined_room_limit', `the user has joined ${MAX_JOINED_ROOMS} rooms`);
    }
    await queue.enqueueOperation(roomId, { roomId, joinedAt: session.clock.getTime() });
  }

  function publishJoinTimes(): void {
    const changes = queue.store.getState().operations.map(({ payload }) => payload);
    store.setState({ joinTimes: changes.reduce(applyChange, cache.getState().value) });
  }

  cache.subscribe(publishJoinTimes);
  queue.store.subscribe(publishJoinTimes);
  session.onDispose(
    subscribeToMemberships(session, {
      onData: (memberships) => {
        const entries = memberships.map(({ roomId, joinedAt }) => [roomId, joinedAt] as const);
        cache.getState().updateValue(() => Object.fromEntries(entries));
        store.setState({ error: null });
      },
      onError: (error) => store.setState({ error }),
    }),
  );
  return store;
}

export const getMembershipStore = memoizePerSession(createMembershipStore);
