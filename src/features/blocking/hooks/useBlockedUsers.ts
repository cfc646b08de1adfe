import { useCallback } from 'react';

import type { PagedListQuery } from '@/components/PagedList';
import { type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { type BlockedUser, type BlockState, getBlockStore } from '../store';

/** Sorted by handle. `useLiveData` reports an error when neither the cache nor the server answers. */
export function useBlockedUsers(): PagedListQuery<BlockedUser> {
  const store = getBlockStore(useSession());
  const subscribe = useCallback<Subscribe<BlockedUser[]>>(
    ({ onData, onError }) => {
      function publishState({ blockedUsers, error }: BlockState): void {
        if (blockedUsers !== null) {
          onData(
            [...blockedUsers].sort((first, second) => first.handle.localeCompare(second.handle)),
          );
        }
        if (error !== null) {
          onError(error);
        }
      }
      publishState(store.getState());
      return store.subscribe(publishState);
    },
    [store],
  );
  const { data: items = [], error, isLoading, retry } = useLiveData(subscribe);

  function refresh(): void {
    store.getState().restartListener();
    retry();
  }
  return { items, error, isLoading, refresh };
}
