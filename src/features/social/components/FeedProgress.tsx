import { FEED_PERCENT_STEP } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

interface FeedProgressProps {
  /** A multiple of `FEED_PERCENT_STEP`. */
  percent: number;
  bookTitle: string;
}

function describePercent(percent: number): string {
  if (percent === 0) {
    return `Under ${FEED_PERCENT_STEP}% read`;
  }
  return percent === 100 ? 'Finished' : `At least ${percent}% read`;
}

export function FeedProgress({ percent, bookTitle }: FeedProgressProps): ReactElement {
  return (
    <View className="gap-1 pt-0.5">
      <ProgressBar percent={percent} label={`Progress in ${bookTitle}`} />
      <Text variant="footnote" color="muted">
        {describePercent(percent)}
      </Text>
    </View>
  );
}
