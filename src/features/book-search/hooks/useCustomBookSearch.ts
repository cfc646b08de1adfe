import { type Book, normalizeSearchText } from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';

import { searchCustomBooks } from '@/features/books/api';
import { LOAD_STATUSES, type LoadState } from '@/features/books/hooks/useCatalog';
import { useSession } from '@/lib/session/useSession';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useIsOnline } from '@/lib/useIsOnline';

export interface CustomBookSearch extends LoadState {
  books: Book[];
}

/** Searches other readers' books after a pause in typing. Finds nothing while offline. */
export function useCustomBookSearch(queryText: string): CustomBookSearch {
  const session = useSession();
  const typedText = normalizeSearchText(queryText);
  const isSearchable = useIsOnline() && typedText !== '';
  const isTyping = useDebouncedValue(typedText) !== typedText;
  const {
    data: books = [],
    status,
    refetch,
  } = useQuery({
    queryKey: ['customBookSearch', typedText],
    queryFn: () => searchCustomBooks(session, typedText),
    enabled: isSearchable && !isTyping,
  });
  const retry = (): void => void refetch();

  return isSearchable
    ? { books, status: LOAD_STATUSES[status], retry }
    : { books: [], status: 'ready', retry };
}
