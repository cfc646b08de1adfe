import { getEventPhase, isCheckInOpen } from './eventSchedule';

const event = {
  status: 'scheduled',
  startsAt: Date.parse('2026-03-24T18:30Z'),
  endsAt: Date.parse('2026-03-24T20:30Z'),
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
