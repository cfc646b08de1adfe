import type { Event } from '@inkgrove/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';

import type { EventRole } from '../eventRole';
import {
  getPlannedEventStore,
  type PlannedEvent,
  startPlannedEventSync,
} from '../stores/plannedEventStore';

/** The device's copies of the user's upcoming events, by id. Starts their sync. */
export function usePlannedEvents(): Record<string, PlannedEvent> {
  const session = useSession();
  useEffect(() => startPlannedEventSync(session), [session]);
  return useStore(getPlannedEventStore(session), ({ value }) => value);
}

/** Returns a lookup of the user's role in any upcoming event. */
export function useEventRoles(): (event: Event) => EventRole {
  const { uid } = useSession();
  const plannedEvents = usePlannedEvents();
  return ({ id, hostId }) => (hostId === uid ? 'host' : (plannedEvents[id]?.role ?? 'visitor'));
}
