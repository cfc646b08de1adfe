import type { ListEntry } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

import { describeProgress } from '../describeEntry';
import { RatingDisplay } from './RatingDisplay';

export function EntryProgress({ entry }: { entry: ListEntry }): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Text variant="footnote" color="secondary" className="shrink grow">
          {describeProgress(entry)}
        </Text>
        {entry.status === 'read' && entry.rating !== null ? (
          <RatingDisplay rating={entry.rating} size={12} />
        ) : (
          <Text
            variant="footnote"
            weight="bold"
            color={entry.isAbandoned || entry.percent === 0 ? 'muted' : 'primary'}
          >
            {entry.percent}%
          </Text>
        )}
      </View>
      <ProgressBar percent={entry.percent} label={`Progress in ${entry.book.title}`} />
    </View>
  );
}
