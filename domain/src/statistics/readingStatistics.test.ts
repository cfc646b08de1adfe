import { buildBook, buildListEntry } from '../../../tests/support/factories';
import type { ListEntry } from '../reading-list/listEntry';
import {
  calculateYearStatistics,
  countFinishedBooks,
  listEntriesWithoutPageCount,
  listReadingYears,
  listUndatedEntries,
} from './readingStatistics';

function buildReadEntry(finishedAt: string | null, overrides: Partial<ListEntry> = {}) {
  return buildListEntry({ userId: 'ana', status: 'read', finishedAt, ...overrides });
}

test('a book finished on 31 December counts in that year', () => {
  expect(
    countFinishedBooks([buildReadEntry('2026-12-31'), buildReadEntry('2027-01-01')], 2026),
  ).toBe(1);
});

test('an undated book counts in no year', () => {
  expect(countFinishedBooks([buildReadEntry(null)], new Date().getFullYear())).toBe(0);
});

test('an earlier read counts while the book is being read again', () => {
  const entry = buildReadEntry(null, {
    status: 'reading',
    previousReads: [{ startedAt: null, finishedAt: '2025-05-01' }],
  });

  expect(countFinishedBooks([entry], 2025)).toBe(1);
});

test('listReadingYears starts with the current year', () => {
  expect(
    listReadingYears([buildReadEntry('2019-02-01'), buildReadEntry('2024-02-01')], 2027),
  ).toEqual([2027, 2024, 2019]);
});

test('a month sums the books and the known page counts', () => {
  const entries = [
    buildReadEntry('2026-03-01', { totalPages: 200 }),
    buildReadEntry('2026-03-31', { totalPages: null }),
  ];

  expect(calculateYearStatistics(entries, 2026).months[2]).toEqual({
    bookCount: 2,
    pageCount: 200,
  });
});

test('genres are ordered by count, with no genre last', () => {
  const genres = [null, null, null, 'horror', 'poetry', 'poetry'] as const;
  const entries = genres.map((genre) =>
    buildReadEntry('2026-03-01', { book: buildBook({ genre }) }),
  );

  expect(calculateYearStatistics(entries, 2026).genres).toEqual([
    { genre: 'poetry', bookCount: 2 },
    { genre: 'horror', bookCount: 1 },
    { genre: null, bookCount: 3 },
  ]);
});

test('the average rating ignores unrated books', () => {
  const entries = [4, 5, null].map((rating) => buildReadEntry('2026-03-01', { rating }));

  expect(calculateYearStatistics(entries, 2026).averageRating).toBe(4.5);
});

test('listEntriesWithoutPageCount lists each book of the year once', () => {
  const previousReads = [{ startedAt: null, finishedAt: '2026-01-05' }];
  const entry = buildReadEntry('2026-03-01', { totalPages: null, previousReads });
  const otherEntries = [
    buildReadEntry('2026-03-01'),
    buildReadEntry('2025-03-01', { totalPages: null }),
  ];

  expect(listEntriesWithoutPageCount([entry, ...otherEntries], 2026)).toEqual([entry]);
});

test('listUndatedEntries includes an undated book that is being read again', () => {
  const previousReads = [{ startedAt: null, finishedAt: null }];
  const entry = buildReadEntry(null, { status: 'reading', previousReads });

  expect(listUndatedEntries([entry, buildListEntry({ userId: 'ana' })])).toEqual([entry]);
});

test('an earlier read counts with its own rating', () => {
  const previousReads = [{ startedAt: null, finishedAt: '2019-06-30', rating: 2 }];
  const entry = buildReadEntry('2026-03-01', { rating: 5, previousReads });

  expect(calculateYearStatistics([entry], 2019).averageRating).toBe(2);
});
