import { router, Stack, usePathname, useRootNavigationState, useSegments } from 'expo-router';
import { findFocusedRoute } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useSessionState } from '@/lib/session/useSessionManager';

import { requestedPathStore } from './requestedPathStore';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { SessionErrorScreen } from './SessionErrorScreen';
import { SessionProvider } from './SessionProvider';

function useRequestedPath(): string {
  const pathname = usePathname();
  const linkPath = findFocusedRoute(useRootNavigationState())?.path;
  // After a link that resets the navigation state, `pathname` is "/" until the stack below mounts.
  return pathname === '/' && linkPath ? linkPath : pathname;
}

function WelcomeRedirect({ shouldKeepPath }: { shouldKeepPath: boolean }): null {
  const path = useRequestedPath();
  // When a link opens over Welcome, the first render still has Welcome's pathname.
  const isAppRoute = useSegments()[0] === '(app)';

  useEffect(() => {
    if (isAppRoute) {
      requestedPathStore.setState({ path: shouldKeepPath ? path : '/' });
      // `replace` would leave a second Welcome under the app.
      router.dismissTo('/welcome');
    }
  }, [isAppRoute, path, shouldKeepPath]);

  return null;
}

/** The one auth guard: every route below it has a session. */
export function AppLayout(): ReactElement {
  const state = useSessionState();
  const [hasHadSession, setHasHadSession] = useState(false);
  if (state.status === 'ready' && !hasHadSession) {
    setHasHadSession(true);
  }

  switch (state.status) {
    case 'restoring':
    case 'starting':
      return <View className="flex-1 bg-background" />;
    case 'signed_out':
      // After a sign-out, the open screen belonged to the previous reader.
      return <WelcomeRedirect shouldKeepPath={!hasHadSession} />;
    case 'failed':
      return <SessionErrorScreen error={state.error} />;
    case 'ready':
      return (
        <SessionProvider key={state.session.uid} session={state.session}>
          <Stack screenOptions={STACK_SCREEN_OPTIONS} />
        </SessionProvider>
      );
  }
}
