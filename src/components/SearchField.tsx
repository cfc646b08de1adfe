import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { IconButton } from './IconButton';
import { mergeClassNames } from './mergeClassNames';

interface SearchFieldProps extends BaseTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactElement {
  const { value, onChangeText, placeholder } = inputProps;

  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2.5 rounded-field border border-border bg-surface pl-4 pr-1.5',
        className,
      )}
    >
      <Search size={20} color={colors.textMuted} />
      <BaseTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-[46px] flex-1"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="muted"
          size="small"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
