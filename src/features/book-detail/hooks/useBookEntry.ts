import { type Book, findRespelledEntry, type ListEntry } from '@inkgrove/domain';
import { useMemo } from 'react';

import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';

/** Returns the reader's entry for `book`, also one that spells it differently and has another id. */
export function useBookEntry(book: Book | null): ListEntry | null {
  const entry = useListEntry(book?.id ?? null);
  const entries = useReadingList((state) => state.entries);
  return useMemo(
    () => entry ?? (book && findRespelledEntry(entries, book)),
    [book, entries, entry],
  );
}
