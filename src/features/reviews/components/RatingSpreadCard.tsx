import { type CommunityRating, MAX_RATING, RATING_BUCKETS } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/lib/formatNumbers';

import { roundAverage } from './CommunityRating';

export function RatingSpreadCard({ rating }: { rating: CommunityRating }): ReactElement {
  return (
    <Card className="flex-row items-center gap-5">
      <View className="max-w-[45%] items-center">
        <Text variant="display">{roundAverage(rating).toFixed(1)}</Text>
        <Text variant="footnote" color="muted" className="text-center">
          {formatCount(rating.count, 'public rating')}
        </Text>
      </View>
      <View className="flex-1 flex-col-reverse gap-0.5">
        {RATING_BUCKETS.map((bucket, index) => {
          const count = rating.spread[index] ?? 0;
          return (
            <View key={bucket} className="flex-row items-center gap-2">
              <Text variant="footnote" color="muted" className="min-w-3 text-center">
                {bucket}
              </Text>
              <View className="flex-1">
                <ProgressBar
                  percent={Math.round((count * 100) / Math.max(1, rating.count))}
                  label={`Readers who gave ${bucket} of ${MAX_RATING}`}
                />
              </View>
              <Text variant="footnote" color="muted" className="min-w-6 text-right">
                {formatNumber(count)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
