import {
  type Activity,
  activitySchema,
  createFeedItem,
  DAY_MS,
  type FeedItem,
  getFeedItemId,
  getFollowId,
  isActivityCurrent,
  type ListEntry,
  type User,
} from '@inkgrove/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { getCollection, readDocument } from '../lib/documents';
import { findUser } from '../lib/users';
import { findActivityEntry } from './findActivityEntry';

const FEED_ITEM_TTL_MS = 365 * DAY_MS;

interface FeedSource {
  activity: Activity;
  actor: User;
  entry: ListEntry;
}

/** Returns null when no follower may see the activity. */
async function findFeedSource(
  activityId: string,
  transaction: Transaction,
): Promise<FeedSource | null> {
  const reference = getCollection('activities').doc(activityId);
  const activity = await readDocument(reference, activitySchema, transaction);
  if (activity === null) {
    return null;
  }
  const actor = await findUser(activity.actorId, transaction);
  if (actor === null || actor.listVisibility === 'private') {
    return null;
  }
  const entry = await findActivityEntry(activity, transaction);
  return entry !== null && isActivityCurrent(activity, entry) ? { activity, actor, entry } : null;
}

function writeFeedItem(transaction: Transaction, { id, createdAt, ...fields }: FeedItem): void {
  transaction.set(getCollection('feedItems').doc(id), {
    ...fields,
    createdAt: Timestamp.fromMillis(createdAt),
    expiresAt: Timestamp.fromMillis(createdAt + FEED_ITEM_TTL_MS),
  });
}

/**
 * Writes or deletes one activity's item in the feed of each of `followerIds`. The transaction reads
 * every document that the items depend on, so a slow run cannot restore a withdrawn item.
 */
export function syncFeedItems(
  { id: activityId, actorId }: Pick<Activity, 'id' | 'actorId'>,
  followerIds: string[],
): Promise<void> {
  const followReferences = followerIds.map((followerId) =>
    getCollection('follows').doc(getFollowId(followerId, actorId)),
  );

  return firestore.runTransaction(async (transaction) => {
    const source = await findFeedSource(activityId, transaction);
    const follows = await transaction.getAll(...followReferences);
    followerIds.forEach((followerId, index) => {
      if (source !== null && follows[index]?.exists) {
        const { activity, actor, entry } = source;
        writeFeedItem(transaction, createFeedItem(followerId, activity, actor, entry));
      } else {
        transaction.delete(getCollection('feedItems').doc(getFeedItemId(followerId, activityId)));
      }
    });
  });
}
