import { type ListEntry, MAX_RATING } from '@inkgrove/domain';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { getCoverPalette } from '@/components/getCoverPalette';
import { IconText } from '@/components/IconText';
import { Text } from '@/components/Text';
import { EntryCover } from '@/features/books/components/EntryCover';
import { colors } from '@/theme/colors';

import { describeOwnProgress } from '../describeEntry';
import { useMarksOfBook } from '../hooks/useBookMarks';
import { EntryProgress } from './EntryProgress';
import { SelectionMark } from './SelectionMark';
import { UpdateProgressButton } from './UpdateProgressButton';

const COVER_WIDTH = 80;

interface ListEntryRowProps {
  entry: ListEntry;
  /** Undefined unless books are being selected. */
  isSelected: boolean | undefined;
  onPress: (bookId: string) => void;
  onUpdateProgress: (bookId: string) => void;
}

export const ListEntryRow = memo(function ListEntryRow({
  entry,
  isSelected,
  onPress,
  onUpdateProgress,
}: ListEntryRowProps): ReactElement {
  const { book, status, rating, percent } = entry;
  const marks = useMarksOfBook(book.id);
  const isSelecting = isSelected !== undefined;
  const summary =
    status === 'read' && rating !== null ? `rated ${rating} of ${MAX_RATING}` : `${percent}%`;
  return (
    <View>
      <Card
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={`${book.title} by ${book.author}, ${describeOwnProgress(entry, marks)}, ${summary}${entry.isPrivate ? ', private' : ''}`}
        className="flex-row items-center rounded-[20px] p-0"
        onPress={() => onPress(book.id)}
      >
        {/* The cover's colour fills the column when large text makes the row taller than it. */}
        <View
          className="justify-center self-stretch"
          style={{
            backgroundColor:
              book.hasCover || entry.ownCoverId !== null
                ? colors.surfaceRaised
                : getCoverPalette(book).base,
          }}
        >
          <EntryCover entry={entry} width={COVER_WIDTH} borderRadius={0} />
        </View>
        <View className="flex-1 gap-2 px-3.5 py-2.5">
          <View className={status === 'reading' || isSelecting ? 'pr-9' : undefined}>
            <Text variant="headline" numberOfLines={2} className="leading-[20px]">
              {book.title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} className="mt-0.5">
              {book.author}
            </Text>
            {entry.isPrivate && (
              <IconText icon={Lock} variant="footnote" className="mt-0.5">
                Private
              </IconText>
            )}
          </View>
          <EntryProgress entry={entry} marks={marks} />
        </View>
        {isSelecting && <SelectionMark isSelected={isSelected} />}
      </Card>
      {!isSelecting && <UpdateProgressButton entry={entry} onPress={onUpdateProgress} />}
    </View>
  );
});
