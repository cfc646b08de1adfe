import { type CustomBook, MINUTE_MS } from '@inkgrove/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/lib/session/useSession';

import { CUSTOM_BOOK_QUERY_KEY, fetchCustomBook } from '../api';

const REVALIDATION_INTERVAL_MS = 10 * MINUTE_MS;

/** Reads the shared record of a book outside the catalog. */
export function useCustomBook(
  bookId: string,
  isEnabled = true,
): UseQueryResult<CustomBook | 'hidden' | null> {
  const session = useSession();
  return useQuery({
    queryKey: [CUSTOM_BOOK_QUERY_KEY, 'record', bookId],
    queryFn: () => fetchCustomBook(session, bookId),
    enabled: isEnabled,
    // A missing book may only be waiting in the outbox.
    staleTime: ({ state }) => (state.data === null ? 0 : REVALIDATION_INTERVAL_MS),
  });
}
