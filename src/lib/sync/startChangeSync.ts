import {
  AppError,
  CHANGE_PAGE_SIZE,
  type Schema,
  SECOND_MS,
  type SyncedCollectionId,
} from '@inkgrove/domain';

import type { Unsubscribe } from '../firebase/subscriptions';
import { reportError } from '../reportError';
import type { Session } from '../session/Session';
import { type ChangedDocument, createChangeSource, LISTENER_PAGE_SIZE } from './changeSource';
import { selectResumeCursor, type SyncCheckpoint } from './syncCheckpoint';

// A listener reports no error while the server is unreachable.
const SNAPSHOT_TIMEOUT_MS = 20 * SECOND_MS;

export interface SyncStatus {
  /** True when the device holds the whole collection as of its last sync, also offline. */
  isComplete: boolean;
  /** True while online and caught up with the server. */
  isSynced: boolean;
  /** The listener's last error, or null. */
  syncError: unknown;
}

/** The device's copy of the user's documents of one collection. */
export interface SyncedCache<Entry> {
  /** Resolves once the entries are stored. */
  mergeEntries: (entries: Entry[]) => Promise<void>;
  getCheckpoint: () => SyncCheckpoint;
  saveCheckpoint: (checkpoint: SyncCheckpoint) => Promise<void>;
}

interface ChangeSyncOptions<Entry> {
  collectionId: SyncedCollectionId;
  entrySchema: Schema<Entry>;
  cache: SyncedCache<Entry>;
  setStatus: (status: Partial<SyncStatus>) => void;
}

export interface ChangeSync {
  /** Listens again from the cache's checkpoint. A page in progress no longer moves it. */
  restartSync: () => void;
}

/**
 * One listener waits for the changes after the checkpoint. When they fill its page, it stops,
 * larger pages are fetched, and `onCaughtUp` is called. Returns a function that cancels all this.
 */
function followChanges<Entry>(
  session: Session,
  { collectionId, entrySchema, cache, setStatus }: ChangeSyncOptions<Entry>,
  onCaughtUp: () => void,
): Unsubscribe {
  const source = createChangeSource(session, collectionId, entrySchema);
  // A snapshot repeats the page's unchanged documents as the same objects.
  const mergedDocuments = new WeakSet<ChangedDocument<Entry>>();
  let lastMerge = Promise.resolve();
  let isCancelled = false;

  async function mergePage(page: ChangedDocument<Entry>[], isLastPage: boolean): Promise<void> {
    // A cancelled sync's page can be older than what the next sync has merged.
    if (isCancelled) {
      return;
    }
    const newDocuments = page.filter((document) => !mergedDocuments.has(document));
    newDocuments.forEach((document) => mergedDocuments.add(document));
    await cache.mergeEntries(newDocuments.flatMap(({ entry }) => (entry === null ? [] : [entry])));
    // A cache that lost data during the merge has reset its checkpoint and restarted the sync.
    if (!isCancelled) {
      const { cursor, isComplete } = cache.getCheckpoint();
      const cursors = page.map((document) => document.cursor);
      await cache.saveCheckpoint({
        cursor: selectResumeCursor(cursors, session.clock.getTime()) ?? cursor,
        isComplete: isComplete || isLastPage,
      });
    }
  }

  async function fetchRemainingPages(): Promise<void> {
    let isLastPage = false;
    while (!isLastPage && !isCancelled) {
      const page = await source.fetchPage(cache.getCheckpoint().cursor);
      isLastPage = page.length < CHANGE_PAGE_SIZE;
      await mergePage(page, isLastPage);
    }
  }

  async function handleSnapshot(page: ChangedDocument<Entry>[]): Promise<void> {
    const isLastPage = page.length < LISTENER_PAGE_SIZE;
    await mergePage(page, isLastPage);
    if (isCancelled) {
      return;
    }
    setStatus({ ...(isLastPage && { isComplete: true }), isSynced: isLastPage, syncError: null });
    if (!isLastPage) {
      // After a failure the sync still advances, by the page of each new listener.
      await fetchRemainingPages().catch((error: unknown) => reportError('fetchPage', error));
      if (!isCancelled) {
        onCaughtUp();
      }
    }
  }

  function handleError(syncError: unknown): void {
    clearTimeout(timeoutTimer);
    setStatus({ isSynced: false, syncError });
  }

  const timeoutTimer = setTimeout(() => {
    handleError(new AppError('unreachable', `no snapshot in ${SNAPSHOT_TIMEOUT_MS} ms`));
  }, SNAPSHOT_TIMEOUT_MS);
  const stopListener = source.subscribeToPage(cache.getCheckpoint().cursor, {
    onData: (page) => {
      clearTimeout(timeoutTimer);
      if (page.length === LISTENER_PAGE_SIZE) {
        stopListener();
      }
      lastMerge = lastMerge.then(() => handleSnapshot(page)).catch(handleError);
    },
    onError: handleError,
  });

  return () => {
    isCancelled = true;
    clearTimeout(timeoutTimer);
    stopListener();
  };
}

/** Keeps `options.cache` up to date, while the device is online, until the session ends. */
export function startChangeSync<Entry>(
  session: Session,
  options: ChangeSyncOptions<Entry>,
): ChangeSync {
  let cancelSync: Unsubscribe | null = null;
  let isDisposed = false;

  function restartSync(): void {
    cancelSync?.();
    options.setStatus({ isSynced: false, syncError: null });
    const canSync = !isDisposed && session.connectivity.getState().isOnline;
    cancelSync = canSync ? followChanges(session, options, restartSync) : null;
  }

  session.onDispose(session.connectivity.subscribe(restartSync));
  session.onDispose(() => {
    isDisposed = true;
    cancelSync?.();
  });
  restartSync();
  return { restartSync };
}
