import { type BookMarks, type ListEntry, NO_BOOK_MARKS } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/mergeClassNames';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

import { describeOwnProgress } from '../describeEntry';
import { RatingDisplay } from './RatingDisplay';

interface EntryProgressProps {
  entry: ListEntry;
  /** Omitted for another reader's entry. */
  marks?: BookMarks;
}

/** A finished book shows its date and rating instead of a full bar. */
export function EntryProgress({ entry, marks = NO_BOOK_MARKS }: EntryProgressProps): ReactElement {
  const isFinished = entry.status === 'read';
  return (
    <View className="gap-1.5">
      <View
        className={mergeClassNames(
          'flex-row justify-between gap-x-2',
          isFinished ? 'flex-wrap items-center' : 'items-end',
        )}
      >
        <Text variant="footnote" color="secondary" className="shrink">
          {describeOwnProgress(entry, marks)}
        </Text>
        {isFinished && entry.rating !== null && <RatingDisplay rating={entry.rating} size={12} />}
        {!isFinished && (
          <Text
            variant="footnote"
            weight="bold"
            color={entry.isAbandoned || entry.percent === 0 ? 'muted' : 'primary'}
          >
            {entry.percent}%
          </Text>
        )}
      </View>
      {!isFinished && (
        <ProgressBar percent={entry.percent} label={`Progress in ${entry.book.title}`} />
      )}
    </View>
  );
}
