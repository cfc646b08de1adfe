import type { Schema } from '@inkgrove/domain';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  limit,
  type Query,
  query,
  startAfter,
} from 'firebase/firestore';

import { parseSnapshot, parseSnapshots } from './parseSnapshot';

// These read from the server only: offline, the SDK's cache would answer with an empty result.

export type PageCursor = DocumentSnapshot | null;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor;
}

/** Returns null when the document does not exist. */
export async function fetchDocument<Value>(
  reference: DocumentReference,
  schema: Schema<Value>,
): Promise<Value | null> {
  const snapshot = await getDocFromServer(reference);
  return snapshot.exists() ? parseSnapshot(snapshot, schema) : null;
}

export async function fetchDocuments<Value>(
  limitedQuery: Query,
  schema: Schema<Value>,
): Promise<Value[]> {
  return parseSnapshots((await getDocsFromServer(limitedQuery)).docs, schema);
}

/** A null `cursor` selects the first page. */
export async function fetchPage<Item>(
  orderedQuery: Query,
  schema: Schema<Item>,
  pageSize: number,
  cursor: PageCursor,
): Promise<Page<Item>> {
  const remainingQuery = cursor === null ? orderedQuery : query(orderedQuery, startAfter(cursor));
  const { docs } = await getDocsFromServer(query(remainingQuery, limit(pageSize)));
  return { items: parseSnapshots(docs, schema), nextCursor: docs[pageSize - 1] ?? null };
}
