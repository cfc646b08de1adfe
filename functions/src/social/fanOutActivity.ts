import {
  type Activity,
  activitySchema,
  followSchema,
  getActivityId,
  getListEntryId,
} from '@inkgrove/domain';
import { FieldPath, FieldValue, type Transaction } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { z } from 'zod';

import { firestore } from '../lib/admin';
import { getCollection, readDocument, readDocuments } from '../lib/documents';
import { reconcileField } from '../lib/reconcileField';
import { findFeedSource, writeFeedItem } from './feedItems';

export const FAN_OUT_PAGE_SIZE = 250;

/** `feedJobs/{activityId}` exists while a fan-out has pages left. Each write triggers the next. */
const feedJobSchema = activitySchema.pick({ actorId: true, bookId: true, action: true }).extend({
  /** The last follow that was served. Null starts from the first follower. */
  lastFollowId: z.string().nullable(),
  isWithdrawal: z.boolean().default(false),
});
type FeedJob = z.infer<typeof feedJobSchema>;

/** Deleted items no longer match the query, so a withdrawal needs no cursor. */
async function withdrawPage(transaction: Transaction, job: FeedJob): Promise<FeedJob | null> {
  const { docs } = await getCollection('feedItems')
    .where('actorId', '==', job.actorId)
    .where('bookId', '==', job.bookId)
    .where('action', '==', job.action)
    .select()
    .limit(FAN_OUT_PAGE_SIZE)
    .get();
  docs.forEach(({ ref }) => transaction.delete(ref));
  return docs.length < FAN_OUT_PAGE_SIZE
    ? null
    : { ...job, lastFollowId: null, isWithdrawal: true };
}

/** Delivers or withdraws one page of items. Returns the remaining job, or null at the end. */
async function processPage(
  transaction: Transaction,
  activityId: string,
  job: FeedJob,
): Promise<FeedJob | null> {
  const source = await findFeedSource(transaction, activityId);
  if (source === null) {
    return withdrawPage(transaction, job);
  }
  const query = getCollection('follows')
    .where('followeeId', '==', job.actorId)
    .orderBy(FieldPath.documentId())
    .limit(FAN_OUT_PAGE_SIZE);
  const pageQuery = job.lastFollowId === null ? query : query.startAfter(job.lastFollowId);
  const follows = await readDocuments(pageQuery, followSchema, transaction);
  follows.forEach(({ followerId }) => writeFeedItem(transaction, followerId, source));
  const lastFollow = follows[FAN_OUT_PAGE_SIZE - 1];
  return lastFollow === undefined
    ? null
    : { ...job, lastFollowId: lastFollow.id, isWithdrawal: false };
}

/** Processes the first page of `newJob`, or for null the next page of the stored job. */
function advanceFeedJob(activityId: string, newJob: FeedJob | null): Promise<void> {
  const reference = getCollection('feedJobs').doc(activityId);
  return firestore.runTransaction(async (transaction) => {
    const storedJob = await readDocument(reference, feedJobSchema, transaction);
    const job = newJob ?? storedJob;
    const remainingJob = job && (await processPage(transaction, activityId, job));
    if (remainingJob !== null) {
      // A write that changed no field would trigger nothing.
      transaction.set(reference, { ...remainingJob, updatedAt: FieldValue.serverTimestamp() });
    } else if (storedJob !== null) {
      transaction.delete(reference);
    }
  });
}

/**
 * Brings one activity's item up to date in every follower's feed, or withdraws it. Resolves after
 * the first page; `onFeedJobWritten` does the rest, so no call's duration grows with the followers.
 */
export function fanOutActivity({
  actorId,
  bookId,
  action,
}: Pick<Activity, 'actorId' | 'bookId' | 'action'>): Promise<void> {
  const activityId = getActivityId(getListEntryId(actorId, bookId), action);
  return advanceFeedJob(activityId, {
    actorId,
    bookId,
    action,
    lastFollowId: null,
    isWithdrawal: false,
  });
}

/** Safe to repeat: a repeated event only processes a later page sooner. */
export function resumeFanOut(activityId: string): Promise<void> {
  return advanceFeedJob(activityId, null);
}

/**
 * Rules cannot filter a query, so feeds leave out the items of every profile with `isWithdrawing`.
 * A withdrawal of several pages thus takes effect for all followers at its first. Safe to repeat.
 */
function updateWithdrawalFlag(actorId: string): Promise<void> {
  const query = getCollection('feedJobs')
    .where('actorId', '==', actorId)
    .where('isWithdrawal', '==', true)
    .select()
    .limit(1);
  return reconcileField(
    getCollection('publicProfiles').doc(actorId),
    'isWithdrawing',
    async () => !(await query.get()).empty,
  );
}

export const onFeedJobWritten = onDocumentWritten(
  { document: 'feedJobs/{activityId}', retry: true },
  async ({ data, params }) => {
    const withdrawalSnapshots = [data?.before, data?.after].filter((snapshot) =>
      snapshot?.get('isWithdrawal'),
    );
    // The write starts or ends a withdrawal.
    if (withdrawalSnapshots.length === 1) {
      await updateWithdrawalFlag(withdrawalSnapshots[0]?.get('actorId'));
    }
    if (data?.after.exists) {
      await resumeFanOut(params.activityId);
    }
  },
);
