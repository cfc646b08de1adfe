import type { Club } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { getClubStore } from '../store';

export function useOwnClubs(): Club[] {
  return useStore(getClubStore(useSession()), ({ clubs }) => clubs);
}

/** `club` is null while loading, for a null `clubId`, and for a club that the user is not in. */
export function useClub(clubId: string | null): { club: Club | null; isLoading: boolean } {
  const isOnline = useIsOnline();
  const store = getClubStore(useSession());
  const club = useStore(store, ({ clubs }) => clubs.find(({ id }) => id === clubId) ?? null);
  const source = useStore(store, (state) => state.source);
  const isWaiting = source === null || (source === 'cache' && isOnline);
  return { club, isLoading: club === null && isWaiting };
}
