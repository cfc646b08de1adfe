import type { Book } from '@inkgrove/domain';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { FlatList } from 'react-native';

import { RowSkeletons } from '@/components/RowSkeletons';
import { SearchField } from '@/components/SearchField';

import { useCatalog } from '../hooks/useCatalog';
import { MAX_CATALOG_RESULTS, useCatalogSearch } from '../hooks/useCatalogSearch';
import { ResultGroupHeading } from './ResultGroupHeading';

interface CatalogSearchListProps {
  queryText: string;
  onChangeQueryText: (queryText: string) => void;
  renderBook: (book: Book) => ReactElement;
  renderError: (retry: () => void) => ReactElement;
  emptyState: ReactElement | null;
  footer?: ReactElement;
}

/** A search field over the catalog's matches, or over its best-known books while it is empty. */
export function CatalogSearchList({
  queryText,
  onChangeQueryText,
  renderBook,
  renderError,
  emptyState,
  footer,
}: CatalogSearchListProps): ReactElement {
  // The typed character is drawn before its results are computed.
  const searchedText = useDeferredValue(queryText.trim());
  const { catalog, status, retry } = useCatalog();
  const { books: matches } = useCatalogSearch(searchedText);
  const popularBooks = useMemo(() => catalog?.books.slice(0, MAX_CATALOG_RESULTS), [catalog]);
  const isBrowsing = searchedText === '' && status === 'ready';
  const listRef = useRef<FlatList<Book>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchedText]);

  function renderPlaceholder(): ReactElement | null {
    if (status === 'loading') {
      return <RowSkeletons />;
    }
    return status === 'error' ? renderError(retry) : emptyState;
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
        data={isBrowsing ? popularBooks : matches}
        renderItem={({ item }) => renderBook(item)}
        ListHeaderComponent={isBrowsing ? <ResultGroupHeading title="Popular books" /> : null}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={footer}
        initialNumToRender={8}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-5 pb-4"
      />
    </>
  );
}
