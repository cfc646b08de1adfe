import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsScreenFocused } from '@/components/overlay/useIsScreenFocused';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while the screen is in front and the app is not in the background. */
export function useIsScreenActive(): boolean {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  return useIsScreenFocused() && !isInBackground;
}
