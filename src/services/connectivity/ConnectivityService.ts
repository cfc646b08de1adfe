export interface ConnectivityService {
  /**
   * Calls `listener` with the current state and after each change. Calls `onConnectionStale` when
   * the device stays online but its open connections may be dead. Returns the unsubscribe.
   */
  subscribe: (listener: (isOnline: boolean) => void, onConnectionStale: () => void) => () => void;
}
