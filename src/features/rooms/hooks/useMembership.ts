import type { Room } from '@inkgrove/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { showErrorToast } from '@/components/showErrorToast';
import { useSession } from '@/lib/session/useSession';

import { ROOMS_QUERY_KEY } from '../api/rooms';
import { getMembershipStore, isRoomJoined } from '../stores/membershipStore';
import { joinRoom } from '../stores/roomSummaryStore';

interface Membership {
  isJoined: boolean;
  joinRoom: () => void;
  leaveRoom: () => void;
}

export function useMembership(room: Room): Membership {
  const session = useSession();
  const queryClient = useQueryClient();
  const store = getMembershipStore(session);
  const isJoined = useStore(store, (state) => isRoomJoined(state, room.id));

  function handleChangeResult(changePromise: Promise<void>): void {
    changePromise
      .then(() =>
        queryClient.invalidateQueries({ queryKey: [ROOMS_QUERY_KEY], refetchType: 'none' }),
      )
      .catch(showErrorToast);
  }

  return {
    isJoined,
    joinRoom: () => handleChangeResult(joinRoom(session, room)),
    leaveRoom: () => handleChangeResult(store.getState().leaveRoom(room.id)),
  };
}
