import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { NotFoundState } from '@/components/NotFoundState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useBook } from '@/features/books/hooks/useBook';
import { useIsListLoading } from '@/features/reading-list/hooks/useIsListLoading';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { ERROR_MESSAGES } from '@/lib/errorMessages';

import { BookDetails } from '../components/BookDetails';
import { BookDetailSkeleton } from '../components/BookDetailSkeleton';
import { useBookEntry } from '../hooks/useBookEntry';

export function BookDetailScreen(): ReactElement {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  const isListLoaded = useReadingList((state) => state.isLoaded);
  const isListLoading = useIsListLoading();
  // An entry embeds its book, so only other books need the catalog or the server.
  const listedEntry = useListEntry(bookId);
  const lookup = useBook(isListLoaded && listedEntry === null ? bookId : null);
  const entry = useBookEntry(listedEntry?.book ?? lookup.book);
  const removedBook = useReadingList((state) => state.entriesByBookId.get(bookId)?.book);
  const book = entry?.book ?? lookup.book ?? removedBook;

  if (book !== undefined) {
    return <BookDetails key={book.id} book={book} entry={entry} />;
  }

  function renderPlaceholder(): ReactElement {
    if (isListLoading || lookup.status === 'loading') {
      return <BookDetailSkeleton />;
    }
    return lookup.status === 'error' ? (
      <ErrorState message={ERROR_MESSAGES.unreachable} onRetry={lookup.retry} />
    ) : (
      <NotFoundState title="Book not found" />
    );
  }

  return (
    <ScrollScreen className="pt-0" header={<StackHeader className="pb-0" />}>
      {renderPlaceholder()}
    </ScrollScreen>
  );
}
