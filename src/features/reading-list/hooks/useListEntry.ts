import type { ListEntry } from '@inkgrove/domain';

import { useReadingList } from './useReadingList';

/** Returns null when the book is not on the list, and until the list is loaded. */
export function useListEntry(bookId: string | null): ListEntry | null {
  return useReadingList(({ entriesByBookId }) => {
    const entry = bookId === null ? undefined : entriesByBookId.get(bookId);
    return entry?.deletedAt === null ? entry : null;
  });
}
