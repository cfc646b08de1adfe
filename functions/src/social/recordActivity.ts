import { type Activity, activitySchema, isActivityCurrent } from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { getCollection, readDocument } from '../lib/documents';
import { findUser } from '../lib/users';
import { findActivityEntry } from './findActivityEntry';

/**
 * Keeps the earliest time that matches the entry's current date, so neither a repeated status
 * change nor the order of trigger events moves a feed item.
 */
export function recordActivity(activity: Activity): Promise<void> {
  const { id, createdAt, ...fields } = activity;
  const reference = getCollection('activities').doc(id);

  return firestore.runTransaction(async (transaction) => {
    const actor = await findUser(activity.actorId, transaction);
    const entry = await findActivityEntry(activity, transaction);
    const stored = await readDocument(reference, activitySchema, transaction);
    const isRecorded =
      stored !== null && stored.createdAt <= createdAt && isActivityCurrent(stored, entry);
    if (actor !== null && !isRecorded && isActivityCurrent(activity, entry)) {
      transaction.set(reference, { ...fields, createdAt: Timestamp.fromMillis(createdAt) });
    }
  });
}
