import {
  ACTIVITY_ACTIONS,
  activitySchema,
  followSchema,
  getActivityId,
  getListEntryId,
  type ListEntry,
} from '@inkgrove/domain';
import type { Query } from 'firebase-admin/firestore';

import { iteratePages } from '../lib/batches';
import { getCollection, parseSnapshot, readDocuments } from '../lib/documents';
import { syncFeedItems } from './syncFeedItems';

const BACKFILL_ACTIVITY_COUNT = 10;

function queryActivities(actorId: string): Query {
  return getCollection('activities').where('actorId', '==', actorId);
}

async function* iterateFollowerIds(actorId: string): AsyncGenerator<string[]> {
  const query = getCollection('follows').where('followeeId', '==', actorId);
  for await (const documents of iteratePages(query)) {
    yield documents.map((document) => parseSnapshot(document, followSchema).followerId);
  }
}

async function listDeliveredActivityIds(followerId: string, actorId: string): Promise<string[]> {
  const query = getCollection('feedItems')
    .where('userId', '==', followerId)
    .where('actorId', '==', actorId);
  const activityIds: string[] = [];
  for await (const documents of iteratePages(query)) {
    for (const document of documents) {
      const { bookId, action } = parseSnapshot(document, activitySchema);
      activityIds.push(getActivityId(getListEntryId(actorId, bookId), action));
    }
  }
  return activityIds;
}

/** Syncs one entry's items in every follower's feed. Safe to repeat. */
export async function fanOutEntry({ userId, bookId }: ListEntry): Promise<void> {
  const query = queryActivities(userId)
    .where('bookId', '==', bookId)
    .limit(ACTIVITY_ACTIONS.length);
  for (const activity of await readDocuments(query, activitySchema)) {
    for await (const followerIds of iterateFollowerIds(userId)) {
      await syncFeedItems(activity, followerIds);
    }
  }
}

/** Backfills or withdraws one actor's items in one feed. Safe to repeat. */
export async function syncFollowerFeed(followerId: string, actorId: string): Promise<void> {
  const latestActivities = await readDocuments(
    queryActivities(actorId).orderBy('createdAt', 'desc').limit(BACKFILL_ACTIVITY_COUNT),
    activitySchema,
  );
  const deliveredIds = await listDeliveredActivityIds(followerId, actorId);
  for (const id of new Set([...latestActivities.map((activity) => activity.id), ...deliveredIds])) {
    await syncFeedItems({ id, actorId }, [followerId]);
  }
}

/** Applies the actor's current `listVisibility` to every follower's feed. Safe to repeat. */
export async function syncAllFollowerFeeds(actorId: string): Promise<void> {
  for await (const followerIds of iterateFollowerIds(actorId)) {
    await Promise.all(followerIds.map((followerId) => syncFollowerFeed(followerId, actorId)));
  }
}
