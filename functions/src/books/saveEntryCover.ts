import {
  DAY_MS,
  getListEntryId,
  MAX_ENTRY_COVERS_PER_DAY,
  saveEntryCoverContract,
} from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { getCollection } from '../lib/documents';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { requireUser } from '../lib/users';
import { resolveBook } from './resolveBook';
import { sanitizeCover } from './sanitizeCover';

const ENTRY_COVER_RATE_LIMIT: RateLimit = {
  name: 'saveEntryCover',
  maxCount: MAX_ENTRY_COVERS_PER_DAY,
  windowMs: DAY_MS,
  reason: 'entry_cover_limit',
};

/** Only its owner can read the photo, so a suspension does not prevent it. */
export const saveEntryCover = createCallable(saveEntryCoverContract, async (request, uid) => {
  const cover = sanitizeCover(request);
  await firestore.runTransaction(async (transaction) => {
    await requireUser(uid, transaction);
    // The book may have been merged while the photo was queued.
    const bookId = (await resolveBook(request.bookId, transaction))?.id ?? request.bookId;
    const counter = await requireWithinRateLimit(transaction, ENTRY_COVER_RATE_LIMIT, uid);
    counter.increment();
    transaction.set(getCollection('entryCovers').doc(getListEntryId(uid, bookId)), {
      ...cover,
      coverId: request.coverId,
      userId: uid,
    });
  });
  return {};
});
