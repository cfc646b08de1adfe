export interface ConnectivityService {
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
