import {
  AppError,
  applyListEdit,
  findDisplacedReview,
  getListEntryId,
  type ListEdit,
  type ListEntry,
  listEntrySchema,
  serializeListEntry,
  type WrittenReview,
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
  where,
} from 'firebase/firestore';

import { parseSnapshot } from '@/lib/firebase/parseSnapshot';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import {
  type QueryObserver,
  subscribeToQuery,
  type Unsubscribe,
} from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { type SyncCursor, syncCursorSchema } from './stores/syncCursor';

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

/**
 * Merges `edit` into the server's entry and returns the result. `saveDisplacedReview` is awaited
 * before the commit, so a text is stored on the device before the server's copy is replaced.
 */
export function writeListEdit(
  session: Session,
  edit: ListEdit,
  saveDisplacedReview: (review: WrittenReview) => Promise<void>,
): Promise<ListEntry> {
  const reference = getEntryReference(session, edit.bookId);
  return runTransaction(session.firebase.firestore, async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedEntry = snapshot.exists() ? parseSnapshot(snapshot, listEntrySchema) : null;
    const entry = applyListEdit(storedEntry, edit);
    if (entry === null) {
      throw new AppError('book_not_found', `${reference.path} does not exist`);
    }
    const displacedReview = findDisplacedReview(storedEntry, edit);
    if (displacedReview !== null) {
      await saveDisplacedReview(displacedReview);
    }
    if (entry !== storedEntry) {
      // Merged, so that the fields of a later release survive an edit made by this one.
      transaction.set(reference, serializeListEntry(entry, serverTimestamp()), { merge: true });
    }
    return entry;
  });
}
