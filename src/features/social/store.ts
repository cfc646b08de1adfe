import { createStore, type StoreApi } from 'zustand/vanilla';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { subscribeToFolloweeIds } from './api/follows';

interface FollowStoreState {
  /** Null until the server has answered. */
  followeeIds: ReadonlySet<string> | null;
  requestedIds: ReadonlySet<string>;
  error: unknown;
}

/** One pair of listeners serves every Follow button, so a row that scrolls in knows its state. */
function createFollowStore(session: Session): StoreApi<FollowStoreState> {
  const store = createStore<FollowStoreState>(() => ({
    followeeIds: null,
    requestedIds: new Set(),
    error: null,
  }));
  const onError = (error: unknown): void => store.setState({ error });
  session.onDispose(
    subscribeToFolloweeIds(session, 'follows', {
      onData: (followeeIds) => store.setState({ followeeIds, error: null }),
      onError,
    }),
  );
  session.onDispose(
    subscribeToFolloweeIds(session, 'followRequests', {
      onData: (requestedIds) => store.setState({ requestedIds }),
      onError,
    }),
  );
  return store;
}

export const getFollowStore = memoizePerSession(createFollowStore);
