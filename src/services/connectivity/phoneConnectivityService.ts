import { SECOND_MS } from '@inkgrove/domain';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import { runInBackground } from '@/lib/reportError';

import type { ConnectivityService } from './ConnectivityService';

const OFFLINE_POLL_INTERVAL_MS = 2 * SECOND_MS;
const ONLINE_POLL_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Android can report a lost network last after an unlock, or still report one that was just lost,
 * and corrects neither. So a loss counts only when the next poll confirms it, and polling continues
 * while the app is in the foreground.
 */
export const phoneConnectivityService: ConnectivityService = {
  subscribe: (listener, onConnectionStale) => {
    let status: 'online' | 'unconfirmed_loss' | 'offline' = 'online';
    let networkType: NetworkState['type'];
    let isInBackground = AppState.currentState === 'background';
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    // Raised by each state, so that a slow poll does not replace a later one.
    let stateVersion = 0;

    function schedulePoll(): void {
      clearTimeout(pollTimer);
      if (!isInBackground) {
        const delayMs = status === 'online' ? ONLINE_POLL_INTERVAL_MS : OFFLINE_POLL_INTERVAL_MS;
        pollTimer = setTimeout(pollState, delayMs);
      }
    }

    function handleState({ isConnected, type }: NetworkState, source: 'event' | 'poll'): void {
      stateVersion += 1;
      // `isInternetReachable` is false on networks that block the system's probe but reach Firebase.
      if (isConnected !== false) {
        const hasNewNetwork = networkType !== undefined && networkType !== type;
        if (status === 'unconfirmed_loss' || (status === 'online' && hasNewNetwork)) {
          onConnectionStale();
        }
        status = 'online';
        networkType = type;
        listener(true);
      } else if (status === 'online') {
        status = 'unconfirmed_loss';
      } else if (source === 'poll') {
        status = 'offline';
        listener(false);
      }
      schedulePoll();
    }

    function pollState(): void {
      const requestVersion = stateVersion;
      // Scheduled first, because the request can fail or hang.
      schedulePoll();
      runInBackground(
        'getNetworkStateAsync',
        getNetworkStateAsync().then((state) => {
          if (requestVersion === stateVersion) {
            handleState(state, 'poll');
          }
        }),
      );
    }

    function handleAppState(appState: AppStateStatus): void {
      if (appState === 'background') {
        isInBackground = true;
        clearTimeout(pollTimer);
      } else if (appState === 'active' && isInBackground) {
        isInBackground = false;
        // The system closes a suspended app's sockets without telling it. A loss that was reported
        // in the background starts its confirmation again.
        if (status !== 'offline') {
          status = 'online';
          onConnectionStale();
        }
        pollState();
      }
    }

    const networkSubscription = addNetworkStateListener((state) => handleState(state, 'event'));
    const appStateSubscription = AppState.addEventListener('change', handleAppState);
    pollState();

    return () => {
      stateVersion += 1;
      clearTimeout(pollTimer);
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
