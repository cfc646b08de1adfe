import { createContext } from 'react';

import { useRequiredContext } from '../useRequiredContext';
import type { Session } from './Session';

export const SessionContext = createContext<Session | null>(null);

/** Available to every route under `(app)`. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
