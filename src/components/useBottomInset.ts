import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Returns the bottom safe area inset, or 0 while the keyboard covers that area. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : bottom;
}
