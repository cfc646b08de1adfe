import { HOUR_MS } from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { fetchUsualPageCount } from '../api';

/**
 * Returns the page count that most public lists give the book, or null while none is known. The
 * call samples entries, so enable it only once the reader is about to type a count.
 */
export function useUsualPageCount(bookId: string, isEnabled: boolean): number | null {
  const session = useSession();
  const { data = null } = useQuery({
    queryKey: ['usualPageCount', bookId],
    queryFn: () => fetchUsualPageCount(session, bookId),
    enabled: useIsOnline() && isEnabled,
    staleTime: HOUR_MS,
  });
  return data;
}
