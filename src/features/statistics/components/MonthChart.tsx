import type { ReadingTotals } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';

import { BarChart } from './BarChart';

const UNITS: Record<keyof ReadingTotals, string> = { bookCount: 'book', pageCount: 'page' };

export function MonthChart({ months }: { months: ReadingTotals[] }): ReactElement {
  const [measure, setMeasure] = useState<keyof ReadingTotals>('bookCount');
  const bars = months.map((totals, monthIndex) => {
    const name = format(new Date(2000, monthIndex), 'MMMM');
    return { name, axisLabel: name.charAt(0), value: totals[measure] };
  });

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
      <BarChart bars={bars} noun={UNITS[measure]} />
    </Card>
  );
}
