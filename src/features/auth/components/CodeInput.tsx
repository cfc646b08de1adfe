import { CODE_LENGTH, extractCodeDigits } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BaseTextInput } from '@/components/BaseTextInput';
import { Field } from '@/components/Field';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Text } from '@/components/Text';

const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeInputProps {
  value: string;
  error: string | undefined;
  onChange: (digits: string) => void;
}

/** One transparent input covers the boxes, so paste, autofill and screen readers see one field. */
export function CodeInput({ value, error, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function handleChangeText(text: string): void {
    // A complete code stays after a connection error. Typing or pasting then starts a new one.
    const isNewCode =
      value.length === CODE_LENGTH && text.length > CODE_LENGTH && text.startsWith(value);
    onChange(extractCodeDigits(isNewCode ? text.slice(CODE_LENGTH) : text));
  }

  return (
    <Field label={LABEL} error={error}>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              'h-[60px] flex-1 items-center justify-center rounded-xl border border-border-strong bg-surface',
              index === activeIndex && 'border-2 border-primary',
              error && 'border-danger',
            )}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.5}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* iOS sends no touches, and so offers no paste menu, at an opacity of 0.01 or less. */}
      <BaseTextInput
        autoFocus
        caretHidden
        aria-label={LABEL}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="absolute inset-0 text-[1px] text-transparent opacity-[0.02]"
      />
    </Field>
  );
}
