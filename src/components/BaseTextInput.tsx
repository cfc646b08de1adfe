import { type ReactElement, type Ref, useLayoutEffect, useReducer } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/theme/colors';

import { mergeClassNames } from './mergeClassNames';
import { MAX_FONT_SCALE } from './Text';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

function replaceText(_previousText: string | null, nextText: string | null): string | null {
  return nextText;
}

/** A themed input without a frame. */
export function BaseTextInput({
  value,
  onChangeText,
  className,
  ...inputProps
}: BaseTextInputProps): ReactElement {
  // Inside a Portal, `value` arrives one commit after the keystroke. Rendering the typed text for
  // that commit stops TextInput from restoring the old value and moving the cursor.
  const [pendingText, setPendingText] = useReducer(replaceText, null);
  useLayoutEffect(() => {
    if (pendingText !== null) {
      setPendingText(null);
    }
  }, [pendingText]);

  function handleChangeText(text: string): void {
    setPendingText(text);
    onChangeText?.(text);
  }

  return (
    <TextInput
      keyboardAppearance="dark"
      cursorColor={colors.primary}
      selectionColor={colors.primary}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      value={value === undefined ? undefined : (pendingText ?? value)}
      onChangeText={handleChangeText}
      className={mergeClassNames(
        'min-w-0 p-0 font-inter-regular text-[16px] text-text outline-none',
        className,
      )}
      {...inputProps}
    />
  );
}
