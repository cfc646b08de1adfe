import { canCopyBook, maskBook } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';

import type { DescribedSuggestion } from '../hooks/useReaderSuggestions';
import { BookCoverLink } from './BookCoverLink';
import { ReaderRow } from './ReaderRow';

export function SuggestionCard({ suggestion }: { suggestion: DescribedSuggestion }): ReactElement {
  const { profile, entries, reason } = suggestion;
  const coverCount = useIsCompactLayout() ? 3 : 4;
  const books = entries
    .map(({ book }) => book)
    .filter(canCopyBook)
    .slice(0, coverCount);

  return (
    <Card className="gap-1 py-1.5">
      <ReaderRow profile={profile} reason={reason} />
      {books.length > 0 && (
        <View className="flex-row gap-2 pb-2.5">
          {books.map((book) => (
            <BookCoverLink key={book.id} book={maskBook(book)} />
          ))}
        </View>
      )}
    </Card>
  );
}
