import {
  AppError,
  applyListEdit,
  applyMarksEdit,
  type BookMarksDocument,
  bookMarksDocumentSchema,
  findDisplacedReview,
  getListEntryId,
  type ListEdit,
  type ListEntry,
  listEntrySchema,
  type MarksEdit,
  type Schema,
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

export interface ChangedDocument<Entry> {
  cursor: SyncCursor;
  /** Null when the document fails its schema; it still advances the cursor. */
  entry: Entry | null;
}

/** Listens to the next page of the user's documents that were written after `cursor`. */
export type ChangeSubscriber<Entry> = (
  session: Session,
  cursor: SyncCursor | null,
  observer: QueryObserver<ChangedDocument<Entry>>,
) => Unsubscribe;

function getEntryReference({ firebase, uid }: Session, bookId: string): DocumentReference {
  return getDocumentReference(firebase, 'listEntries', getListEntryId(uid, bookId));
}

/** `Timestamp.fromMillis` truncates fractional milliseconds, which would move a cursor. */
function createExactTimestamp(epochMs: number): Timestamp {
  const microseconds = Math.round(epochMs * 1000);
  return new Timestamp(Math.floor(microseconds / 1e6), (microseconds % 1e6) * 1000);
}

function createChangeSubscriber<Entry>(
  collectionId: 'listEntries' | 'bookMarks',
  entrySchema: Schema<Entry>,
): ChangeSubscriber<Entry> {
  const documentSchema = syncCursorSchema
    .passthrough()
    .transform((data): ChangedDocument<Entry> => {
      const result = entrySchema.safeParse(data);
      if (!result.success) {
        reportError(`parseDocument(${collectionId}/${data.id})`, result.error);
      }
      return { cursor: { id: data.id, syncedAt: data.syncedAt }, entry: result.data ?? null };
    });
  return ({ firebase, uid }, cursor, observer) => {
    const changesQuery = query(
      getCollection(firebase, collectionId),
      where('userId', '==', uid),
      orderBy('syncedAt'),
      orderBy(documentId()),
      ...(cursor === null ? [] : [startAfter(createExactTimestamp(cursor.syncedAt), cursor.id)]),
      limit(SYNC_PAGE_SIZE),
    );
    return subscribeToQuery(changesQuery, documentSchema, observer);
  };
}

export const subscribeToChangedEntries = createChangeSubscriber('listEntries', listEntrySchema);
export const subscribeToChangedMarks = createChangeSubscriber('bookMarks', bookMarksDocumentSchema);

/** Applies the edits to the server's marks in one transaction, and returns the results. */
export function writeMarksEdits(
  { firebase, uid }: Session,
  edits: MarksEdit[],
): Promise<BookMarksDocument[]> {
  const getReference = (bookId: string): DocumentReference =>
    getDocumentReference(firebase, 'bookMarks', getListEntryId(uid, bookId));
  const bookIds = [...new Set(edits.map(({ bookId }) => bookId))];

  return runTransaction(firebase.firestore, async (transaction) => {
    const results = await Promise.all(
      bookIds.map(async (bookId) => {
        const snapshot = await transaction.get(getReference(bookId));
        const stored = snapshot.exists() ? parseSnapshot(snapshot, bookMarksDocumentSchema) : null;
        return edits
          .filter((edit) => edit.bookId === bookId)
          .reduce(applyMarksEdit, applyMarksEdit(stored, { bookId }));
      }),
    );
    for (const marks of results) {
      const fields = { ...marks, userId: uid, syncedAt: serverTimestamp() };
      transaction.set(getReference(marks.bookId), fields, { merge: true });
    }
    return results;
  });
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
