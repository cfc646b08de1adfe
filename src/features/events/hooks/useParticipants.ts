import type { WaitlistEntry } from '@inkgrove/domain';
import { useCallback } from 'react';

import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { type ParticipantCollection, subscribeToParticipants } from '../api/participants';

export function useParticipants<Participant extends WaitlistEntry>(
  collection: ParticipantCollection<Participant>,
  eventId: string,
): LiveData<Participant[]> {
  const session = useSession();
  return useLiveData(
    useCallback<Subscribe<Participant[]>>(
      (observer) => subscribeToParticipants(session, collection, eventId, observer),
      [session, collection, eventId],
    ),
  );
}
