import { type Block, blockSchema, eventSchema, getBlockId } from '@inkgrove/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { hasBlocked } from '../lib/blocks';
import { getCollection, parseSnapshot } from '../lib/documents';

type BlockPair = Pick<Block, 'blockerId' | 'blockedId'>;

export function getHiddenHostReference({ blockerId, blockedId }: BlockPair): DocumentReference {
  return getCollection('hiddenHosts').doc(getBlockId(blockerId, blockedId));
}

export async function hasHostedEvent(userId: string): Promise<boolean> {
  const query = getCollection('events').where('hostId', '==', userId).select().limit(1);
  return !(await query.get()).empty;
}

export function writeHiddenHost(transaction: Transaction, block: BlockPair): void {
  transaction.set(getHiddenHostReference(block), {
    userId: block.blockedId,
    hostId: block.blockerId,
  });
}

/**
 * Rules cannot filter a query, so the blocked user's device leaves the blocker's events out. The
 * `hiddenHosts` document that tells it to exists only if the blocker is a host. Safe to repeat.
 */
export async function syncHiddenHost(block: BlockPair): Promise<void> {
  const reference = getHiddenHostReference(block);
  await firestore.runTransaction(async (transaction) => {
    const isBlocked = await hasBlocked(block.blockerId, block.blockedId, transaction);
    const { exists } = await transaction.get(reference);
    if (exists && !isBlocked) {
      transaction.delete(reference);
    } else if (!exists && isBlocked && (await hasHostedEvent(block.blockerId))) {
      writeHiddenHost(transaction, block);
    }
  });
}

/** Covers the blocks that the host made before their first event. */
export const hideHostOnEventCreated = onDocumentCreated(
  { document: 'events/{eventId}', retry: true },
  async ({ data }) => {
    const hostId = data && parseSnapshot(data, eventSchema.pick({ hostId: true })).hostId;
    if (!hostId) {
      return;
    }
    const query = getCollection('blocks').where('blockerId', '==', hostId);
    for await (const documents of iteratePages(query)) {
      await Promise.all(
        documents.map((document) => syncHiddenHost(parseSnapshot(document, blockSchema))),
      );
    }
  },
);
