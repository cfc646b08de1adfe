import { useIsOnline } from '../useIsOnline';
import type { LivePager } from './createLivePager';
import { useLiveData } from './useLiveData';
import type { PagedQuery } from './usePagedQuery';

const NO_ITEMS: never[] = [];

/** Listens to a pager without an anchor while mounted. Create `pager` in `useMemo`. */
export function useLivePages<Item>(pager: LivePager<Item>): PagedQuery<Item> {
  const isOnline = useIsOnline();
  const { data, error, isLoading, retry } = useLiveData(pager.subscribe);
  return {
    items: data?.items ?? NO_ITEMS,
    error,
    isLoading,
    isRefreshing: false,
    isLoadingNextPage: isOnline && data?.isLoadingOlder === true,
    hasNextPage: data?.hasOlder === true,
    refresh: retry,
    loadNextPage: pager.loadOlder,
  };
}
