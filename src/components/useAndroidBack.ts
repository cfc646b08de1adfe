import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenFocused } from './overlay/useIsScreenFocused';

/** Calls `onBack` instead of the navigator's action, while enabled on the focused screen. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  const isActive = useIsScreenFocused() && isEnabled;
  // BackHandler calls the newest listener first, so a re-render must not subscribe again.
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
