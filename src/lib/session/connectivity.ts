import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { StoreApi } from 'zustand/vanilla';

import type { ConnectivityService } from '@/services/connectivity/ConnectivityService';

import type { Unsubscribe } from '../firebase/subscriptions';
import { runInBackground } from '../reportError';

export type ConnectivityStore = StoreApi<{ isOnline: boolean }>;

/** Also tells Firestore, which would otherwise reconnect only after a backoff of up to 60 s. */
export function watchConnectivity(
  service: ConnectivityService,
  store: ConnectivityStore,
  firestore: Firestore,
): Unsubscribe {
  return service.subscribe((isOnline) => {
    if (isOnline !== store.getState().isOnline) {
      runInBackground(
        'setNetworkEnabled',
        isOnline ? enableNetwork(firestore) : disableNetwork(firestore),
      );
      store.setState({ isOnline });
    }
  });
}
