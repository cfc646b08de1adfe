import { formatShortAge, formatTimeAgo } from './formatDates';

const NOW = new Date('2027-01-10T18:00').getTime();

test.each([
  ['2027-01-10T17:59:30', 'now', 'Just now'],
  ['2027-01-10T17:40', '20 min', '20 min ago'],
  ['2027-01-10T09:00', '9 h', '9 h ago'],
  ['2027-01-09T23:00', 'Sat', 'Yesterday'],
  ['2027-01-05T12:00', 'Tue', 'Tuesday'],
  ['2027-01-02T12:00', '2 Jan', '2 January'],
  ['2026-12-24T12:00', '24 Dec 2026', '24 December 2026'],
])('%s is shown as "%s" and "%s"', (dateText, expectedShortAge, expectedTimeAgo) => {
  const time = new Date(dateText).getTime();

  expect([formatShortAge(time, NOW), formatTimeAgo(time, NOW)]).toEqual([
    expectedShortAge,
    expectedTimeAgo,
  ]);
});
