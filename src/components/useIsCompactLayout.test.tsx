import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsCompactLayout } from './useIsCompactLayout';

function setWindow(width: number, fontScale: number) {
  act(() => Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } }));
}

test.each([
  [390, 1, false],
  [320, 1, true],
  [390, 1.5, true],
])('width %d at font scale %d gives %s', (width, fontScale, expectedIsCompact) => {
  const { result } = renderHook(useIsCompactLayout);

  setWindow(width, fontScale);

  expect(result.current).toBe(expectedIsCompact);
});
