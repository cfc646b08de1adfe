import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { cancelAllDialogs } from '@/components/dialogs';
import { PortalHost } from '@/components/overlay/PortalHost';
import { dismissAllToasts } from '@/components/toasts';
import { runInBackground } from '@/lib/reportError';
import { getQueryClient } from '@/lib/session/getQueryClient';
import type { Session } from '@/lib/session/Session';
import { SessionContext } from '@/lib/session/useSession';

import { reportUnreadableOperations } from './reportUnreadableOperations';
import { SessionEffects } from './SessionEffects';
import { startSessionStores } from './startSessionStores';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  useEffect(() => {
    startSessionStores(session);
    runInBackground('reportUnreadableOperations', reportUnreadableOperations(session));
    session.onDispose(dismissAllToasts);
    session.onDispose(cancelAllDialogs);
  }, [session]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      session.outbox.flush();
    });
    return () => subscription.remove();
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={getQueryClient(session)}>
        <PortalHost>
          {children}
          <SessionEffects />
        </PortalHost>
      </QueryClientProvider>
    </SessionContext>
  );
}
