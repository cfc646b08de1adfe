import { type Club, clubSchema } from '@inkgrove/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { reportError, runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { removeDeviceCopies } from '@/lib/storage/deviceCopies';

import { subscribeToOwnClubs } from './api';

const CACHE_KEY = 'clubs';

/** Format version 2 cached the members beside their club. */
const version2ClubSchema = z
  .object({ club: clubSchema.omit({ members: true }), members: clubSchema.shape.members })
  .transform(({ club, members }) => ({ ...club, members }));
const cacheSchema = z.array(z.union([clubSchema, version2ClubSchema]));

interface ClubState {
  /** By name. */
  clubs: Club[];
  /** Where `clubs` came from; null until the device cache is read. */
  source: 'cache' | 'server' | null;
}

/** The user's clubs. A club leaves the store and the device with its membership. */
export const getClubStore = memoizePerSession((session: Session): StoreApi<ClubState> => {
  const store = createStore<ClubState>(() => ({ clubs: [], source: null }));

  function saveClubs(serverClubs: Club[]): void {
    const clubs = [...serverClubs].sort((first, second) => first.name.localeCompare(second.name));
    for (const { id } of store.getState().clubs) {
      if (!clubs.some((club) => club.id === id)) removeDeviceCopies(session, id);
    }
    store.setState({ clubs, source: 'server' });
    runInBackground('cacheClubs', session.storage.cache.write(CACHE_KEY, clubs));
  }

  async function startStore(): Promise<void> {
    const clubs = await session.storage.cache.read(CACHE_KEY, cacheSchema);
    store.setState({ clubs: clubs ?? [], source: 'cache' });
    session.onDispose(
      subscribeToOwnClubs(session, {
        onData: saveClubs,
        onError: (error) => reportError('subscribeToOwnClubs', error),
      }),
    );
  }

  runInBackground('startClubStore', startStore());
  return store;
});
