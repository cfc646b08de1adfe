import { LIST_STATUSES, type ListStatus, type PublicProfile } from '@inkgrove/domain';

import { countDocuments, getCollection } from '../lib/documents';
import { reconcileField } from '../lib/reconcileField';
import { querySharedEntries } from '../reviews/sharedEntries';

function updateCount(
  userId: string,
  field: keyof PublicProfile,
  computeCount: () => Promise<number>,
): Promise<void> {
  return reconcileField(getCollection('publicProfiles').doc(userId), field, computeCount);
}

/** As on the owner's own list, a book that is being reread also counts as read. */
export async function countSharedEntries(userId: string, status: ListStatus): Promise<number> {
  const entries = querySharedEntries(userId);
  const rereads = entries
    .where('status', 'in', ['want', 'reading'])
    .where('previousReads', '!=', []);
  const [statusCount, rereadCount] = await Promise.all([
    countDocuments(entries.where('status', '==', status)),
    status === 'read' ? countDocuments(rereads) : 0,
  ]);
  return statusCount + rereadCount;
}

export async function updateListCounts(
  userId: string,
  statuses: readonly ListStatus[] = LIST_STATUSES,
): Promise<void> {
  await Promise.all(
    statuses.map((status) =>
      updateCount(userId, `${status}Count`, () => countSharedEntries(userId, status)),
    ),
  );
}

export async function updateFollowCounts(followerId: string, followeeId: string): Promise<void> {
  const follows = getCollection('follows');
  await Promise.all([
    updateCount(followerId, 'followingCount', () =>
      countDocuments(follows.where('followerId', '==', followerId)),
    ),
    updateCount(followeeId, 'followerCount', () =>
      countDocuments(follows.where('followeeId', '==', followeeId)),
    ),
  ]);
}
