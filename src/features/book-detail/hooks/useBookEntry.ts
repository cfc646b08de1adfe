import {
  type Book,
  compareBooks,
  type ListEntry,
  searchListEntries,
  tokenizeSearchText,
} from '@inkgrove/domain';
import { useMemo } from 'react';

import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';

/** Narrows by the author's words first, because comparing every entry is slow in a large list. */
function findRespelledEntry(entries: ListEntry[], book: Book): ListEntry | null {
  const comparableEntries = entries.filter(
    (entry) => book.source !== 'catalog' || entry.book.source !== 'catalog',
  );
  const candidates = tokenizeSearchText(book.author)
    .filter((word) => word.length > 2)
    .flatMap((word) => searchListEntries(comparableEntries, word));
  return candidates.find((entry) => compareBooks(entry.book, book) === 'same') ?? null;
}

/** Returns the reader's entry for `book`, also one that spells it differently and has another id. */
export function useBookEntry(book: Book | null): ListEntry | null {
  const entry = useListEntry(book?.id ?? null);
  const entries = useReadingList((state) => state.entries);
  return useMemo(
    () => entry ?? (book && findRespelledEntry(entries, book)),
    [book, entries, entry],
  );
}
