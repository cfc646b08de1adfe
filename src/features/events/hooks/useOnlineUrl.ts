import type { Event } from '@inkgrove/domain';
import { useCallback } from 'react';

import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { subscribeToOnlineUrl } from '../api/eventDocuments';

/** Listens only for an online event, and only when `isReadable`: for its host or an attendee. */
export function useOnlineUrl({ id, mode }: Event, isReadable: boolean): LiveData<string | null> {
  const session = useSession();
  const subscribe = useCallback<Subscribe<string | null>>(
    (observer) => subscribeToOnlineUrl(session, id, observer),
    [session, id],
  );
  return useLiveData(mode === 'online' && isReadable ? subscribe : null);
}
