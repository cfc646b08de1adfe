import type { Query } from 'firebase-admin/firestore';

import { getCollection } from './documents';

/** Matches the user's list entries, without tombstones. */
export function queryListEntries(userId: string): Query {
  return getCollection('listEntries').where('userId', '==', userId).where('deletedAt', '==', null);
}
