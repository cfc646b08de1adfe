import {
  changeHandleContract,
  getHandleLockedUntil,
  HANDLE_CHANGE_INTERVAL_DAYS,
} from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { requireLinkedAccount, requireNotSuspended, requireUser } from '../lib/users';
import { isHandleTaken, replaceHandle } from './handles';

export const changeHandle = createCallable(changeHandleContract, async ({ handle }, uid) => {
  await firestore.runTransaction(async (transaction) => {
    const user = await requireUser(uid, transaction);
    // A retry after a lost response succeeds.
    if (user.handle === handle) {
      return;
    }
    requireLinkedAccount(user);
    requireNotSuspended(user);
    if (getHandleLockedUntil(user, Date.now()) !== null) {
      const message = `user ${uid} changed handle less than ${HANDLE_CHANGE_INTERVAL_DAYS} days ago`;
      throw createError('failed-precondition', 'handle_change_too_soon', message);
    }
    if (await isHandleTaken(transaction, handle, uid)) {
      throw createError('already-exists', 'handle_taken', `${handle} or a look-alike is taken`);
    }

    replaceHandle(transaction, user, handle);
    transaction.update(getCollection('users').doc(uid), {
      handleChangedAt: FieldValue.serverTimestamp(),
    });
  });
  return {};
});
