import { useJoinedRooms } from './useJoinedRooms';

export function useJoinedRoomCount(): number {
  return useJoinedRooms()?.length ?? 0;
}
