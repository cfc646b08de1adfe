import { randomUUID } from 'node:crypto';

import { DAY_MS, getEventRoomId } from '@inkgrove/domain';

import {
  deleteEventRoom,
  queryEventsWithExpiredRoom,
  syncEventRoom,
} from '../../functions/src/events/eventRoom';
import { adminFirestore, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { buildEventInput } from '../support/factories';
import { createStoredUser } from '../support/users';

async function listMemberIds(eventId: string) {
  const members = await adminFirestore
    .collection('roomMembers')
    .where('roomId', '==', getEventRoomId(eventId))
    .get();
  return new Set(members.docs.map((member) => member.get('userId')));
}

async function createJoinedEvent() {
  const [host, attendee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser(),
  ]);
  const eventId = randomUUID();
  const input = buildEventInput();
  await host.callFunction('createEvent', { eventId, input });
  await attendee.callFunction('joinEvent', { eventId });
  return { host, attendee, eventId, input };
}

test("the host and each attendee are members of the event's room", async () => {
  const { host, attendee, eventId } = await createJoinedEvent();

  expect(await listMemberIds(eventId)).toEqual(new Set([host.id, attendee.id]));
});

test('a removed attendee loses the room', async () => {
  const { host, attendee, eventId } = await createJoinedEvent();

  await host.callFunction('removeAttendee', { eventId, userId: attendee.id });

  expect(await listMemberIds(eventId)).toEqual(new Set([host.id]));
});

test('a promoted user replaces the leaving attendee in the room', async () => {
  const [host, attendee, waitlistedUser] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createTestUser(),
    createStoredUser(),
  ]);
  const event = await createTestEvent({
    host,
    attendees: [attendee],
    waitlistedUsers: [waitlistedUser],
  });
  await syncEventRoom(event.id);

  await attendee.callFunction('leaveEvent', { eventId: event.id });

  expect(await listMemberIds(event.id)).toEqual(new Set([host.id, waitlistedUser.id]));
});

test('the room takes the new title', async () => {
  const { host, eventId, input } = await createJoinedEvent();

  await host.callFunction('updateEvent', { eventId, input: { ...input, title: 'Gothic night' } });

  expect(await readFields(`rooms/${getEventRoomId(eventId)}`)).toMatchObject({
    name: 'Gothic night',
  });
});

test("a hidden event's room has no members", async () => {
  const { eventId } = await createJoinedEvent();
  await adminFirestore.doc(`events/${eventId}`).update({ hidden: true });

  await syncEventRoom(eventId);

  expect(await listMemberIds(eventId)).toEqual(new Set());
});

test.each([
  [29, false],
  [31, true],
])("%i days after a cancellation, the room's expiry is %s", async (dayCount, isExpired) => {
  const { host, eventId } = await createJoinedEvent();
  await host.callFunction('cancelEvent', { eventId });

  const events = await queryEventsWithExpiredRoom(Date.now() + dayCount * DAY_MS).get();

  expect(events.docs.some(({ id }) => id === eventId)).toBe(isExpired);
});

test('deleteEventRoom removes the room and its members', async () => {
  const { eventId } = await createJoinedEvent();

  await deleteEventRoom(eventId);

  expect(await readFields(`rooms/${getEventRoomId(eventId)}`)).toBeNull();
  expect(await listMemberIds(eventId)).toEqual(new Set());
});
