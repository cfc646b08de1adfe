import { createDefaultUser, type User } from '@inkgrove/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../lib/documents';
import { createKeyedHash } from './createKeyedHash';
import { insertLinkedDocuments } from './emailAccounts';
import { generateHandle, reserveHandle } from './handles';
import { readInheritedSuspension } from './suspensionRecords';

interface NewUser {
  id: string;
  /** Without an address, the user is anonymous. */
  email?: string;
  installationId?: string;
}

/** Creates a user with a generated handle, and with any suspension of the address or installation. */
export async function insertUser(
  transaction: Transaction,
  { id, email, installationId }: NewUser,
): Promise<User> {
  const installationHash = installationId && createKeyedHash('installation', installationId);
  const handle = await generateHandle(transaction);
  const suspendedUntil = await readInheritedSuspension({ email, installationHash });
  const user = {
    ...createDefaultUser({ id, handle, isAnonymous: email === undefined, createdAt: Date.now() }),
    installationHashes: installationHash === undefined ? [] : [installationHash],
    suspendedUntil,
  };

  const { id: userId, ...fields } = user;
  reserveHandle(transaction, handle, userId);
  transaction.create(getCollection('users').doc(userId), {
    ...fields,
    suspendedUntil: suspendedUntil && Timestamp.fromMillis(suspendedUntil),
    createdAt: Timestamp.fromMillis(user.createdAt),
  });
  if (email !== undefined) {
    insertLinkedDocuments(transaction, user, email);
  }
  return user;
}
