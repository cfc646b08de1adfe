import {
  addsRatingOrReview,
  applyImportItem,
  getListEntryId,
  importBooksContract,
  type ImportItem,
  type ListEntry,
  MAX_LIST_ENTRIES,
} from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { countDocuments, getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { queryListEntries } from '../lib/queryListEntries';
import { requireNotSuspended, requireUser } from '../lib/users';
import { writeListEntryBatch } from '../lib/writeListEntry';
import { mergeDuplicateEntry } from './mergeDuplicateEntry';
import { writeMarksEdits } from './writeMarksEdits';

interface EntryWrite {
  before: ListEntry | null;
  after: ListEntry;
}

async function planEntryWrites(
  transaction: Transaction,
  userId: string,
  items: ImportItem[],
): Promise<EntryWrite[]> {
  const entryItems = items.flatMap(({ entry, action }) => (entry ? [{ entry, action }] : []));
  const references = entryItems.map(({ entry }) =>
    getCollection('listEntries').doc(getListEntryId(userId, entry.book.id)),
  );
  const snapshots = references.length === 0 ? [] : await transaction.getAll(...references);
  return entryItems.flatMap((item, index) => {
    const before = parseListEntry(snapshots[index]);
    const after = applyImportItem(userId, before, item);
    return after === null ? [] : [{ before, after }];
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
  const duplicates = items.flatMap(({ entry, duplicateIds = [] }) =>
    entry === null ? [] : duplicateIds.map((duplicateId) => ({ duplicateId, book: entry.book })),
  );
  for (const { duplicateId, book } of duplicates) {
    await mergeDuplicateEntry(uid, duplicateId, book.id);
  }
  return {};
});
