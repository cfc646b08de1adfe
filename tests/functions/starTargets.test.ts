// Stars are awarded once per target, so each caller of `awardStars` must name the right one.
import { DAY_MS } from '@inkgrove/domain';

import { endDueEvents } from '../../functions/src/events/endDueEvents';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { createTestListEntry } from '../support/listEntries';
import { addRoomMember, createTestRoom } from '../support/rooms';
import { createStoredUser, listStarEvents } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

function waitUntilAwarded(user: { uid: string }, expectedFields: object) {
  return waitUntilPasses(async () =>
    expect(await listStarEvents(user.uid)).toMatchObject([expectedFields]),
  );
}

test('adding a book is awarded for that book', async () => {
  const user = await createStoredUser();

  const { book } = await createTestListEntry(user);

  await waitUntilAwarded(user, { action: 'add_book', targetId: book.id, targetTitle: book.title });
});

test('joining a room is awarded for that room', async () => {
  const [user, room] = await Promise.all([createStoredUser(), createTestRoom()]);

  await addRoomMember(room.id, user.uid);

  await waitUntilAwarded(user, { action: 'join_room', targetId: room.id, targetTitle: room.name });
});

test('a check-in is awarded for that event', async () => {
  const [host, user] = await Promise.all([createTestUser({ isLinked: true }), createStoredUser()]);
  const event = await createTestEvent({ host, attendees: [user], startsAt: Date.now() });

  await host.callFunction('checkInAttendee', { eventId: event.id, userId: user.uid });

  await waitUntilAwarded(user, {
    action: 'attend_event',
    targetId: event.id,
    targetTitle: event.title,
  });
});

test('hosting is awarded for that event', async () => {
  const host = await createStoredUser();
  const event = await createTestEvent({ host, attendeeCount: 2, startsAt: Date.now() - DAY_MS });

  await endDueEvents(Date.now());

  await waitUntilAwarded(host, {
    action: 'host_event',
    targetId: event.id,
    targetTitle: event.title,
  });
});
