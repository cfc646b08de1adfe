import { DAY_MS, type Event, HOUR_MS } from '@inkgrove/domain';

import { buildEvent } from '../../../tests/support/factories';
import { listEventReminders } from './listEventReminders';
import type { PlannedEvent } from './stores/plannedEventStore';

const STARTS_AT = Date.parse('2027-02-02T19:00Z');
const NO_DETAILS = { onlineUrl: null, directions: null };

function listReminderTimes(role: PlannedEvent['role'], now: number, overrides?: Partial<Event>) {
  const event = buildEvent({ startsAt: STARTS_AT, ...overrides });
  return listEventReminders([{ event, role, details: NO_DETAILS }], now).map(
    ({ firesAt }) => firesAt,
  );
}

test.each(['attendee', 'host'] as const)('the %s is reminded a day and an hour before', (role) => {
  expect(listReminderTimes(role, 0)).toEqual([STARTS_AT - DAY_MS, STARTS_AT - HOUR_MS]);
});

test('a reminder opens the event, and holds no venue or time that a later edit could outdate', () => {
  const event = buildEvent({ id: 'event1', title: 'Gothic night', startsAt: STARTS_AT });

  const [reminder] = listEventReminders([{ event, role: 'attendee', details: NO_DETAILS }], 0);

  expect(reminder).toMatchObject({
    title: 'Gothic night',
    body: 'Still on for tomorrow? Tap for the latest details before you go.',
    path: '/meetup/event1',
  });
});

test('a reminder whose time has passed is left out', () => {
  expect(listReminderTimes('attendee', STARTS_AT - 2 * HOUR_MS)).toEqual([STARTS_AT - HOUR_MS]);
});

test('a waitlisted user gets no reminder', () => {
  expect(listReminderTimes('waitlisted', 0)).toEqual([]);
});

test('a cancelled event has no reminder', () => {
  expect(listReminderTimes('attendee', 0, { status: 'cancelled' })).toEqual([]);
});
