import type { Tally } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';
import { colors } from '@/theme/colors';

interface TallyChartProps {
  title: string;
  /** `key` is the row's label. */
  rows: (Tally<string> & { color?: string })[];
}

/** A bar for each number of books. */
export function TallyChart({ title, rows }: TallyChartProps): ReactElement {
  const maxCount = Math.max(1, ...rows.map(({ count }) => count));

  return (
    <Card className="gap-3">
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      {rows.map(({ key, count, color = colors.primary }) => (
        <View key={key} accessible className="gap-1.5">
          <View className="flex-row items-center gap-3">
            <Text variant="label" numberOfLines={2} className="flex-1">
              {key}
            </Text>
            <Text variant="caption" color="muted">
              {formatCount(count, 'book')}
            </Text>
          </View>
          <View className="h-1.5 flex-row rounded-full bg-text/10">
            <View
              className="rounded-full"
              style={{ width: `${(count * 100) / maxCount}%`, backgroundColor: color }}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
