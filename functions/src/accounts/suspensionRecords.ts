import { getMailbox, isSuspended, timestampSchema, type User, userSchema } from '@inkgrove/domain';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { firestore } from '../lib/admin';
import { getCollection, parseSnapshot, readDocuments } from '../lib/documents';
import { findUser } from '../lib/users';
import { createKeyedHash } from './createKeyedHash';
import { findEmailOfUser } from './emailAccounts';

/** A record outlives its deleted account, so it holds only keyed hashes and the suspension's end. */
const suspensionRecordSchema = z.object({
  hashes: z.array(z.string()),
  expiresAt: timestampSchema,
});

function hashMailbox(email: string): string {
  return createKeyedHash('mailbox', getMailbox(email));
}

/**
 * Keeps the suspension of a user who is being deleted. It reads and then writes, so call it after
 * the transaction's other reads and before its other writes.
 */
export async function recordSuspension(transaction: Transaction, user: User): Promise<void> {
  if (user.suspendedUntil === null || !isSuspended(user, Date.now())) {
    return;
  }
  const email = await findEmailOfUser(user.id, transaction);
  transaction.create(getCollection('suspensionRecords').doc(), {
    hashes: [...user.installationHashes, ...(email === null ? [] : [hashMailbox(email)])],
    expiresAt: Timestamp.fromMillis(user.suspendedUntil),
  });
}

/** Reads the whole collection, which its TTL policy keeps to a few days' deletions. */
export async function findSuspensionRecords(endTime: number): Promise<DocumentReference[]> {
  const { docs } = await getCollection('suspensionRecords').get();
  return docs
    .filter((record) => parseSnapshot(record, suspensionRecordSchema).expiresAt === endTime)
    .map(({ ref }) => ref);
}

async function readRecordedEndTimes(hash: string): Promise<number[]> {
  const query = getCollection('suspensionRecords').where('hashes', 'array-contains', hash);
  const records = await readDocuments(query, suspensionRecordSchema);
  return records.map(({ expiresAt }) => expiresAt);
}

/** A sign-out leaves a linked account in place, and offline an anonymous one too. */
async function readUserEndTimes(hash: string): Promise<number[]> {
  const query = getCollection('users').where('installationHashes', 'array-contains', hash);
  const users = await readDocuments(query, userSchema);
  return users.flatMap(({ suspendedUntil }) => suspendedUntil ?? []);
}

/** Returns the end of the longest suspension in force for the address or the installation, or null. */
export async function readInheritedSuspension({
  email,
  installationHash,
}: {
  email?: string;
  installationHash?: string;
}): Promise<number | null> {
  const endTimes: number[] = [];
  if (email !== undefined) {
    endTimes.push(...(await readRecordedEndTimes(hashMailbox(email))));
  }
  if (installationHash !== undefined) {
    // Users first: a deletion between the two reads turns a user into a record.
    endTimes.push(...(await readUserEndTimes(installationHash)));
    endTimes.push(...(await readRecordedEndTimes(installationHash)));
  }
  const latestEndTime = Math.max(0, ...endTimes);
  return latestEndTime > Date.now() ? latestEndTime : null;
}

/** Suspends `user` until `endTime`, unless that is null, past, or before the end of their own suspension. */
export function extendSuspension(
  transaction: Transaction,
  user: User,
  endTime: number | null,
): void {
  if (endTime !== null && endTime > Math.max(Date.now(), user.suspendedUntil ?? 0)) {
    transaction.update(getCollection('users').doc(user.id), {
      suspendedUntil: Timestamp.fromMillis(endTime),
    });
  }
}

/** Applies the suspension of a merged anonymous account to the account that its reader now uses. */
export function forwardSuspension(sourceId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const source = await findUser(sourceId, transaction);
    const target = source?.mergedIntoId ? await findUser(source.mergedIntoId, transaction) : null;
    if (source !== null && target !== null) {
      extendSuspension(transaction, target, source.suspendedUntil);
    }
  });
}
