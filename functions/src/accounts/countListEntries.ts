import type { ListStatus, PublicProfile } from '@inkgrove/domain';

import { countDocuments } from '../lib/documents';
import { queryListEntries } from '../lib/queryListEntries';

type ListCounts = Pick<PublicProfile, 'wantCount' | 'readingCount' | 'readCount'>;

export async function countListEntries(userId: string): Promise<ListCounts> {
  const countByStatus = (status: ListStatus): Promise<number> =>
    countDocuments(queryListEntries(userId).where('status', '==', status));
  return {
    wantCount: await countByStatus('want'),
    readingCount: await countByStatus('reading'),
    readCount: await countByStatus('read'),
  };
}
