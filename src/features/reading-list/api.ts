import {
  AppError,
  applyListEdit,
  applyMarksEdit,
  type BookMarksDocument,
  bookMarksDocumentSchema,
  createDisplacedReviewEdit,
  createEmptyMarks,
  createListChange,
  getListEntryId,
  type ListEdit,
  type ListEntry,
  listEntrySchema,
  type MarksEdit,
  serializeListEntry,
} from '@inkgrove/domain';
import {
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';

import { parseSnapshot } from '@/lib/firebase/parseSnapshot';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { getErrorReason } from '@/lib/getErrorReason';
import type { Session } from '@/lib/session/Session';

function getBookDocumentReference(
  { firebase, uid }: Session,
  collectionId: 'listEntries' | 'bookMarks',
  bookId: string,
): DocumentReference {
  return getDocumentReference(firebase, collectionId, getListEntryId(uid, bookId));
}

/** Reads and then writes, so it must follow the transaction's other reads. */
async function mergeMarksEdits(
  session: Session,
  transaction: Transaction,
  edits: MarksEdit[],
): Promise<BookMarksDocument[]> {
  const getReference = (bookId: string): DocumentReference =>
    getBookDocumentReference(session, 'bookMarks', bookId);
  const bookIds = [...new Set(edits.map(({ bookId }) => bookId))];
  const results = await Promise.all(
    bookIds.map(async (bookId) => {
      const snapshot = await transaction.get(getReference(bookId));
      const before = snapshot.exists()
        ? parseSnapshot(snapshot, bookMarksDocumentSchema)
        : createEmptyMarks(bookId);
      const after = edits.filter((edit) => edit.bookId === bookId).reduce(applyMarksEdit, before);
      return { before, after };
    }),
  );
  for (const { before, after } of results) {
    if (after !== before) {
      const fields = { ...after, userId: session.uid, syncedAt: serverTimestamp() };
      transaction.set(getReference(after.bookId), fields, { merge: true });
    }
  }
  return results.map(({ after }) => after);
}

/** Applies the edits to the server's marks in one transaction, and returns the results. */
export function writeMarksEdits(
  session: Session,
  edits: MarksEdit[],
): Promise<BookMarksDocument[]> {
  return runTransaction(session.firebase.firestore, (transaction) =>
    mergeMarksEdits(session, transaction, edits),
  );
}

/** A review text that loses is stored among the book's marks in the same commit. */
async function mergeListEdit(
  session: Session,
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  edit: ListEdit,
): Promise<ListEntry> {
  const storedEntry = snapshot.exists() ? parseSnapshot(snapshot, listEntrySchema) : null;
  const entry = applyListEdit(storedEntry, edit);
  if (entry === null) {
    throw new AppError('book_not_found', `${snapshot.ref.path} does not exist`);
  }
  const marksEdit = createDisplacedReviewEdit(storedEntry, edit);
  if (marksEdit !== null) {
    await mergeMarksEdits(session, transaction, [marksEdit]);
  }
  if (entry !== storedEntry) {
    // The rules require this record, on whose creation the functions process the write.
    const changeReference = doc(getCollection(session.firebase, 'listChanges'));
    const change = createListChange(snapshot.id, snapshot.data() ?? null, {
      ...serializeListEntry(entry, serverTimestamp()),
      // Parsing drops the book fields of a later release, which must survive this edit.
      book: { ...snapshot.get('book'), ...entry.book },
      changeId: changeReference.id,
    });
    transaction.set(snapshot.ref, change.after).set(changeReference, change);
  }
  return entry;
}

function getEntryVersion(snapshot: DocumentSnapshot): string {
  return String(snapshot.get('syncedAt'));
}

/**
 * Merges `edit` into the server's entry and returns the result. After a concurrent write the rules
 * deny the record's outdated `before`. The SDK retries no denial, so this does while the entry changes.
 */
export async function writeListEdit(session: Session, edit: ListEdit): Promise<ListEntry> {
  const reference = getBookDocumentReference(session, 'listEntries', edit.bookId);
  let readVersion: string | null = null;
  try {
    return await runTransaction(session.firebase.firestore, async (transaction) => {
      const snapshot = await transaction.get(reference);
      readVersion = getEntryVersion(snapshot);
      return mergeListEdit(session, transaction, snapshot, edit);
    });
  } catch (error) {
    const isConflict =
      readVersion !== null &&
      getErrorReason(error) === 'permission_denied' &&
      getEntryVersion(await getDocFromServer(reference)) !== readVersion;
    if (!isConflict) {
      throw error;
    }
    return writeListEdit(session, edit);
  }
}
