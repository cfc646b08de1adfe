import type { Room } from '@inkgrove/domain';

import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';

import { fetchBookRoomPage, ROOMS_QUERY_KEY } from '../api/rooms';
import { useCurrentRooms } from './useJoinedRooms';

const PAGE_SIZE = 10;

export function useActiveBookRooms(): PagedQuery<Room> {
  const session = useSession();
  const query = usePagedQuery({
    queryKey: [ROOMS_QUERY_KEY, 'active'],
    fetchPage: (cursor) => fetchBookRoomPage(session, PAGE_SIZE, cursor),
  });
  return { ...query, items: useCurrentRooms(query.items) };
}
