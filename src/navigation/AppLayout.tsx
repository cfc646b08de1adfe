import { Redirect, Stack, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useSessionState } from '@/lib/session/useSessionManager';

import { requestedPathStore } from './requestedPathStore';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { SessionErrorScreen } from './SessionErrorScreen';
import { SessionProvider } from './SessionProvider';

/** The one auth guard: every route below it has a session. */
export function AppLayout(): ReactElement {
  const state = useSessionState();
  const [initialPath] = useState(usePathname());

  useEffect(() => requestedPathStore.setState({ path: initialPath }), [initialPath]);

  useEffect(() => {
    if (state.status === 'ready') {
      requestedPathStore.setState(requestedPathStore.getInitialState());
    }
  }, [state.status]);

  switch (state.status) {
    case 'restoring':
    case 'starting':
      return <View className="flex-1 bg-background" />;
    case 'signed_out':
      return <Redirect href="/welcome" />;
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
