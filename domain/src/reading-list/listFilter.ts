import type { Genre } from '../books/genres';
import { type BookFormat, type BookMarks, NO_BOOK_MARKS } from './bookMarks';
import type { ListEntry } from './listEntry';

/** An entry must meet every condition that is set. */
export interface ListFilter {
  tag?: string;
  format?: BookFormat;
  genre?: Genre;
  minRating?: number;
  mark?: 'isOwned' | 'isPaused';
}

/** The mark outlives a change of status, but means nothing unless the book is being read. */
export function isPausedEntry(entry: ListEntry, marks: BookMarks): boolean {
  return marks.isPaused && entry.status === 'reading' && !entry.isAbandoned;
}

export function countFilterConditions(filter: ListFilter): number {
  return Object.values(filter).filter((value) => value !== undefined).length;
}

export function matchesListFilter(
  entry: ListEntry,
  marks: BookMarks = NO_BOOK_MARKS,
  { tag, format, genre, minRating, mark }: ListFilter,
): boolean {
  return (
    (tag === undefined || marks.tags.includes(tag)) &&
    (format === undefined || marks.format === format) &&
    (genre === undefined || entry.book.genre === genre) &&
    (minRating === undefined || (entry.rating ?? 0) >= minRating) &&
    (mark !== 'isOwned' || marks.isOwned) &&
    (mark !== 'isPaused' || isPausedEntry(entry, marks))
  );
}

/** Returns the Want to read entries that are in Up next, in the reader's order. */
export function listUpNextEntries(
  entries: readonly ListEntry[],
  marksByBookId: ReadonlyMap<string, BookMarks>,
): ListEntry[] {
  const getRank = ({ bookId }: ListEntry): number | null =>
    marksByBookId.get(bookId)?.upNextRank ?? null;
  return entries
    .filter((entry) => entry.status === 'want' && getRank(entry) !== null)
    .sort(
      (first, second) =>
        (getRank(first) ?? 0) - (getRank(second) ?? 0) || first.bookId.localeCompare(second.bookId),
    );
}
