import { DAY_MS, type Event, HOUR_MS } from '@inkgrove/domain';

import { buildEvent } from '../../../tests/support/factories';
import { listEventReminders } from './listEventReminders';
import type { PlannedEvent } from './stores/plannedEventStore';

const STARTS_AT = Date.parse('2027-02-02T19:00Z');

function listReminderTimes(role: PlannedEvent['role'], now: number, overrides?: Partial<Event>) {
  const event = buildEvent({ startsAt: STARTS_AT, ...overrides });
  const details = { onlineUrl: null, directions: null };
  return listEventReminders([{ event, role, details }], now).map(({ firesAt }) => firesAt);
}

test.each(['attendee', 'host'] as const)('the %s is reminded a day and an hour before', (role) => {
  expect(listReminderTimes(role, 0)).toEqual([STARTS_AT - DAY_MS, STARTS_AT - HOUR_MS]);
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
