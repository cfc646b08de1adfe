import { type Activity, activitySchema, isActivityCurrent, isSuspended } from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { getCollection, readDocument } from '../lib/documents';
import { findUser } from '../lib/users';
import { findActivityEntry } from './feedItems';

/**
 * Keeps the earliest time that matches the entry's current date, so neither a repeated status
 * change nor the order of trigger events moves a feed item. A suspended user records none.
 */
export function recordActivity(activity: Activity): Promise<void> {
  const { id, createdAt, ...fields } = activity;
  const reference = getCollection('activities').doc(id);

  return firestore.runTransaction(async (transaction) => {
    const actor = await findUser(activity.actorId, transaction);
    const entry = await findActivityEntry(transaction, activity);
    const stored = await readDocument(reference, activitySchema, transaction);
    const isRecorded =
      stored !== null && stored.createdAt <= createdAt && isActivityCurrent(stored, entry);
    const canPublish = actor !== null && !isSuspended(actor, Date.now());
    if (canPublish && !isRecorded && isActivityCurrent(activity, entry)) {
      transaction.set(reference, { ...fields, createdAt: Timestamp.fromMillis(createdAt) });
    }
  });
}
