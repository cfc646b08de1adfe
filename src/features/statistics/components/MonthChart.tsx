import type { ReadingTotals } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 112;
const UNITS: Record<keyof ReadingTotals, string> = { bookCount: 'book', pageCount: 'page' };

/** At most four characters, so that twelve fit side by side at 320 points. */
function formatBarValue(value: number): string {
  return value < 1000 ? String(value) : `${Number((value / 1000).toPrecision(2))}k`;
}

export function MonthChart({ months }: { months: ReadingTotals[] }): ReactElement {
  const [measure, setMeasure] = useState<keyof ReadingTotals>('bookCount');
  const values = months.map((month) => month[measure]);
  const maxValue = Math.max(1, ...values);

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text role="heading" variant="overline" color="muted" className="grow">
          By month
        </Text>
        <View role="radiogroup" aria-label="Chart unit" className="flex-row gap-2">
          <Chip
            label="Books"
            isSelected={measure === 'bookCount'}
            onPress={() => setMeasure('bookCount')}
          />
          <Chip
            label="Pages"
            isSelected={measure === 'pageCount'}
            onPress={() => setMeasure('pageCount')}
          />
        </View>
      </View>
      <View className="flex-row items-end">
        {values.map((value, monthIndex) => {
          const monthName = format(new Date(2000, monthIndex), 'MMMM');
          return (
            <View
              key={monthName}
              accessible
              role="img"
              aria-label={`${monthName}: ${formatCount(value, UNITS[measure])}`}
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
                className={
                  value > 0 ? 'w-2/3 rounded-md bg-primary' : 'w-2/3 rounded-md bg-text/10'
                }
                style={{ height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT) }}
              />
              <Text variant="footnote" color="muted">
                {monthName.charAt(0)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
