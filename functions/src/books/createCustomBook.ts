import {
  createCustomBookContract,
  createSearchPrefixes,
  DAY_MS,
  MAX_CUSTOM_BOOKS_PER_DAY,
} from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { requireNotSuspended, requireUser } from '../lib/users';
import { findCustomBook } from './findCustomBook';
import { sanitizeCover } from './sanitizeCover';

const CUSTOM_BOOK_RATE_LIMIT: RateLimit = {
  name: 'createCustomBook',
  maxCount: MAX_CUSTOM_BOOKS_PER_DAY,
  windowMs: DAY_MS,
  reason: 'custom_book_limit',
};

export const createCustomBook = createCallable(createCustomBookContract, async (request, uid) => {
  const { bookId, cover, ...fields } = request;
  const jpegBase64 = cover === null ? null : sanitizeCover(cover.jpegBase64);

  await firestore.runTransaction(async (transaction) => {
    const user = await requireUser(uid, transaction);
    const existingBook = await findCustomBook(bookId, transaction);
    // A resend from the outbox changes nothing, so it cannot undo a moderator's action.
    if (existingBook?.createdBy === uid) {
      return;
    }
    if (existingBook !== null) {
      throw createError(
        'permission-denied',
        'permission_denied',
        `book ${bookId} has another creator`,
      );
    }
    requireNotSuspended(user);
    const counter = await requireWithinRateLimit(transaction, CUSTOM_BOOK_RATE_LIMIT, uid);

    counter.increment();
    transaction.create(getCollection('books').doc(bookId), {
      ...fields,
      source: 'custom',
      genre: null,
      hasCover: jpegBase64 !== null,
      hidden: false,
      createdBy: uid,
      createdAt: FieldValue.serverTimestamp(),
      searchPrefixes: createSearchPrefixes(`${fields.title} ${fields.author}`),
    });
    if (jpegBase64 !== null) {
      transaction.set(getCollection('bookCovers').doc(bookId), { jpegBase64 });
    }
  });
  return {};
});
