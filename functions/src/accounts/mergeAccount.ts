import {
  isWiderVisibility,
  mergeAccountContract,
  type User,
  waitlistEntrySchema,
} from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { findEvent } from '../events/eventDocuments';
import { releaseSeat } from '../events/releaseSeat';
import { auth, firestore } from '../lib/admin';
import { deleteDocuments, updateDocuments } from '../lib/batches';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection, readDocuments } from '../lib/documents';
import { requireUser } from '../lib/users';
import { copyAccountMarks } from '../reading-list/copyBookMarks';
import { updateListCounts } from '../social/profileCounts';
import { copyBlocks, moveReceivedBlocks } from './copyBlocks';
import { copyJournalEntries } from './copyJournalEntries';
import { copyListEntries } from './copyListEntries';
import { findUserByEmail } from './emailAccounts';
import { signInCodeKey } from './parameters';
import { redeemCode } from './signInCodes';
import { extendSuspension } from './suspensionRecords';

function readUnfinishedParticipations(
  collectionId: 'attendances' | 'waitlistEntries',
  userId: string,
): Promise<{ eventId: string }[]> {
  const query = getCollection(collectionId)
    .where('userId', '==', userId)
    .where('eventEndsAt', '>', Timestamp.now());
  return readDocuments(query, waitlistEntrySchema);
}

/** A seat at an event that has started stays, since it counts toward the host's bonus. */
async function releaseFutureSeats(userId: string): Promise<void> {
  // Waitlist entries go first, so that one promoted meanwhile is found among the attendances.
  for (const { eventId } of await readUnfinishedParticipations('waitlistEntries', userId)) {
    await releaseSeat(eventId, userId);
  }
  for (const { eventId } of await readUnfinishedParticipations('attendances', userId)) {
    const event = await findEvent(eventId);
    if (event !== null && event.startsAt > Date.now()) {
      await releaseSeat(eventId, userId);
    }
  }
}

/** Every step is safe to repeat and the source stays usable, so a failed merge can be retried. */
async function mergeUser(source: User, target: User, shouldKeepPrivate: boolean): Promise<void> {
  // First, because a suspended user's list is not shared, and so no copied review is published.
  await firestore.runTransaction(async (transaction) =>
    extendSuspension(transaction, await requireUser(target.id, transaction), source.suspendedUntil),
  );
  await copyBlocks(source.id, target.id);
  await moveReceivedBlocks(source.id, target);
  await copyListEntries({ sourceId: source.id, targetId: target.id, shouldKeepPrivate });
  await copyJournalEntries(source.id, target.id);
  await copyAccountMarks(source.id, target.id);
  await updateListCounts(target.id);
  const customBooks = getCollection('books').where('createdBy', '==', source.id);
  await updateDocuments(customBooks, { createdBy: target.id });
  const publishedBooks = getCollection('bookCreators').where('userId', '==', source.id);
  await updateDocuments(publishedBooks, { userId: target.id });

  // Nobody can sign in to the source again to delete its messages, leave, or erase its location.
  await updateDocuments(firestore.collectionGroup('messages').where('authorId', '==', source.id), {
    authorId: target.id,
    authorHandle: target.handle,
    authorLevel: target.level,
  });
  await releaseFutureSeats(source.id);
  await deleteDocuments(getCollection('roomMembers').where('userId', '==', source.id));
  await getCollection('users').doc(source.id).update({
    locationEnabled: false,
    approxLat: null,
    approxLng: null,
    // Deleting the target then deletes the source too.
    mergedIntoId: target.id,
  });
}

export const mergeAccount = createCallable(
  mergeAccountContract,
  async ({ shouldKeepBooksPrivate, ...submission }, uid) => {
    const source = await requireUser(uid);
    if (!source.isAnonymous) {
      throw createError(
        'failed-precondition',
        'account_already_linked',
        `user ${source.id} is linked`,
      );
    }
    await redeemCode(submission, source.id);

    const target = await findUserByEmail(submission.email);
    if (target === null) {
      throw createError('not-found', 'user_not_found', 'email has no account');
    }
    await mergeUser(
      source,
      target,
      shouldKeepBooksPrivate ?? isWiderVisibility(target.listVisibility, source.listVisibility),
    );
    return { token: await auth.createCustomToken(target.id) };
  },
  { secrets: [signInCodeKey], timeoutSeconds: 300 },
);
