import { createReviewNotes, getJournalDocumentId, type ListEntry } from '@inkgrove/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from './documents';

/** Keeps each review of `inputEntries` that did not fit into `mergedEntry` in its owner's journal. */
export function writeReviewNotes(
  transaction: Transaction,
  mergedEntry: ListEntry,
  inputEntries: (ListEntry | null)[],
): void {
  const { userId } = mergedEntry;
  const notes = inputEntries.flatMap((input) =>
    input ? createReviewNotes(mergedEntry, input) : [],
  );
  for (const note of notes) {
    transaction.set(getCollection('journalEntries').doc(getJournalDocumentId(userId, note.id)), {
      userId,
      entry: note,
      isDeleted: false,
      syncedAt: FieldValue.serverTimestamp(),
    });
  }
}
