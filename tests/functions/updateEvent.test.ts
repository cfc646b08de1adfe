import {
  DAY_MS,
  type Event,
  type EventInput,
  HOUR_MS,
  timestampSchema,
  toEventInput,
} from '@inkgrove/domain';

import { adminFirestore, readFields } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createTestEvent, listParticipantIds } from '../support/events';
import { TEST_ONLINE_URL, TEST_PLACE } from '../support/factories';
import { createStoredUser, listNotifications } from '../support/users';

let host: TestUser;

beforeAll(async () => {
  host = await createTestUser({ isLinked: true });
});

function callUpdateEvent(event: Event, changes: Partial<EventInput>) {
  const details = { onlineUrl: TEST_ONLINE_URL, directions: null };
  const input = { ...toEventInput(event, details), ...changes };
  return host.callFunction('updateEvent', { eventId: event.id, input });
}

test('a new time and venue notify an attendee once, also after a retry', async () => {
  const attendee = await createStoredUser();
  const event = await createTestEvent({ host, attendees: [attendee] });
  const changes = { endsAt: event.endsAt + HOUR_MS, place: { ...TEST_PLACE, name: 'SALT Galata' } };

  await callUpdateEvent(event, changes);
  await callUpdateEvent(event, changes);

  expect(await listNotifications(attendee.id)).toMatchObject([
    { type: 'event_updated', subjectId: event.id, changedFields: ['time', 'venue'] },
  ]);
});

test('repeated edits collapse into one notice with the latest values', async () => {
  const attendee = await createStoredUser();
  const event = await createTestEvent({ host, attendees: [attendee] });
  const startsAt = event.startsAt + HOUR_MS;

  await callUpdateEvent(event, { startsAt });
  await callUpdateEvent(event, { startsAt, place: { ...TEST_PLACE, name: 'SALT Galata' } });

  expect(await listNotifications(attendee.id)).toMatchObject([
    { changedFields: ['time', 'venue'], eventSummary: { startsAt, venueName: 'SALT Galata' } },
  ]);
});

test('a notice is committed together with the edit', async () => {
  const attendee = await createStoredUser();
  const event = await createTestEvent({ host, attendees: [attendee] });

  await callUpdateEvent(event, { endsAt: event.endsAt + HOUR_MS });

  const storedEvent = await adminFirestore.doc(`events/${event.id}`).get();
  const notice = await adminFirestore
    .doc(`notifications/${attendee.id}_event_updated_${event.id}`)
    .get();
  expect(notice.updateTime).toEqual(storedEvent.updateTime);
});

test('the waitlist is told of a new time, but not of new directions', async () => {
  const waitlistedUser = await createStoredUser();
  const event = await createTestEvent({
    host,
    attendeeCount: 12,
    waitlistedUsers: [waitlistedUser],
  });

  await callUpdateEvent(event, { endsAt: event.endsAt + HOUR_MS, directions: 'Side door' });

  expect(await listNotifications(waitlistedUser.id)).toMatchObject([{ changedFields: ['time'] }]);
});

test('new directions are stored and notified', async () => {
  const attendee = await createStoredUser();
  const event = await createTestEvent({ host, attendees: [attendee] });

  await callUpdateEvent(event, { directions: 'Side door' });

  expect(await readFields(`eventDirections/${event.id}`)).toEqual({ text: 'Side door' });
  expect(await listNotifications(attendee.id)).toMatchObject([{ changedFields: ['directions'] }]);
});

test('a postponement cancels a check-in and its stars', async () => {
  const attendee = await createStoredUser();
  const event = await createTestEvent({ host, attendees: [attendee], startsAt: Date.now() });
  await host.callFunction('checkInAttendee', { eventId: event.id, userId: attendee.id });

  await callUpdateEvent(event, {
    startsAt: event.startsAt + DAY_MS,
    endsAt: event.endsAt + DAY_MS,
  });

  expect(await readFields(`attendances/${event.id}_${attendee.id}`)).toMatchObject({
    checkedIn: false,
  });
  expect(await readFields(`users/${attendee.id}`)).toMatchObject({ stars: 0 });
});

test('a new link is stored and notified', async () => {
  const attendee = await createStoredUser();
  const event = await createTestEvent({ host, mode: 'online', attendees: [attendee] });

  await callUpdateEvent(event, { onlineUrl: 'https://meet.example.com/new' });

  expect(await readFields(`eventOnlineUrls/${event.id}`)).toEqual({
    url: 'https://meet.example.com/new',
  });
  expect(await listNotifications(attendee.id)).toMatchObject([{ changedFields: ['link'] }]);
});

test('a new title, also of a started event, is stored without a notice', async () => {
  const attendee = await createStoredUser();
  const event = await createTestEvent({
    host,
    attendees: [attendee],
    startsAt: Date.now() - HOUR_MS,
  });

  await callUpdateEvent(event, { title: 'A better title' });

  expect(await readFields(`events/${event.id}`)).toMatchObject({ title: 'A better title' });
  expect(await listNotifications(attendee.id)).toEqual([]);
});

test('a new end is copied to the attendances', async () => {
  const attendee = await createStoredUser();
  const event = await createTestEvent({ host, attendees: [attendee] });

  await callUpdateEvent(event, { endsAt: event.endsAt + DAY_MS });

  const attendance = await readFields(`attendances/${event.id}_${attendee.id}`);
  expect(timestampSchema.parse(attendance?.eventEndsAt)).toBe(event.endsAt + DAY_MS);
});

test('added seats are filled from the waitlist in order', async () => {
  const [first, second] = await Promise.all([createStoredUser(), createStoredUser()]);
  const event = await createTestEvent({
    host,
    capacity: 2,
    attendeeCount: 2,
    waitlistedUsers: [first, second],
  });

  await callUpdateEvent(event, { capacity: 3, endsAt: event.endsAt + HOUR_MS });

  expect(await listParticipantIds('attendances', event.id)).toEqual([first.id]);
  expect(await listParticipantIds('waitlistEntries', event.id)).toEqual([second.id]);
  expect(await readFields(`events/${event.id}`)).toMatchObject({
    attendeeCount: 3,
    waitlistCount: 1,
  });
});

test.each<[string, Partial<Event>, Partial<EventInput>, string]>([
  [
    'a capacity below attendance',
    { attendeeCount: 3 },
    { capacity: 2 },
    'capacity_below_attendance',
  ],
  [
    'a start moved into the past',
    {},
    { startsAt: Date.now() - HOUR_MS, endsAt: Date.now() + HOUR_MS },
    'event_start_in_past',
  ],
  ["another host's event", { hostId: 'otherHost' }, {}, 'not_event_host'],
  ['a cancelled event', { status: 'cancelled' }, {}, 'event_cancelled'],
  ['an ended event', { startsAt: Date.now() - DAY_MS }, {}, 'event_ended'],
])('updateEvent rejects %s', async (_, overrides, changes, reason) => {
  const event = await createTestEvent({ host, ...overrides });

  await expect(callUpdateEvent(event, changes)).rejects.toMatchObject({ details: { reason } });
});
