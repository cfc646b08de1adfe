import {
  ACTIVITY_ACTIONS,
  type ActivityAction,
  calculateFeedPercent,
  findNewActivity,
  isEntryShared,
  isImportWrite,
  listActionDates,
  type ListEntry,
  type ListEntryWrite,
  type ListStatus,
} from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { getCollection } from '../lib/documents';
import { syncPublicEntry } from '../reviews/publicEntries';
import { fanOutActivity } from './fanOutActivity';
import { updateListCounts } from './profileCounts';
import { recordActivity } from './recordActivity';

function getCountedStatus(entry: ListEntry | null): ListStatus | null {
  return isEntryShared(entry) ? entry.status : null;
}

/** Returns the values that the item of `action` shows, or null when the entry has no such item. */
function selectFeedFields(entry: ListEntry | null, action: ActivityAction): object | null {
  const dates = listActionDates(entry, action);
  if (entry === null || dates.length === 0) {
    return null;
  }
  const { book, rating, review, hasSpoilers } = entry;
  return action === 'started' ? { dates, book } : { dates, book, rating, review, hasSpoilers };
}

/** 100% is no step, so that finishing a book costs each follower one write: the finished item. */
function reachesProgressStep({ before, after }: ListEntryWrite): boolean {
  return (
    before !== null &&
    after !== null &&
    after.percent < 100 &&
    calculateFeedPercent(before) !== calculateFeedPercent(after)
  );
}

function changesFeedItem(write: ListEntryWrite, action: ActivityAction): boolean {
  const fields = selectFeedFields(write.after, action);
  return (
    !isDeepStrictEqual(selectFeedFields(write.before, action), fields) ||
    (action === 'started' && fields !== null && reachesProgressStep(write))
  );
}

/** The entries of one batch share `syncedAt`. The lowest id passes, whatever was edited since. */
async function isFirstInBatch({ id, userId, syncedAt }: ListEntry): Promise<boolean> {
  const { docs } = await getCollection('listEntries')
    .where('userId', '==', userId)
    .where('syncedAt', '==', syncedAt === null ? null : Timestamp.fromMillis(syncedAt))
    .select()
    .limit(1)
    .get();
  return docs.every((document) => document.id >= id);
}

async function updateCounts(write: ListEntryWrite, entry: ListEntry): Promise<void> {
  // An import fires this for every entry, and one recount for each batch is enough.
  const needsRecount = isImportWrite(write)
    ? await isFirstInBatch(entry)
    : getCountedStatus(write.before) !== getCountedStatus(write.after);
  if (needsRecount) {
    await updateListCounts(entry.userId);
  }
}

async function updateFeeds(write: ListEntryWrite, entry: ListEntry): Promise<void> {
  if (write.before === null && entry.isImported) {
    return;
  }
  const activity = findNewActivity(write);
  if (activity !== null) {
    await recordActivity(activity);
  }
  for (const action of ACTIVITY_ACTIONS) {
    if (changesFeedItem(write, action)) {
      await fanOutActivity({ actorId: entry.userId, bookId: entry.bookId, action });
    }
  }
}

/**
 * Updates the owner's public counts and index, and the followers' feeds. A page update reads nothing unless it
 * crosses a multiple of `FEED_PERCENT_STEP`.
 */
export async function publishListEntry(write: ListEntryWrite): Promise<void> {
  const entry = write.after ?? write.before;
  if (entry !== null) {
    await Promise.all([
      updateCounts(write, entry),
      updateFeeds(write, entry),
      syncPublicEntry(write),
    ]);
  }
}
