import type { Event } from '@inkgrove/domain';

import type { PagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';

import { fetchBookEvents } from '../api/eventLists';
import { useEventPages } from './useEventPages';
import { useVisibleEvents } from './useVisibleEvents';

export function useBookEvents(bookId: string): PagedQuery<Event> {
  const session = useSession();
  const query = useEventPages({
    listKey: ['book', bookId],
    fetchPage: (cursor) => fetchBookEvents(session, bookId, cursor),
  });
  return { ...query, items: useVisibleEvents(query.items, 'all', null) };
}
