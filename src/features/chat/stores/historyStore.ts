import type { Message } from '@inkgrove/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getMembershipStore, isRoomJoined } from '@/features/rooms/stores/membershipStore';
import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { type HistoryListener, type LiveHistory, listenToHistory } from './listenToHistory';
import { memoizePerRoom } from './memoizePerRoom';
import { readCachedHistory, truncateToLatestPage, writeCachedHistory } from './messageCache';

export interface HistoryState extends LiveHistory {
  /** Listens to the room until every caller has called the returned function. */
  connect: () => Unsubscribe;
  loadOlderPage: () => void;
  retainOverflow: () => void;
  restartListener: () => void;
  addDeliveredMessage: (message: Message) => Promise<void>;
  rewriteCache: () => Promise<void>;
}

function createHistoryStore(session: Session, roomId: string): StoreApi<HistoryState> {
  const membershipStore = getMembershipStore(session);
  let listener: HistoryListener | null = null;
  let connectionCount = 0;

  const store = createStore<HistoryState>(() => ({
    messages: [],
    deliveredMessages: [],
    hasOlder: false,
    source: 'unknown',
    isLoadingOlder: false,
    error: null,
    connect,
    loadOlderPage: () => listener?.loadOlderPage(),
    retainOverflow: () => listener?.retainOverflow(),
    restartListener,
    addDeliveredMessage,
    rewriteCache,
  }));

  const cacheReadPromise = readCachedHistory(session, roomId).then((history) => {
    if (store.getState().source === 'unknown') {
      store.setState({ ...history, source: history ? 'cache' : 'none' });
    }
  });

  function stopListener(): void {
    listener?.stop();
    listener = null;
    const state = store.getState();
    const source = state.source === 'server' ? 'cache' : state.source;
    store.setState({ ...truncateToLatestPage(state), source, isLoadingOlder: false, error: null });
  }

  function restartListener(): void {
    stopListener();
    listener = listenToHistory(session, roomId, store);
  }

  function connect(): Unsubscribe {
    connectionCount += 1;
    listener ??= listenToHistory(session, roomId, store);
    // A room that is joined while it is open has had its snapshot already.
    const unsubscribeFromMemberships = membershipStore.subscribe(cacheHistory);
    return () => {
      unsubscribeFromMemberships();
      connectionCount -= 1;
      if (connectionCount === 0) {
        stopListener();
      }
    };
  }

  async function addDeliveredMessage(message: Message): Promise<void> {
    await cacheReadPromise;
    const { messages, deliveredMessages } = store.getState();
    if (![...messages, ...deliveredMessages].some(({ id }) => id === message.id)) {
      store.setState({ deliveredMessages: [...deliveredMessages, message] });
    }
  }

  async function rewriteCache(): Promise<void> {
    await cacheReadPromise;
    await writeCachedHistory(session, roomId, store.getState());
  }

  function cacheHistory(): void {
    const state = store.getState();
    const hasContent = state.source === 'server' || state.deliveredMessages.length > 0;
    if (hasContent && isRoomJoined(membershipStore.getState(), roomId)) {
      runInBackground('writeCachedHistory', writeCachedHistory(session, roomId, state));
    }
  }

  store.subscribe(cacheHistory);
  session.onDispose(() => listener?.stop());
  return store;
}

/** A room's confirmed messages: from the device cache, then live while connected. */
export const getHistoryStore = memoizePerRoom(createHistoryStore);
