import type { Room } from '@inkgrove/domain';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { subscribeToRoom } from '../api/rooms';
import { getRoomSummaryStore } from '../stores/roomSummaryStore';

interface RoomResult {
  /** Undefined while loading; null when the room does not exist. */
  room: Room | null | undefined;
  /** Null whenever there is a room to show. */
  error: unknown;
  retry: () => void;
}

/** Listens to a room. A joined room comes from the device cache first. */
export function useRoom(roomId: string): RoomResult {
  const session = useSession();
  const cachedRoom = useStore(getRoomSummaryStore(session), (state) => state.value[roomId]?.room);
  const isCacheLoaded = useStore(getRoomSummaryStore(session), (state) => state.isLoaded);
  const { data, error, retry } = useLiveData(
    useCallback<Subscribe<Room | null>>(
      (observer) => subscribeToRoom(session, roomId, observer),
      [session, roomId],
    ),
  );
  const room = data === undefined ? cachedRoom : data;
  return { room, error: room === undefined && isCacheLoaded ? error : null, retry };
}
