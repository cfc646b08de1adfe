import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './Text';

/** Returns the factor by which `Text` multiplies its font size and line height. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
