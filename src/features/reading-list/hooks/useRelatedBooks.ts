import {
  type Book,
  listAuthorBooks,
  listAuthorQueries,
  listSeriesBooks,
  searchListEntries,
  type SeriesIdentity,
} from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { CUSTOM_BOOK_QUERY_KEY, fetchAuthorCandidates } from '@/features/books/api';
import { LOAD_STATUSES, type LoadState, useCatalog } from '@/features/books/hooks/useCatalog';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { useReadingList } from './useReadingList';

export interface RelatedBooks extends LoadState {
  /** What is known so far, also while `status` is `loading` or `error`. */
  books: Book[];
}

/** Searches the list, the catalog and reader-added books. Listed books come first. */
function useCandidates(author: string): RelatedBooks {
  const session = useSession();
  const isOnline = useIsOnline();
  const { catalog, ...catalogState } = useCatalog();
  const entries = useReadingList((state) => state.entries);
  const queries = useMemo(() => listAuthorQueries(author), [author]);
  const { data, status, refetch } = useQuery({
    queryKey: [CUSTOM_BOOK_QUERY_KEY, 'author', queries],
    queryFn: async () =>
      (await Promise.all(queries.map((query) => fetchAuthorCandidates(session, query)))).flat(),
    enabled: isOnline,
  });

  const books = useMemo(
    () => [
      ...queries.flatMap((query) => searchListEntries(entries, query).map(({ book }) => book)),
      ...(catalog?.listAuthorBooks(author) ?? []),
      ...(data ?? []),
    ],
    [author, catalog, data, entries, queries],
  );
  if (catalogState.status !== 'ready' || !isOnline) {
    return { books, ...catalogState };
  }
  return { books, status: LOAD_STATUSES[status], retry: () => void refetch() };
}

export function useSeriesBooks({ name, author }: SeriesIdentity): RelatedBooks {
  const { books: candidates, ...loadState } = useCandidates(author);
  const books = useMemo(
    () => listSeriesBooks({ name, author }, candidates),
    [author, candidates, name],
  );
  return { books, ...loadState };
}

export function useAuthorBooks(author: string): RelatedBooks {
  const { books: candidates, ...loadState } = useCandidates(author);
  const books = useMemo(() => listAuthorBooks(author, candidates), [author, candidates]);
  return { books, ...loadState };
}
