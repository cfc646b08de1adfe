import {
  getChangesContract,
  type Schema,
  splitEpochTime,
  type SyncCursor,
  syncCursorSchema,
  type SyncedCollectionId,
} from '@inkgrove/domain';
import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import { callFunction } from '../firebase/callFunction';
import { getCollection } from '../firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '../firebase/subscriptions';
import { reportError } from '../reportError';
import type { Session } from '../session/Session';

/** The SDK decodes and indexes a snapshot in one task, during which the app handles no input. */
export const LISTENER_PAGE_SIZE = 20;

export interface ChangedDocument<Entry> {
  cursor: SyncCursor;
  /** Null when the document fails its schema; it still advances the cursor. */
  entry: Entry | null;
}

/** Two ways to read the next page of the user's documents that were written after `cursor`. */
export interface ChangeSource<Entry> {
  /** A page holds at most `LISTENER_PAGE_SIZE` documents. */
  subscribeToPage: (
    cursor: SyncCursor | null,
    observer: Observer<ChangedDocument<Entry>[]>,
  ) => Unsubscribe;
  /** Calls a function. A page holds at most `CHANGE_PAGE_SIZE` documents. */
  fetchPage: (cursor: SyncCursor | null) => Promise<ChangedDocument<Entry>[]>;
}

export function createChangeSource<Entry>(
  { firebase, uid }: Session,
  collectionId: SyncedCollectionId,
  entrySchema: Schema<Entry>,
): ChangeSource<Entry> {
  function parseDocument(fields: unknown): ChangedDocument<Entry> {
    const cursor = syncCursorSchema.parse(fields);
    const { data: entry = null, error } = entrySchema.safeParse(fields);
    if (error) {
      reportError(`parseDocument(${collectionId}/${cursor.id})`, error);
    }
    return { cursor, entry };
  }

  return {
    subscribeToPage: (cursor, observer) => {
      const pageQuery = query(
        getCollection(firebase, collectionId),
        where('userId', '==', uid),
        orderBy('syncedAt'),
        orderBy(documentId()),
        ...(cursor === null
          ? []
          : [startAfter(new Timestamp(...splitEpochTime(cursor.syncedAt)), cursor.id)]),
        limit(LISTENER_PAGE_SIZE),
      );
      return subscribeToQuery(pageQuery, z.unknown().transform(parseDocument), observer);
    },
    fetchPage: async (cursor) => {
      const page = await callFunction(firebase, getChangesContract, { collectionId, cursor });
      return page.documents.map(parseDocument);
    },
  };
}
