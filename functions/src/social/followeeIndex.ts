import { type Follow, followeeIndexSchema, getFollowId } from '@inkgrove/domain';
import { type DocumentReference, FieldValue, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { updateDocuments } from '../lib/batches';
import { getCollection, readDocument } from '../lib/documents';

type FollowPair = Pick<Follow, 'followerId' | 'followeeId'>;

function getIndexReference(userId: string): DocumentReference {
  return getCollection('followeeIndexes').doc(userId);
}

/** The index lags behind `follows`, so it grants no access. */
export async function listFolloweeIds(userId: string): Promise<string[]> {
  return (await readDocument(getIndexReference(userId), followeeIndexSchema))?.followeeIds ?? [];
}

export function addFolloweeId(
  transaction: Transaction,
  { followerId, followeeId }: FollowPair,
): void {
  transaction.set(
    getIndexReference(followerId),
    { userId: followerId, followeeIds: FieldValue.arrayUnion(followeeId) },
    { merge: true },
  );
}

/** Applies the current state of a follow, present or deleted. Safe to repeat. */
export function syncFolloweeIndex({ followerId, followeeId }: FollowPair): Promise<void> {
  const followReference = getCollection('follows').doc(getFollowId(followerId, followeeId));
  const indexReference = getIndexReference(followerId);
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(followReference)).exists) {
      addFolloweeId(transaction, { followerId, followeeId });
    } else if ((await transaction.get(indexReference)).exists) {
      transaction.update(indexReference, { followeeIds: FieldValue.arrayRemove(followeeId) });
    }
  });
}

/** Deletes the user's index, and their id from those of their followers. Safe to repeat. */
export async function removeFromFolloweeIndexes({ userId }: { userId: string }): Promise<void> {
  await getIndexReference(userId).delete();
  await updateDocuments(
    getCollection('followeeIndexes').where('followeeIds', 'array-contains', userId),
    { followeeIds: FieldValue.arrayRemove(userId) },
  );
}
