import { DEFAULT_USER_SETTINGS, type User } from '@inkgrove/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../lib/documents';
import { getHandleReference } from './handles';

/** Creates a user with the default settings and reserves `handle`, which must be unused. */
export function insertUser(
  transaction: Transaction,
  { id, handle, isAnonymous }: Pick<User, 'id' | 'handle' | 'isAnonymous'>,
): User {
  const fields: Omit<User, 'id'> = {
    ...DEFAULT_USER_SETTINGS,
    handle,
    isAnonymous,
    role: 'reader',
    stars: 0,
    level: 1,
    suspendedUntil: null,
    rateLimitedUntil: null,
    handleChangedAt: null,
    createdAt: Date.now(),
  };
  transaction.create(getHandleReference(handle), { userId: id });
  transaction.create(getCollection('users').doc(id), {
    ...fields,
    createdAt: Timestamp.fromMillis(fields.createdAt),
  });
  return { ...fields, id };
}
