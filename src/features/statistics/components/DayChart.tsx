import { addLocalDays, type DayTotals, parseLocalDate, type ReadingDays } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';

import { BarChart } from './BarChart';

export const CHART_DAY_COUNT = 14;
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
  const bars = dates.map((date) => ({
    name: format(parseLocalDate(date), 'd MMMM'),
    axisLabel: format(parseLocalDate(date), 'd'),
    value: days.get(date)?.[unit] ?? 0,
  }));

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
      <BarChart bars={bars} noun={UNITS[unit].noun} />
    </Card>
  );
}
