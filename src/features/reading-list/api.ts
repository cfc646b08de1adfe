import {
  applyListEdit,
  getListEntryId,
  type ListEdit,
  type ListEntry,
  listEntrySchema,
  serializeListEntry,
} from '@inkgrove/domain';
import {
  documentId,
  type DocumentReference,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import { parseSnapshot } from '@/lib/firebase/parseSnapshot';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import {
  type QueryObserver,
  subscribeToQuery,
  type Unsubscribe,
} from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { type SyncCursor, syncCursorSchema } from './sync/syncCursor';

/** The SDK decodes and indexes a page in one task, during which the app handles no input. */
export const SYNC_PAGE_SIZE = 20;

export interface ChangedDocument {
  cursor: SyncCursor;
  /** Null when the document fails its schema; it still advances the cursor. */
  entry: ListEntry | null;
}

const changedDocumentSchema = syncCursorSchema.passthrough().transform((data): ChangedDocument => {
  const result = listEntrySchema.safeParse(data);
  if (!result.success) {
    reportError(`parseListEntry(${data.id})`, result.error);
  }
  return { cursor: { id: data.id, syncedAt: data.syncedAt }, entry: result.data ?? null };
});

function getEntryReference({ firebase, uid }: Session, bookId: string): DocumentReference {
  return getDocumentReference(firebase, 'listEntries', getListEntryId(uid, bookId));
}

/** `Timestamp.fromMillis` truncates fractional milliseconds, which would move a cursor. */
function createExactTimestamp(epochMs: number): Timestamp {
  const microseconds = Math.round(epochMs * 1000);
  return new Timestamp(Math.floor(microseconds / 1e6), (microseconds % 1e6) * 1000);
}

/** Listens to the next page of the user's entries and tombstones written after `cursor`. */
export function subscribeToChangedEntries(
  { firebase, uid }: Session,
  cursor: SyncCursor | null,
  observer: QueryObserver<ChangedDocument>,
): Unsubscribe {
  const changesQuery = query(
    getCollection(firebase, 'listEntries'),
    where('userId', '==', uid),
    orderBy('syncedAt'),
    orderBy(documentId()),
    ...(cursor === null ? [] : [startAfter(createExactTimestamp(cursor.syncedAt), cursor.id)]),
    limit(SYNC_PAGE_SIZE),
  );
  return subscribeToQuery(changesQuery, changedDocumentSchema, observer);
}

export function fetchListEntry(session: Session, bookId: string): Promise<ListEntry | null> {
  return fetchDocument(getEntryReference(session, bookId), listEntrySchema);
}

export async function writeListEdit(session: Session, edit: ListEdit): Promise<void> {
  const reference = getEntryReference(session, edit.bookId);
  const { changes, updatedAt } = edit;
  if (edit.newEntry === null) {
    await updateDoc(reference, serializeListEntry({ ...changes, updatedAt }, serverTimestamp()));
    return;
  }
  // Another device may have added the book first, and a blind write would erase its entry.
  await runTransaction(session.firebase.firestore, async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedEntry = snapshot.exists() ? parseSnapshot(snapshot, listEntrySchema) : null;
    const fields = { ...applyListEdit(storedEntry, edit), updatedAt };
    transaction.set(reference, serializeListEntry(fields, serverTimestamp()));
  });
}
