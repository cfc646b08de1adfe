import {
  type CodeSubmission,
  type User,
  verifyCodeContract,
  type VerifyCodeResponse,
} from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { auth, firestore } from '../lib/admin';
import { parseRequest } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { requireUser } from '../lib/users';
import { ensureGenreRooms } from '../rooms/ensureGenreRooms';
import { updateListCounts } from '../social/profileCounts';
import { findUserByEmail, insertLinkedDocuments } from './emailAccounts';
import { insertUser } from './insertUser';
import { signInCodeKey } from './parameters';
import { redeemCode } from './signInCodes';
import { extendSuspension, readInheritedSuspension } from './suspensionRecords';

async function linkUser(transaction: Transaction, user: User, email: string): Promise<User> {
  const suspendedUntil = await readInheritedSuspension({ email });
  extendSuspension(transaction, user, suspendedUntil);
  transaction.update(getCollection('users').doc(user.id), { isAnonymous: false });
  insertLinkedDocuments(transaction, user, email);
  return user;
}

/** Returns the user who has `email`. An unused address goes to the caller, or else to a new user. */
function resolveEmailOwner(
  { email, installationId }: CodeSubmission,
  callerId: string | null,
): Promise<User> {
  return firestore.runTransaction(async (transaction) => {
    const owner = await findUserByEmail(email, transaction);
    if (callerId === null) {
      const { id } = getCollection('users').doc();
      return owner ?? insertUser(transaction, { id, email, installationId });
    }
    const caller = await requireUser(callerId, transaction);
    if (!caller.isAnonymous && owner?.id !== callerId) {
      const message = `user ${callerId} is linked to another email`;
      throw createError('failed-precondition', 'account_already_linked', message);
    }
    return owner ?? linkUser(transaction, caller, email);
  });
}

export const verifyCode = onCall<unknown, Promise<VerifyCodeResponse>>(
  { secrets: [signInCodeKey] },
  async (request) => {
    const submission = parseRequest(verifyCodeContract, request.data);
    const callerId = request.auth?.uid ?? null;
    await redeemCode(submission, callerId);
    // A user created here never calls `createUser`.
    await ensureGenreRooms();

    const owner = await resolveEmailOwner(submission, callerId);
    if (callerId !== null && owner.id !== callerId) {
      return { status: 'conflict', handle: owner.handle, listVisibility: owner.listVisibility };
    }
    if (callerId !== null) {
      await updateListCounts(callerId);
    }
    return { status: 'verified', token: await auth.createCustomToken(owner.id) };
  },
);
