import { AppError } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { getFollowStore } from '../store';

export type FollowState = 'none' | 'requested' | 'following';

const OFFLINE_ERROR = new AppError('unreachable', 'the follows were not loaded while online');

interface FollowStateResult {
  /** `none` until the follows have loaded. */
  state: FollowState;
  isLoading: boolean;
  error: unknown;
}

export function useFollowState(followeeId: string): FollowStateResult {
  const isOnline = useIsOnline();
  const { followeeIds, requestedIds, error } = useStore(getFollowStore(useSession()));
  if (followeeIds === null) {
    const loadError = isOnline ? error : OFFLINE_ERROR;
    return { state: 'none', isLoading: loadError === null, error: loadError };
  }
  const stateWithoutFollow = requestedIds.has(followeeId) ? 'requested' : 'none';
  const state = followeeIds.has(followeeId) ? 'following' : stateWithoutFollow;
  return { state, isLoading: false, error: null };
}

/** A list of readers shows its skeleton meanwhile, so that no Follow button starts disabled. */
export function useAreFollowsLoading(): boolean {
  const isOnline = useIsOnline();
  const store = getFollowStore(useSession());
  return (
    useStore(store, ({ followeeIds, error }) => followeeIds === null && error === null) && isOnline
  );
}
