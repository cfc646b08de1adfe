import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

const MIN_REGULAR_HEIGHT = 740;

/** Returns true when a short window or a large font scale leaves little height for artwork. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_REGULAR_HEIGHT;
}
