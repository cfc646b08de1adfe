import { isSuspended, type User, userSchema } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { createError } from './createError';
import { getCollection, readDocument } from './documents';

/** Returns null for a user under deletion: `requestDeletion` removes the document at once. */
export function findUser(uid: string, transaction?: Transaction): Promise<User | null> {
  return readDocument(getCollection('users').doc(uid), userSchema, transaction);
}

/** Reads the stored user, since an ID token outlives a suspension or deletion by up to an hour. */
export async function requireUser(uid: string, transaction?: Transaction): Promise<User> {
  const user = await findUser(uid, transaction);
  if (user === null) {
    throw createError('permission-denied', 'account_deleted', `users/${uid} does not exist`);
  }
  return user;
}

export function requireLinkedAccount(user: User): void {
  if (user.isAnonymous) {
    throw createError('permission-denied', 'account_not_linked', `user ${user.id} is anonymous`);
  }
}

export function requireNotSuspended(user: User): void {
  if (isSuspended(user, Date.now())) {
    throw createError('permission-denied', 'account_suspended', `user ${user.id} is suspended`);
  }
}
