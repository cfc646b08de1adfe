import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';

import { getBlockStore } from '../store';

export function useBlockedUserIds(): ReadonlySet<string> {
  return useStore(getBlockStore(useSession()), (state) => state.blockedUserIds);
}
