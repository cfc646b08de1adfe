import {
  type Event,
  type GeoBounds,
  getEventPlace,
  isInBounds,
  listViewportCells,
} from '@inkgrove/domain';
import { useState } from 'react';

import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';

import { fetchEventsInViewport } from '../api/eventLists';
import { EVENT_LISTS_QUERY_KEY } from '../eventQueryKeys';
import { useFilledPages } from './useFilledPages';
import { useVisibleEvents } from './useVisibleEvents';

interface ViewportEvents {
  /** The events inside the bounds, soonest first. */
  query: PagedQuery<Event>;
  /** Those and the events around them, so that a short pan reveals no gap. */
  loadedEvents: Event[];
}

/** Past this many pins, the reader asks for more or zooms in. */
const MIN_PIN_COUNT = 40;

/** Loads the scheduled events in `bounds`; null loads nothing. */
export function useViewportEvents(bounds: GeoBounds | null): ViewportEvents {
  const session = useSession();
  const cells = bounds ? listViewportCells(bounds) : [];
  const query = usePagedQuery({
    queryKey: [...EVENT_LISTS_QUERY_KEY, 'viewport', cells],
    fetchPage: (cursor) => fetchEventsInViewport(session, cells, cursor),
    isEnabled: bounds !== null,
  });
  // The previous view's pins stay until the next ones arrive, and also when that request fails.
  const [retainedEvents, setRetainedEvents] = useState(query.items);
  const hasResult = !query.isLoading && query.error === null;
  if (hasResult && retainedEvents !== query.items) setRetainedEvents(query.items);

  const loadedEvents = useVisibleEvents(hasResult ? query.items : retainedEvents, 'all', null);
  const eventsInView = loadedEvents.filter((event) => {
    const place = getEventPlace(event);
    return bounds !== null && place !== null && isInBounds(place, bounds);
  });
  return { query: useFilledPages(query, eventsInView, MIN_PIN_COUNT), loadedEvents };
}
