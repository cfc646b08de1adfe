import { FieldValue } from 'firebase-admin/firestore';

import { updateDocuments } from '../lib/batches';
import { getCollection } from '../lib/documents';

/** Points every reader's journal entries of a merged duplicate at `bookId`. Safe to repeat. */
export function moveJournalEntries(duplicateId: string, bookId: string): Promise<void> {
  return updateDocuments(getCollection('journalEntries').where('entry.bookId', '==', duplicateId), {
    'entry.bookId': bookId,
    syncedAt: FieldValue.serverTimestamp(),
  });
}
