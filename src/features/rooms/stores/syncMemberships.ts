import { z } from 'zod';

import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { subscribeToMemberships } from '../api/memberships';

const membershipCacheSchema = z.object({
  /** The time of joining, by room id. */
  joinTimes: z.record(z.number()).nullable(),
  /** The user's `membershipsChangedAt` at the last sync. Null before the first. */
  version: z.number().nullable(),
});

/** The memberships that the server has confirmed. */
export const getMembershipCache = memoizePerSession((session) =>
  createPersistedStore(session.storage.cache, 'rooms/memberships', membershipCacheSchema, {
    joinTimes: null,
    version: null,
  }),
);

/**
 * Keeps the cache current. The listener costs a read for each membership, so it starts only once
 * the user document reports a join or leave that the cache lacks, and then runs until the session ends.
 */
export function syncMemberships(session: Session, setError: (error: unknown) => void): void {
  const cache = getMembershipCache(session);
  const getServerVersion = (): number => session.userStore.getState().membershipsChangedAt ?? 0;
  let unsubscribe: Unsubscribe | undefined;
  let isListenerCurrent = false;

  function startListener(): Unsubscribe {
    return subscribeToMemberships(session, {
      onData: (memberships) => {
        isListenerCurrent = true;
        cache.getState().updateValue(() => ({
          joinTimes: Object.fromEntries(memberships.map((item) => [item.roomId, item.joinedAt])),
          version: getServerVersion(),
        }));
        setError(null);
      },
      onError: (error) => {
        isListenerCurrent = false;
        setError(error);
      },
    });
  }

  function compareVersions(): void {
    const { isLoaded, value, updateValue } = cache.getState();
    if (!isLoaded || value.version === getServerVersion()) {
      return;
    }
    if (isListenerCurrent) {
      // The version is written after the membership, so the listener has delivered that change.
      updateValue(({ joinTimes }) => ({ joinTimes, version: getServerVersion() }));
    } else {
      unsubscribe ??= startListener();
    }
  }

  compareVersions();
  session.onDispose(cache.subscribe(compareVersions));
  session.onDispose(session.userStore.subscribe(compareVersions));
  session.onDispose(() => unsubscribe?.());
}
