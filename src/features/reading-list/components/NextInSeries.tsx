import {
  type Book,
  findNextInSeries,
  getShelf,
  hasFinishedBook,
  type ListEntry,
  type Series,
  SHELF_LABELS,
} from '@inkgrove/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Text } from '@/components/Text';
import { BookCover } from '@/features/books/components/BookCover';
import { describeSeries } from '@/features/books/describeBook';

import { useListActions } from '../hooks/useListActions';
import { useReadingList } from '../hooks/useReadingList';
import { useSeriesBooks } from '../hooks/useRelatedBooks';

interface NextInSeriesProps {
  entry: ListEntry;
  className?: string;
}

function NextVolume({
  book,
  series,
  className,
}: Pick<NextInSeriesProps, 'className'> & { book: Book; series: Series }): ReactElement | null {
  const { addBook } = useListActions();
  const { books } = useSeriesBooks({ name: series.name, author: book.author });
  const entriesByBookId = useReadingList((state) => state.entriesByBookId);
  const findEntry = ({ id }: Book): ListEntry | null => {
    const entry = entriesByBookId.get(id);
    return entry?.deletedAt === null ? entry : null;
  };
  const nextBook = findNextInSeries(book, books, (volume) => {
    const entry = findEntry(volume);
    return entry !== null && hasFinishedBook(entry);
  });
  if (nextBook === null) {
    return null;
  }
  const nextEntry = findEntry(nextBook);

  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-3 rounded-card border border-border bg-surface p-3',
        className,
      )}
    >
      <BookCover book={nextBook} width={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color="warning">
          Next in the series
        </Text>
        <Text variant="headline" numberOfLines={2}>
          {nextBook.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {describeSeries(nextBook.series ?? series)}
        </Text>
      </View>
      {nextEntry === null ? (
        <IconButton
          icon={Plus}
          label={`Add ${nextBook.title}`}
          onPress={() => void addBook(nextBook)}
        />
      ) : (
        <Badge label={SHELF_LABELS[getShelf(nextEntry)]} />
      )}
    </View>
  );
}

/** Offers the next volume once the reader has finished a book of a series. */
export function NextInSeries({ entry, className }: NextInSeriesProps): ReactElement | null {
  const { book, status } = entry;
  return status === 'read' && book.series !== null ? (
    <NextVolume book={book} series={book.series} className={className} />
  ) : null;
}
