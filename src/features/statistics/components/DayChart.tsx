import { addLocalDays, type DayTotals, parseLocalDate, type ReadingDays } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';

export const CHART_DAY_COUNT = 14;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 88;
const UNITS = {
  pages: { label: 'Pages', noun: 'page' },
  minutes: { label: 'Minutes', noun: 'minute' },
};

export function DayChart({ days, today }: { days: ReadingDays; today: string }): ReactElement {
  const [chosenUnit, setChosenUnit] = useState<keyof DayTotals | null>(null);
  const dates = Array.from({ length: CHART_DAY_COUNT }, (_, index) =>
    addLocalDays(today, index + 1 - CHART_DAY_COUNT),
  );
  const units = (['pages', 'minutes'] as const).filter((option) =>
    dates.some((date) => days.get(date)?.[option]),
  );
  const unit = units.find((option) => option === chosenUnit) ?? units[0] ?? 'pages';
  const getValue = (date: string): number => days.get(date)?.[unit] ?? 0;
  const maxValue = Math.max(1, ...dates.map(getValue));

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text role="heading" variant="overline" color="muted" className="grow">
          {units.length > 1 ? 'By day' : `${UNITS[unit].label} by day`}
        </Text>
        {units.length > 1 && (
          <View role="radiogroup" aria-label="Unit by day" className="flex-row gap-2">
            {units.map((option) => (
              <Chip
                key={option}
                label={UNITS[option].label}
                isSelected={option === unit}
                onPress={() => setChosenUnit(option)}
              />
            ))}
          </View>
        )}
      </View>
      <View className="flex-row items-end">
        {dates.map((date) => {
          const value = getValue(date);
          const day = parseLocalDate(date);
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${format(day, 'd MMMM')}: ${formatCount(value, UNITS[unit].noun)}`}
              className="flex-1 items-center gap-1"
            >
              <Text
                allowFontScaling={false}
                color="secondary"
                weight="semibold"
                numberOfLines={1}
                className="-mx-2 text-[10px] leading-[14px] tracking-tighter"
              >
                {value > 0 ? value : ''}
              </Text>
              <View
                className={`w-2/3 rounded-md ${value > 0 ? 'bg-primary' : 'bg-text/10'}`}
                style={{ height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT) }}
              />
              <Text allowFontScaling={false} color="muted" className="text-[10px] leading-[14px]">
                {day.getDate()}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
