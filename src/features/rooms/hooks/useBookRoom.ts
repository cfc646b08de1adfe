import { getBookRoomId, type Room } from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/lib/session/useSession';

import { fetchRoomsById, ROOMS_QUERY_KEY } from '../api/rooms';
import { useRefetchRoomsOnFocus } from './useRefetchRoomsOnFocus';

/**
 * Returns null when the book has no room, and undefined while that is unknown. This is a one-off
 * read: the SDK would share a listener with the room's screen, which would then start from
 * "not found" for a room that was just created.
 */
export function useBookRoom(bookId: string): Room | null | undefined {
  const session = useSession();
  useRefetchRoomsOnFocus();
  const { data } = useQuery({
    queryKey: [ROOMS_QUERY_KEY, 'book', bookId],
    queryFn: async () => (await fetchRoomsById(session, [getBookRoomId(bookId)]))[0] ?? null,
    staleTime: 0,
  });
  return data;
}
