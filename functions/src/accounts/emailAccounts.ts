import { createHash } from 'node:crypto';

import { emailAccountSchema, getHandleId, listHandleSearchKeys, type User } from '@inkgrove/domain';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getCollection, readDocument, readDocuments } from '../lib/documents';
import { findUser } from '../lib/users';

/** The id is an unkeyed hash, so rotating SIGN_IN_CODE_KEY loses no account. */
function getEmailAccountReference(email: string): DocumentReference {
  return getCollection('emailAccounts').doc(createHash('sha256').update(email).digest('hex'));
}

/** Returns null for an unknown address, and for one whose user is under deletion. */
export async function findUserByEmail(
  email: string,
  transaction?: Transaction,
): Promise<User | null> {
  const account = await readDocument(
    getEmailAccountReference(email),
    emailAccountSchema,
    transaction,
  );
  return account === null ? null : findUser(account.userId, transaction);
}

/** Returns null for an anonymous or deleted user. */
export async function findEmailOfUser(
  userId: string,
  transaction?: Transaction,
): Promise<string | null> {
  const query = getCollection('emailAccounts').where('userId', '==', userId).limit(1);
  const [account] = await readDocuments(query, emailAccountSchema, transaction);
  return account?.email ?? null;
}

/** Writes the two documents that every linked user has: the e-mail account and public profile. */
export function insertLinkedDocuments(transaction: Transaction, user: User, email: string): void {
  transaction.set(getEmailAccountReference(email), { email, userId: user.id });
  transaction.set(getCollection('publicProfiles').doc(user.id), {
    handle: user.handle,
    handleKey: getHandleId(user.handle),
    handleSearchKeys: listHandleSearchKeys(user.handle),
    stars: user.stars,
    level: user.level,
    listVisibility: user.listVisibility,
    createdAt: Timestamp.fromMillis(user.createdAt),
    followerCount: 0,
    followingCount: 0,
    wantCount: 0,
    readingCount: 0,
    readCount: 0,
  });
}
