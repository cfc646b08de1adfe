import type { AttendeeDetails, Event } from '@inkgrove/domain';
import { useCallback } from 'react';

import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { subscribeToAttendeeDetails } from '../api/eventDocuments';

/** Listens only when `isReadable`: for the host, or an attendee of an event that is not cancelled. */
export function useAttendeeDetails(
  { id, mode }: Event,
  isReadable: boolean,
): LiveData<AttendeeDetails> {
  const session = useSession();
  const subscribe = useCallback<Subscribe<AttendeeDetails>>(
    (observer) => subscribeToAttendeeDetails(session, { id, mode }, observer),
    [session, id, mode],
  );
  return useLiveData(isReadable ? subscribe : null);
}
