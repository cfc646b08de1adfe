import type { Book } from '../books/book';
import type { Genre } from '../books/genres';
import type { DayRecord } from '../journal/progressRecords';
import { calculateReadingDays, sumReadingDays } from '../journal/readingDays';
import type { ListEntry } from '../reading-list/listEntry';
import { calculateYearStatistics, listEntriesFinishedInYear } from './readingStatistics';

const MAX_FAVORITE_COUNT = 5;

export interface YearReview {
  year: number;
  bookCount: number;
  pageCount: number;
  dayCount: number;
  topGenre: Genre | null;
  /** The highest rated first. */
  favoriteBooks: Book[];
}

/** Made to be shared, so private and removed books add to no figure. */
export function createYearReview(
  entries: readonly ListEntry[],
  dayRecords: readonly DayRecord[],
  year: number,
): YearReview {
  const publicEntries = entries.filter(({ isPrivate }) => !isPrivate);
  const publicBookIds = new Set(publicEntries.map(({ bookId }) => bookId));
  const days = calculateReadingDays(dayRecords.filter(({ bookId }) => publicBookIds.has(bookId)));
  const { bookCount, pageCount, genres } = calculateYearStatistics(publicEntries, year);
  const rankedBooks = listEntriesFinishedInYear(publicEntries, year)
    .sort((first, second) => (second.rating ?? 0) - (first.rating ?? 0))
    .map(({ book }) => book);
  return {
    year,
    bookCount,
    pageCount,
    dayCount: sumReadingDays(days, `${year}-01-01`, `${year}-12-31`).dayCount,
    topGenre: genres[0]?.genre ?? null,
    favoriteBooks: [...new Set(rankedBooks)].slice(0, MAX_FAVORITE_COUNT),
  };
}
