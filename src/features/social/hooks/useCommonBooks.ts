import type { CommonBooks } from '@inkgrove/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useListEntries } from '@/features/reading-list/hooks/useListEntries';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useSession } from '@/lib/session/useSession';

import { fetchCommonBooks } from '../api/sharedLists';
import { SHARED_LIST_QUERY_KEY } from './useSharedList';

/** Undefined while loading and after an error, which the shared list beside it reports. */
export function useCommonBooks(ownerId: string): CommonBooks | undefined {
  const session = useSession();
  const ownEntries = useListEntries().filter(({ isPrivate }) => !isPrivate);
  const isListComplete = useReadingList((state) => state.isComplete);

  function compareLists(): Promise<CommonBooks> {
    const latestEntries = [...ownEntries].sort((first, second) => second.addedAt - first.addedAt);
    return fetchCommonBooks(
      session,
      ownerId,
      latestEntries.map(({ bookId }) => bookId),
    );
  }

  return useQuery({
    queryKey: [...SHARED_LIST_QUERY_KEY, ownerId, 'commonBooks', ownEntries.length],
    queryFn: compareLists,
    enabled: isListComplete && ownEntries.length > 0,
    placeholderData: keepPreviousData,
  }).data;
}
