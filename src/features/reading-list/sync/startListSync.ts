import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { type ChangedDocument, subscribeToChangedEntries, SYNC_PAGE_SIZE } from '../api';
import type { ListCache } from './createListCache';
import { selectResumeCursor } from './syncCursor';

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
export function startListSync(
  session: Session,
  cache: ListCache,
  setStatus: (status: Partial<SyncStatus>) => void,
): ListSync {
  let stopListener: Unsubscribe | null = null;
  let isStopped = false;

  function handlePage(documents: ChangedDocument[], pendingIds: ReadonlySet<string>): void {
    const confirmedDocuments = documents.filter(({ cursor }) => !pendingIds.has(cursor.id));
    const cursors = confirmedDocuments.map(({ cursor }) => cursor);
    const entries = confirmedDocuments.flatMap(({ entry }) => entry ?? []);
    const isLastPage = documents.length < SYNC_PAGE_SIZE;
    const checkpoint = cache.getCheckpoint();
    runInBackground(
      'mergeEntries',
      cache.mergeEntries(entries, {
        cursor: selectResumeCursor(cursors, session.clock.getTime()) ?? checkpoint.cursor,
        isComplete: checkpoint.isComplete || isLastPage,
      }),
    );
    if (isLastPage) {
      setStatus({ isComplete: true, isSynced: true, syncError: null });
    } else {
      restartListener();
    }
  }

  function restartListener(): void {
    stopListener?.();
    stopListener = null;
    setStatus({ isSynced: false, syncError: null });
    if (!isStopped && session.connectivity.getState().isOnline) {
      stopListener = subscribeToChangedEntries(session, cache.getCheckpoint().cursor, {
        onData: handlePage,
        onError: (syncError) => setStatus({ isSynced: false, syncError }),
      });
    }
  }

  session.onDispose(session.connectivity.subscribe(restartListener));
  session.onDispose(() => {
    isStopped = true;
    stopListener?.();
  });
  restartListener();
  return { restartListener };
}
