import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { type ChangedDocument, subscribeToJournalChanges, SYNC_PAGE_SIZE } from '../api';
import type { JournalCache } from './openJournalCache';

/** Follows the server's changes from the cache's cursor, a page at a time. */
export function startJournalSync(
  session: Session,
  cache: JournalCache,
  setError: (error: unknown) => void,
): Unsubscribe {
  // A snapshot repeats the page's unchanged documents as the same objects.
  const mergedDocuments = new WeakSet<ChangedDocument>();
  let lastMerge = Promise.resolve();
  let isStopped = false;
  let stopListener = listenToNextPage();

  async function mergePage(documents: ChangedDocument[]): Promise<void> {
    const newDocuments = documents.filter((document) => !mergedDocuments.has(document));
    await cache.mergeChanges(newDocuments.flatMap(({ change }) => change ?? []));
    newDocuments.forEach((document) => mergedDocuments.add(document));
    if (isStopped) {
      return;
    }
    const isFullPage = documents.length === SYNC_PAGE_SIZE;
    const { cursor, isComplete } = cache.getIndex();
    await cache.saveCursor(documents.at(-1)?.cursor ?? cursor, isComplete || !isFullPage);
    if (isFullPage && !isStopped) {
      stopListener = listenToNextPage();
    }
  }

  function listenToNextPage(): Unsubscribe {
    return subscribeToJournalChanges(session, cache.getIndex().cursor, {
      onData: (documents) => {
        if (documents.length === SYNC_PAGE_SIZE) {
          stopListener();
        }
        setError(null);
        lastMerge = lastMerge.then(() => mergePage(documents));
        runInBackground('mergeJournalPage', lastMerge);
      },
      onError: setError,
    });
  }

  return () => {
    isStopped = true;
    stopListener();
  };
}
