import {
  type Book,
  bookSchema,
  type Catalog,
  createEmbeddedBook,
  documentIdSchema,
} from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';

import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';
import { useDeviceCopy } from '@/lib/storage/useDeviceCopy';

import { CUSTOM_BOOK_QUERY_KEY, fetchCustomBook } from '../api';
import { LOAD_STATUSES, type LoadState, useCatalog } from './useCatalog';

const sharedBookSchema = bookSchema.nullable();

async function fetchSharedBook(
  session: Session,
  catalog: Catalog | null,
  bookId: string,
): Promise<Book | null> {
  const record = await fetchCustomBook(session, bookId);
  if (record === null || record === 'hidden') {
    return null;
  }
  const { mergedIntoId } = record;
  if (mergedIntoId === null) {
    return createEmbeddedBook(record);
  }
  return catalog?.getBook(mergedIntoId) ?? fetchSharedBook(session, catalog, mergedIntoId);
}

/**
 * Finds a catalog or reader-added book; for a merged duplicate, the book that replaced it. A `ready`
 * status with a null book means not found or hidden. A null `bookId` loads nothing.
 */
export function useBook(bookId: string | null): LoadState & { book: Book | null } {
  const session = useSession();
  const validBookId = documentIdSchema.safeParse(bookId).data ?? '';
  const hasBookId = validBookId !== '';
  const { catalog, status: catalogStatus, retry } = useCatalog(hasBookId);
  const catalogBook = catalog?.getBook(validBookId) ?? null;
  const isSharedBookNeeded = hasBookId && catalogStatus !== 'loading' && catalogBook === null;
  const { data, status, refetch } = useQuery({
    queryKey: [CUSTOM_BOOK_QUERY_KEY, 'resolved', validBookId, catalogStatus],
    queryFn: () => fetchSharedBook(session, catalog, validBookId),
    enabled: isSharedBookNeeded,
    staleTime: 0,
  });
  const sharedBook = useDeviceCopy(data, {
    kind: 'sharedBook',
    id: validBookId,
    schema: sharedBookSchema,
  });

  if (!isSharedBookNeeded) {
    return { book: catalogBook, status: hasBookId ? catalogStatus : 'ready', retry };
  }
  if (sharedBook) {
    return { book: sharedBook, status: 'ready', retry };
  }
  if (data === undefined) {
    return { book: null, status: LOAD_STATUSES[status], retry: () => void refetch() };
  }
  // Without the catalog, a book that is not found may still be in it.
  return { book: null, status: catalogStatus, retry };
}
