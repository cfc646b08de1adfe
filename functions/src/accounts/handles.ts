import { randomInt } from 'node:crypto';

import { getHandleId, getHandleSkeleton, listHandleSearchKeys, type User } from '@inkgrove/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../lib/documents';

const MIN_DIGIT_COUNT = 4;
const MAX_DIGIT_COUNT = 12;
const CANDIDATES_PER_DIGIT_COUNT = 16;

export function getHandleReference(handle: string): DocumentReference {
  return getCollection('handles').doc(getHandleId(handle));
}

/** Records that `userId` has `handle`, which must be unused. */
export function reserveHandle(transaction: Transaction, handle: string, userId: string): void {
  transaction.create(getHandleReference(handle), { userId, skeleton: getHandleSkeleton(handle) });
}

/** True when a user other than `userId` has `handle`, or one that looks like it. */
export async function isHandleTaken(
  transaction: Transaction,
  handle: string,
  userId: string,
): Promise<boolean> {
  const reservation = await transaction.get(getHandleReference(handle));
  if (reservation.exists) {
    return reservation.get('userId') !== userId;
  }
  const { docs } = await transaction.get(
    getCollection('handles').where('skeleton', '==', getHandleSkeleton(handle)),
  );
  return docs.some((lookalike) => lookalike.get('userId') !== userId);
}

/** Returns an unused "Reader-####" handle, with one more digit when every candidate is taken. */
export async function generateHandle(transaction: Pick<Transaction, 'getAll'>): Promise<string> {
  for (let digitCount = MIN_DIGIT_COUNT; digitCount <= MAX_DIGIT_COUNT; digitCount += 1) {
    const candidates = Array.from(
      { length: CANDIDATES_PER_DIGIT_COUNT },
      () => `Reader-${randomInt(10 ** (digitCount - 1), 10 ** digitCount)}`,
    );
    const snapshots = await transaction.getAll(...candidates.map(getHandleReference));
    const handle = candidates[snapshots.findIndex((snapshot) => !snapshot.exists)];
    if (handle !== undefined) {
      return handle;
    }
  }
  throw new Error(`no unused handle found with up to ${MAX_DIGIT_COUNT} digits`);
}

/** Writes `handle`, which must be unused, and releases the old one. `onUserUpdated` updates copies. */
export function replaceHandle(transaction: Transaction, user: User, handle: string): void {
  if (getHandleId(handle) !== getHandleId(user.handle)) {
    transaction.delete(getHandleReference(user.handle));
    reserveHandle(transaction, handle, user.id);
  }
  transaction.update(getCollection('users').doc(user.id), { handle });
  if (!user.isAnonymous) {
    transaction.update(getCollection('publicProfiles').doc(user.id), {
      handle,
      handleKey: getHandleId(handle),
      handleSearchKeys: listHandleSearchKeys(handle),
    });
  }
}
