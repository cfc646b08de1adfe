import type { FeedItem } from '@inkgrove/domain';
import { useMemo } from 'react';

import type { PagedListQuery } from '@/components/PagedList';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { createFeedPager } from '../createFeedPager';

export function useFeed(): PagedListQuery<FeedItem> {
  const session = useSession();
  const isOnline = useIsOnline();
  const blockedUserIds = useBlockedUserIds();
  const { subscribe, loadNextPage } = useMemo(() => createFeedPager(session), [session]);
  const { data, error, isLoading, retry } = useLiveData(subscribe);
  const items = useMemo(
    () => data?.items.filter(({ actorId }) => !blockedUserIds.has(actorId)) ?? [],
    [data, blockedUserIds],
  );

  const isLoadingNextPage = isOnline && data?.isLoadingNextPage;
  return { items, error, isLoading, isLoadingNextPage, loadNextPage, refresh: retry };
}
