import { mergeAccountContract, type User } from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { releaseAllSeats } from '../events/releaseUserSeats';
import { auth, firestore } from '../lib/admin';
import { deleteDocuments, updateDocuments } from '../lib/batches';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { requireUser } from '../lib/users';
import { updateListCounts } from '../social/profileCounts';
import { copyBlocks } from './copyBlocks';
import { copyListEntries } from './copyListEntries';
import { findUserByEmail } from './emailAccounts';
import { signInCodeKey } from './parameters';
import { redeemCode } from './signInCodes';

function copySuspension({ suspendedUntil }: User, targetId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const target = await requireUser(targetId, transaction);
    if (
      suspendedUntil !== null &&
      suspendedUntil > Math.max(Date.now(), target.suspendedUntil ?? 0)
    ) {
      transaction.update(getCollection('users').doc(targetId), {
        suspendedUntil: Timestamp.fromMillis(suspendedUntil),
      });
    }
  });
}

/** Every step is safe to repeat and the source stays usable, so a failed merge can be retried. */
async function mergeUser(source: User, targetId: string): Promise<void> {
  await copySuspension(source, targetId);
  await copyBlocks(source.id, targetId);
  await copyListEntries(source.id, targetId);
  await updateListCounts(targetId);
  const customBooks = getCollection('books').where('createdBy', '==', source.id);
  await updateDocuments(customBooks, { createdBy: targetId });
  // Nobody can sign in to the source again to leave its events and rooms, or to erase its location.
  await releaseAllSeats(source.id);
  await deleteDocuments(getCollection('roomMembers').where('userId', '==', source.id));
  await getCollection('users').doc(source.id).update({
    locationEnabled: false,
    approxLat: null,
    approxLng: null,
    // Deleting the target then deletes the source too.
    mergedIntoId: targetId,
  });
}

export const mergeAccount = createCallable(
  mergeAccountContract,
  async (submission, uid) => {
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
    await mergeUser(source, target.id);
    return { token: await auth.createCustomToken(target.id) };
  },
  { secrets: [signInCodeKey], timeoutSeconds: 300 },
);
