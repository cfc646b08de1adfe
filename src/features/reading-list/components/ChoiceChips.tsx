import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';

interface ChoiceChipsProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  /** Receives undefined when the selected chip is pressed again. */
  onChange: (value: Value | undefined) => void;
}

export function ChoiceChips<Value extends string | number>({
  title,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement | null {
  return options.length === 0 ? null : (
    <View className="gap-2">
      <Text variant="overline" color="muted">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            className="max-w-full"
            isSelected={option.value === value}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
      </View>
    </View>
  );
}
