import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/lib/formatNumbers';
import { colors } from '@/theme/colors';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Field } from './Field';
import type { IconComponent } from './IconComponent';
import { mergeClassNames } from './mergeClassNames';

export interface TextFieldProps extends BaseTextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  icon?: IconComponent;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  icon: Icon,
  characterLimit,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', multiline, editable } = inputProps;
  const counter =
    characterLimit === undefined
      ? undefined
      : `${formatNumber(value.length)}/${formatNumber(characterLimit)}`;
  const focusIconColor = isFocused ? colors.primaryText : colors.textMuted;

  return (
    <Field label={label} error={error} hint={hint} counter={counter} className={className}>
      <View
        className={mergeClassNames(
          'flex-row items-center gap-3 rounded-field border border-text/[0.07] bg-text/[0.06] px-4',
          isFocused && 'border-primary',
          error && 'border-danger',
          editable === false && 'opacity-60',
        )}
      >
        {Icon && <Icon size={20} color={error ? colors.danger : focusIconColor} />}
        <BaseTextInput
          aria-label={label}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={multiline ? 'max-h-52 min-h-28 flex-1 py-3.5' : 'min-h-[52px] flex-1'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
