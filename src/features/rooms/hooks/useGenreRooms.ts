import type { Genre, Room } from '@inkgrove/domain';

import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';

import { fetchGenreRooms, ROOMS_QUERY_KEY } from '../api/rooms';
import { useCurrentRooms } from './useJoinedRooms';

/** Returns the rooms of `genres` as one page, in that order. */
export function useGenreRooms(genres: readonly Genre[]): PagedQuery<Room> {
  const session = useSession();
  const query = usePagedQuery({
    queryKey: [ROOMS_QUERY_KEY, 'genres', genres],
    fetchPage: async () => {
      const rooms = await fetchGenreRooms(session, genres);
      return {
        items: genres.flatMap((genre) => rooms.filter((room) => room.genre === genre)),
        nextCursor: null,
      };
    },
  });
  return { ...query, items: useCurrentRooms(query.items) };
}
