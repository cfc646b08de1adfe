import { useCallback } from 'react';

import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { subscribeToIsFollowing, subscribeToRequestedIds } from '../api/follows';

export type FollowState = 'none' | 'requested' | 'following';

export function useFollowState(followeeId: string): LiveData<FollowState> {
  const session = useSession();
  const follow = useLiveData(
    useCallback<Subscribe<boolean>>(
      (observer) => subscribeToIsFollowing(session, followeeId, observer),
      [session, followeeId],
    ),
  );
  const { data: requestedIds = [] } = useLiveData(
    useCallback<Subscribe<string[]>>(
      (observer) => subscribeToRequestedIds(session, observer),
      [session],
    ),
  );

  if (follow.data === undefined) {
    return { ...follow, data: undefined };
  }
  const stateWithoutFollow = requestedIds.includes(followeeId) ? 'requested' : 'none';
  return { ...follow, data: follow.data ? 'following' : stateWithoutFollow };
}
