import type { ListEntry, ListStatus, PublicProfile } from '@inkgrove/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PagedListQuery } from '@/components/PagedList';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { getErrorReason } from '@/lib/getErrorReason';
import { useSession } from '@/lib/session/useSession';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';

import { fetchSharedEntries } from '../api/sharedLists';
import { type FollowState, useFollowState } from './useFollowState';

export const SHARED_LIST_QUERY_KEY = ['sharedList'] as const;

/** `blocked` means that the viewer blocked the owner. The reverse is reported as `private`. */
export type ListRestriction = 'private' | 'followers' | 'requested' | 'blocked';

interface SharedList {
  /** Null when the viewer may read the list. */
  restriction: ListRestriction | null;
  query: PagedListQuery<ListEntry>;
}

function findRestriction(
  { listVisibility }: PublicProfile,
  { isBlocked, followState }: { isBlocked: boolean; followState: FollowState },
): ListRestriction | null {
  if (isBlocked) {
    return 'blocked';
  }
  if (listVisibility === 'private') {
    return 'private';
  }
  if (listVisibility === 'public' || followState === 'following') {
    return null;
  }
  return followState === 'requested' ? 'requested' : 'followers';
}

export function useSharedList(owner: PublicProfile, status: ListStatus): SharedList {
  const session = useSession();
  const queryClient = useQueryClient();
  const isBlocked = useBlockedUserIds().has(owner.id);
  const { state: followState, isLoading, error } = useFollowState(owner.id);
  const restriction =
    owner.id === session.uid ? null : findRestriction(owner, { isBlocked, followState });
  const query = usePagedQuery({
    queryKey: [...SHARED_LIST_QUERY_KEY, owner.id, status],
    fetchPage: (cursor) => fetchSharedEntries(session, owner.id, status, cursor),
    isEnabled: restriction === null,
  });
  useInvalidateOnFocus(SHARED_LIST_QUERY_KEY);

  useEffect(() => {
    if (restriction !== null) {
      void queryClient.resetQueries({ queryKey: [...SHARED_LIST_QUERY_KEY, owner.id] });
    }
  }, [restriction, queryClient, owner.id]);

  if (restriction !== null) {
    const listenerState = restriction === 'followers' ? { isLoading, error } : {};
    return { restriction, query: { items: [], refresh: query.refresh, ...listenerState } };
  }
  if (getErrorReason(query.error) === 'permission_denied') {
    return { restriction: 'private', query: { items: [], refresh: query.refresh } };
  }
  return { restriction, query };
}
