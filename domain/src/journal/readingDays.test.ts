import { buildProgressRecord } from '../../../tests/support/factories/journal';
import { combineProgressRecords } from './progressRecords';
import { calculateReadingDays, calculateStreak, estimateFinishDate } from './readingDays';

function createDayRecords(dates: string[]) {
  return combineProgressRecords(
    dates.map((date) => buildProgressRecord({ date, start: 0, end: 20 })),
  );
}

test('a day totals pages and minutes apart, and a percent only marks it', () => {
  const records = combineProgressRecords([
    buildProgressRecord({ bookId: 'print', start: 0, end: 20 }),
    buildProgressRecord({ bookId: 'audio', unit: 'minutes', start: 60, end: 105 }),
    buildProgressRecord({ date: '2027-01-09', unit: 'percent', start: 0, end: 5 }),
  ]);

  expect(Object.fromEntries(calculateReadingDays(records))).toEqual({
    '2027-01-09': { pages: 0, minutes: 0 },
    '2027-01-10': { pages: 20, minutes: 45 },
  });
});

test.each([
  ['2027-01-01', 3],
  ['2027-01-02', 3],
  ['2027-01-03', 0],
])('three days over New Year are, on %s, a streak of %d', (today, expectedStreak) => {
  const days = calculateReadingDays(createDayRecords(['2026-12-30', '2026-12-31', '2027-01-01']));

  expect(calculateStreak(days, today)).toBe(expectedStreak);
});

test('the finish estimate counts the days without reading', () => {
  const dayRecords = createDayRecords(['2027-01-07', '2027-01-10']);

  expect(estimateFinishDate(dayRecords, 50, '2027-01-10')).toBe('2027-01-15');
});

test.each([
  ['one reading day', ['2027-01-10']],
  ['days more than two weeks ago', ['2026-12-01', '2026-12-02']],
])('there is no finish estimate from %s', (_name, dates) => {
  expect(estimateFinishDate(createDayRecords(dates), 50, '2027-01-10')).toBeNull();
});
