import { type Block, blockSchema, followSchema, getFollowId } from '@inkgrove/domain';
import { onDocumentCreated, onDocumentDeleted } from 'firebase-functions/firestore';

import { releaseSeatsWithHost } from '../events/releaseUserSeats';
import { firestore } from '../lib/admin';
import { deleteDocuments } from '../lib/batches';
import { hasBlocked } from '../lib/blocks';
import { getCollection, parseSnapshot, readDocument } from '../lib/documents';
import { syncHiddenHost } from './hiddenHosts';

/** A document newer than `blockedAt` was made after an unblock, so a late event leaves it alone. */
function deleteFollow(
  collectionId: 'follows' | 'followRequests',
  followId: string,
  blockedAt: number,
): Promise<void> {
  const reference = getCollection(collectionId).doc(followId);
  return firestore.runTransaction(async (transaction) => {
    const follow = await readDocument(reference, followSchema, transaction);
    if (follow !== null && follow.createdAt <= blockedAt) {
      transaction.delete(reference);
    }
  });
}

/**
 * Ends the follows, follow requests and seats between two users, hides the blocker's events, and
 * deletes the blocker's notifications from the blocked user. Safe to repeat.
 */
export async function applyBlock({
  blockerId,
  blockedId,
  createdAt,
}: Pick<Block, 'blockerId' | 'blockedId' | 'createdAt'>): Promise<void> {
  await syncHiddenHost({ blockerId, blockedId });
  for (const followId of [getFollowId(blockedId, blockerId), getFollowId(blockerId, blockedId)]) {
    await deleteFollow('follows', followId, createdAt);
    await deleteFollow('followRequests', followId, createdAt);
  }
  if (!(await hasBlocked(blockerId, blockedId))) {
    return;
  }
  await releaseSeatsWithHost(blockedId, blockerId);
  // The blocker can no longer open the blocked host's events to leave them.
  await releaseSeatsWithHost(blockerId, blockedId);
  await deleteDocuments(
    getCollection('notifications')
      .where('userId', '==', blockerId)
      .where('actorId', '==', blockedId),
  );
}

export const onBlockCreated = onDocumentCreated(
  { document: 'blocks/{blockId}', retry: true },
  async ({ data }) => {
    if (data?.exists) {
      // A block copied by an account merge keeps a `createdAt` from before it took effect here.
      const createdAt = data.createTime.toMillis();
      await applyBlock({ ...parseSnapshot(data, blockSchema), createdAt });
    }
  },
);

export const onBlockDeleted = onDocumentDeleted(
  { document: 'blocks/{blockId}', retry: true },
  async ({ data }) => {
    if (data?.exists) {
      await syncHiddenHost(parseSnapshot(data, blockSchema));
    }
  },
);
