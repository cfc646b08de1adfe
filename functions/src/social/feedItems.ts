import {
  type Activity,
  activitySchema,
  createFeedItem,
  DAY_MS,
  getListEntryId,
  isActivityShown,
  isSuspended,
  type ListEntry,
  type User,
} from '@inkgrove/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getCollection, readDocument } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { findUser } from '../lib/users';

const FEED_ITEM_TTL_MS = 365 * DAY_MS;

interface FeedSource {
  activity: Activity;
  actor: User;
  entry: ListEntry;
}

export async function findActivityEntry(
  transaction: Transaction,
  { actorId, bookId }: Activity,
): Promise<ListEntry | null> {
  const reference = getCollection('listEntries').doc(getListEntryId(actorId, bookId));
  return parseListEntry(await transaction.get(reference));
}

/**
 * Reads every document that an activity's feed items depend on, so that a slow run cannot restore
 * a withdrawn item. Returns null when the activity must not be published.
 */
export async function findFeedSource(
  transaction: Transaction,
  activityId: string,
): Promise<FeedSource | null> {
  const reference = getCollection('activities').doc(activityId);
  const activity = await readDocument(reference, activitySchema, transaction);
  if (activity === null) {
    return null;
  }
  const actor = await findUser(activity.actorId, transaction);
  if (actor === null || actor.listVisibility === 'private' || isSuspended(actor, Date.now())) {
    return null;
  }
  const entry = await findActivityEntry(transaction, activity);
  return entry !== null && isActivityShown(activity, entry) ? { activity, actor, entry } : null;
}

export function writeFeedItem(
  transaction: Transaction,
  followerId: string,
  { activity, actor, entry }: FeedSource,
): void {
  const { id, createdAt, ...fields } = createFeedItem(followerId, activity, actor, entry);
  transaction.set(getCollection('feedItems').doc(id), {
    ...fields,
    createdAt: Timestamp.fromMillis(createdAt),
    expiresAt: Timestamp.fromMillis(createdAt + FEED_ITEM_TTL_MS),
  });
}
