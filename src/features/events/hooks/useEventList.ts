import type { Coordinates, Event } from '@inkgrove/domain';
import { useEffect } from 'react';

import type { Page, PageCursor } from '@/lib/firebase/fetchDocuments';
import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';

import {
  fetchEventsInNearbyCells,
  fetchOnlineEvents,
  fetchScheduledEvents,
} from '../api/eventLists';
import { fetchHostedEvents, fetchPastEvents, fetchPlannedEvents } from '../api/ownEvents';
import type { EventFilter } from '../eventFilters';
import { EVENT_LISTS_QUERY_KEY } from '../eventQueryKeys';
import { useVisibleEvents } from './useVisibleEvents';

// A shorter list does not scroll, and so would never request its next page.
const MIN_VISIBLE_COUNT = 6;

const PAGE_FETCHERS = {
  all: fetchScheduledEvents,
  online: fetchOnlineEvents,
  going: fetchPlannedEvents,
  hosting: fetchHostedEvents,
  past: fetchPastEvents,
};

async function fetchEventPage(
  session: Session,
  filter: EventFilter,
  position: Coordinates | null,
  cursor: PageCursor,
): Promise<Page<Event>> {
  if (filter !== 'nearby') {
    return PAGE_FETCHERS[filter](session, cursor);
  }
  return position === null
    ? { items: [], nextCursor: null }
    : fetchEventsInNearbyCells(session, position, cursor);
}

/** Pages through the events of `filter`, and reloads them when the screen regains the focus. */
export function useEventList(filter: EventFilter, position: Coordinates | null): PagedQuery<Event> {
  const session = useSession();
  const query = usePagedQuery({
    queryKey: [...EVENT_LISTS_QUERY_KEY, filter, filter === 'nearby' ? position : null],
    fetchPage: (cursor) => fetchEventPage(session, filter, position, cursor),
  });
  const items = useVisibleEvents(query.items, filter, position);

  const { loadNextPage } = query;
  const isNextPageNeeded =
    query.hasNextPage && query.error === null && items.length < MIN_VISIBLE_COUNT;
  useEffect(() => {
    if (isNextPageNeeded) {
      loadNextPage();
    }
  }, [isNextPageNeeded, loadNextPage]);

  useInvalidateOnFocus(EVENT_LISTS_QUERY_KEY);

  const isSearchingPages = isNextPageNeeded && items.length === 0;
  return {
    ...query,
    items,
    isLoading: query.isLoading || isSearchingPages,
    isLoadingNextPage: query.isLoadingNextPage && !isSearchingPages,
  };
}
