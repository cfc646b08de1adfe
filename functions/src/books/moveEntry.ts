import {
  applyLateEdit,
  type Book,
  getListEntryId,
  type ListEntry,
  moveListEntry,
  serializeListEntry,
} from '@inkgrove/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { firestore } from '../lib/admin';
import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { findUser } from '../lib/users';
import { writeReviewNotes } from '../lib/writeReviewNotes';

async function findEntry(transaction: Transaction, entryId: string): Promise<ListEntry | null> {
  return parseListEntry(await transaction.get(getCollection('listEntries').doc(entryId)));
}

function writeEntry(transaction: Transaction, entry: ListEntry, previousUpdatedAt: number): void {
  const updatedAt = Math.max(entry.updatedAt, previousUpdatedAt) + 1;
  transaction.set(
    getCollection('listEntries').doc(entry.id),
    serializeListEntry({ ...entry, updatedAt }, FieldValue.serverTimestamp()),
  );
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
    const source = await findEntry(transaction, entryId);
    if (source === null || (await findUser(source.userId, transaction)) === null) {
      return;
    }
    const target = await findEntry(transaction, getListEntryId(source.userId, book.id));
    const cover = await transaction.get(getCollection('entryCovers').doc(source.id));
    const isLateEdit = target !== null && previousTombstone !== null && source.deletedAt !== null;
    const movedEntry = isLateEdit
      ? applyLateEdit(target, { before: previousTombstone, after: source })
      : moveListEntry(source, target, book);

    if (!isDeepStrictEqual(movedEntry, target)) {
      writeEntry(transaction, movedEntry, target?.updatedAt ?? 0);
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
      writeEntry(transaction, { ...source, deletedAt: Date.now() }, source.updatedAt);
    }
  });
}
