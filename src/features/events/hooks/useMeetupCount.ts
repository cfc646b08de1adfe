import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/lib/session/useSession';

import { fetchOwnEventCount } from '../api/ownEvents';
import { EVENTS_QUERY_KEY } from '../eventQueryKeys';

/** Counts the events that the user has joined or hosted. Returns null until the count has loaded. */
export function useMeetupCount(): number | null {
  const session = useSession();
  const { data } = useQuery({
    queryKey: [...EVENTS_QUERY_KEY, 'count'],
    queryFn: () => fetchOwnEventCount(session),
  });
  return data ?? null;
}
