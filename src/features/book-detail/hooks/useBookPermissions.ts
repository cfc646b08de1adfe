import { type Book, type CustomBook, isHiddenBook, type User } from '@inkgrove/domain';

import { useCustomBook } from '@/features/books/hooks/useCustomBook';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

export interface BookPermissions {
  /** False for a book that exists only in the reader's list, and for a hidden one. */
  isShared: boolean;
  canEdit: boolean;
  /** False for a catalog book and for the reader's own, which can only be corrected. */
  canReportViolation: boolean;
}

export function canEditBook(
  user: User,
  { createdBy, isLocked, mergedIntoId }: CustomBook,
): boolean {
  return (
    mergedIntoId === null && (user.role === 'moderator' || (createdBy === user.id && !isLocked))
  );
}

export function useBookPermissions(book: Book): BookPermissions {
  const user = useCurrentUser();
  const isCatalogBook = book.source === 'catalog';
  const { data: record = null } = useCustomBook(book.id, !isCatalogBook);

  if (record === null || record === 'hidden' || isHiddenBook(book)) {
    return { isShared: isCatalogBook, canEdit: false, canReportViolation: false };
  }
  return {
    isShared: true,
    canEdit: canEditBook(user, record),
    canReportViolation: record.createdBy !== user.id,
  };
}
