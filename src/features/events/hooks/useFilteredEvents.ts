import type { Coordinates, Event } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useLocationSharing } from '@/features/location/hooks/useLocationSharing';
import type { PagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';
import { useNow } from '@/lib/useNow';

import type { EventFilter } from '../eventFilters';
import type { EventRole } from '../eventRole';
import { getEventFilterStore } from '../store';
import { useEventList } from './useEventList';
import { useEventRoles } from './useEventRoles';

/** The state that the list view and the map view share. */
export interface FilteredEvents {
  filter: EventFilter;
  setFilter: (filter: EventFilter) => void;
  /** The user's rounded position; null while location sharing is off. */
  position: Coordinates | null;
  query: PagedQuery<Event>;
  getRole: (event: Event) => EventRole;
  now: number;
}

export function useFilteredEvents(): FilteredEvents {
  const { position } = useLocationSharing();
  const { filter: selectedFilter, setFilter } = useStore(getEventFilterStore(useSession()));
  const filter = selectedFilter === 'nearby' && position === null ? 'all' : selectedFilter;
  const query = useEventList(filter, position);
  const getRole = useEventRoles();
  const now = useNow();

  return { filter, setFilter, position, query, getRole, now };
}
