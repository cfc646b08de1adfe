import { createStore } from 'zustand/vanilla';

import { memoizePerSession } from '@/lib/session/memoizePerSession';

import type { EventFilter } from '../eventFilters';

interface EventFilterState {
  /** Null until the user selects one; see `resolveEventFilter`. */
  filter: EventFilter | null;
  setFilter: (filter: EventFilter) => void;
}

/** The filter of the Meetups tab, which another screen can set before it opens the tab. */
export const getEventFilterStore = memoizePerSession(() =>
  createStore<EventFilterState>((set) => ({
    filter: null,
    setFilter: (filter) => set({ filter }),
  })),
);
