import { createTestUser } from '../support/createTestUser';
import { createTestEvent, listParticipantIds } from '../support/events';
import { buildUser } from '../support/factories';
import { createStoredUser, listNotifications } from '../support/users';

test('removeAttendee notifies the attendee and gives the seat to the waitlist', async () => {
  const [host, attendee, next] = await Promise.all([
    createTestUser({ isLinked: true }),
    createStoredUser(),
    createStoredUser(),
  ]);
  const otherAttendee = buildUser();
  const event = await createTestEvent({
    host,
    capacity: 2,
    attendees: [otherAttendee, attendee],
    waitlistedUsers: [next],
  });

  await host.callFunction('removeAttendee', { eventId: event.id, userId: attendee.id });

  expect(await listParticipantIds('attendances', event.id)).toEqual([otherAttendee.id, next.id]);
  expect(await listNotifications(attendee.id)).toMatchObject([{ type: 'event_attendee_removed' }]);
  expect(await listNotifications(next.id)).toMatchObject([{ type: 'event_waitlist_promoted' }]);
});

test('a removed attendee cannot rejoin', async () => {
  const [host, attendee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser(),
  ]);
  const event = await createTestEvent({ host, attendees: [attendee] });
  await host.callFunction('removeAttendee', { eventId: event.id, userId: attendee.id });

  const joinEventPromise = attendee.callFunction('joinEvent', { eventId: event.id });

  await expect(joinEventPromise).rejects.toMatchObject({ details: { reason: 'attendee_removed' } });
});

test('an attendee cannot remove another attendee', async () => {
  const attendee = await createTestUser();
  const otherAttendee = buildUser();
  const event = await createTestEvent({ attendees: [attendee, otherAttendee] });

  const removePromise = attendee.callFunction('removeAttendee', {
    eventId: event.id,
    userId: otherAttendee.id,
  });

  await expect(removePromise).rejects.toMatchObject({ details: { reason: 'not_event_host' } });
});

test('removeAttendee sends nothing to a user who never joined', async () => {
  const [host, user] = await Promise.all([createTestUser({ isLinked: true }), createStoredUser()]);
  const event = await createTestEvent({ host });

  const removePromise = host.callFunction('removeAttendee', { eventId: event.id, userId: user.id });

  await expect(removePromise).rejects.toMatchObject({
    details: { reason: 'attendance_not_found' },
  });
  expect(await listNotifications(user.id)).toEqual([]);
});
