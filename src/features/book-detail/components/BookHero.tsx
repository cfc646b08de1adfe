import { type Book, NO_BREAK_SPACE } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCoverFrame } from '@/components/getCoverFrame';
import { Text } from '@/components/Text';
import { BookCover } from '@/features/books/components/BookCover';
import { describeBook } from '@/features/books/describeBook';
import { formatCount } from '@/lib/formatNumbers';
import { shadows } from '@/theme/layout';

export const HERO_COVER_WIDTH = 128;
const MAX_HEADING_TITLE_LENGTH = 60;

interface BookHeroProps {
  book: Book;
  /** Of the reader's edition, when the book is on the list. */
  totalPages: number | null;
}

export function BookHero({ book, totalPages }: BookHeroProps): ReactElement {
  return (
    <View className="items-center pb-1">
      <View style={[getCoverFrame(HERO_COVER_WIDTH), { boxShadow: shadows.raised }]}>
        <BookCover book={book} width={HERO_COVER_WIDTH} />
      </View>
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
