import {
  calculateNextOccurrence,
  getEventPhase,
  isCheckInOpen,
  listNextOccurrences,
} from './eventSchedule';

const event = {
  status: 'scheduled',
  startsAt: Date.parse('2026-03-24T18:30Z'),
  endsAt: Date.parse('2026-03-24T20:30Z'),
  timeZone: 'Europe/Berlin',
} as const;

test.each([
  ['2026-03-24T18:29Z', 'upcoming'],
  ['2026-03-24T18:30Z', 'started'],
  ['2026-03-24T20:30Z', 'ended'],
])('getEventPhase of a scheduled event at %s is %s', (now, expectedPhase) => {
  expect(getEventPhase(event, Date.parse(now))).toBe(expectedPhase);
});

test('getEventPhase stays cancelled after endsAt', () => {
  expect(getEventPhase({ ...event, status: 'cancelled' }, Date.parse('2026-04-01'))).toBe(
    'cancelled',
  );
});

test.each([
  ['2026-03-24T17:59:59Z', false],
  ['2026-03-24T18:00:00Z', true],
  ['2026-03-25T20:30:00Z', true],
  ['2026-03-25T20:30:01Z', false],
])('isCheckInOpen at %s is %s', (now, expected) => {
  expect(isCheckInOpen(event, Date.parse(now))).toBe(expected);
});

test('isCheckInOpen is false for a cancelled event', () => {
  expect(isCheckInOpen({ ...event, status: 'cancelled' }, event.startsAt)).toBe(false);
});

test('calculateNextOccurrence keeps 19:30 in Berlin across the change to summer time', () => {
  expect(calculateNextOccurrence(event, Date.parse('2026-03-20'))).toEqual({
    startsAt: Date.parse('2026-03-31T17:30Z'),
    endsAt: Date.parse('2026-03-31T19:30Z'),
  });
});

test('calculateNextOccurrence skips the weeks that have passed', () => {
  const { startsAt } = calculateNextOccurrence(event, Date.parse('2026-04-22'));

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
