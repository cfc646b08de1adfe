import { type ListEntry, MAX_RATING } from '@inkgrove/domain';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconText } from '@/components/IconText';
import { PressableScale } from '@/components/PressableScale';
import { ProgressBar } from '@/components/ProgressBar';
import { EntryCover } from '@/features/books/components/EntryCover';
import { SCREEN_PADDING } from '@/theme/layout';

import { describeProgress } from '../describeEntry';
import { SelectionMark } from './SelectionMark';
import { UpdateProgressButton } from './UpdateProgressButton';

export const GRID_COLUMN_COUNT = 3;
const COLUMN_GAP = 10;

interface CoverGridRowProps {
  entries: readonly ListEntry[];
  /** Null unless books are being selected. */
  selectedBookIds: ReadonlySet<string> | null;
  onPress: (bookId: string) => void;
  onUpdateProgress: (bookId: string) => void;
}

export function CoverGridRow({
  entries,
  selectedBookIds,
  onPress,
  onUpdateProgress,
}: CoverGridRowProps): ReactElement {
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const width = Math.floor((rowWidth - COLUMN_GAP * (GRID_COLUMN_COUNT - 1)) / GRID_COLUMN_COUNT);
  return (
    <View className="flex-row" style={{ gap: COLUMN_GAP }}>
      {entries.map((entry) => {
        const { bookId, book, status, rating, percent } = entry;
        const isSelected = selectedBookIds?.has(bookId);
        const isRated = status === 'read' && rating !== null;
        const ratingText = isRated ? `, rated ${rating} of ${MAX_RATING}` : '';
        return (
          <View key={bookId} style={{ width }}>
            <PressableScale
              role={isSelected === undefined ? 'button' : 'checkbox'}
              aria-checked={isSelected}
              aria-label={`${book.title} by ${book.author}, ${describeProgress(entry)}${ratingText}`}
              className="gap-1.5"
              onPress={() => onPress(bookId)}
            >
              <EntryCover entry={entry} width={width} />
              {status === 'reading' && (
                <ProgressBar percent={percent} label={`Progress in ${book.title}`} />
              )}
              {isRated && (
                <IconText icon={Heart} variant="footnote" weight="bold" color="primary">
                  {rating}
                </IconText>
              )}
              {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
            </PressableScale>
            {isSelected === undefined && (
              <UpdateProgressButton entry={entry} onPress={onUpdateProgress} />
            )}
          </View>
        );
      })}
    </View>
  );
}
