import {
  getBookStatisticsContract,
  isSuspended,
  type ListEntry,
  selectUsualPageCount,
} from '@inkgrove/domain';

import { createCallable } from '../lib/createCallable';
import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { findUser } from '../lib/users';

/** Bounds the reads. Entries are ordered by uid, which is random, so they are a fair sample. */
const MAX_SAMPLE_SIZE = 100;

async function isPublicEntry({ userId, isPrivate }: ListEntry): Promise<boolean> {
  const owner = isPrivate ? null : await findUser(userId);
  return (
    owner !== null &&
    !owner.isAnonymous &&
    owner.listVisibility === 'public' &&
    !isSuspended(owner, Date.now())
  );
}

async function readPublicPageCount(entry: ListEntry | null): Promise<number | null> {
  const hasPageCount = entry !== null && entry.totalPages !== null;
  return hasPageCount && (await isPublicEntry(entry)) ? entry.totalPages : null;
}

/** Computed on each call, so an entry stops counting as soon as it stops being public. */
export const getBookStatistics = createCallable(getBookStatisticsContract, async ({ bookId }) => {
  const { docs } = await getCollection('listEntries')
    .where('bookId', '==', bookId)
    .where('deletedAt', '==', null)
    .limit(MAX_SAMPLE_SIZE)
    .get();
  const pageCounts = await Promise.all(docs.map(parseListEntry).map(readPublicPageCount));
  return { usualPageCount: selectUsualPageCount(pageCounts.filter((count) => count !== null)) };
});
