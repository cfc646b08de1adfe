import { redactHiddenBook } from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { findCustomBook } from '../books/findCustomBook';
import { firestore } from '../lib/admin';
import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';

/** Redacts or restores the entry's copy of a custom book, by the book's current state. */
export function syncEntryBook(entryId: string): Promise<void> {
  const reference = getCollection('listEntries').doc(entryId);
  return firestore.runTransaction(async (transaction) => {
    const entry = parseListEntry(await transaction.get(reference));
    if (entry === null) {
      return;
    }
    const customBook = await findCustomBook(entry.bookId, transaction);
    const book = customBook && redactHiddenBook(customBook);
    if (book !== null && !isDeepStrictEqual(book, entry.book)) {
      transaction.update(reference, { book, syncedAt: FieldValue.serverTimestamp() });
    }
  });
}
