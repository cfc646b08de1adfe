import type { ReactElement } from 'react';
import { Text, TextInput, type TextProps, type TextStyle } from 'react-native';
import { useStore } from 'zustand';

import type { TextInputPropsWithRef, TextService } from '@/services/text/TextService';

import { previewSettingsStore } from './previewSettingsStore';

const FONT_SIZE_PATTERN = /\btext-\[(\d+)px\]/;
const LINE_HEIGHT_PATTERN = /\bleading-\[(\d+)px\]/;

type ScalingProps = Pick<TextProps, 'className' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** Returns the font size and line height of `className`, scaled as a phone scales them. */
function useScaledStyle({
  className = '',
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: ScalingProps): TextStyle | undefined {
  const fontScale = useStore(previewSettingsStore, (settings) => settings.fontScale);
  if (!allowFontScaling || fontScale === 1) {
    return undefined;
  }
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);

  function scaleLength(pattern: RegExp): number | undefined {
    const length = pattern.exec(className)?.[1];
    return length === undefined ? undefined : Number(length) * multiplier;
  }

  return { fontSize: scaleLength(FONT_SIZE_PATTERN), lineHeight: scaleLength(LINE_HEIGHT_PATTERN) };
}

function BrowserText(props: TextProps): ReactElement {
  return <Text {...props} style={[useScaledStyle(props), props.style]} />;
}

function BrowserTextInput(props: TextInputPropsWithRef): ReactElement {
  return <TextInput {...props} style={[useScaledStyle(props), props.style]} />;
}

/** react-native-web fixes the font scale at 1 and ignores the props that limit it. */
export const browserTextService: TextService = {
  Text: BrowserText,
  TextInput: BrowserTextInput,
  getFontScale: () => previewSettingsStore.getState().fontScale,
  subscribeToFontScale: previewSettingsStore.subscribe,
};
