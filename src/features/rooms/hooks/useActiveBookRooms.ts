import type { Room } from '@inkgrove/domain';

import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';

import { fetchBookRoomPage, ROOMS_QUERY_KEY } from '../api/rooms';

const PAGE_SIZE = 10;

export function useActiveBookRooms(isEnabled = true): PagedQuery<Room> {
  const session = useSession();
  return usePagedQuery({
    queryKey: [ROOMS_QUERY_KEY, 'active'],
    fetchPage: (cursor) => fetchBookRoomPage(session, PAGE_SIZE, cursor),
    isEnabled,
  });
}
