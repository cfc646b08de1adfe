import { useEffect, useState } from 'react';

import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { getReadingListStore } from '../store';

/** Pull to refresh: restarts the listener and waits for its first result. */
export function useListRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const store = getReadingListStore(useSession());
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (!isRefreshing) {
      return undefined;
    }
    runInBackground('restartSync', store.getState().restartSync());
    return store.subscribe(({ isSynced, syncError }) => {
      if (isSynced || syncError !== null) {
        setIsRefreshing(false);
      }
    });
  }, [isRefreshing, store]);

  // No result arrives once the connection is lost.
  return { isRefreshing: isRefreshing && isOnline, refresh: () => setIsRefreshing(isOnline) };
}
