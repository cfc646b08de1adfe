import { requestDeletionContract } from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { getHandleReference } from '../accounts/handles';
import { signInCodeKey } from '../accounts/parameters';
import { recordSuspension } from '../accounts/suspensionRecords';
import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { getCollection } from '../lib/documents';
import { findUser } from '../lib/users';

/**
 * Removes the account's identity at once. Without `users/{uid}`, the rules and the functions reject
 * the user's tokens and nobody can read the list. Safe to repeat.
 */
export function startDeletion(userId: string, shouldEraseMessages: boolean): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const user = await findUser(userId, transaction);
    if (user === null) {
      return;
    }
    const emailAccounts = await transaction.get(
      getCollection('emailAccounts').where('userId', '==', userId).limit(1),
    );
    await recordSuspension(transaction, user);

    emailAccounts.forEach(({ ref }) => transaction.delete(ref));
    transaction.delete(getHandleReference(user.handle));
    transaction.delete(getCollection('publicProfiles').doc(userId));
    transaction.delete(getCollection('users').doc(userId));
    transaction.create(getCollection('deletionRequests').doc(userId), {
      userId,
      shouldEraseMessages,
      status: 'pending',
      requestedAt: FieldValue.serverTimestamp(),
    });
  });
}

export const requestDeletion = createCallable(
  requestDeletionContract,
  async ({ shouldEraseMessages }, uid) => {
    await startDeletion(uid, shouldEraseMessages);
    return {};
  },
  { secrets: [signInCodeKey] },
);
