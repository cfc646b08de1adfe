import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import type { IconComponent } from './IconComponent';
import { mergeClassNames } from './mergeClassNames';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface SelectFieldProps extends Omit<FieldProps, 'children' | 'counter'> {
  value: string | null;
  placeholder: string;
  icon?: IconComponent;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value comes from a picker. Its accessible name is "label, value". */
export function SelectField({
  value,
  placeholder,
  icon: Icon,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { label, error } = fieldProps;
  const isClearable = onClear !== undefined && value !== null;

  return (
    <Field {...fieldProps}>
      <View
        className={mergeClassNames(
          'flex-row items-center rounded-field border bg-text/[0.06]',
          error ? 'border-danger' : 'border-text/[0.07]',
        )}
      >
        <PressableScale
          aria-label={`${label}, ${value ?? placeholder}`}
          pressedScale={0.99}
          onPress={() => onPress()}
          className={mergeClassNames(
            'min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-4',
            !isClearable && 'pr-4',
          )}
        >
          {Icon && <Icon size={20} color={colors.textMuted} />}
          <Text
            variant="bodyLarge"
            color={value === null ? 'muted' : 'default'}
            numberOfLines={2}
            className="flex-1"
          >
            {value ?? placeholder}
          </Text>
          {!isClearable && <ChevronDown size={18} color={colors.textMuted} />}
        </PressableScale>
        {isClearable && (
          <IconButton
            icon={X}
            label={`Clear ${label}`}
            variant="muted"
            size="small"
            className="mr-2"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
