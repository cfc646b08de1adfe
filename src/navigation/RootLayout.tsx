import '@/theme/registerCssInterop';

import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { runInBackground } from '@/lib/reportError';
import { createSessionManager } from '@/lib/session/createSessionManager';
import { SessionManagerContext } from '@/lib/session/useSessionManager';
import { useServices } from '@/services/useServices';
import { useAppFonts } from '@/theme/useAppFonts';

import { STACK_SCREEN_OPTIONS } from './screenOptions';

runInBackground('preventAutoHideAsync', SplashScreen.preventAutoHideAsync());

export function RootLayout(): ReactElement | null {
  const services = useServices();
  const [sessionManager] = useState(() => createSessionManager(services));
  const status = useStore(sessionManager.store, (state) => state.status);
  const areFontsReady = useAppFonts();
  const hasFirstScreen = areFontsReady && status !== 'restoring' && status !== 'starting';

  useEffect(() => sessionManager.start(), [sessionManager]);

  useEffect(() => {
    if (hasFirstScreen) {
      SplashScreen.hide();
    }
  }, [hasFirstScreen]);

  if (!areFontsReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={DarkTheme}>
        <SessionManagerContext value={sessionManager}>
          <StatusBar style="light" />
          {/* A toast at the bottom would cover Welcome's buttons. */}
          <OverlayProvider toastPosition={status === 'signed_out' ? 'top' : 'bottom'}>
            <Stack screenOptions={STACK_SCREEN_OPTIONS}>
              <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
              <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
            </Stack>
          </OverlayProvider>
        </SessionManagerContext>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
