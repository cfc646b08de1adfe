import type { Book } from '@inkgrove/domain';
import { useMemo } from 'react';

import { type LoadState, useCatalog } from './useCatalog';

export const MAX_CATALOG_RESULTS = 50;

/** An empty `queryText` gives no books and does not load the catalog. */
export function useCatalogSearch(queryText: string): LoadState & { books: Book[] } {
  const hasQuery = queryText.trim() !== '';
  const { catalog, status, retry } = useCatalog(hasQuery);
  const books = useMemo(
    () => catalog?.search(queryText, MAX_CATALOG_RESULTS) ?? [],
    [catalog, queryText],
  );
  return { books, status: hasQuery ? status : 'ready', retry };
}
