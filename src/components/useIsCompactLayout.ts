import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

const MIN_REGULAR_WIDTH = 360;

/** Returns true when a narrow window or a large font scale leaves little width for text. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
