import {
  type CommonBooks,
  getCommonBooksContract,
  type ListEntry,
  listEntrySchema,
  type ListStatus,
} from '@inkgrove/domain';
import { orderBy, type Query, query, where } from 'firebase/firestore';

import { callFunction } from '@/lib/firebase/callFunction';
import {
  fetchDocuments,
  fetchPage,
  type Page,
  type PageCursor,
} from '@/lib/firebase/fetchDocuments';
import { getCollection } from '@/lib/firebase/references';
import type { Session } from '@/lib/session/Session';

const ENTRY_PAGE_SIZE = 20;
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
    where('isAbandoned', '==', false),
  );
}

function fetchRereads(session: Session, ownerId: string): Promise<ListEntry[]> {
  const rereadQuery = query(
    querySharedEntries(session, ownerId),
    where('status', 'in', ['want', 'reading']),
    where('previousReads', '!=', []),
  );
  return fetchDocuments(rereadQuery, listEntrySchema);
}

/** As on the owner's own list, Read also holds the books that are being reread. They come first. */
export async function fetchSharedEntries(
  session: Session,
  ownerId: string,
  status: ListStatus,
  cursor: PageCursor,
): Promise<Page<ListEntry>> {
  const statusQuery = query(
    querySharedEntries(session, ownerId),
    where('status', '==', status),
    orderBy(ORDER_FIELDS[status], 'desc'),
  );
  const [rereads, page] = await Promise.all([
    status === 'read' && cursor === null ? fetchRereads(session, ownerId) : [],
    fetchPage(statusQuery, listEntrySchema, ENTRY_PAGE_SIZE, cursor),
  ]);
  return { ...page, items: [...rereads, ...page.items] };
}

export function fetchCommonBooks(
  { firebase }: Session,
  ownerId: string,
  bookIds: string[],
): Promise<CommonBooks> {
  return callFunction(firebase, getCommonBooksContract, { ownerId, bookIds });
}
