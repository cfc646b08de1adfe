import { isWiderVisibility, mergeAccountContract, type User } from '@inkgrove/domain';

import { auth, firestore } from '../lib/admin';
import { updateDocuments } from '../lib/batches';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { requireUser } from '../lib/users';
import { copyAccountMarks } from '../reading-list/copyBookMarks';
import { updateListCounts } from '../social/profileCounts';
import { copyBlocks, moveReceivedBlocks } from './copyBlocks';
import { copyJournalEntries } from './copyJournalEntries';
import { copyListEntries } from './copyListEntries';
import { findUserByEmail } from './emailAccounts';
import { moveChatActivity } from './moveChatActivity';
import { moveSeats } from './moveSeats';
import { signInCodeKey } from './parameters';
import { redeemCode } from './signInCodes';
import { extendSuspension } from './suspensionRecords';

/** Copies the suspension, and the goal of each year for which the target has none. */
function copyUserFields(source: User, targetId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const target = await requireUser(targetId, transaction);
    extendSuspension(transaction, target, source.suspendedUntil);
    transaction.update(getCollection('users').doc(targetId), {
      readingGoals: { ...source.readingGoals, ...target.readingGoals },
    });
  });
}

/** Every step is safe to repeat and the source stays usable, so a failed merge can be retried. */
async function mergeUser(source: User, target: User, shouldKeepPrivate: boolean): Promise<void> {
  // First, because a suspended user's list is not shared, and so no copied review is published.
  await copyUserFields(source, target.id);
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
  // Seats first: each takes along the membership of its event's room.
  await moveSeats(source.id, target);
  await moveChatActivity(source.id, target);

  // Nobody can sign in to the source again to erase its location.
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
