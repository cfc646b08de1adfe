import type { Event, WaitlistEntry } from '@inkgrove/domain';
import { useCallback, useMemo } from 'react';

import { type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import {
  ATTENDANCES,
  type ParticipantCollection,
  subscribeToUpcomingParticipations,
  WAITLIST_ENTRIES,
} from '../api/participants';
import { type EventRole, getEventRole } from '../eventRole';

function useUpcomingEventIds(collection: ParticipantCollection): ReadonlySet<string> {
  const session = useSession();
  const subscribe = useCallback<Subscribe<WaitlistEntry[]>>(
    (observer) => subscribeToUpcomingParticipations(session, collection, observer),
    [session, collection],
  );
  const { data } = useLiveData(subscribe);
  return useMemo(() => new Set(data?.map(({ eventId }) => eventId)), [data]);
}

/** Returns a lookup of the user's role in any upcoming event, from two listeners in all. */
export function useEventRoles(): (event: Event) => EventRole {
  const { uid } = useSession();
  const joinedIds = useUpcomingEventIds(ATTENDANCES);
  const waitlistedIds = useUpcomingEventIds(WAITLIST_ENTRIES);

  return ({ id, hostId }) =>
    getEventRole({
      isHost: hostId === uid,
      isAttendee: joinedIds.has(id),
      isWaitlisted: waitlistedIds.has(id),
    });
}
