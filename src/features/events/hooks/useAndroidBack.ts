import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of the navigator's action, while mounted on the focused screen. */
export function useAndroidBack(onBack: () => void): void {
  const isFocused = useIsFocused();
  // BackHandler calls the newest listener first, so a re-render must not outrank an open dialog.
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);
}
