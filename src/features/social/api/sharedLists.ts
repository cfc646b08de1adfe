import { type ListEntry, listEntrySchema, type ListStatus } from '@inkgrove/domain';
import { limit, orderBy, type Query, query, where } from 'firebase/firestore';

import {
  fetchDocuments,
  fetchPage,
  type Page,
  type PageCursor,
} from '@/lib/firebase/fetchDocuments';
import { getCollection } from '@/lib/firebase/references';
import type { Session } from '@/lib/session/Session';

const ENTRY_PAGE_SIZE = 20;
const MAX_IN_FILTER_VALUES = 30;
const ORDER_FIELDS: Record<ListStatus, keyof ListEntry> = {
  want: 'addedAt',
  reading: 'updatedAt',
  read: 'finishedAt',
};

/** The rules deny a query that could match another user's tombstone or private entry. */
function querySharedEntries({ firebase }: Session, ownerId: string): Query {
  return query(
    getCollection(firebase, 'listEntries'),
    where('userId', '==', ownerId),
    where('deletedAt', '==', null),
    where('isPrivate', '==', false),
  );
}

export function fetchSharedEntries(
  session: Session,
  ownerId: string,
  status: ListStatus,
  cursor: PageCursor,
): Promise<Page<ListEntry>> {
  const statusQuery = query(
    querySharedEntries(session, ownerId),
    where('status', '==', status),
    where('isAbandoned', '==', false),
    orderBy(ORDER_FIELDS[status], 'desc'),
  );
  return fetchPage(statusQuery, listEntrySchema, ENTRY_PAGE_SIZE, cursor);
}

export async function fetchSharedEntriesByBookId(
  session: Session,
  ownerId: string,
  bookIds: string[],
): Promise<ListEntry[]> {
  const requests: Promise<ListEntry[]>[] = [];
  for (let offset = 0; offset < bookIds.length; offset += MAX_IN_FILTER_VALUES) {
    const bookQuery = query(
      querySharedEntries(session, ownerId),
      where('bookId', 'in', bookIds.slice(offset, offset + MAX_IN_FILTER_VALUES)),
      limit(MAX_IN_FILTER_VALUES),
    );
    requests.push(fetchDocuments(bookQuery, listEntrySchema));
  }
  return (await Promise.all(requests)).flat();
}
