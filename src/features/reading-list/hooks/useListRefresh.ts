import { SECOND_MS } from '@inkgrove/domain';
import { useEffect, useState } from 'react';

import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { getReadingListStore } from '../store';

// A listener reports no error while the server is unreachable.
const REFRESH_TIMEOUT_MS = 15 * SECOND_MS;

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
    const timer = setTimeout(() => setIsRefreshing(false), REFRESH_TIMEOUT_MS);
    const unsubscribe = store.subscribe(({ isSynced, syncError }) => {
      if (isSynced || syncError !== null) {
        setIsRefreshing(false);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isRefreshing, store]);

  return { isRefreshing, refresh: () => setIsRefreshing(isOnline) };
}
