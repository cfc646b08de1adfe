import { createStore, type StoreApi } from 'zustand/vanilla';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import {
  createFollowOrRequest,
  deleteFollow,
  subscribeToFolloweeIds,
  subscribeToRequestedIds,
} from './api/follows';

interface FollowStoreState {
  /** Null until the server has answered. */
  followeeIds: ReadonlySet<string> | null;
  requestedIds: ReadonlySet<string>;
  error: unknown;
  /** Sends a request instead where the followee approves followers. */
  followUser: (followeeId: string) => Promise<void>;
  unfollowUser: (followeeId: string) => Promise<void>;
}

/** One pair of listeners serves every Follow button, so a row that scrolls in knows its state. */
function createFollowStore(session: Session): StoreApi<FollowStoreState> {
  let indexedIds: ReadonlySet<string> | null = null;
  /** This device's stored changes, by followee id, until a trigger has applied them to the index. */
  const unindexedChanges = new Map<string, { isFollowing: boolean }>();

  const store = createStore<FollowStoreState>(() => ({
    followeeIds: null,
    requestedIds: new Set(),
    error: null,
    followUser: async (followeeId) => {
      if ((await createFollowOrRequest(session, followeeId)) === 'follows') {
        unindexedChanges.set(followeeId, { isFollowing: true });
      } else {
        unindexedChanges.delete(followeeId);
      }
      publishFolloweeIds();
    },
    unfollowUser: async (followeeId) => {
      await deleteFollow(session, followeeId);
      unindexedChanges.set(followeeId, { isFollowing: false });
      publishFolloweeIds();
    },
  }));

  function publishFolloweeIds(): void {
    if (indexedIds === null) {
      return;
    }
    const followeeIds = new Set(indexedIds);
    for (const [followeeId, { isFollowing }] of unindexedChanges) {
      if (indexedIds.has(followeeId) === isFollowing) {
        unindexedChanges.delete(followeeId);
      } else if (isFollowing) {
        followeeIds.add(followeeId);
      } else {
        followeeIds.delete(followeeId);
      }
    }
    store.setState({ followeeIds, error: null });
  }

  const onError = (error: unknown): void => store.setState({ error });
  session.onDispose(
    subscribeToFolloweeIds(session, {
      onData: (followeeIds) => {
        indexedIds = followeeIds;
        publishFolloweeIds();
      },
      onError,
    }),
  );
  session.onDispose(
    subscribeToRequestedIds(session, {
      onData: (requestedIds) => store.setState({ requestedIds }),
      onError,
    }),
  );
  return store;
}

export const getFollowStore = memoizePerSession(createFollowStore);
