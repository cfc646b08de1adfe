import { useCallback } from 'react';

import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { subscribeToIsFollowing } from '../api/follows';

export function useIsFollowing(followeeId: string): LiveData<boolean> {
  const session = useSession();
  return useLiveData(
    useCallback<Subscribe<boolean>>(
      (observer) => subscribeToIsFollowing(session, followeeId, observer),
      [session, followeeId],
    ),
  );
}
