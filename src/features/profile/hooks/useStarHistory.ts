import type { StarEvent } from '@inkgrove/domain';

import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';

import { fetchStarEventPage } from '../api';

export const STAR_HISTORY_QUERY_KEY = ['starHistory'];

export function useStarHistory(): PagedQuery<StarEvent> {
  const session = useSession();
  return usePagedQuery({
    queryKey: STAR_HISTORY_QUERY_KEY,
    fetchPage: (cursor) => fetchStarEventPage(session, cursor),
  });
}
