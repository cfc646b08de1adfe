import type { Schema } from '@inkgrove/domain';
import { type DocumentReference, onSnapshot, type Query } from 'firebase/firestore';

import { calculateBackoffMs } from '../calculateBackoffMs';
import { parseSnapshot, parseSnapshots } from './parseSnapshot';

// Both subscriptions skip `fromCache` snapshots: offline, the SDK emits empty or partial ones.

export type Unsubscribe = () => void;

export interface Observer<Value> {
  onData: (value: Value) => void;
  onError: (error: unknown) => void;
}

export interface QueryObserver<Item> {
  /** `pendingIds` holds the documents with a local write that the server has not confirmed. */
  onData: (items: Item[], pendingIds: ReadonlySet<string>) => void;
  onError: (error: unknown) => void;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** A Firestore listener ends after an error, so this starts it again with a backoff. */
function listenWithRetry(
  startListener: (onListenerError: (error: unknown) => void) => Unsubscribe,
  onError: (error: unknown) => void,
): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let stopListener = startListener(handleListenerError);

  function handleListenerError(error: unknown): void {
    failureCount += 1;
    retryTimer = setTimeout(() => {
      stopListener = startListener(handleListenerError);
    }, calculateBackoffMs(failureCount));
    onError(error);
  }

  return () => {
    clearTimeout(retryTimer);
    stopListener();
  };
}

/** Emits null when the document does not exist. */
export function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: Schema<Value>,
  { onData, onError }: Observer<Value | null>,
): Unsubscribe {
  return listenWithRetry(
    (onListenerError) =>
      onSnapshot(reference, LISTEN_OPTIONS, {
        next: (snapshot) => {
          if (snapshot.metadata.fromCache) {
            return;
          }
          try {
            onData(snapshot.exists() ? parseSnapshot(snapshot, schema) : null);
          } catch (error) {
            onError(error);
          }
        },
        error: onListenerError,
      }),
    onError,
  );
}

/** Emits the whole result. An unchanged document keeps its object identity between emissions. */
export function subscribeToQuery<Item>(
  limitedQuery: Query,
  schema: Schema<Item>,
  { onData, onError }: QueryObserver<Item>,
): Unsubscribe {
  return listenWithRetry((onListenerError) => {
    const parseResultsById = new Map<string, Item[]>();
    return onSnapshot(limitedQuery, LISTEN_OPTIONS, {
      next: (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type === 'removed') {
            parseResultsById.delete(doc.id);
          } else {
            parseResultsById.set(doc.id, parseSnapshots([doc], schema));
          }
        }
        if (snapshot.metadata.fromCache) {
          return;
        }
        const { docs } = snapshot;
        onData(
          docs.flatMap(({ id }) => parseResultsById.get(id) ?? []),
          new Set(docs.filter(({ metadata }) => metadata.hasPendingWrites).map(({ id }) => id)),
        );
      },
      error: onListenerError,
    });
  }, onError);
}
