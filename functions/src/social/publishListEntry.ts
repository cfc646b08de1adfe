import {
  ACTIVITY_ACTIONS,
  calculateFeedPercent,
  findNewActivity,
  getActionDate,
  isImportWrite,
  type ListEntry,
  type ListEntryWrite,
  type ListStatus,
} from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { isDeepStrictEqual } from 'node:util';

import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { fanOutEntry } from './feeds';
import { updateListCounts } from './profileCounts';
import { recordActivity } from './recordActivity';

function getCountedStatus(entry: ListEntry | null): ListStatus | null {
  return entry?.deletedAt === null && !entry.isAbandoned ? entry.status : null;
}

/** Returns the values that the entry's feed items depend on, or null when it can have none. */
function selectFeedFields(entry: ListEntry | null): object | null {
  const dates = ACTIVITY_ACTIONS.map((action) => getActionDate(entry, action));
  if (entry === null || dates.every((date) => date === null)) {
    return null;
  }
  const { book, rating, review, hasSpoilers } = entry;
  return { dates, percent: calculateFeedPercent(entry), book, rating, review, hasSpoilers };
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
  const { before, after } = write;
  const isNewImport = before === null && entry.isImported;
  if (isNewImport || isDeepStrictEqual(selectFeedFields(before), selectFeedFields(after))) {
    return;
  }
  const activity = findNewActivity(write);
  if (activity !== null) {
    await recordActivity(activity);
  }
  await fanOutEntry(entry);
}

/**
 * Updates the owner's public counts and the followers' feeds. A page update reads nothing unless it
 * crosses a multiple of `FEED_PERCENT_STEP`.
 */
export async function publishListEntry(write: ListEntryWrite): Promise<void> {
  const entry = write.after ?? write.before;
  if (entry !== null) {
    await Promise.all([updateCounts(write, entry), updateFeeds(write, entry)]);
  }
}

export const publishOnListEntryWritten = onDocumentWritten(
  { document: 'listEntries/{entryId}', retry: true, timeoutSeconds: 540 },
  ({ data }) =>
    publishListEntry({ before: parseListEntry(data?.before), after: parseListEntry(data?.after) }),
);
