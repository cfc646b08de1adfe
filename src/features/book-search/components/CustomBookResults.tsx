import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { RowSkeletons } from '@/components/RowSkeletons';
import { ResultGroupHeading } from '@/features/books/components/ResultGroupHeading';

import type { CustomBookSearch } from '../hooks/useCustomBookSearch';
import { BookResultRow } from './BookResultRow';

export function CustomBookResults({ books, status, retry }: CustomBookSearch): ReactElement | null {
  if (status === 'loading') {
    return <RowSkeletons count={1} />;
  }
  if (status === 'error') {
    return (
      <Notice
        message="Books added by other readers didn’t load."
        action={{ label: 'Try again', onPress: retry }}
        className="mt-3"
      />
    );
  }
  if (books.length === 0) {
    return null;
  }
  return (
    <View>
      <ResultGroupHeading title="Added by readers" />
      {books.map((book) => (
        <BookResultRow key={book.id} book={book} />
      ))}
    </View>
  );
}
