import { isPublicRoomId, type Room } from '@inkgrove/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useSession } from '@/lib/session/useSession';

import { listJoinedRooms } from '../listJoinedRooms';
import { getMembershipStore } from '../stores/membershipStore';
import { getRoomSummaryStore } from '../stores/roomSummaryStore';

/** Returns null until the device cache or the server has answered. */
export function useJoinedRooms(): Room[] | null {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const joinTimes = useStore(getMembershipStore(session), (state) => state.joinTimes);
  const summaries = useStore(getRoomSummaryStore(session), (state) => state.value);

  return useMemo(() => {
    if (joinTimes === null) {
      return null;
    }
    const joinedRooms = listJoinedRooms({ blockedUserIds, joinTimes, summaries });
    const isAnyRoomLoading = Object.keys(joinTimes).some(
      (roomId) => isPublicRoomId(roomId) && summaries[roomId]?.room === undefined,
    );
    return joinedRooms.length === 0 && isAnyRoomLoading ? null : joinedRooms;
  }, [blockedUserIds, joinTimes, summaries]);
}

/** Replaces each joined room among the fetched `rooms` with its live copy, so that a screen's counts agree. */
export function useCurrentRooms(rooms: Room[]): Room[] {
  const joinedRooms = useJoinedRooms();
  return useMemo(
    () => rooms.map((room) => joinedRooms?.find(({ id }) => id === room.id) ?? room),
    [rooms, joinedRooms],
  );
}
