import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useSession } from '@/lib/session/useSession';

import { type JoinedRoom, listJoinedRooms } from '../listJoinedRooms';
import { getMembershipStore } from '../stores/membershipStore';
import { getReadTimeStore } from '../stores/readTimeStore';
import { getRoomSummaryStore } from '../stores/roomSummaryStore';

/** Returns null until the device cache or the server has answered. */
export function useJoinedRooms(): JoinedRoom[] | null {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const joinTimes = useStore(getMembershipStore(session), (state) => state.joinTimes);
  const readTimes = useStore(getReadTimeStore(session), (state) =>
    state.isLoaded ? state.value : null,
  );
  const summaries = useStore(getRoomSummaryStore(session), (state) => state.value);

  return useMemo(() => {
    if (joinTimes === null || readTimes === null) {
      return null;
    }
    const joinedRooms = listJoinedRooms({
      userId: session.uid,
      blockedUserIds,
      joinTimes,
      readTimes,
      summaries,
    });
    const isAnyRoomLoading = Object.keys(joinTimes).some(
      (roomId) => summaries[roomId]?.room === undefined,
    );
    return joinedRooms.length === 0 && isAnyRoomLoading ? null : joinedRooms;
  }, [session, blockedUserIds, joinTimes, readTimes, summaries]);
}
