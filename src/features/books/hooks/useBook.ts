import { type Book, documentIdSchema } from '@inkgrove/domain';

import { LOAD_STATUSES, type LoadState, useCatalog } from './useCatalog';
import { useCustomBook } from './useCustomBook';

/**
 * Finds a catalog or custom book. A `ready` status with a null book means not found or hidden.
 * A null `bookId` loads nothing.
 */
export function useBook(bookId: string | null): LoadState & { book: Book | null } {
  const validBookId = documentIdSchema.safeParse(bookId).data ?? '';
  const hasBookId = validBookId !== '';
  const { catalog, status: catalogStatus, retry } = useCatalog(hasBookId);
  const catalogBook = catalog?.getBook(validBookId) ?? null;
  const isCustomBookNeeded = hasBookId && catalogStatus !== 'loading' && catalogBook === null;
  const { data: customBook, status, refetch } = useCustomBook(validBookId, isCustomBookNeeded);

  if (!isCustomBookNeeded) {
    return { book: catalogBook, status: hasBookId ? catalogStatus : 'ready', retry };
  }
  if (customBook === undefined) {
    return { book: null, status: LOAD_STATUSES[status], retry: () => void refetch() };
  }
  if (customBook === null) {
    return { book: null, status: catalogStatus, retry };
  }
  return { book: customBook === 'hidden' ? null : customBook, status: 'ready', retry };
}
