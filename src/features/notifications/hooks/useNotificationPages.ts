import type { Notification } from '@inkgrove/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';

import { fetchNotificationPage, markNotificationsRead } from '../api';
import { useUnreadNotifications } from './useUnreadNotifications';
import { useVisibleNotifications } from './useVisibleNotifications';

const QUERY_KEY = ['notifications'];
const MIN_VISIBLE_COUNT = 10;

/** Marks each loaded notification read; it keeps `readAt: null` here until the next refetch. */
export function useNotificationPages(): PagedQuery<Notification> {
  const session = useSession();
  const queryClient = useQueryClient();
  const latestUnreadAt = useUnreadNotifications()[0]?.createdAt ?? 0;
  const markedIdsRef = useRef(new Set<string>());
  const query = usePagedQuery({
    queryKey: QUERY_KEY,
    fetchPage: (cursor) => fetchNotificationPage(session, cursor),
  });
  const { items, isLoading, error, loadNextPage } = query;
  const visibleItems = useVisibleNotifications(items);
  const isOutdated = !isLoading && latestUnreadAt > (items[0]?.createdAt ?? 0);

  useEffect(() => {
    if (isOutdated) {
      void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    }
  }, [isOutdated, latestUnreadAt, queryClient]);

  // A page can consist of a blocked user's notifications, and then no scroll would load the next.
  useEffect(() => {
    if (visibleItems.length < MIN_VISIBLE_COUNT && error === null) {
      loadNextPage();
    }
  }, [visibleItems, error, loadNextPage]);

  useFocusEffect(
    useCallback(() => {
      const markedIds = markedIdsRef.current;
      const unreadIds = items
        .filter(({ id, readAt }) => readAt === null && !markedIds.has(id))
        .map(({ id }) => id);
      if (unreadIds.length > 0) {
        unreadIds.forEach((id) => markedIds.add(id));
        runInBackground('markNotificationsRead', markNotificationsRead(session, unreadIds));
      }
    }, [items, session]),
  );

  return { ...query, items: visibleItems };
}
