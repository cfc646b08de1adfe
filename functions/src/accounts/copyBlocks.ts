import { blockSchema, getBlockId, type User } from '@inkgrove/domain';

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

/** Points every block of the source at the target, which takes over its messages. Safe to repeat. */
export function moveReceivedBlocks(sourceId: string, target: User): Promise<void> {
  const query = getCollection('blocks').where('blockedId', '==', sourceId);
  return writeInBatches(query, (batch, document) => {
    const { blockerId } = parseSnapshot(document, blockSchema);
    if (blockerId !== target.id) {
      batch.set(getCollection('blocks').doc(getBlockId(blockerId, target.id)), {
        ...document.data(),
        blockedId: target.id,
        blockedHandle: target.handle,
      });
    }
    batch.delete(document.ref);
  });
}
