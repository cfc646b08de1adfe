import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { runInBackground } from '@/lib/reportError';

import type { ConnectivityService } from './ConnectivityService';

export const phoneConnectivityService: ConnectivityService = {
  subscribe: (listener) => {
    // `isInternetReachable` is false on networks that block the system's probe but reach Firebase.
    const emitState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    const refreshState = (): void =>
      runInBackground('getNetworkStateAsync', getNetworkStateAsync().then(emitState));

    const networkSubscription = addNetworkStateListener(emitState);
    // A change that happens while the app is suspended produces no event.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        refreshState();
      }
    });
    refreshState();

    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
