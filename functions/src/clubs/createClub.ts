import {
  clubReadingSchema,
  createClubContract,
  DAY_MS,
  MAX_NEW_CLUBS_PER_DAY,
} from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { publishBook } from '../books/publishBook';
import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { requireLinkedAccount, requireNotSuspended, requireUser } from '../lib/users';
import { createPrivateRoom } from '../rooms/privateRooms';
import { findClub, getClubReference } from './clubDocuments';
import { syncMemberProgress } from './memberProgress';
import { createMember, createMemberFields, grantAccess, requireBelowClubLimit } from './membership';

const NEW_CLUB_LIMIT: RateLimit = {
  name: 'createClub',
  maxCount: MAX_NEW_CLUBS_PER_DAY,
  windowMs: DAY_MS,
  reason: 'new_club_limit',
};

export const createClub = createCallable(
  createClubContract,
  async ({ clubId, name, book }, uid) => {
    // Before the book is published, so that a rejected caller publishes nothing.
    requireLinkedAccount(await requireUser(uid));
    const currentBook = book && (await publishBook(uid, book.id, book));

    await firestore.runTransaction(async (transaction) => {
      const user = await requireUser(uid, transaction);
      const existingClub = await findClub(clubId, transaction);
      // A retry after a lost response succeeds.
      if (existingClub?.ownerId === uid) {
        return;
      }
      // A deleted club's meetups stay, so a former member must not take over its id.
      const events = await transaction.get(
        getCollection('events').where('clubId', '==', clubId).limit(1),
      );
      if (existingClub !== null || !events.empty) {
        throw createError('already-exists', 'invalid_request', `clubId ${clubId} is in use`);
      }
      requireNotSuspended(user);
      await requireBelowClubLimit(transaction, uid);
      const counter = await requireWithinRateLimit(transaction, NEW_CLUB_LIMIT, uid);

      counter.increment();
      transaction.create(getClubReference(clubId), {
        ...clubReadingSchema.parse({ currentBook }),
        bookIds: currentBook === null ? [] : [currentBook.id],
        name,
        ownerId: uid,
        ...createMemberFields([createMember(user)]),
        poll: null,
        hidden: false,
        createdAt: FieldValue.serverTimestamp(),
      });
      createPrivateRoom(transaction, { kind: 'club', id: clubId, name, book: currentBook });
      grantAccess(transaction, clubId, uid);
    });
    await syncMemberProgress(clubId, uid);
    return {};
  },
);
