import type { Event } from '@inkgrove/domain';

import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';

import { fetchBookEvents } from '../api/eventLists';
import { EVENT_LISTS_QUERY_KEY } from '../eventQueryKeys';
import { useVisibleEvents } from './useVisibleEvents';

export function useBookEvents(bookId: string): PagedQuery<Event> {
  const session = useSession();
  const query = usePagedQuery({
    queryKey: [...EVENT_LISTS_QUERY_KEY, 'book', bookId],
    fetchPage: (cursor) => fetchBookEvents(session, bookId, cursor),
  });
  return { ...query, items: useVisibleEvents(query.items, 'all', null) };
}
