import {
  addsRatingOrReview,
  applyImportItem,
  applyMarksEdit,
  bookMarksDocumentSchema,
  getListEntryId,
  importBooksContract,
  type ImportItem,
  type ListEntry,
  type MarksEdit,
  MAX_LIST_ENTRIES,
} from '@inkgrove/domain';
import { type DocumentSnapshot, FieldValue, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { countDocuments, getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { queryListEntries } from '../lib/queryListEntries';
import { requireNotSuspended, requireUser } from '../lib/users';
import { writeListEntryBatch } from '../lib/writeListEntry';

interface EntryWrite {
  before: ListEntry | null;
  after: ListEntry;
}

async function readBookDocuments(
  transaction: Transaction,
  collectionId: 'listEntries' | 'bookMarks',
  userId: string,
  bookIds: string[],
): Promise<DocumentSnapshot[]> {
  const references = bookIds.map((bookId) =>
    getCollection(collectionId).doc(getListEntryId(userId, bookId)),
  );
  return references.length === 0 ? [] : transaction.getAll(...references);
}

async function planEntryWrites(
  transaction: Transaction,
  userId: string,
  items: ImportItem[],
): Promise<EntryWrite[]> {
  const entryItems = items.flatMap(({ entry, action }) => (entry ? [{ entry, action }] : []));
  const bookIds = entryItems.map(({ entry }) => entry.book.id);
  const snapshots = await readBookDocuments(transaction, 'listEntries', userId, bookIds);
  return entryItems.flatMap((item, index) => {
    const before = parseListEntry(snapshots[index]);
    const after = applyImportItem(userId, before, item);
    return after === null ? [] : [{ before, after }];
  });
}

/** Reads and writes, so it must follow the transaction's other reads. */
async function writeMarksEdits(
  transaction: Transaction,
  userId: string,
  edits: MarksEdit[],
): Promise<void> {
  const bookIds = edits.map(({ bookId }) => bookId);
  const snapshots = await readBookDocuments(transaction, 'bookMarks', userId, bookIds);
  edits.forEach((edit, index) => {
    const storedFields = snapshots[index]?.data();
    const storedMarks = storedFields ? bookMarksDocumentSchema.parse(storedFields) : null;
    const marks = applyMarksEdit(storedMarks, edit);
    if (marks !== storedMarks) {
      transaction.set(getCollection('bookMarks').doc(getListEntryId(userId, edit.bookId)), {
        ...marks,
        userId,
        syncedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

function requireListCapacity(listedCount: number, writes: EntryWrite[]): void {
  const addedCount = writes.filter(({ before }) => before?.deletedAt !== null).length;
  if (addedCount > 0 && listedCount + addedCount > MAX_LIST_ENTRIES) {
    throw createError(
      'resource-exhausted',
      'list_full',
      `${listedCount} listed and ${addedCount} added entries exceed ${MAX_LIST_ENTRIES}`,
    );
  }
}

export const importBooks = createCallable(importBooksContract, async ({ items }, uid) => {
  // Outside the transaction, which would otherwise lock the whole list.
  const listedCount = await countDocuments(queryListEntries(uid));
  await firestore.runTransaction(async (transaction) => {
    const user = await requireUser(uid, transaction);
    const writes = await planEntryWrites(transaction, uid, items);
    requireListCapacity(listedCount, writes);
    if (writes.some(({ before, after }) => addsRatingOrReview(before, after))) {
      requireNotSuspended(user);
    }
    await writeMarksEdits(
      transaction,
      uid,
      items.flatMap(({ marksEdit }) => marksEdit ?? []),
    );
    writeListEntryBatch(
      transaction,
      uid,
      writes.map(({ after }) => after),
    );
  });
  return {};
});
