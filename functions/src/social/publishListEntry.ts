import {
  ACTIVITY_ACTIONS,
  type ActivityAction,
  activitySchema,
  calculateFeedPercent,
  findNewActivity,
  hasFinishedBook,
  isEntryShared,
  LIST_STATUSES,
  listActionDates,
  type ListEntry,
  type ListEntryWrite,
  type ListStatus,
  selectPublicFields,
} from '@inkgrove/domain';
import { isDeepStrictEqual } from 'node:util';

import { getCollection, readDocuments } from '../lib/documents';
import { syncPublicEntries } from '../reviews/publicEntries';
import { fanOutActivity } from './fanOutActivity';
import { updateListCounts } from './profileCounts';
import { recordActivity } from './recordActivity';

function isCountedUnder(entry: ListEntry | null, status: ListStatus): boolean {
  return (
    isEntryShared(entry) && (status === 'read' ? hasFinishedBook(entry) : entry.status === status)
  );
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
 * Updates the owner's public counts and index, and the followers' feeds. A page update reads
 * nothing unless it crosses a multiple of `FEED_PERCENT_STEP`. Safe to repeat.
 */
export async function publishListEntry(write: ListEntryWrite): Promise<void> {
  const { before, after } = write;
  const entry = after ?? before;
  if (entry === null) {
    return;
  }
  const changedStatuses = LIST_STATUSES.filter(
    (status) => isCountedUnder(before, status) !== isCountedUnder(after, status),
  );
  const changesIndex = !isDeepStrictEqual(selectPublicFields(before), selectPublicFields(after));
  await Promise.all([
    updateListCounts(entry.userId, changedStatuses),
    syncPublicEntries(entry.userId, changesIndex ? [entry.id] : []),
    updateFeeds(write, entry),
  ]);
}

async function refreshFeedItems(actorId: string, entries: ListEntry[]): Promise<void> {
  const bookIds = new Set(entries.map(({ bookId }) => bookId));
  const query = getCollection('activities').where('actorId', '==', actorId);
  const activities = await readDocuments(query, activitySchema);
  await Promise.all(activities.filter(({ bookId }) => bookIds.has(bookId)).map(fanOutActivity));
}

/** `publishListEntry` for an import or an account merge, which records no new activity. */
export async function publishListBatch(userId: string, entries: ListEntry[]): Promise<void> {
  const entryIds = entries.map(({ id }) => id);
  await Promise.all([
    updateListCounts(userId),
    syncPublicEntries(userId, entryIds),
    refreshFeedItems(userId, entries),
  ]);
}
