import { matchesRoomQuery } from '@inkgrove/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { PagedListQuery } from '@/components/PagedList';
import { useCatalogSearch } from '@/features/books/hooks/useCatalogSearch';
import { useSession } from '@/lib/session/useSession';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useIsOnline } from '@/lib/useIsOnline';

import { ROOMS_QUERY_KEY } from '../api/rooms';
import { type RoomSearchResult, searchRooms } from '../searchRooms';
import { useJoinedRooms } from './useJoinedRooms';

/** Searches all rooms and the catalog; offline, it searches the joined rooms. */
export function useRoomSearch(queryText: string): PagedListQuery<RoomSearchResult> {
  const session = useSession();
  const isOnline = useIsOnline();
  const joinedRooms = useJoinedRooms() ?? [];
  const debouncedText = useDebouncedValue(queryText);
  const { books, status: catalogStatus } = useCatalogSearch(debouncedText);
  const {
    data = [],
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: [ROOMS_QUERY_KEY, 'search', debouncedText, catalogStatus],
    queryFn: () => searchRooms(session, debouncedText, books),
    enabled: isOnline && catalogStatus !== 'loading',
    placeholderData: keepPreviousData,
  });
  const refresh = (): void => void refetch();

  if (!isOnline) {
    const matches = joinedRooms.filter(({ room }) => matchesRoomQuery(room, queryText));
    return { items: matches.map(({ room }) => ({ id: room.id, room })), refresh };
  }
  return { items: data, error, isLoading: isPending, refresh };
}
