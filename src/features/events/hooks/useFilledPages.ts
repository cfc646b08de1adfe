import { useEffect } from 'react';

import type { PagedQuery } from '@/lib/firebase/usePagedQuery';

/** Requests further pages of `query` until `visibleItems`, its filtered items, has `minCount`. */
export function useFilledPages<Item>(
  query: PagedQuery<Item>,
  visibleItems: Item[],
  minCount: number,
): PagedQuery<Item> {
  const { loadNextPage } = query;
  const isNextPageNeeded =
    query.hasNextPage && query.error === null && visibleItems.length < minCount;
  useEffect(() => {
    if (isNextPageNeeded) {
      loadNextPage();
    }
  }, [isNextPageNeeded, loadNextPage]);

  const isSearchingPages = isNextPageNeeded && visibleItems.length === 0;
  return {
    ...query,
    items: visibleItems,
    isLoading: query.isLoading || isSearchingPages,
    isLoadingNextPage: query.isLoadingNextPage && !isSearchingPages,
  };
}
