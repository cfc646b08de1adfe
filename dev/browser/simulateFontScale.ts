// react-native-web fixes the font scale at 1 and drops the props that limit it. This enlarges the
// rendered page from outside the app, as a phone's text size setting would.
import { Dimensions, type TextProps } from 'react-native';

import { previewSettingsStore } from './previewSettingsStore';

const LENGTH_PATTERNS_BY_PROPERTY = {
  'font-size': /\btext-\[(\d+)px\]/,
  'line-height': /\bleading-\[(\d+)px\]/,
};

interface ReactFiber {
  memoizedProps: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> | null;
  return: ReactFiber | null;
}

/** The limit never reaches the DOM, so this reads it from the component that rendered `element`. */
function readMaxFontScale(element: HTMLElement): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber: ReactFiber | null = fiberKey === undefined ? null : Reflect.get(element, fiberKey);
  for (; fiber !== null; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (typeof maxFontSizeMultiplier === 'number') {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleRenderedText(): void {
  const { fontScale } = previewSettingsStore.getState();
  for (const element of document.querySelectorAll<HTMLElement>('[class*="text-["]')) {
    const maxFontScale = readMaxFontScale(element);
    for (const [property, pattern] of Object.entries(LENGTH_PATTERNS_BY_PROPERTY)) {
      const length = pattern.exec(element.className)?.[1];
      if (length !== undefined && maxFontScale > 1) {
        const scaledLength = `${Number(length) * Math.min(fontScale, maxFontScale)}px`;
        element.style.setProperty(property, fontScale === 1 ? null : scaledLength);
      }
    }
  }
}

/** Call before the first render: the app's own `Dimensions` listeners must run after this one. */
export function simulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = previewSettingsStore.getState().fontScale;
  });
  const observer = new MutationObserver(scaleRenderedText);

  previewSettingsStore.subscribe(({ fontScale }, previousSettings) => {
    if (fontScale === previousSettings.fontScale) {
      return;
    }
    window.visualViewport?.dispatchEvent(new Event('resize'));
    scaleRenderedText();
    if (fontScale === 1) {
      observer.disconnect();
    } else {
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['class'],
      });
    }
  });
}
