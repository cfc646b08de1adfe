import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 740;

/** True on a short window, where artwork shrinks so that the buttons stay visible. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
