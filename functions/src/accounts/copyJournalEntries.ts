import { getJournalDocumentId } from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { writeInBatches } from '../lib/batches';
import { getCollection } from '../lib/documents';

/** Gives the target the source's records, notes and quotes. Safe to repeat. */
export function copyJournalEntries(sourceId: string, targetId: string): Promise<void> {
  const entries = getCollection('journalEntries');
  return writeInBatches(entries.where('userId', '==', sourceId), (batch, document) => {
    batch.set(entries.doc(getJournalDocumentId(targetId, document.get('entry.id'))), {
      ...document.data(),
      userId: targetId,
      syncedAt: FieldValue.serverTimestamp(),
    });
  });
}
