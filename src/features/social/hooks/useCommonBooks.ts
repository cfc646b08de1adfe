import type { Book } from '@inkgrove/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useListEntries } from '@/features/reading-list/hooks/useListEntries';
import { useSession } from '@/lib/session/useSession';

import { fetchSharedEntriesByBookId } from '../api/sharedLists';
import { SHARED_LIST_QUERY_KEY } from './useSharedList';

/** Bounds the comparison at five queries, however long either list is. */
export const MAX_COMPARED_BOOKS = 150;

interface CommonBooks {
  /** Empty while loading and after an error, which the shared list beside it reports. */
  books: Book[];
  /** True when the viewer's list has more than `MAX_COMPARED_BOOKS` entries. */
  isPartial: boolean;
}

export function useCommonBooks(ownerId: string): CommonBooks {
  const session = useSession();
  const ownEntries = useListEntries();
  const bookIds = useMemo(
    () =>
      ownEntries
        .filter(({ isPrivate }) => !isPrivate)
        .sort((first, second) => second.addedAt - first.addedAt)
        .slice(0, MAX_COMPARED_BOOKS)
        .map(({ bookId }) => bookId),
    [ownEntries],
  );
  const { data: sharedEntries = [] } = useQuery({
    queryKey: [...SHARED_LIST_QUERY_KEY, ownerId, bookIds],
    queryFn: () => fetchSharedEntriesByBookId(session, ownerId, bookIds),
    placeholderData: keepPreviousData,
  });

  return {
    books: sharedEntries.map(({ book }) => book),
    isPartial: ownEntries.length > MAX_COMPARED_BOOKS,
  };
}
