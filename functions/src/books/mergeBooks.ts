import { mergeBooksContract } from '@inkgrove/domain';
import { info } from 'firebase-functions/logger';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { requireModerator } from '../moderation/moderators';
import {
  createMergedFields,
  getBookReference,
  getCoverReference,
  requireCustomBook,
} from './bookRecords';
import { requireBook } from './resolveBook';

/** Marks the duplicate. `onBookWritten`, which is retried until it succeeds, moves its uses. */
export const mergeBooks = createCallable(mergeBooksContract, async (request, uid) => {
  const { duplicateId } = request;
  await requireModerator(uid);
  await firestore.runTransaction(async (transaction) => {
    await requireCustomBook(duplicateId, transaction);
    const book = await requireBook(request.bookId, transaction);
    if (book.id === duplicateId) {
      throw createError(
        'invalid-argument',
        'invalid_request',
        `bookId ${request.bookId} resolves to duplicateId ${duplicateId}`,
      );
    }
    transaction.update(getBookReference(duplicateId), createMergedFields(book.id));
    transaction.delete(getCoverReference(duplicateId));
  });
  info(`moderator ${uid} merged books/${duplicateId} into ${request.bookId}`);
  return {};
});
