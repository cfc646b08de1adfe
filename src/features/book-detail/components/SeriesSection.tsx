import { type Book, getShelf, type Series, SHELF_LABELS } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardCarousel } from '@/components/CardCarousel';
import { PressableScale } from '@/components/PressableScale';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { EntryCover } from '@/features/books/components/EntryCover';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useSeriesBooks } from '@/features/reading-list/hooks/useRelatedBooks';

import { openBook, openSeries } from '../navigation';

const COVER_WIDTH = 72;

function VolumeLink({ book, isCurrent }: { book: Book; isCurrent: boolean }): ReactElement {
  const entry = useListEntry(book.id);
  const caption = [book.series?.number ?? null, entry && SHELF_LABELS[getShelf(entry)]]
    .filter((part) => part !== null)
    .join(' · ');
  return (
    <PressableScale
      role="link"
      aria-label={`${book.title}, ${caption}`}
      disabled={isCurrent}
      className="gap-1.5"
      style={{ width: COVER_WIDTH }}
      onPress={() => openBook(book.id)}
    >
      <EntryCover entry={entry ?? { book, ownCoverId: null }} width={COVER_WIDTH} />
      <Text
        variant="footnote"
        color={entry === null ? 'muted' : 'primary'}
        weight={isCurrent ? 'bold' : undefined}
        maxFontSizeMultiplier={1.3}
      >
        {caption}
      </Text>
    </PressableScale>
  );
}

/** Shows nothing for a series of which only this book is known. */
export function SeriesSection({
  book,
  series,
}: {
  book: Book;
  series: Series;
}): ReactElement | null {
  const identity = { name: series.name, author: book.author };
  const { books } = useSeriesBooks(identity);
  if (books.length < 2) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="In this series" onActionPress={() => openSeries(identity)} />
      <View className="-mx-5">
        <CardCarousel
          data={books}
          initialNumToRender={5}
          renderItem={({ item }) => <VolumeLink book={item} isCurrent={item.id === book.id} />}
        />
      </View>
    </View>
  );
}
