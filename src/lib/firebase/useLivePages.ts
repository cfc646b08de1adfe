import { useIsOnline } from '../useIsOnline';
import type { LivePager } from './createLivePager';
import { useLiveData } from './useLiveData';
import type { PagedQuery } from './usePagedQuery';

const NO_ITEMS: never[] = [];

/** Listens to `pager` while mounted. Create it in `useMemo`. */
export function useLivePages<Item>(pager: LivePager<Item>): PagedQuery<Item> {
  const isOnline = useIsOnline();
  const { data, error, isLoading, retry } = useLiveData(pager.subscribe);
  return {
    items: data?.items ?? NO_ITEMS,
    error,
    isLoading,
    isRefreshing: false,
    isLoadingNextPage: isOnline && data?.isLoadingNextPage === true,
    hasNextPage: data?.hasNextPage === true,
    refresh: retry,
    loadNextPage: pager.loadNextPage,
  };
}
