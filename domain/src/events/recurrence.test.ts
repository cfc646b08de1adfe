import { calculateNextOccurrence, describeRecurrence, listNextOccurrences } from './recurrence';

const event = {
  startsAt: Date.parse('2026-03-24T18:30Z'),
  endsAt: Date.parse('2026-03-24T20:30Z'),
  timeZone: 'Europe/Berlin',
};

test('calculateNextOccurrence keeps 19:30 in Berlin across the change to summer time', () => {
  expect(calculateNextOccurrence(event, 'weekly', Date.parse('2026-03-20'))).toEqual({
    startsAt: Date.parse('2026-03-31T17:30Z'),
    endsAt: Date.parse('2026-03-31T19:30Z'),
  });
});

test('calculateNextOccurrence skips the weeks that have passed', () => {
  const { startsAt } = calculateNextOccurrence(event, 'weekly', Date.parse('2026-04-22'));

  expect(startsAt).toBe(Date.parse('2026-04-28T17:30Z'));
});

test.each([
  ['a second Sunday', '2027-01-10', '2027-01-10', ['2027-01-17', '2027-01-24', '2027-02-14']],
  ['a fifth Sunday', '2027-01-31', '2027-01-31', ['2027-02-07', '2027-02-14', '2027-02-28']],
  ['a second Sunday, weeks later', '2027-01-10', '2027-02-01', ['2027-02-07', '2027-02-14']],
])('listNextOccurrences after %s', (_, startDate, today, expectedDates) => {
  const startsAt = Date.parse(`${startDate}T15:00Z`);
  const previousEvent = { startsAt, endsAt: startsAt + 1, timeZone: 'UTC' };

  const occurrences = listNextOccurrences(previousEvent, Date.parse(today));

  expect(occurrences.map((times) => new Date(times.startsAt).toISOString())).toEqual(
    expectedDates.map((date) => `${date}T15:00:00.000Z`),
  );
});

test.each([
  ['fortnightly', '2026-04-08', '2026-04-21T17:30Z'],
  ['monthly', '2026-03-25', '2026-04-28T17:30Z'],
] as const)('a %s series keeps its pattern after %s', (recurrence, today, expectedStart) => {
  const { startsAt } = calculateNextOccurrence(event, recurrence, Date.parse(today));

  expect(startsAt).toBe(Date.parse(expectedStart));
});

test.each([
  ['weekly', 'Every Tuesday'],
  ['fortnightly', 'Every other Tuesday'],
  ['monthly', 'Fourth Tuesday monthly'],
] as const)('describeRecurrence for %s', (recurrence, expectedText) => {
  expect(describeRecurrence(recurrence, event.startsAt, event.timeZone)).toBe(expectedText);
});
