import type { Coordinates, Event } from '@inkgrove/domain';
import { useMemo } from 'react';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useNow } from '@/lib/useNow';

import { type EventFilter, selectVisibleEvents } from '../eventFilters';

export function useVisibleEvents(
  events: Event[],
  filter: EventFilter,
  position: Coordinates | null,
): Event[] {
  const blockedUserIds = useBlockedUserIds();
  const now = useNow();
  return useMemo(
    () => selectVisibleEvents(events, { filter, position, blockedUserIds, now }),
    [events, filter, position, blockedUserIds, now],
  );
}
