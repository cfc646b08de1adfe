import type { FeedItem } from '@inkgrove/domain';
import { useCallback, useMemo } from 'react';

import type { PagedListQuery } from '@/components/PagedList';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useLivePages } from '@/lib/firebase/useLivePages';
import { useSession } from '@/lib/session/useSession';

import { createFeedPager, subscribeToWithdrawingIds } from '../api/feedItems';

/** Leaves out blocked users, and those whose items are being withdrawn. */
export function useFeed(): PagedListQuery<FeedItem> {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const feed = useLivePages(useMemo(() => createFeedPager(session), [session]));
  const withdrawals = useLiveData(
    useCallback<Subscribe<string[]>>(
      (observer) => subscribeToWithdrawingIds(session, observer),
      [session],
    ),
  );
  const withdrawingIds = withdrawals.data;
  const items = useMemo(
    () =>
      withdrawingIds === undefined
        ? []
        : feed.items.filter(
            ({ actorId }) => !blockedUserIds.has(actorId) && !withdrawingIds.includes(actorId),
          ),
    [feed.items, blockedUserIds, withdrawingIds],
  );

  return {
    ...feed,
    items,
    error: feed.error ?? withdrawals.error,
    isLoading: feed.isLoading || withdrawals.isLoading,
    refresh: () => {
      feed.refresh();
      withdrawals.retry();
    },
  };
}
