import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 104;

interface BarChartProps {
  /** `name` is spoken and unique; `axisLabel` is drawn below the bar. */
  bars: { name: string; axisLabel: string; value: number }[];
  /** What a value counts, in the singular. */
  noun: string;
}

/** At most four characters, so that the values fit side by side at 320 points. */
function formatBarValue(value: number): string {
  return value < 1000 ? String(value) : `${Number((value / 1000).toPrecision(2))}k`;
}

export function BarChart({ bars, noun }: BarChartProps): ReactElement {
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <View className="flex-row items-end">
      {bars.map(({ name, axisLabel, value }) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={`${name}: ${formatCount(value, noun)}`}
          className="flex-1 items-center gap-1"
        >
          <Text
            allowFontScaling={false}
            color="secondary"
            weight="semibold"
            numberOfLines={1}
            className="-mx-2 text-[10px] leading-[14px] tracking-tighter"
          >
            {value > 0 ? formatBarValue(value) : ''}
          </Text>
          <View
            className={`w-2/3 rounded-md ${value > 0 ? 'bg-primary' : 'bg-text/10'}`}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT) }}
          />
          <Text allowFontScaling={false} color="muted" className="text-[11px] leading-[14px]">
            {axisLabel}
          </Text>
        </View>
      ))}
    </View>
  );
}
