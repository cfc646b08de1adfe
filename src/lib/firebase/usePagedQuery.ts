import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Page, PageCursor } from './fetchDocuments';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: PageCursor) => Promise<Page<Item>>;
  isEnabled?: boolean;
}

export interface PagedQuery<Item> {
  items: Item[];
  /** Null unless the latest request failed. */
  error: unknown;
  isLoading: boolean;
  /** True only during `refresh`, so a background refetch shows no pull-to-refresh spinner. */
  isRefreshing: boolean;
  isLoadingNextPage: boolean;
  hasNextPage: boolean;
  refresh: () => void;
  loadNextPage: () => void;
}

export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isEnabled = true,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }: { pageParam: PageCursor }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    enabled: isEnabled,
  });
  const pages = result.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  // `refetch` and `fetchNextPage` never reject; a failure arrives as `result.error`.
  return {
    items,
    error: result.error,
    isLoading: result.isLoading,
    isRefreshing,
    isLoadingNextPage: result.isFetchingNextPage,
    hasNextPage: result.hasNextPage,
    refresh: () => {
      setIsRefreshing(true);
      void result.refetch().then(() => setIsRefreshing(false));
    },
    loadNextPage: () => {
      if (result.hasNextPage && !result.isFetching) {
        void result.fetchNextPage();
      }
    },
  };
}
