import { buildBook, buildListEntry } from '../../../tests/support/factories';
import { buildProgressRecord } from '../../../tests/support/factories/journal';
import { combineProgressRecords } from '../journal/progressRecords';
import { calculateRatingSpread } from './tallies';
import { createYearReview } from './yearReview';

const FINISHED_FIELDS = { userId: 'ana', status: 'read', finishedAt: '2027-01-10' } as const;

test('a private book adds to no part of the year in review', () => {
  const publicEntry = buildListEntry({ ...FINISHED_FIELDS, rating: 3 });
  const privateEntry = buildListEntry({
    ...FINISHED_FIELDS,
    book: buildBook({ title: 'Diary', genre: 'romance' }),
    rating: 5,
    isPrivate: true,
  });
  const dayRecords = combineProgressRecords([
    buildProgressRecord({ bookId: publicEntry.bookId, date: '2027-01-09' }),
    buildProgressRecord({ bookId: privateEntry.bookId, date: '2027-01-10' }),
  ]);

  expect(createYearReview([privateEntry, publicEntry], dayRecords, 2027)).toEqual({
    year: 2027,
    bookCount: 1,
    pageCount: 300,
    dayCount: 1,
    topGenre: 'literary-fiction',
    favoriteBooks: [publicEntry.book],
  });
});

test('the spread of ratings counts a fraction with the whole rating below it', () => {
  const spread = calculateRatingSpread([5, 4.5, 4, 0.5]);

  expect(spread.map(({ count }) => count)).toEqual([1, 2, 0, 0, 1]);
});
