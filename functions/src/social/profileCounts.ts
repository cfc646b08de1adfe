import { LIST_STATUSES, type PublicProfile } from '@inkgrove/domain';
import type { Query } from 'firebase-admin/firestore';

import { countDocuments, getCollection } from '../lib/documents';
import { queryListEntries } from '../lib/queryListEntries';
import { reconcileField } from '../lib/reconcileField';

function updateCount(userId: string, field: keyof PublicProfile, query: Query): Promise<void> {
  const reference = getCollection('publicProfiles').doc(userId);
  return reconcileField(reference, field, () => countDocuments(query));
}

/** Like the shared list, the counts leave out abandoned and private books. */
export async function updateListCounts(userId: string): Promise<void> {
  const entries = queryListEntries(userId)
    .where('isAbandoned', '==', false)
    .where('isPrivate', '==', false);
  await Promise.all(
    LIST_STATUSES.map((status) =>
      updateCount(userId, `${status}Count`, entries.where('status', '==', status)),
    ),
  );
}

export async function updateFollowCounts(followerId: string, followeeId: string): Promise<void> {
  const follows = getCollection('follows');
  await Promise.all([
    updateCount(followerId, 'followingCount', follows.where('followerId', '==', followerId)),
    updateCount(followeeId, 'followerCount', follows.where('followeeId', '==', followeeId)),
  ]);
}
