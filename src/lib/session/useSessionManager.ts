import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../useRequiredContext';
import type { SessionManager, SessionState } from './createSessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}
