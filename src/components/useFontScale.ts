import { use, useSyncExternalStore } from 'react';

import { TextServiceContext } from '@/services/text/TextServiceContext';

import { MAX_FONT_SCALE } from './Text';

/** Returns the factor by which `Text` multiplies its font size and line height. */
export function useFontScale(): number {
  const { subscribeToFontScale, getFontScale } = use(TextServiceContext);
  return Math.min(useSyncExternalStore(subscribeToFontScale, getFontScale), MAX_FONT_SCALE);
}
