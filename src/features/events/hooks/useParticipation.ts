import type { Event, WaitlistEntry } from '@inkgrove/domain';
import { useCallback } from 'react';

import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import {
  ATTENDANCES,
  type ParticipantCollection,
  subscribeToOwnParticipation,
  subscribeToOwnRemoval,
  WAITLIST_ENTRIES,
} from '../api/participants';
import { type EventRole, getEventRole } from '../eventRole';
import { usePlannedEvents } from './usePlannedEvents';

export interface Participation {
  role: EventRole;
  isCheckedIn: boolean;
  /** True when the host removed the user, who then cannot join again. */
  isRemoved: boolean;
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

function useIsRemoved({ id, hostId }: Event): LiveData<boolean> {
  const session = useSession();
  const subscribe = useCallback<Subscribe<boolean>>(
    (observer) => subscribeToOwnRemoval(session, id, observer),
    [session, id],
  );
  return useLiveData(hostId === session.uid ? null : subscribe);
}

export function useParticipation(event: Event): Participation {
  const { uid } = useSession();
  const attendance = useOwnDocument(ATTENDANCES, event);
  const waitlistEntry = useOwnDocument(WAITLIST_ENTRIES, event);
  const removal = useIsRemoved(event);
  const cachedRole = usePlannedEvents()[event.id]?.role;
  const documents = [attendance, waitlistEntry, removal];
  const isUnanswered = documents.some(({ data }) => data === undefined);
  const usesCache = isUnanswered && cachedRole !== undefined;
  const liveRole = getEventRole({
    isHost: event.hostId === uid,
    isAttendee: Boolean(attendance.data),
    isWaitlisted: Boolean(waitlistEntry.data),
  });

  return {
    role: usesCache ? cachedRole : liveRole,
    isCheckedIn: attendance.data?.checkedIn ?? false,
    isRemoved: removal.data ?? false,
    isLoading: !usesCache && documents.some(({ isLoading }) => isLoading),
    hasFailed:
      !usesCache && documents.some(({ data, error }) => data === undefined && error !== null),
    retry: () => documents.forEach(({ retry }) => retry()),
  };
}
