import { maskBook } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardCarousel } from '@/components/CardCarousel';
import { SectionHeader } from '@/components/SectionHeader';
import { formatCount } from '@/lib/formatNumbers';

import { useCommonBooks } from '../hooks/useCommonBooks';
import { BookCoverLink } from './BookCoverLink';

export function CommonBooks({ ownerId }: { ownerId: string }): ReactElement | null {
  const commonBooks = useCommonBooks(ownerId);
  if (!commonBooks?.count) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={`${formatCount(commonBooks.count, 'book')} in common`} />
      <View className="-mx-5">
        <CardCarousel
          data={commonBooks.books}
          renderItem={({ item }) => <BookCoverLink book={maskBook(item)} />}
        />
      </View>
    </View>
  );
}
