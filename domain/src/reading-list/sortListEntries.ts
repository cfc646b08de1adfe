import { getBookTextKeys } from './getBookTextKeys';
import type { ListEntry } from './listEntry';

export const LIST_SORT_ORDERS = ['recent', 'title', 'author', 'length', 'rating'] as const;
export type ListSortOrder = (typeof LIST_SORT_ORDERS)[number];

type SortKey = string | number;

/** Orders numbers by value and strings by code unit, both ascending. */
function compareSortKeys(first: SortKey, second: SortKey): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** A key, and a second one for the entries that share it. */
const KEY_GETTERS: Record<ListSortOrder, (entry: ListEntry) => [SortKey, SortKey]> = {
  recent: ({ finishedAt, status, updatedAt, addedAt }) => [
    finishedAt === null ? Infinity : -Date.parse(finishedAt),
    status === 'reading' ? -updatedAt : -addedAt,
  ],
  title: ({ book }) => [getBookTextKeys(book).titleKey, 0],
  author: ({ book }) => [getBookTextKeys(book).authorKey, 0],
  length: ({ totalPages }) => [totalPages ?? Infinity, 0],
  rating: ({ rating }) => [-(rating ?? 0), 0],
};

/**
 * Sorts entries of one status; those without the sorted value come last. `recent` means last
 * added for Want to read, last edited for Reading and last finished for Read.
 */
export function sortListEntries(
  entries: readonly ListEntry[],
  sortOrder: ListSortOrder,
): ListEntry[] {
  const getKeys = KEY_GETTERS[sortOrder];
  return entries
    .map((entry) => ({ entry, keys: getKeys(entry) }))
    .sort(
      (first, second) =>
        compareSortKeys(first.keys[0], second.keys[0]) ||
        compareSortKeys(first.keys[1], second.keys[1]) ||
        compareSortKeys(first.entry.bookId, second.entry.bookId),
    )
    .map(({ entry }) => entry);
}
