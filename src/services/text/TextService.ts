import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps, TextProps } from 'react-native';

export interface TextInputPropsWithRef extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The system font scale, and the primitives that multiply their font size by it. */
export interface TextService {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputPropsWithRef>;
  getFontScale: () => number;
  subscribeToFontScale: (listener: () => void) => () => void;
}
