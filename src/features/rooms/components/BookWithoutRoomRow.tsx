import type { Book } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { BookCover } from '@/features/books/components/BookCover';

import { useOpenBookRoom } from '../hooks/useOpenBookRoom';

export function BookWithoutRoomRow({ book }: { book: Book }): ReactElement {
  const { openBookRoom, openingBookId } = useOpenBookRoom();
  return (
    <View className="flex-row items-center gap-3 py-[7px]">
      <BookCover book={book} width={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="headline" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {book.author}
        </Text>
        <Text variant="footnote" color="muted">
          No room yet
        </Text>
      </View>
      <Button
        label="Start room"
        aria-label={`Start room for ${book.title}`}
        variant="outline"
        size="small"
        isLoading={openingBookId !== null}
        onPress={() => openBookRoom(book)}
      />
    </View>
  );
}
