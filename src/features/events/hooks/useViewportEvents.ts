import {
  type Event,
  type GeoBounds,
  getEventPlace,
  isInBounds,
  listViewportCells,
} from '@inkgrove/domain';
import { useState } from 'react';

import type { PagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';

import { fetchEventsInViewport } from '../api/eventLists';
import { useEventPages } from './useEventPages';
import { useVisibleEvents } from './useVisibleEvents';

interface ViewportEvents {
  /** The events inside the bounds, soonest first. */
  query: PagedQuery<Event>;
  /** Those and the events around them, so that a short pan reveals no gap. */
  loadedEvents: Event[];
}

/** Loads one page of the soonest events around `bounds`, however many there are. Null loads nothing. */
export function useViewportEvents(bounds: GeoBounds | null): ViewportEvents {
  const session = useSession();
  const cells = bounds ? listViewportCells(bounds) : [];
  const query = useEventPages({
    copyKind: 'mapEvents',
    listKey: ['viewport', cells],
    fetchPage: (cursor) => fetchEventsInViewport(session, cells, cursor),
    isEnabled: bounds !== null,
  });
  // The previous view's pins stay until the next ones arrive, and also when that request fails.
  const [retainedEvents, setRetainedEvents] = useState(query.items);
  const hasResult = query.items.length > 0 || (!query.isLoading && query.error === null);
  if (hasResult && retainedEvents !== query.items) setRetainedEvents(query.items);

  const loadedEvents = useVisibleEvents(hasResult ? query.items : retainedEvents, 'all', null);
  const eventsInView = loadedEvents.filter((event) => {
    const place = getEventPlace(event);
    return bounds !== null && place !== null && isInBounds(place, bounds);
  });
  return { query: { ...query, items: eventsInView }, loadedEvents };
}
