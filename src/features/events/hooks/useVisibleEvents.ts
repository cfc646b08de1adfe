import type { Coordinates, Event } from '@inkgrove/domain';
import { useMemo } from 'react';

import { useNow } from '@/lib/useNow';

import { type EventFilter, selectVisibleEvents } from '../eventFilters';

export function useVisibleEvents(
  events: Event[],
  filter: EventFilter,
  position: Coordinates | null,
): Event[] {
  const now = useNow();
  return useMemo(
    () => selectVisibleEvents(events, { filter, position, blockedUserIds: new Set(), now }),
    [events, filter, position, now],
  );
}
