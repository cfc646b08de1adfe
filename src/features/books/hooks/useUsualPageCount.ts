import { HOUR_MS } from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { fetchUsualPageCount } from '../api';

/** Returns the page count that most public lists give the book, or null while none is known. */
export function useUsualPageCount(bookId: string): number | null {
  const session = useSession();
  const { data = null } = useQuery({
    queryKey: ['usualPageCount', bookId],
    queryFn: () => fetchUsualPageCount(session, bookId),
    enabled: useIsOnline(),
    staleTime: HOUR_MS,
  });
  return data;
}
