import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/lib/formatNumbers';

import { mergeClassNames } from './mergeClassNames';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentedControlProps<Value extends string> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label?: string;
  className?: string;
}

function formatSegmentLabel({ label, count }: SegmentOption<string>): string {
  return count ? `${label} ${formatNumber(count)}` : label;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  label,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={mergeClassNames(
        'flex-row rounded-field border border-border bg-surface p-1',
        className,
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              'min-h-[38px] shrink grow items-center justify-center rounded-xl px-1.5 py-1',
              isSelected && 'bg-surface-selected',
            )}
          >
            <Text
              variant="caption"
              weight="bold"
              color={isSelected ? 'default' : 'muted'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {formatSegmentLabel(option)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}
