import type { Event, WaitlistEntry } from '@inkgrove/domain';
import { useCallback } from 'react';

import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import {
  ATTENDANCES,
  type ParticipantCollection,
  subscribeToOwnParticipation,
  WAITLIST_ENTRIES,
} from '../api/participants';
import { type EventRole, getEventRole } from '../eventRole';

export interface Participation {
  role: EventRole;
  isCheckedIn: boolean;
  /** True until `role` is known. */
  isLoading: boolean;
}

function useOwnDocument<Participant extends WaitlistEntry>(
  collection: ParticipantCollection<Participant>,
  { id, hostId }: Event,
): LiveData<Participant | null> {
  const session = useSession();
  const subscribe = useCallback<Subscribe<Participant | null>>(
    (observer) => subscribeToOwnParticipation(session, collection, id, observer),
    [session, collection, id],
  );
  return useLiveData(hostId === session.uid ? null : subscribe);
}

export function useParticipation(event: Event): Participation {
  const { uid } = useSession();
  const attendance = useOwnDocument(ATTENDANCES, event);
  const waitlistEntry = useOwnDocument(WAITLIST_ENTRIES, event);

  return {
    role: getEventRole({
      isHost: event.hostId === uid,
      isAttendee: Boolean(attendance.data),
      isWaitlisted: Boolean(waitlistEntry.data),
    }),
    isCheckedIn: attendance.data?.checkedIn ?? false,
    isLoading: attendance.isLoading || waitlistEntry.isLoading,
  };
}
