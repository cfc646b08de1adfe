import { type CustomBook, getListEntryId, mergeBooksContract } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { writeListEntry } from '../lib/writeListEntry';
import { requireModerator } from '../moderation/moderators';
import {
  createMergedFields,
  findCreatorId,
  getBookReference,
  getCoverReference,
  requireCustomBook,
} from './bookRecords';
import { logBookEdit } from './logBookEdit';
import { requireBook } from './resolveBook';

/**
 * Makes the duplicate's photo its creator's own cover, unless they have one. Reads and then writes,
 * so call it after the transaction's other reads.
 */
async function returnCoverToCreator(
  transaction: Transaction,
  duplicate: CustomBook,
): Promise<void> {
  const userId = duplicate.hasCover ? await findCreatorId(duplicate, transaction) : null;
  if (userId === null) {
    return;
  }
  const entryId = getListEntryId(userId, duplicate.id);
  const snapshot = await transaction.get(getCollection('listEntries').doc(entryId));
  const cover = await transaction.get(getCoverReference(duplicate.id));
  const entry = parseListEntry(snapshot);
  if (cover.exists && entry?.ownCoverId === null) {
    const coverId = randomUUID();
    transaction.set(getCollection('entryCovers').doc(entryId), {
      ...cover.data(),
      coverId,
      userId,
    });
    writeListEntry(transaction, snapshot, { ownCoverId: coverId, updatedAt: entry.updatedAt + 1 });
  }
}

/** Marks the duplicate. `onBookWritten`, which is retried until it succeeds, moves its uses. */
export const mergeBooks = createCallable(mergeBooksContract, async (request, uid) => {
  const { duplicateId } = request;
  const moderator = await requireModerator(uid);
  await firestore.runTransaction(async (transaction) => {
    const duplicate = await requireCustomBook(duplicateId, transaction);
    const book = await requireBook(request.bookId, transaction);
    if (book.id === duplicateId) {
      throw createError(
        'invalid-argument',
        'invalid_request',
        `bookId ${request.bookId} resolves to duplicateId ${duplicateId}`,
      );
    }
    await returnCoverToCreator(transaction, duplicate);
    logBookEdit(transaction, { resolution: 'merge', moderator, before: duplicate, after: book });
    transaction.update(getBookReference(duplicateId), createMergedFields(book.id));
    transaction.delete(getCoverReference(duplicateId));
  });
  return {};
});
