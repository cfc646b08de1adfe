import { getJournalDocumentId, getListEntryId } from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { writeInBatches } from '../lib/batches';
import { getCollection } from '../lib/documents';

/** The journal takes a book's title from its list entry, and a list merge leaves out removed books. */
function copyRemovedListEntry(sourceId: string, targetId: string, bookId: string): Promise<void> {
  const entries = getCollection('listEntries');
  const targetReference = entries.doc(getListEntryId(targetId, bookId));
  return firestore.runTransaction(async (transaction) => {
    const [source, target] = await transaction.getAll(
      entries.doc(getListEntryId(sourceId, bookId)),
      targetReference,
    );
    if (source?.get('deletedAt') && !target?.exists) {
      transaction.create(targetReference, {
        ...source.data(),
        userId: targetId,
        ownCoverId: null,
        syncedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

/** Gives the target the source's records, notes and quotes. Safe to repeat. */
export async function copyJournalEntries(sourceId: string, targetId: string): Promise<void> {
  const entries = getCollection('journalEntries');
  const bookIds = new Set<string>();
  await writeInBatches(entries.where('userId', '==', sourceId), (batch, document) => {
    bookIds.add(document.get('entry.bookId'));
    batch.set(entries.doc(getJournalDocumentId(targetId, document.get('entry.id'))), {
      ...document.data(),
      userId: targetId,
      syncedAt: FieldValue.serverTimestamp(),
    });
  });
  for (const bookId of bookIds) {
    await copyRemovedListEntry(sourceId, targetId, bookId);
  }
}
