import { selectPublicFields, type User } from '@inkgrove/domain';
import { type DocumentSnapshot, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { findUser } from '../lib/users';

export function hasPublicList(user: User | null): user is User {
  return user !== null && !user.isAnonymous && user.listVisibility === 'public';
}

/** Writes or deletes the index document of the entry in `snapshot`. */
export function writePublicEntry(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  owner: User | null,
): void {
  const reference = getCollection('publicEntries').doc(snapshot.id);
  const entry = hasPublicList(owner) ? parseListEntry(snapshot) : null;
  const fields = selectPublicFields(entry);
  if (entry === null || fields === null) {
    transaction.delete(reference);
  } else {
    transaction.set(reference, { ...fields, updatedAt: Timestamp.fromMillis(entry.updatedAt) });
  }
}

function writePublicEntries(userId: string, entryIds: string[]): Promise<void> {
  const references = entryIds.map((id) => getCollection('listEntries').doc(id));
  return firestore.runTransaction(async (transaction) => {
    const owner = await findUser(userId, transaction);
    const snapshots = await transaction.getAll(...references);
    snapshots.forEach((snapshot) => writePublicEntry(transaction, snapshot, owner));
  });
}

/** Indexes or withdraws some of a user's entries. Safe to repeat. */
export async function syncPublicEntries(userId: string, entryIds: string[]): Promise<void> {
  if (entryIds.length > 0 && hasPublicList(await findUser(userId))) {
    await writePublicEntries(userId, entryIds);
  }
}

/** Indexes or withdraws a whole list, after it became public or stopped being so. Safe to repeat. */
export async function syncPublicList(userId: string): Promise<void> {
  const collectionId = hasPublicList(await findUser(userId)) ? 'listEntries' : 'publicEntries';
  const query = getCollection(collectionId).where('userId', '==', userId).select();
  for await (const documents of iteratePages(query)) {
    await writePublicEntries(
      userId,
      documents.map(({ id }) => id),
    );
  }
}
