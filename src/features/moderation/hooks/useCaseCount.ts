import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/lib/session/useSession';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';

import { countCases } from '../api';
import { MODERATION_QUERY_KEY } from './useModerationMutation';

const QUERY_KEY = [MODERATION_QUERY_KEY, 'caseCount'];

export function useCaseCount(): UseQueryResult<number> {
  const session = useSession();
  useInvalidateOnFocus(QUERY_KEY);
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => countCases(session) });
}
