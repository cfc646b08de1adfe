import {
  applyLateEdit,
  type Book,
  getListEntryId,
  type ListEntry,
  moveListEntry,
} from '@inkgrove/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { firestore } from '../lib/admin';
import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { findUser } from '../lib/users';
import { writeListEntry } from '../lib/writeListEntry';
import { writeReviewNotes } from '../lib/writeReviewNotes';

function readEntry(transaction: Transaction, entryId: string): Promise<DocumentSnapshot> {
  return transaction.get(getCollection('listEntries').doc(entryId));
}

function writeEntry(transaction: Transaction, snapshot: DocumentSnapshot, entry: ListEntry): void {
  const updatedAt = Math.max(entry.updatedAt, parseListEntry(snapshot)?.updatedAt ?? 0) + 1;
  writeListEntry(transaction, snapshot, { ...entry, updatedAt });
}

/**
 * Moves a reader's entry for a duplicate, with its own cover, to `book`, and leaves a tombstone.
 * `previousTombstone` is that tombstone before a late edit, which is then applied to the moved entry.
 * Safe to repeat.
 */
export function moveEntry(
  entryId: string,
  book: Book,
  previousTombstone: ListEntry | null = null,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const sourceSnapshot = await readEntry(transaction, entryId);
    const source = parseListEntry(sourceSnapshot);
    if (source === null || (await findUser(source.userId, transaction)) === null) {
      return;
    }
    const targetSnapshot = await readEntry(transaction, getListEntryId(source.userId, book.id));
    const target = parseListEntry(targetSnapshot);
    const cover = await transaction.get(getCollection('entryCovers').doc(source.id));
    const isLateEdit = target !== null && previousTombstone !== null && source.deletedAt !== null;
    const movedEntry = isLateEdit
      ? applyLateEdit(target, { before: previousTombstone, after: source })
      : moveListEntry(source, target, book);

    if (!isDeepStrictEqual(movedEntry, target)) {
      writeEntry(transaction, targetSnapshot, movedEntry);
    }
    if (source.deletedAt === null) {
      writeReviewNotes(transaction, movedEntry, [source, target]);
    } else if (isLateEdit && source.review !== previousTombstone.review) {
      writeReviewNotes(transaction, movedEntry, [source]);
    }
    if (cover.exists && cover.get('coverId') === movedEntry.ownCoverId) {
      transaction.set(getCollection('entryCovers').doc(movedEntry.id), { ...cover.data() });
      transaction.delete(cover.ref);
    }
    if (source.deletedAt === null) {
      writeEntry(transaction, sourceSnapshot, { ...source, deletedAt: Date.now() });
    }
  });
}
