import { AppError, SECOND_MS } from '@inkgrove/domain';

import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { type ChangedDocument, type ChangeSubscriber, SYNC_PAGE_SIZE } from '../api';
import type { ListCache } from './createListCache';
import { selectResumeCursor } from './syncCursor';

// A listener reports no error while the server is unreachable.
const PAGE_TIMEOUT_MS = 20 * SECOND_MS;

export interface SyncStatus {
  /** True when the device holds the whole list as of its last sync, also offline. */
  isComplete: boolean;
  /** True while online and caught up with the server. */
  isSynced: boolean;
  /** The listener's last error, or null. */
  syncError: unknown;
}

export interface ListSync {
  /** Listens again from the stored cursor. */
  restartListener: () => void;
}

/** One listener pages through the changes since the cache's cursor, then stays on the last page. */
export function startListSync<Entry extends object>(
  session: Session,
  cache: ListCache<Entry>,
  subscribeToChanges: ChangeSubscriber<Entry>,
  setStatus: (status: Partial<SyncStatus>) => void,
): ListSync {
  let unsubscribe: Unsubscribe | null = null;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function handlePage(documents: ChangedDocument<Entry>[], pendingIds: ReadonlySet<string>): void {
    clearTimeout(timeoutTimer);
    const confirmedDocuments = documents.filter(({ cursor }) => !pendingIds.has(cursor.id));
    const cursors = confirmedDocuments.map(({ cursor }) => cursor);
    const entries = confirmedDocuments.flatMap(({ entry }) => (entry === null ? [] : [entry]));
    const isLastPage = documents.length < SYNC_PAGE_SIZE;
    const checkpoint = cache.getCheckpoint();
    runInBackground(
      'mergeEntries',
      cache.mergeEntries(entries, {
        cursor: selectResumeCursor(cursors, session.clock.getTime()) ?? checkpoint.cursor,
        isComplete: checkpoint.isComplete || isLastPage,
      }),
    );
    if (!isLastPage) {
      restartListener();
    } else if (pendingIds.size === 0) {
      // A pending write hides its document's server version until the next snapshot.
      setStatus({ isComplete: true, isSynced: true, syncError: null });
    }
  }

  function handleError(syncError: unknown): void {
    clearTimeout(timeoutTimer);
    setStatus({ isSynced: false, syncError });
  }

  function stopListener(): void {
    clearTimeout(timeoutTimer);
    unsubscribe?.();
    unsubscribe = null;
  }

  function restartListener(): void {
    stopListener();
    setStatus({ isSynced: false, syncError: null });
    if (isDisposed || !session.connectivity.getState().isOnline) {
      return;
    }
    timeoutTimer = setTimeout(() => {
      handleError(new AppError('unreachable', `no snapshot in ${PAGE_TIMEOUT_MS} ms`));
    }, PAGE_TIMEOUT_MS);
    unsubscribe = subscribeToChanges(session, cache.getCheckpoint().cursor, {
      onData: handlePage,
      onError: handleError,
    });
  }

  session.onDispose(session.connectivity.subscribe(restartListener));
  session.onDispose(() => {
    isDisposed = true;
    stopListener();
  });
  restartListener();
  return { restartListener };
}
