import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';

import { getPlannedEventStore, type PlannedEvent } from '../stores/plannedEventStore';

/** The device's copies of the user's upcoming events, by id. */
export function usePlannedEvents(): Record<string, PlannedEvent> {
  return useStore(getPlannedEventStore(useSession()), ({ value }) => value);
}
