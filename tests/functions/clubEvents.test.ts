import { randomUUID } from 'node:crypto';

import { getEventRoomId, getRoomMemberId } from '@inkgrove/domain';

import { cancelClubEvents, releaseClubSeats } from '../../functions/src/events/clubEvents';
import { requireEvent } from '../../functions/src/events/eventDocuments';
import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { listParticipantIds } from '../support/events';
import { buildEventInput } from '../support/factories';
import { listNotifications } from '../support/users';

async function createClubEvent() {
  const [host, member] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser({ isLinked: true }),
  ]);
  const [clubId, eventId] = [randomUUID(), randomUUID()];
  for (const { id: userId, handle } of [host, member]) {
    const clubMember = { clubId, userId, handle, joinedAt: Date.now() };
    await writeDocument(`clubMembers/${clubId}_${userId}`, clubMember);
  }
  const input = buildEventInput({ recurrence: 'weekly', directions: 'The side door' });
  await host.callFunction('createEvent', { eventId, clubId, input });
  await member.callFunction('joinEvent', { eventId });
  return { host, member, clubId, eventId };
}

async function removeMember(clubId: string, { id }: TestUser) {
  await adminFirestore.doc(`clubMembers/${clubId}_${id}`).delete();
  await releaseClubSeats(clubId, id);
}

function readRoomMember(eventId: string, { id }: TestUser) {
  return readFields(`roomMembers/${getRoomMemberId(getEventRoomId(eventId), id)}`);
}

test('the other members are told of a new club event', async () => {
  const { member, eventId } = await createClubEvent();

  expect(await listNotifications(member.id)).toMatchObject([
    { type: 'event_club_scheduled', subjectId: eventId },
  ]);
});

test("a stranger cannot join a club's event", async () => {
  const [{ eventId }, stranger] = await Promise.all([createClubEvent(), createTestUser()]);

  await expect(stranger.callFunction('joinEvent', { eventId })).rejects.toMatchObject({
    details: { reason: 'event_not_found' },
  });
});

test('a stranger cannot create an event for a club', async () => {
  const stranger = await createTestUser({ isLinked: true });
  const request = { eventId: randomUUID(), clubId: randomUUID(), input: buildEventInput() };

  await expect(stranger.callFunction('createEvent', request)).rejects.toMatchObject({
    details: { reason: 'permission_denied' },
  });
});

test("the next date of a club's series stays the club's", async () => {
  const { host, clubId, eventId } = await createClubEvent();

  await host.callFunction('cancelEvent', { eventId, isThisDateOnly: true });

  const { nextEventId } = await requireEvent(eventId);
  expect(await readFields(`events/${nextEventId}`)).toMatchObject({ clubId });
});

test('a removed member loses their seat', async () => {
  const { member, clubId, eventId } = await createClubEvent();

  await removeMember(clubId, member);

  expect(await listParticipantIds('attendances', eventId)).toEqual([]);
});

test("a removed member loses a finished event's room", async () => {
  const { host, member, clubId, eventId } = await createClubEvent();
  await host.callFunction('cancelEvent', { eventId });

  await removeMember(clubId, member);

  expect(await readRoomMember(eventId, member)).toBeNull();
});

test("a removed host's event is cancelled, with no later date", async () => {
  const { host, clubId, eventId } = await createClubEvent();

  await removeMember(clubId, host);

  expect(await requireEvent(eventId)).toMatchObject({ status: 'cancelled', nextEventId: null });
});

test("closing a club deletes its events' rooms and directions", async () => {
  const { clubId, eventId } = await createClubEvent();

  await cancelClubEvents(clubId);

  expect(await readFields(`rooms/${getEventRoomId(eventId)}`)).toBeNull();
  expect(await readFields(`eventDirections/${eventId}`)).toBeNull();
});
