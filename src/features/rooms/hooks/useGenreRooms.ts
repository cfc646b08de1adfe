import { GENRES, type Room } from '@inkgrove/domain';

import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';

import { fetchGenreRooms, ROOMS_QUERY_KEY } from '../api/rooms';
import { useCurrentRooms } from './useJoinedRooms';

/** Returns the genre rooms as one page, in the order of GENRES. */
export function useGenreRooms(): PagedQuery<Room> {
  const session = useSession();
  const query = usePagedQuery({
    queryKey: [ROOMS_QUERY_KEY, 'genres'],
    fetchPage: async () => {
      const rooms = await fetchGenreRooms(session);
      return {
        items: GENRES.flatMap((genre) => rooms.filter((room) => room.genre === genre)),
        nextCursor: null,
      };
    },
  });
  return { ...query, items: useCurrentRooms(query.items) };
}
