import { type CustomBook, MINUTE_MS } from '@inkgrove/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';

import { fetchCustomBook } from '../api';

const REVALIDATION_INTERVAL_MS = 10 * MINUTE_MS;

async function loadCustomBook(
  session: Session,
  bookId: string,
): Promise<CustomBook | 'hidden' | null> {
  const book = await fetchCustomBook(session, bookId);
  if (book === 'hidden') {
    await session.covers.deleteCover(bookId);
  }
  return book;
}

export function useCustomBook(
  bookId: string,
  isEnabled = true,
): UseQueryResult<CustomBook | 'hidden' | null> {
  const session = useSession();
  return useQuery({
    queryKey: ['customBook', bookId],
    queryFn: () => loadCustomBook(session, bookId),
    enabled: isEnabled,
    // A missing book may only be waiting in the outbox.
    staleTime: ({ state }) => (state.data === null ? 0 : REVALIDATION_INTERVAL_MS),
  });
}
