import { type Book, type ListEntry, NO_BREAK_SPACE } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCoverFrame } from '@/components/getCoverFrame';
import { Text } from '@/components/Text';
import { EntryCover } from '@/features/books/components/EntryCover';
import { describeBook, describeSeries } from '@/features/books/describeBook';
import { formatCount } from '@/lib/formatNumbers';
import { shadows } from '@/theme/layout';

export const HERO_COVER_WIDTH = 128;
const MAX_HEADING_TITLE_LENGTH = 60;

interface BookHeroProps {
  book: Book;
  /** Gives the page count and photo of the reader's edition. Null when the book is not listed. */
  entry: ListEntry | null;
}

export function BookHero({ book, entry }: BookHeroProps): ReactElement {
  const { totalPages } = entry ?? book;
  return (
    <View className="items-center pb-1">
      <View style={[getCoverFrame(HERO_COVER_WIDTH), { boxShadow: shadows.raised }]}>
        <EntryCover entry={entry ?? { book, ownCoverId: null }} width={HERO_COVER_WIDTH} />
      </View>
      {book.series !== null && (
        <Text variant="overline" color="warning" className="-mb-2.5 mt-3.5 max-w-full text-center">
          {describeSeries(book.series)}
        </Text>
      )}
      <Text
        role="heading"
        variant={book.title.length > MAX_HEADING_TITLE_LENGTH ? 'headline' : 'heading'}
        className="mt-3.5 max-w-full text-center"
      >
        {book.title}
      </Text>
      <Text color="muted" className="mt-0.5 max-w-full text-center">
        {describeBook(book)}
        {totalPages !== null &&
          ` · ${formatCount(totalPages, 'page').replace(' ', NO_BREAK_SPACE)}`}
      </Text>
    </View>
  );
}
