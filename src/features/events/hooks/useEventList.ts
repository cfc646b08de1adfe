import {
  type Coordinates,
  type Event,
  listNearbyCells,
  matchesEventQuery,
  selectEventSearchKey,
} from '@inkgrove/domain';
import { useEffect, useMemo } from 'react';

import type { PagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { type EventScope, fetchScheduledEvents } from '../api/eventLists';
import { fetchHostedEvents, fetchPastEvents, fetchPlannedEvents } from '../api/ownEvents';
import { type EventFilter, isOwnEventFilter } from '../eventFilters';
import type { PlannedEvent } from '../stores/plannedEventStore';
import { useEventPages } from './useEventPages';
import { usePlannedEvents } from './usePlannedEvents';
import { useVisibleEvents } from './useVisibleEvents';

interface EventListOptions {
  filter: EventFilter;
  /** The centre of the `nearby` or `town` filter, and otherwise null. */
  areaCenter: Coordinates | null;
  searchText: string;
  isEnabled: boolean;
}

// A shorter list does not scroll, and so would never request its next page.
const MIN_VISIBLE_COUNT = 6;

const OWN_PAGE_FETCHERS = {
  going: fetchPlannedEvents,
  hosting: fetchHostedEvents,
  past: fetchPastEvents,
};

function createEventScope({ filter, areaCenter, searchText }: EventListOptions): EventScope {
  return {
    mode: filter === 'online' ? 'online' : undefined,
    nearbyCells: areaCenter ? listNearbyCells(areaCenter) : undefined,
    searchKey: selectEventSearchKey(searchText),
  };
}

/** The device's copies are live and readable offline, so they replace the fetched ones. */
function listDeviceEvents(
  plannedEvents: Record<string, PlannedEvent>,
  filter: EventFilter,
): Event[] {
  return Object.values(plannedEvents)
    .filter(({ role }) => filter === 'going' || (filter === 'hosting' && role === 'host'))
    .map(({ event }) => event);
}

/** Requests further pages of `query` until `visibleEvents`, its filtered items, fill the screen. */
function useFilledPages(query: PagedQuery<Event>, visibleEvents: Event[]): PagedQuery<Event> {
  const { loadNextPage } = query;
  const isNextPageNeeded =
    query.hasNextPage && query.error === null && visibleEvents.length < MIN_VISIBLE_COUNT;
  useEffect(() => {
    if (isNextPageNeeded) {
      loadNextPage();
    }
  }, [isNextPageNeeded, loadNextPage]);

  const isSearchingPages = isNextPageNeeded && visibleEvents.length === 0;
  return {
    ...query,
    items: visibleEvents,
    isLoading: query.isLoading || isSearchingPages,
    isLoadingNextPage: query.isLoadingNextPage && !isSearchingPages,
  };
}

/** Pages through the events of `filter`. */
export function useEventList(options: EventListOptions): PagedQuery<Event> {
  const { filter, areaCenter, searchText } = options;
  const session = useSession();
  const isOnline = useIsOnline();
  const plannedEvents = usePlannedEvents();
  const scope = createEventScope(options);
  const query = useEventPages({
    listKey: [isOwnEventFilter(filter) ? filter : scope],
    fetchPage: (cursor) =>
      isOwnEventFilter(filter)
        ? OWN_PAGE_FETCHERS[filter](session, cursor)
        : fetchScheduledEvents(session, scope, cursor),
    isEnabled: options.isEnabled,
  });

  const matchingEvents = useMemo(
    () =>
      [...query.items, ...listDeviceEvents(plannedEvents, filter)].filter((event) =>
        matchesEventQuery(event, searchText),
      ),
    [query.items, plannedEvents, filter, searchText],
  );
  const visibleEvents = useVisibleEvents(matchingEvents, filter, areaCenter);
  const filledQuery = useFilledPages(query, visibleEvents);
  const isShowingCache = !isOnline && visibleEvents.length > 0;
  return {
    ...filledQuery,
    isLoading: filledQuery.isLoading || !options.isEnabled,
    error: isShowingCache ? null : filledQuery.error,
  };
}
