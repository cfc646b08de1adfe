import type { Book } from '@inkgrove/domain';

import { useCustomBook } from '@/features/books/hooks/useCustomBook';
import { useSession } from '@/lib/session/useSession';

/** True for a visible custom book that another reader added. */
export function useIsReportable(book: Book): boolean {
  const { uid } = useSession();
  const { data: customBook = null } = useCustomBook(book.id, book.source === 'custom');
  return customBook !== null && customBook !== 'hidden' && customBook.createdBy !== uid;
}
