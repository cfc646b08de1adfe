import type { Book } from '@inkgrove/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';

import { describeBook, describeSeries } from '../describeBook';
import { BookCover } from './BookCover';

const COVER_WIDTH = 54;

interface BookRowProps {
  book: Book;
  onPress: () => void;
  accessibilityHint?: string;
  trailing?: ReactNode;
}

export function BookRow({
  book,
  onPress,
  accessibilityHint,
  trailing,
}: BookRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-[7px]">
      <PressableScale
        aria-label={`${book.title} by ${book.author}`}
        accessibilityHint={accessibilityHint}
        pressedScale={0.985}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3.5"
      >
        <BookCover book={book} width={COVER_WIDTH} />
        <View className="flex-1 gap-0.5">
          <Text variant="headline" numberOfLines={3}>
            {book.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {describeBook(book)}
          </Text>
          {book.series !== null && (
            <Text variant="footnote" color="warning" numberOfLines={2}>
              {describeSeries(book.series)}
            </Text>
          )}
          {book.source === 'custom' && (
            <Text variant="footnote" color="muted">
              Added by a reader
            </Text>
          )}
        </View>
      </PressableScale>
      {trailing}
    </View>
  );
}
