import { getListEntryId } from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { queryListEntries } from '../lib/queryListEntries';
import { requireUser } from '../lib/users';

/** Copies the entries of books that the target's list lacks. Safe to repeat. */
export async function copyListEntries(sourceId: string, targetId: string): Promise<void> {
  for await (const sourceEntries of iteratePages(queryListEntries(sourceId))) {
    const references = sourceEntries.map((entry) =>
      getCollection('listEntries').doc(getListEntryId(targetId, entry.get('bookId'))),
    );
    await firestore.runTransaction(async (transaction) => {
      await requireUser(targetId, transaction);
      const targetEntries = await transaction.getAll(...references);
      targetEntries.forEach((targetEntry, index) => {
        if (targetEntry.exists && targetEntry.get('deletedAt') === null) {
          return;
        }
        const fields = sourceEntries[index]?.data();
        transaction.set(targetEntry.ref, {
          ...fields,
          userId: targetId,
          // Like an import, a copy earns no stars and creates no feed item.
          isImported: true,
          isImportedAsRead: fields?.status === 'read',
          updatedAt: FieldValue.serverTimestamp(),
          syncedAt: FieldValue.serverTimestamp(),
        });
      });
    });
  }
}
