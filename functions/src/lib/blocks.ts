import { blockSchema, getBlockId } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, readDocument } from './documents';

export async function hasBlocked(
  blockerId: string,
  blockedId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const reference = getCollection('blocks').doc(getBlockId(blockerId, blockedId));
  return (await readDocument(reference, blockSchema, transaction)) !== null;
}

export async function hasBlockBetween(
  firstId: string,
  secondId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const blockFlags = await Promise.all([
    hasBlocked(firstId, secondId, transaction),
    hasBlocked(secondId, firstId, transaction),
  ]);
  return blockFlags.includes(true);
}
