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

/** Searches all rooms and the catalog, joined rooms first; offline, it searches the joined rooms. */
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

  const joinedResults = joinedRooms.map((joinedRoom) => ({
    id: joinedRoom.room.id,
    ...joinedRoom,
  }));
  if (!isOnline) {
    return {
      items: joinedResults.filter(({ room }) => matchesRoomQuery(room, queryText)),
      refresh,
    };
  }
  const items = [
    ...joinedResults.filter(({ id }) => data.some((result) => result.id === id)),
    ...data.filter(({ id }) => !joinedResults.some((result) => result.id === id)),
  ];
  return { items, error, isLoading: isPending, refresh };
}
