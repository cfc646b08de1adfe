import { calculateBackoffMs } from '../calculateBackoffMs';

interface SnapshotObserver<Snapshot> {
  next: (snapshot: Snapshot) => void;
  error: (error: unknown) => void;
}

/** A Firestore listener ends after an error, so this starts it again with a backoff. */
export function listenWithRetry<Snapshot extends { metadata: { fromCache: boolean } }>(
  startListener: (observer: SnapshotObserver<Snapshot>) => () => void,
  observer: SnapshotObserver<Snapshot>,
): () => void {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const retryingObserver: SnapshotObserver<Snapshot> = {
    next: (snapshot) => {
      if (!snapshot.metadata.fromCache) {
        failureCount = 0;
      }
      observer.next(snapshot);
    },
    error: (error) => {
      failureCount += 1;
      retryTimer = setTimeout(() => {
        stopListener = startListener(retryingObserver);
      }, calculateBackoffMs(failureCount));
      observer.error(error);
    },
  };
  let stopListener = startListener(retryingObserver);

  return () => {
    clearTimeout(retryTimer);
    stopListener();
  };
}
