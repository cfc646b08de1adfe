import { type Club, type ClubMember, clubMemberSchema, clubSchema } from '@inkgrove/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { getErrorReason } from '@/lib/getErrorReason';
import { reportError, runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import {
  subscribeToClub,
  subscribeToClubMembers,
  subscribeToOwnClubMemberships,
} from '../api/membership';

const CACHE_KEY = 'clubs';

const ownClubSchema = z.object({ club: clubSchema, members: z.array(clubMemberSchema) });
/** `members` is longest-standing first. */
export type OwnClub = z.infer<typeof ownClubSchema>;

interface ClubState {
  /** By name. From the device cache, and then live. */
  ownClubs: OwnClub[];
  isCacheLoaded: boolean;
  /** The clubs that the server says the user is in. Null until it has answered. */
  liveClubIds: string[] | null;
}

/** The user's clubs with their members. A club leaves the store and the device with its membership. */
export const getClubStore = memoizePerSession((session: Session): StoreApi<ClubState> => {
  const store = createStore<ClubState>(() => ({
    ownClubs: [],
    isCacheLoaded: false,
    liveClubIds: null,
  }));
  const unsubscribesByClubId = new Map<string, Unsubscribe>();

  function setOwnClubs(ownClubs: OwnClub[]): void {
    ownClubs.sort((first, second) => first.club.name.localeCompare(second.club.name));
    store.setState({ ownClubs });
    runInBackground('cacheClubs', session.storage.cache.write(CACHE_KEY, ownClubs));
  }

  function listOtherClubs(clubId: string): OwnClub[] {
    return store.getState().ownClubs.filter(({ club }) => club.id !== clubId);
  }

  function watchClub(clubId: string): Unsubscribe {
    let club: Club | null = null;
    let members: ClubMember[] | null = null;
    function publishClub(): void {
      if (club !== null && members !== null) {
        setOwnClubs([...listOtherClubs(clubId), { club, members }]);
      }
    }
    // After a removal, the rules can deny these listeners before the membership listener reports it.
    function handleClubError(error: unknown): void {
      if (getErrorReason(error) === 'permission_denied') {
        setOwnClubs(listOtherClubs(clubId));
      } else {
        reportError('subscribeToClub', error);
      }
    }
    const unsubscribes = [
      subscribeToClub(session, clubId, {
        onData: (liveClub) => {
          club = liveClub;
          publishClub();
        },
        onError: handleClubError,
      }),
      subscribeToClubMembers(session, clubId, {
        onData: (liveMembers) => {
          members = [...liveMembers].sort((first, second) => first.joinedAt - second.joinedAt);
          publishClub();
        },
        onError: handleClubError,
      }),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  function followMemberships(memberships: ClubMember[]): void {
    const liveClubIds = memberships.map(({ clubId }) => clubId);
    for (const [clubId, unsubscribe] of unsubscribesByClubId) {
      if (!liveClubIds.includes(clubId)) {
        unsubscribe();
        unsubscribesByClubId.delete(clubId);
      }
    }
    for (const clubId of liveClubIds.filter((id) => !unsubscribesByClubId.has(id))) {
      unsubscribesByClubId.set(clubId, watchClub(clubId));
    }
    store.setState({ liveClubIds });
    setOwnClubs(store.getState().ownClubs.filter(({ club }) => liveClubIds.includes(club.id)));
  }

  async function startStore(): Promise<void> {
    const ownClubs = await session.storage.cache.read(CACHE_KEY, z.array(ownClubSchema));
    store.setState({ ownClubs: ownClubs ?? [], isCacheLoaded: true });
    session.onDispose(() => unsubscribesByClubId.forEach((unsubscribe) => unsubscribe()));
    session.onDispose(
      subscribeToOwnClubMemberships(session, {
        onData: followMemberships,
        onError: (error) => reportError('subscribeToOwnClubMemberships', error),
      }),
    );
  }

  runInBackground('startClubStore', startStore());
  return store;
});
