import type { Coordinates, Event, Town } from '@inkgrove/domain';
import { useState } from 'react';
import { useStore } from 'zustand';

import {
  type LocationStatus,
  useLocationSharing,
} from '@/features/location/hooks/useLocationSharing';
import { getChosenTownStore } from '@/features/venues/store';
import type { PagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useNow } from '@/lib/useNow';

import { type EventFilter, resolveEventFilter } from '../eventFilters';
import type { EventRole } from '../eventRole';
import { getEventFilterStore } from '../stores/eventFilterStore';
import { useEventList } from './useEventList';
import { useEventRoles } from './usePlannedEvents';

/** The state that the list view and the map view share. */
export interface FilteredEvents {
  filter: EventFilter;
  setFilter: (filter: EventFilter) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  /** The user's rounded position; null while location sharing is off. */
  position: Coordinates | null;
  locationStatus: LocationStatus;
  town: Town | null;
  /** Keeps `town` on the device and selects its filter; null forgets the town. */
  setTown: (town: Town | null) => void;
  /** The centre of the Nearby or town filter, and otherwise null. */
  areaCenter: Coordinates | null;
  query: PagedQuery<Event>;
  getRole: (event: Event) => EventRole;
  now: number;
}

export function useFilteredEvents(): FilteredEvents {
  const session = useSession();
  const { position, status: locationStatus } = useLocationSharing();
  const {
    value: town,
    isLoaded: isTownLoaded,
    updateValue: updateTown,
  } = useStore(getChosenTownStore(session));
  const { filter: selectedFilter, setFilter } = useStore(getEventFilterStore(session));
  const [searchText, setSearchText] = useState('');
  const debouncedSearchText = useDebouncedValue(searchText);
  const { filter, areaCenter } = resolveEventFilter(selectedFilter, { position, town });
  const query = useEventList({
    filter,
    areaCenter,
    searchText: searchText === '' ? '' : debouncedSearchText,
    isEnabled: isTownLoaded,
  });
  const getRole = useEventRoles();
  const now = useNow();

  function setTown(nextTown: Town | null): void {
    updateTown(() => nextTown);
    setFilter(nextTown ? 'town' : 'all');
  }

  return {
    filter,
    setFilter,
    searchText,
    setSearchText,
    position,
    locationStatus,
    town,
    setTown,
    areaCenter,
    query,
    getRole,
    now,
  };
}
