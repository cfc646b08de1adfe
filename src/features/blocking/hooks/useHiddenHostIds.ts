import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';

import { getBlockStore } from '../store';
import { useBlockedUserIds } from './useBlockedUserIds';

/** The users whose events are left out: a block in either direction hides them. */
export function useHiddenHostIds(): ReadonlySet<string> {
  const blockedUserIds = useBlockedUserIds();
  const blockingHostIds = useStore(getBlockStore(useSession()), (state) => state.blockingHostIds);
  return useMemo(
    () => new Set([...blockedUserIds, ...blockingHostIds]),
    [blockedUserIds, blockingHostIds],
  );
}
