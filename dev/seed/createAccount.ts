import '../emulators/environment';

import { getHandleSkeleton, type User } from '@inkgrove/domain';

import { insertLinkedDocuments } from '../../functions/src/accounts/emailAccounts';
import { getHandleReference } from '../../functions/src/accounts/handles';
import { auth, firestore } from '../../functions/src/lib/admin';
import { getCollection } from '../../functions/src/lib/documents';
import { toStoredFields } from './toStoredFields';

/** Creates the Auth user and every document of an account. `email` is unused when anonymous. */
export async function createAccount(user: User, email: string): Promise<void> {
  await auth.createUser({ uid: user.id });
  if (user.role === 'moderator') {
    await auth.setCustomUserClaims(user.id, { role: user.role });
  }
  await firestore.runTransaction((transaction) => {
    transaction.set(getCollection('users').doc(user.id), toStoredFields(user));
    transaction.set(getHandleReference(user.handle), {
      userId: user.id,
      skeleton: getHandleSkeleton(user.handle),
    });
    if (!user.isAnonymous) {
      insertLinkedDocuments(transaction, user, email);
    }
    return Promise.resolve();
  });
}
