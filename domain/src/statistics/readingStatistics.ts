import type { Genre } from '../books/genres';
import type { ListEntry } from '../reading-list/listEntry';
import { listFinishedReads } from '../reading-list/reads';
import { tallyValues } from './tallies';

const MONTHS_PER_YEAR = 12;

export interface ReadingTotals {
  bookCount: number;
  pageCount: number;
}

export interface YearStatistics extends ReadingTotals {
  /** January first. */
  months: ReadingTotals[];
  /** Most read first; books without a genre come last. */
  genres: { genre: Genre | null; bookCount: number }[];
  /** Null when no book of the year is rated. */
  averageRating: number | null;
}

interface DatedRead {
  entry: ListEntry;
  rating: number | null;
  year: number;
  monthIndex: number;
}

/** A book that was read twice appears twice. A read without a finish date is in no year. */
function listDatedReads(entries: readonly ListEntry[]): DatedRead[] {
  return entries.flatMap((entry) =>
    listFinishedReads(entry).flatMap(({ finishedAt, rating }) =>
      finishedAt === null
        ? []
        : {
            entry,
            rating: rating ?? entry.rating,
            year: Number(finishedAt.slice(0, 4)),
            monthIndex: Number(finishedAt.slice(5, 7)) - 1,
          },
    ),
  );
}

function listFinishedReadsInYear(entries: readonly ListEntry[], year: number): DatedRead[] {
  return listDatedReads(entries).filter((read) => read.year === year);
}

function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function calculateTotals(reads: DatedRead[]): ReadingTotals {
  return {
    bookCount: reads.length,
    pageCount: calculateSum(reads.map(({ entry }) => entry.totalPages ?? 0)),
  };
}

function countGenres(reads: DatedRead[]): YearStatistics['genres'] {
  return tallyValues(reads.map(({ entry }) => entry.book.genre))
    .map(({ key, count }) => ({ genre: key, bookCount: count }))
    .sort((first, second) => Number(first.genre === null) - Number(second.genre === null));
}

/** Returns an entry once for each of its reads that ended in `year`, with that read's rating. */
export function listEntriesFinishedInYear(
  entries: readonly ListEntry[],
  year: number,
): ListEntry[] {
  return listFinishedReadsInYear(entries, year).map(({ entry, rating }) => ({ ...entry, rating }));
}

export function countFinishedBooks(entries: readonly ListEntry[], year: number): number {
  return listFinishedReadsInYear(entries, year).length;
}

/** Returns the entries whose latest finished read has no finish date. */
export function listUndatedEntries(entries: readonly ListEntry[]): ListEntry[] {
  return entries.filter((entry) => listFinishedReads(entry).at(-1)?.finishedAt === null);
}

/** Returns the entries that count as books in `year`, but add nothing to its pages. */
export function listEntriesWithoutPageCount(
  entries: readonly ListEntry[],
  year: number,
): ListEntry[] {
  const finishedEntries = new Set(listFinishedReadsInYear(entries, year).map(({ entry }) => entry));
  return [...finishedEntries].filter(({ totalPages }) => totalPages === null);
}

/** Returns `currentYear` and each year with a finished book, latest first. */
export function listReadingYears(entries: readonly ListEntry[], currentYear: number): number[] {
  const years = new Set([currentYear, ...listDatedReads(entries).map(({ year }) => year)]);
  return [...years].sort((first, second) => second - first);
}

export function calculateYearStatistics(
  entries: readonly ListEntry[],
  year: number,
): YearStatistics {
  const reads = listFinishedReadsInYear(entries, year);
  const ratings = reads.flatMap(({ rating }) => rating ?? []);
  return {
    ...calculateTotals(reads),
    months: Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
      calculateTotals(reads.filter((read) => read.monthIndex === monthIndex)),
    ),
    genres: countGenres(reads),
    averageRating: ratings.length === 0 ? null : calculateSum(ratings) / ratings.length,
  };
}
