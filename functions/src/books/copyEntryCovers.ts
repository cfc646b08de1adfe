import { getListEntryId } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';

/**
 * Copies the source account's own covers to the target's entries, where those refer to the same photo.
 * Call it after the entries are copied. Safe to repeat.
 */
export async function copyEntryCovers(sourceId: string, targetId: string): Promise<void> {
  // Only the ids, because a page of photos would not fit in memory.
  const query = getCollection('entryCovers').where('userId', '==', sourceId).select();
  for await (const documents of iteratePages(query)) {
    for (const { id, ref } of documents) {
      const entryId = getListEntryId(targetId, id.slice(getListEntryId(sourceId, '').length));
      await firestore.runTransaction(async (transaction) => {
        const cover = await transaction.get(ref);
        const entry = parseListEntry(
          await transaction.get(getCollection('listEntries').doc(entryId)),
        );
        if (entry !== null && entry.ownCoverId === cover.get('coverId')) {
          transaction.set(getCollection('entryCovers').doc(entryId), {
            ...cover.data(),
            userId: targetId,
          });
        }
      });
    }
  }
}
