import type { FeedItem } from '@inkgrove/domain';
import { useMemo } from 'react';

import type { PagedListQuery } from '@/components/PagedList';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useLivePages } from '@/lib/firebase/useLivePages';
import { useSession } from '@/lib/session/useSession';

import { createFeedPager } from '../api/feedItems';

export function useFeed(): PagedListQuery<FeedItem> {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const feed = useLivePages(useMemo(() => createFeedPager(session), [session]));
  const items = useMemo(
    () => feed.items.filter(({ actorId }) => !blockedUserIds.has(actorId)),
    [feed.items, blockedUserIds],
  );
  return { ...feed, items };
}
