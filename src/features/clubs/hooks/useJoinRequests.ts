import type { ClubJoinRequest } from '@inkgrove/domain';
import { useMemo } from 'react';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { subscribeToJoinRequests } from '../api';

/** The readers who wait to be let in, oldest first. Pass null unless the user owns the club. */
export function useJoinRequests(clubId: string | null): LiveData<ClubJoinRequest[]> {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const requests = useLiveData(
    useMemo<Subscribe<ClubJoinRequest[]> | null>(
      () =>
        clubId === null ? null : (observer) => subscribeToJoinRequests(session, clubId, observer),
      [session, clubId],
    ),
  );
  const data = requests.data
    ?.filter(({ userId }) => !blockedUserIds.has(userId))
    .sort((first, second) => first.createdAt - second.createdAt);
  return { ...requests, data };
}
