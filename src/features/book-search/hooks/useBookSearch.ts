import {
  type Book,
  type ListEntry,
  mergeBookResults,
  parseIsbn,
  removeFillerWords,
  searchListEntries,
} from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { CUSTOM_BOOK_QUERY_KEY, searchCustomBooks } from '@/features/books/api';
import { LOAD_STATUSES, type LoadState, useCatalog } from '@/features/books/hooks/useCatalog';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useSession } from '@/lib/session/useSession';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useIsOnline } from '@/lib/useIsOnline';

export const MAX_CATALOG_RESULTS = 50;
const MAX_LISTED_RESULTS = 10;

export interface BookSearch {
  books: Book[];
  catalogState: LoadState;
  /** Of the search for reader-added books, which starts after a pause in typing. */
  customBookState: LoadState;
}

/** The catalog finds its own books by name, but only an import knows their ISBNs. */
function searchListedBooks(entries: ListEntry[], queryText: string): Book[] {
  const isbn = parseIsbn(queryText);
  const matches =
    isbn === null
      ? searchListEntries(
          entries.filter(({ book }) => book.source !== 'catalog'),
          removeFillerWords(queryText),
        )
      : entries.filter(({ book }) => book.isbns.includes(isbn));
  return matches.slice(0, MAX_LISTED_RESULTS).map(({ book }) => book);
}

/** Searches the catalog, the reader's list and, online, the books that readers have added. */
export function useBookSearch(queryText: string): BookSearch {
  const session = useSession();
  const hasQuery = removeFillerWords(queryText) !== '';
  const { catalog, ...catalogState } = useCatalog();
  const entries = useReadingList((state) => state.entries);
  const isSearchable = useIsOnline() && hasQuery;
  const isTyping = useDebouncedValue(queryText) !== queryText;
  const { data, status, refetch } = useQuery({
    queryKey: [CUSTOM_BOOK_QUERY_KEY, 'search', queryText],
    queryFn: () => searchCustomBooks(session, queryText),
    enabled: isSearchable && !isTyping,
  });

  const books = useMemo(
    () =>
      hasQuery
        ? mergeBookResults(queryText, {
            listedBooks: searchListedBooks(entries, queryText),
            catalogBooks: catalog?.search(queryText, MAX_CATALOG_RESULTS) ?? [],
            customBooks: data ?? [],
          })
        : [],
    [catalog, data, entries, hasQuery, queryText],
  );
  return {
    books,
    catalogState,
    customBookState: {
      status: isSearchable ? LOAD_STATUSES[status] : 'ready',
      retry: () => void refetch(),
    },
  };
}
