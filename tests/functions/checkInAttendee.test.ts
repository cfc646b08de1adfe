import { type Event, HOUR_MS, MINUTE_MS } from '@inkgrove/domain';

import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { createStoredUser } from '../support/users';

async function createCheckIn(overrides: Partial<Event> & { attendees?: [] }) {
  const [host, attendee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createStoredUser(),
  ]);
  const event = await createTestEvent({
    host,
    attendees: [attendee],
    startsAt: Date.now(),
    ...overrides,
  });
  const request = { eventId: event.id, userId: attendee.id };
  return {
    ...request,
    callCheckIn: () => host.callFunction('checkInAttendee', request),
    callUndo: () => host.callFunction('undoCheckIn', request),
  };
}

test.each([
  ['29 minutes before the start', 29 * MINUTE_MS, 'scheduled' as const],
  ['23 hours after the end', -25 * HOUR_MS, 'ended' as const],
])('checking in twice %s awards 10 stars once', async (_, startOffsetMs, status) => {
  const { eventId, userId, callCheckIn } = await createCheckIn({
    startsAt: Date.now() + startOffsetMs,
    status,
  });

  await callCheckIn();
  await callCheckIn();

  expect(await readFields(`attendances/${eventId}_${userId}`)).toMatchObject({ checkedIn: true });
  expect(await readFields(`users/${userId}`)).toMatchObject({ stars: 10 });
});

test.each<[string, Parameters<typeof createCheckIn>[0], string]>([
  ['an hour before the start', { startsAt: Date.now() + HOUR_MS }, 'check_in_closed'],
  ['25 hours after the end', { startsAt: Date.now() - 27 * HOUR_MS }, 'check_in_closed'],
  ['for a cancelled event', { status: 'cancelled' }, 'event_cancelled'],
  ["for another host's event", { hostId: 'otherHost' }, 'not_event_host'],
  ['for a user who has not joined', { attendees: [] }, 'attendance_not_found'],
])('checkInAttendee fails %s', async (_, overrides, reason) => {
  const { userId, callCheckIn } = await createCheckIn(overrides);

  await expect(callCheckIn()).rejects.toMatchObject({ details: { reason } });

  expect(await readFields(`users/${userId}`)).toMatchObject({ stars: 0 });
});

test('undoCheckIn reverses the check-in and its stars, also after a retry', async () => {
  const { eventId, userId, callCheckIn, callUndo } = await createCheckIn({});
  await callCheckIn();

  await callUndo();
  await callUndo();

  expect(await readFields(`attendances/${eventId}_${userId}`)).toMatchObject({ checkedIn: false });
  expect(await readFields(`users/${userId}`)).toMatchObject({ stars: 0 });
});

test("undoCheckIn fails for another host's event", async () => {
  const { callUndo } = await createCheckIn({ hostId: 'otherHost' });

  await expect(callUndo()).rejects.toMatchObject({ details: { reason: 'not_event_host' } });
});
