import { AppError, matchesRoomQuery } from '@inkgrove/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { PagedListQuery } from '@/components/PagedList';
import { useBookSearch } from '@/features/book-search/hooks/useBookSearch';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { ROOMS_QUERY_KEY } from '../api/rooms';
import { type RoomSearchResult, searchRooms } from '../searchRooms';
import { useJoinedRooms } from './useJoinedRooms';

/** Searches all rooms and books, joined rooms first; offline, it searches the joined rooms. */
export function useRoomSearch(queryText: string): PagedListQuery<RoomSearchResult> {
  const session = useSession();
  const isOnline = useIsOnline();
  const joinedRooms = useJoinedRooms() ?? [];
  const { books, catalogState, customBookState } = useBookSearch(queryText.trim());
  // The search for reader-added books waits for a pause in typing, and so does this one.
  const areBooksLoading = [catalogState, customBookState].some(
    ({ status }) => status === 'loading',
  );
  const {
    data = [],
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: [ROOMS_QUERY_KEY, 'search', queryText, books.map(({ id }) => id)],
    queryFn: () => searchRooms(session, queryText, books),
    enabled: isOnline && !areBooksLoading,
    placeholderData: keepPreviousData,
  });

  function refresh(): void {
    customBookState.retry();
    void refetch();
  }

  const joinedResults = joinedRooms.map((room) => ({ id: room.id, room }));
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
  const customBookError =
    customBookState.status === 'error' ? new AppError('unknown', 'searchCustomBooks failed') : null;
  return { items, error: error ?? customBookError, isLoading: isPending, refresh };
}
