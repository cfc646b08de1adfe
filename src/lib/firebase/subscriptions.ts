import type { Schema } from '@inkgrove/domain';
import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import { listenWithRetry } from './listenWithRetry';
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

/** Emits null when the document does not exist. */
export function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: Schema<Value>,
  { onData, onError }: Observer<Value | null>,
): Unsubscribe {
  function handleSnapshot(snapshot: DocumentSnapshot): void {
    if (snapshot.metadata.fromCache) {
      return;
    }
    try {
      onData(snapshot.exists() ? parseSnapshot(snapshot, schema) : null);
    } catch (error) {
      onError(error);
    }
  }

  return listenWithRetry((observer) => onSnapshot(reference, LISTEN_OPTIONS, observer), {
    next: handleSnapshot,
    error: onError,
  });
}

/** Emits the whole result. An unchanged document keeps its object identity between emissions. */
export function subscribeToQuery<Item>(
  limitedQuery: Query,
  schema: Schema<Item>,
  { onData, onError }: QueryObserver<Item>,
): Unsubscribe {
  const parseResultsById = new Map<string, Item[]>();

  function handleSnapshot(snapshot: QuerySnapshot): void {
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
  }

  return listenWithRetry((observer) => onSnapshot(limitedQuery, LISTEN_OPTIONS, observer), {
    next: handleSnapshot,
    error: onError,
  });
}
