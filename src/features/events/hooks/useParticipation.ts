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
  /** While `isLoading` or `hasFailed`, `role` is a default and not the server's answer. */
  isLoading: boolean;
  hasFailed: boolean;
  retry: () => void;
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
  const documents = [attendance, waitlistEntry];

  return {
    role: getEventRole({
      isHost: event.hostId === uid,
      isAttendee: Boolean(attendance.data),
      isWaitlisted: Boolean(waitlistEntry.data),
    }),
    isCheckedIn: attendance.data?.checkedIn ?? false,
    isLoading: documents.some(({ isLoading }) => isLoading),
    hasFailed: documents.some(({ data, error }) => data === undefined && error !== null),
    retry: () => documents.forEach(({ retry }) => retry()),
  };
}
