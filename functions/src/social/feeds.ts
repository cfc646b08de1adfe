import { type Activity, activitySchema, getFollowId } from '@inkgrove/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { getCollection, parseSnapshot, readDocuments } from '../lib/documents';
import { findUser } from '../lib/users';
import { fanOutActivity } from './fanOutActivity';
import { findFeedSource, writeFeedItem } from './feedItems';

const BACKFILL_ACTIVITY_COUNT = 10;

function queryActivities(actorId: string): Query {
  return getCollection('activities').where('actorId', '==', actorId).orderBy('createdAt', 'desc');
}

function listLatestActivities(actorId: string): Promise<Activity[]> {
  return readDocuments(queryActivities(actorId).limit(BACKFILL_ACTIVITY_COUNT), activitySchema);
}

/** Backfills or withdraws one actor's items in one feed. Safe to repeat. */
export async function syncFollowerFeed(followerId: string, actorId: string): Promise<void> {
  const followReference = getCollection('follows').doc(getFollowId(followerId, actorId));

  /** The follow is read again in each transaction, since it can change between two. */
  async function isFollowing(transaction: Transaction): Promise<boolean> {
    return (await transaction.get(followReference)).exists;
  }

  if ((await followReference.get()).exists) {
    for (const { id } of await listLatestActivities(actorId)) {
      await firestore.runTransaction(async (transaction) => {
        const source = await findFeedSource(transaction, id);
        if (source !== null && (await isFollowing(transaction))) {
          writeFeedItem(transaction, followerId, source);
        }
      });
    }
    return;
  }
  const query = getCollection('feedItems')
    .where('userId', '==', followerId)
    .where('actorId', '==', actorId);
  for await (const documents of iteratePages(query.select())) {
    await firestore.runTransaction(async (transaction) => {
      if (!(await isFollowing(transaction))) {
        documents.forEach(({ ref }) => transaction.delete(ref));
      }
    });
  }
}

/**
 * Withdraws every activity of a private list, or delivers the latest of a shared one. Each has a
 * job of its own, and the jobs run in parallel. Safe to repeat.
 */
export async function syncAllFollowerFeeds(actorId: string): Promise<void> {
  if ((await findUser(actorId))?.listVisibility !== 'private') {
    await Promise.all((await listLatestActivities(actorId)).map(fanOutActivity));
    return;
  }
  for await (const documents of iteratePages(queryActivities(actorId))) {
    await Promise.all(
      documents.map((document) => fanOutActivity(parseSnapshot(document, activitySchema))),
    );
  }
}
