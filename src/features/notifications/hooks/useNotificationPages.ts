import type { Notification } from '@inkgrove/domain';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useLivePages } from '@/lib/firebase/useLivePages';
import type { PagedQuery } from '@/lib/firebase/usePagedQuery';
import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';

import { createNotificationPager, markNotificationsRead } from '../api';
import { useVisibleNotifications } from './useVisibleNotifications';

const MIN_VISIBLE_COUNT = 10;

/** Marks the loaded notifications read when the screen closes, so they read "New" while it is open. */
export function useNotificationPages(): PagedQuery<Notification> {
  const session = useSession();
  const query = useLivePages(useMemo(() => createNotificationPager(session), [session]));
  const { items, error, loadNextPage } = query;
  const visibleItems = useVisibleNotifications(items);

  // A page can consist of a blocked user's notifications, and then no scroll would load the next.
  useEffect(() => {
    if (visibleItems.length < MIN_VISIBLE_COUNT && error === null) {
      loadNextPage();
    }
  }, [visibleItems, error, loadNextPage]);

  const markLoadedRead = useEffectEvent(() => {
    const unreadIds = items.filter(({ readAt }) => readAt === null).map(({ id }) => id);
    if (unreadIds.length > 0) {
      runInBackground('markNotificationsRead', markNotificationsRead(session, unreadIds));
    }
  });
  useEffect(() => () => markLoadedRead(), []);

  return { ...query, items: visibleItems };
}
