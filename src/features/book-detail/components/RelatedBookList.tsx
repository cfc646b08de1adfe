import { AppError, type Book, getShelf, hasFinishedBook, SHELF_LABELS } from '@inkgrove/domain';
import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { getCoverPalette } from '@/components/getCoverPalette';
import { IconButton } from '@/components/IconButton';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { BookRow } from '@/features/books/components/BookRow';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import type { RelatedBooks } from '@/features/reading-list/hooks/useRelatedBooks';
import { formatCount } from '@/lib/formatNumbers';
import { useIsOnline } from '@/lib/useIsOnline';

import { openBook } from '../navigation';

interface RelatedBookListProps extends RelatedBooks {
  overline: string;
  title: string;
}

function RelatedBookRow({ book }: { book: Book }): ReactElement {
  const entry = useListEntry(book.id);
  const { addBook } = useListActions();
  return (
    <BookRow
      book={book}
      onPress={() => openBook(book.id)}
      trailing={
        entry === null ? (
          <IconButton icon={Plus} label={`Add ${book.title}`} onPress={() => void addBook(book)} />
        ) : (
          <Badge label={SHELF_LABELS[getShelf(entry)]} />
        )
      }
    />
  );
}

function ReadCount({ books }: { books: Book[] }): ReactElement {
  const entriesByBookId = useReadingList((state) => state.entriesByBookId);
  const readCount = books.filter(({ id }) => {
    const entry = entriesByBookId.get(id);
    return entry?.deletedAt === null && hasFinishedBook(entry);
  }).length;
  const bookCount = formatCount(books.length, 'book');
  if (readCount === 0) {
    return <Text color="muted">{bookCount}</Text>;
  }
  return (
    <View className="gap-2">
      <Text color="muted">{`You’ve read ${readCount} of ${bookCount}`}</Text>
      <ProgressBar label="Books read" percent={(readCount * 100) / books.length} />
    </View>
  );
}

/** The page of a series or an author: its books, with the reader's status on each. */
export function RelatedBookList({
  overline,
  title,
  books,
  status,
  retry,
}: RelatedBookListProps): ReactElement {
  const isOnline = useIsOnline();
  const [firstBook] = books;
  const error = status === 'error' ? new AppError('unknown', `no books loaded for ${title}`) : null;

  return (
    <Screen
      glowColor={firstBook && getCoverPalette(firstBook).accent}
      header={<StackHeader className="pb-0" />}
      footer={
        <Button
          label="Add a missing book"
          variant="secondary"
          onPress={() => router.navigate('/books/new')}
        />
      }
    >
      <PagedList
        query={{ items: books, error, isLoading: status === 'loading', refresh: retry }}
        renderItem={({ item }) => <RelatedBookRow book={item} />}
        ListHeaderComponent={
          <View className="gap-1 pb-3 pt-2">
            <Text variant="overline" color="warning">
              {overline}
            </Text>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {books.length > 0 && <ReadCount books={books} />}
            {!isOnline && (
              <OfflineNotice
                message="Offline. Showing the catalog and your list."
                className="px-0 pb-0"
              />
            )}
          </View>
        }
        emptyState={
          <EmptyState icon={Library} title="No books found" message="You can add one yourself." />
        }
      />
    </Screen>
  );
}
