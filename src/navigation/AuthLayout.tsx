import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSessionState } from '@/lib/session/useSessionManager';

import { requestedPathStore } from './requestedPathStore';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { SessionErrorScreen } from './SessionErrorScreen';

export function AuthLayout(): ReactElement {
  const state = useSessionState();

  if (state.status === 'ready') {
    return <Redirect href={requestedPathStore.getState().path} withAnchor />;
  }
  if (state.status === 'failed') {
    return <SessionErrorScreen error={state.error} />;
  }
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
