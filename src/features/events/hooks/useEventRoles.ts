import type { Event } from '@inkgrove/domain';

import { useSession } from '@/lib/session/useSession';

import type { EventRole } from '../eventRole';
import { usePlannedEvents } from './usePlannedEvents';

/** Returns a lookup of the user's role in any upcoming event. */
export function useEventRoles(): (event: Event) => EventRole {
  const { uid } = useSession();
  const plannedEvents = usePlannedEvents();
  return ({ id, hostId }) => (hostId === uid ? 'host' : (plannedEvents[id]?.role ?? 'visitor'));
}
