import type { ListStatus, PublicProfile } from '@inkgrove/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { countDocuments, getCollection } from '../lib/documents';

export type ListCounts = Pick<PublicProfile, 'wantCount' | 'readingCount' | 'readCount'>;

/** Matches the user's list entries, without tombstones. */
export function queryListEntries(userId: string): Query {
  return getCollection('listEntries').where('userId', '==', userId).where('deletedAt', '==', null);
}

/** Returns the list counts of a public profile. */
export async function countListEntries(
  userId: string,
  transaction?: Transaction,
): Promise<ListCounts> {
  const countByStatus = (status: ListStatus): Promise<number> =>
    countDocuments(queryListEntries(userId).where('status', '==', status), transaction);
  const [wantCount, readingCount, readCount] = await Promise.all([
    countByStatus('want'),
    countByStatus('reading'),
    countByStatus('read'),
  ]);
  return { wantCount, readingCount, readCount };
}
