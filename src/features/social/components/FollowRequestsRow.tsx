import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { formatNumber } from '@/lib/formatNumbers';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';

import { countFollowRequests } from '../api/follows';
import { FOLLOWS_QUERY_KEY } from '../hooks/useFollowerMutation';

const QUERY_KEY = [...FOLLOWS_QUERY_KEY, 'requestCount'];

/** Also shown after approval is switched off, while requests are still waiting. */
export function FollowRequestsRow(): ReactElement | null {
  const session = useSession();
  const { isAnonymous, requiresFollowApproval } = useCurrentUser();
  useInvalidateOnFocus(QUERY_KEY);
  const { data: requestCount = 0 } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => countFollowRequests(session),
    enabled: !isAnonymous,
  });
  if (!requiresFollowApproval && requestCount === 0) {
    return null;
  }

  return (
    <ListRow
      icon={UserRoundPlus}
      title="Follow requests"
      subtitle={requestCount > 0 ? `${formatNumber(requestCount)} waiting` : undefined}
      onPress={() => router.navigate('/follow-requests')}
    />
  );
}
