import { type Follow, followSchema, getFollowId } from '@inkgrove/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { getCollection, parseSnapshot } from '../lib/documents';
import { findUser } from '../lib/users';
import { createNotification } from '../notifications/createNotification';
import { syncFollowerFeed } from './feeds';
import { syncFolloweeIndex } from './followeeIndex';
import { updateFollowCounts } from './profileCounts';

/**
 * The notification's id derives from the follower, so following again sends no second one. A user
 * who approves followers was told of the request instead.
 */
async function notifyFollowee(followerId: string, followeeId: string): Promise<void> {
  const follow = await getCollection('follows').doc(getFollowId(followerId, followeeId)).get();
  if (follow.exists && (await findUser(followeeId))?.requiresFollowApproval === false) {
    await createNotification({
      userId: followeeId,
      type: 'new_follower',
      subjectId: followerId,
      actorId: followerId,
    });
  }
}

/** Applies the current state of a follow, present or deleted. Safe to repeat. */
export async function syncFollow({
  followerId,
  followeeId,
}: Pick<Follow, 'followerId' | 'followeeId'>): Promise<void> {
  await Promise.all([
    updateFollowCounts(followerId, followeeId),
    syncFolloweeIndex({ followerId, followeeId }),
    syncFollowerFeed(followerId, followeeId),
    notifyFollowee(followerId, followeeId),
  ]);
}

export const onFollowWritten = onDocumentWritten(
  { document: 'follows/{followId}', retry: true, timeoutSeconds: 540 },
  async ({ data }) => {
    const snapshot = data?.after.exists ? data.after : data?.before;
    if (snapshot?.exists) {
      await syncFollow(parseSnapshot(snapshot, followSchema));
    }
  },
);
