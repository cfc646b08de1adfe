import { bookMarksDocumentSchema, createMarksCopyEdit, getListEntryId } from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { moveEntry } from '../books/moveEntry';
import { firestore } from '../lib/admin';
import { updateDocuments } from '../lib/batches';
import { getCollection, readDocument } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { writeMarksEdits } from './writeMarksEdits';

/**
 * Merges the user's entry, marks and journal of `duplicateId` into those of `bookId`, if both are
 * listed. The entry is removed last, so a repeat finishes an interrupted merge.
 */
export async function mergeDuplicateEntry(
  userId: string,
  duplicateId: string,
  bookId: string,
): Promise<void> {
  const snapshots = await firestore.getAll(
    getCollection('listEntries').doc(getListEntryId(userId, duplicateId)),
    getCollection('listEntries').doc(getListEntryId(userId, bookId)),
  );
  const [duplicate, target] = snapshots.map(parseListEntry);
  if (duplicate?.deletedAt !== null || target?.deletedAt !== null || duplicateId === bookId) {
    return;
  }
  await firestore.runTransaction(async (transaction) => {
    const reference = getCollection('bookMarks').doc(duplicate.id);
    const marks = await readDocument(reference, bookMarksDocumentSchema, transaction);
    await writeMarksEdits(transaction, userId, marks ? [createMarksCopyEdit(marks, bookId)] : []);
  });
  await updateDocuments(
    getCollection('journalEntries')
      .where('userId', '==', userId)
      .where('entry.bookId', '==', duplicateId),
    { 'entry.bookId': bookId, syncedAt: FieldValue.serverTimestamp() },
  );
  await moveEntry(duplicate.id, target.book);
}
