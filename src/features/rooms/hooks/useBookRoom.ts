import type { Room } from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';

import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';

import { fetchBookRooms, ROOMS_QUERY_KEY } from '../api/rooms';

const BOOK_ROOM_QUERY_KEY = [ROOMS_QUERY_KEY, 'book'];

interface BookRoomQuery {
  queryKey: string[];
  queryFn: () => Promise<Room | null>;
}

/**
 * This is a one-off read: the SDK would share a listener with the room's screen, which would then
 * start from "not found" for a room that was just created.
 */
export function createBookRoomQuery(session: Session, bookId: string): BookRoomQuery {
  return {
    queryKey: [...BOOK_ROOM_QUERY_KEY, bookId],
    queryFn: async () => (await fetchBookRooms(session, [bookId]))[0] ?? null,
  };
}

/** Returns null when the book has no room, and undefined while that is unknown. */
export function useBookRoom(bookId: string): Room | null | undefined {
  useInvalidateOnFocus(BOOK_ROOM_QUERY_KEY);
  return useQuery(createBookRoomQuery(useSession(), bookId)).data;
}
