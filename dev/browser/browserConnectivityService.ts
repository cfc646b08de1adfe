import type { ConnectivityService } from '@/services/connectivity/ConnectivityService';

export const browserConnectivityService: ConnectivityService = {
  subscribe: (listener) => {
    const abortController = new AbortController();
    const { signal } = abortController;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    // `navigator.onLine` is false on a computer with no network, where the emulators still answer.
    listener(true);
    return () => abortController.abort();
  },
};
