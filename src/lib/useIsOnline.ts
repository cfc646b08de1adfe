import { useStore } from 'zustand';

import { useSessionManager } from './session/useSessionManager';

export function useIsOnline(): boolean {
  return useStore(useSessionManager().connectivity, (state) => state.isOnline);
}
