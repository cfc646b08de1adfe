import { createStore } from 'zustand/vanilla';

import { memoizePerSession } from '@/lib/session/memoizePerSession';

import type { EventFilter } from './eventFilters';

interface EventFilterState {
  filter: EventFilter;
  setFilter: (filter: EventFilter) => void;
}

/** The filter of the Meetups tab, which another screen can set before it opens the tab. */
export const getEventFilterStore = memoizePerSession(() =>
  createStore<EventFilterState>((set) => ({
    filter: 'all',
    setFilter: (filter) => set({ filter }),
  })),
);
