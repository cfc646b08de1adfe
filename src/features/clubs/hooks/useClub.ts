import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { getClubStore, type OwnClub } from '../stores/clubStore';

export function useOwnClubs(): OwnClub[] {
  return useStore(getClubStore(useSession()), ({ ownClubs }) => ownClubs);
}

/** `ownClub` is null while loading, and for a club that the user is not in. */
export function useClub(clubId: string): { ownClub: OwnClub | null; isLoading: boolean } {
  const isOnline = useIsOnline();
  const { ownClubs, isCacheLoaded, liveClubIds } = useStore(getClubStore(useSession()));
  const ownClub = ownClubs.find(({ club }) => club.id === clubId) ?? null;
  const isExpected = isOnline && (liveClubIds?.includes(clubId) ?? true);
  return { ownClub, isLoading: ownClub === null && (!isCacheLoaded || isExpected) };
}
