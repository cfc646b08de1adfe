import { getBookTextKeys } from './getBookTextKeys';
import type { ListEntry } from './listEntry';

export type ListSortOrder = 'recent' | 'title' | 'author' | 'length' | 'rating';

type Comparator = (first: ListEntry, second: ListEntry) => number;

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function getActivityTime(entry: ListEntry): number {
  return entry.status === 'reading' ? entry.updatedAt : entry.addedAt;
}

const COMPARATORS: Record<ListSortOrder, Comparator> = {
  recent: (first, second) =>
    compareStrings(second.finishedAt ?? '', first.finishedAt ?? '') ||
    getActivityTime(second) - getActivityTime(first),
  title: (first, second) =>
    compareStrings(getBookTextKeys(first.book).titleKey, getBookTextKeys(second.book).titleKey),
  author: (first, second) =>
    compareStrings(getBookTextKeys(first.book).authorKey, getBookTextKeys(second.book).authorKey),
  length: (first, second) =>
    (first.totalPages ?? Number.MAX_SAFE_INTEGER) - (second.totalPages ?? Number.MAX_SAFE_INTEGER),
  rating: (first, second) => (second.rating ?? 0) - (first.rating ?? 0),
};

/**
 * Sorts entries of one status; those without the sorted value come last. `recent` means last
 * added for Want to read, last edited for Reading and last finished for Read.
 */
export function sortListEntries(
  entries: readonly ListEntry[],
  sortOrder: ListSortOrder,
): ListEntry[] {
  const compare = COMPARATORS[sortOrder];
  return [...entries].sort(
    (first, second) => compare(first, second) || compareStrings(first.bookId, second.bookId),
  );
}
