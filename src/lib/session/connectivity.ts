import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { StoreApi } from 'zustand/vanilla';

import type { ConnectivityService } from '@/services/connectivity/ConnectivityService';

import type { Unsubscribe } from '../firebase/subscriptions';
import { runInBackground } from '../reportError';

export type ConnectivityStore = StoreApi<{ isOnline: boolean }>;

/**
 * Keeps `store` and Firestore in step with the device. Firestore's own reconnection needs browser
 * events, so on a phone it would wait for a backoff of up to 60 s, or keep a dead stream.
 */
export function watchConnectivity(
  service: ConnectivityService,
  store: ConnectivityStore,
  firestore: Firestore,
): Unsubscribe {
  function setOnline(isOnline: boolean): void {
    if (isOnline !== store.getState().isOnline) {
      runInBackground(
        'setNetworkEnabled',
        isOnline ? enableNetwork(firestore) : disableNetwork(firestore),
      );
      store.setState({ isOnline });
    }
  }

  function reconnectFirestore(): void {
    if (store.getState().isOnline) {
      // The SDK runs its calls in order, so with no `await` no read can start between these two.
      runInBackground(
        'reconnectFirestore',
        Promise.all([disableNetwork(firestore), enableNetwork(firestore)]),
      );
    }
  }

  return service.subscribe(setOnline, reconnectFirestore);
}
