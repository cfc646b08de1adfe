import {
  type BookCommunity,
  CONTENT_WARNINGS,
  contentWarningsSchema,
  getListEntryId,
  hasFinishedBook,
  setContentWarningsContract,
} from '@inkgrove/domain';
import { z } from 'zod';

import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { countDocuments, getCollection, readDocument } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { requireLinkedAccount, requireNotSuspended, requireUser } from '../lib/users';

const storedWarningsSchema = z.object({ warnings: contentWarningsSchema });

export async function readContentWarnings(
  bookId: string,
  viewerId: string,
): Promise<Pick<BookCommunity, 'warningCounts' | 'ownWarnings'>> {
  const collection = getCollection('contentWarnings');
  const bookQuery = collection.where('bookId', '==', bookId);
  // Most books have no warning, which one read shows.
  if ((await bookQuery.select().limit(1).get()).empty) {
    return { warningCounts: [], ownWarnings: [] };
  }
  const counts = await Promise.all(
    CONTENT_WARNINGS.map(async (warning) => ({
      warning,
      count: await countDocuments(bookQuery.where('warnings', 'array-contains', warning)),
    })),
  );
  const ownReference = collection.doc(getListEntryId(viewerId, bookId));
  return {
    warningCounts: counts
      .filter(({ count }) => count > 0)
      .sort((first, second) => second.count - first.count),
    ownWarnings: (await readDocument(ownReference, storedWarningsSchema))?.warnings ?? [],
  };
}

/** Only counts are ever shown, so the list's visibility does not matter. */
export const setContentWarnings = createCallable(
  setContentWarningsContract,
  async ({ bookId, warnings }, uid) => {
    const entryId = getListEntryId(uid, bookId);
    const reference = getCollection('contentWarnings').doc(entryId);
    if (warnings.length === 0) {
      await reference.delete();
      return {};
    }
    const user = await requireUser(uid);
    requireLinkedAccount(user);
    requireNotSuspended(user);
    const entry = parseListEntry(await getCollection('listEntries').doc(entryId).get());
    if (entry?.deletedAt !== null || !hasFinishedBook(entry)) {
      throw createError('failed-precondition', 'book_not_finished', `${entryId} is not finished`);
    }
    await reference.set({ userId: uid, bookId, warnings });
    return {};
  },
);
