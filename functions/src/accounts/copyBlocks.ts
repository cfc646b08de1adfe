import { blockSchema, getBlockId } from '@inkgrove/domain';

import { writeInBatches } from '../lib/batches';
import { getCollection, parseSnapshot } from '../lib/documents';

/** Gives the target every block that the source made. Safe to repeat. */
export function copyBlocks(sourceId: string, targetId: string): Promise<void> {
  const query = getCollection('blocks').where('blockerId', '==', sourceId);
  return writeInBatches(query, (batch, document) => {
    const { blockedId } = parseSnapshot(document, blockSchema);
    if (blockedId !== targetId) {
      const reference = getCollection('blocks').doc(getBlockId(targetId, blockedId));
      batch.set(reference, { ...document.data(), blockerId: targetId });
    }
  });
}
