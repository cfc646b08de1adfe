import type { Book } from '@inkgrove/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Notice } from '@/components/Notice';
import { RowSkeletons } from '@/components/RowSkeletons';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { CATALOG_ERROR_MESSAGE, useCatalog } from '@/features/books/hooks/useCatalog';

import { MAX_CATALOG_RESULTS, useBookSearch } from '../hooks/useBookSearch';

interface BookSearchListProps {
  queryText: string;
  onChangeQueryText: (queryText: string) => void;
  renderBook: (book: Book) => ReactElement;
  emptyMessage?: string;
  excludedBookId?: string;
}

const POPULAR_BOOKS_HEADING = (
  <Text role="heading" variant="overline" color="muted" className="pb-1 pt-3">
    Popular books
  </Text>
);

/** A search field over the matching books, or over the catalog's best-known while it is empty. */
export function BookSearchList({
  queryText,
  onChangeQueryText,
  renderBook,
  emptyMessage = 'Check the spelling, or tap “Not in catalog” to add the book yourself.',
  excludedBookId,
}: BookSearchListProps): ReactElement {
  // The typed character is drawn before its results are computed.
  const searchedText = useDeferredValue(queryText.trim());
  const { books, catalogState, customBookState } = useBookSearch(searchedText);
  const { catalog } = useCatalog();
  const popularBooks = useMemo(() => catalog?.listPopularBooks(MAX_CATALOG_RESULTS), [catalog]);
  const isBrowsing = searchedText === '' && catalogState.status === 'ready';
  const listRef = useRef<FlatList<Book>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchedText]);

  function renderPlaceholder(): ReactElement | null {
    if (catalogState.status === 'loading') {
      return <RowSkeletons />;
    }
    if (catalogState.status === 'error') {
      return <ErrorState message={CATALOG_ERROR_MESSAGE} onRetry={catalogState.retry} />;
    }
    return customBookState.status === 'loading' ? null : (
      <EmptyState icon={SearchX} title="No books found" message={emptyMessage} />
    );
  }

  function renderFooter(): ReactElement | null {
    if (catalogState.status === 'error' && books.length > 0) {
      const action = { label: 'Try again', onPress: catalogState.retry };
      return <Notice message={CATALOG_ERROR_MESSAGE} action={action} className="mt-3" />;
    }
    if (customBookState.status === 'error') {
      const action = { label: 'Try again', onPress: customBookState.retry };
      return (
        <Notice
          message="Books added by other readers didn’t load."
          action={action}
          className="mt-3"
        />
      );
    }
    return customBookState.status === 'loading' ? <RowSkeletons count={1} /> : null;
  }

  return (
    <>
      <SearchField
        autoFocus
        value={queryText}
        onChangeText={onChangeQueryText}
        placeholder="Search by title or author"
        className="mx-5 mb-2 mt-1"
      />
      <FlatList
        ref={listRef}
        data={isBrowsing ? popularBooks : books.filter(({ id }) => id !== excludedBookId)}
        renderItem={({ item }) => renderBook(item)}
        ListHeaderComponent={isBrowsing ? POPULAR_BOOKS_HEADING : null}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        initialNumToRender={8}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-5 pb-4"
      />
    </>
  );
}
