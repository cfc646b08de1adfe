import { createDefaultUser, type User } from '@inkgrove/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../lib/documents';
import { getHandleReference } from './handles';

/** Creates a user with the default settings and reserves `handle`, which must be unused. */
export function insertUser(
  transaction: Transaction,
  identity: Pick<User, 'id' | 'handle' | 'isAnonymous'>,
): User {
  const user = createDefaultUser({ ...identity, createdAt: Date.now() });
  const { id, createdAt, ...fields } = user;
  transaction.create(getHandleReference(user.handle), { userId: id });
  transaction.create(getCollection('users').doc(id), {
    ...fields,
    createdAt: Timestamp.fromMillis(createdAt),
  });
  return user;
}
