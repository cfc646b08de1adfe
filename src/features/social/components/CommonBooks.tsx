import { maskBook } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardCarousel } from '@/components/CardCarousel';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';

import { MAX_COMPARED_BOOKS, useCommonBooks } from '../hooks/useCommonBooks';
import { BookCoverLink } from './BookCoverLink';

export function CommonBooks({ ownerId }: { ownerId: string }): ReactElement | null {
  const { books, isPartial } = useCommonBooks(ownerId);
  if (books.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={`${formatCount(books.length, 'book')} in common`} />
      {isPartial && (
        <Text variant="caption" color="muted" className="-mt-1.5 mb-2.5">
          {`Among the last ${MAX_COMPARED_BOOKS} you added`}
        </Text>
      )}
      <View className="-mx-5">
        <CardCarousel
          data={books}
          renderItem={({ item }) => <BookCoverLink book={maskBook(item)} />}
        />
      </View>
    </View>
  );
}
