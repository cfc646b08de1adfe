import type { Coordinates, Event } from '@inkgrove/domain';
import { useMemo } from 'react';

import { useHiddenHostIds } from '@/features/blocking/hooks/useHiddenHostIds';
import { useNow } from '@/lib/useNow';

import { type EventFilter, isOwnEventFilter, selectVisibleEvents } from '../eventFilters';
import { useUncancelledEvents } from './useUncancelledEvents';

const NO_EVENTS: Event[] = [];

export function useVisibleEvents(
  events: Event[],
  filter: EventFilter,
  areaCenter: Coordinates | null,
): Event[] {
  const blockedUserIds = useHiddenHostIds();
  const now = useNow();
  // The user's own lists keep a cancelled event, and mark it.
  const keepsCancelled = isOwnEventFilter(filter);
  const uncancelledEvents = useUncancelledEvents(keepsCancelled ? NO_EVENTS : events);
  const listedEvents = keepsCancelled ? events : uncancelledEvents;
  return useMemo(
    () => selectVisibleEvents(listedEvents, { filter, areaCenter, blockedUserIds, now }),
    [listedEvents, filter, areaCenter, blockedUserIds, now],
  );
}
