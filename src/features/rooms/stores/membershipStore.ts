import { AppError, MAX_JOINED_ROOMS } from '@inkgrove/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showRollbackToast } from '@/components/showRollbackToast';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { createMembership, deleteMembership, fetchMembership } from '../api/memberships';
import { getMembershipCache, syncMemberships } from './syncMemberships';

/** The time of joining, by room id. */
type JoinTimes = Record<string, number>;

/** A null `joinedAt` leaves the room. */
const membershipChangeSchema = z.object({ roomId: z.string(), joinedAt: z.number().nullable() });
type MembershipChange = z.infer<typeof membershipChangeSchema>;

interface MembershipState {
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
  const cache = getMembershipCache(session);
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
    if (Object.keys(state.joinTimes ?? {}).length >= MAX_JOINED_ROOMS) {
      throw new AppError('joined_room_limit', `the user has joined ${MAX_JOINED_ROOMS} rooms`);
    }
    await queue.enqueueOperation(roomId, { roomId, joinedAt: session.clock.getTime() });
  }

  function publishJoinTimes(): void {
    const changes = queue.store.getState().operations.map(({ payload }) => payload);
    const { isLoaded, value } = cache.getState();
    if (isLoaded) {
      store.setState({ joinTimes: changes.reduce(applyChange, value.joinTimes) });
    }
  }

  cache.subscribe(publishJoinTimes);
  queue.store.subscribe(publishJoinTimes);
  syncMemberships(session, (error) => store.setState({ error }));
  return store;
}

export const getMembershipStore = memoizePerSession(createMembershipStore);
