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

import { describeProgress } from '../describeEntry';
import { openBookDetail } from '../navigation';
import { EntryProgress } from './EntryProgress';

const COVER_WIDTH = 80;

export const ListEntryRow = memo(function ListEntryRow({
  entry,
}: {
  entry: ListEntry;
}): ReactElement {
  const { book, status, rating, percent } = entry;
  const summary =
    status === 'read' && rating !== null ? `rated ${rating} of ${MAX_RATING}` : `${percent}%`;
  return (
    <Card
      aria-label={`${book.title} by ${book.author}, ${describeProgress(entry)}, ${summary}${entry.isPrivate ? ', private' : ''}`}
      className="flex-row items-center rounded-[20px] p-0"
      onPress={() => openBookDetail(book.id)}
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
        <View>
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
        <EntryProgress entry={entry} />
      </View>
    </Card>
  );
});
