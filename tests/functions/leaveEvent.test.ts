import { DAY_MS } from '@inkgrove/domain';

import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent, listParticipantIds } from '../support/events';
import { buildUser } from '../support/factories';
import { createTestBlock } from '../support/social';
import { createStoredUser, listNotifications } from '../support/users';

test('leaveEvent frees one seat, however often it is retried', async () => {
  const user = await createTestUser();
  const event = await createTestEvent({ attendees: [user, buildUser()] });

  await user.callFunction('leaveEvent', { eventId: event.id });
  await user.callFunction('leaveEvent', { eventId: event.id });

  expect(await readFields(`events/${event.id}`)).toMatchObject({ attendeeCount: 1 });
  expect(await readFields(`attendances/${event.id}_${user.uid}`)).toBeNull();
});

test('leaveEvent promotes and notifies the first user on the waitlist', async () => {
  const [user, first, second] = await Promise.all([
    createTestUser(),
    createStoredUser(),
    createStoredUser(),
  ]);
  const otherAttendee = buildUser();
  const event = await createTestEvent({
    capacity: 2,
    attendees: [otherAttendee, user],
    waitlistedUsers: [first, second],
  });

  await user.callFunction('leaveEvent', { eventId: event.id });

  expect(await listParticipantIds('attendances', event.id)).toEqual([otherAttendee.id, first.id]);
  expect(await listParticipantIds('waitlistEntries', event.id)).toEqual([second.id]);
  expect(await readFields(`events/${event.id}`)).toMatchObject({
    attendeeCount: 2,
    waitlistCount: 1,
  });
  expect(await listNotifications(first.id)).toMatchObject([{ type: 'event_waitlist_promoted' }]);
});

test('promotion skips a blocked user and a deleted user without a notice', async () => {
  const [user, host, blocked, next] = await Promise.all([
    createTestUser(),
    createStoredUser(),
    createStoredUser(),
    createStoredUser(),
  ]);
  const deleted = buildUser();
  const event = await createTestEvent({
    host,
    capacity: 2,
    attendees: [buildUser(), user],
    waitlistedUsers: [blocked, deleted, next],
  });
  await createTestBlock(host, blocked);

  await user.callFunction('leaveEvent', { eventId: event.id });

  expect(await listParticipantIds('attendances', event.id)).toEqual([expect.any(String), next.id]);
  expect(await readFields(`events/${event.id}`)).toMatchObject({ waitlistCount: 0 });
  expect(await listNotifications(blocked.id)).toEqual([]);
});

test('leaveEvent takes a user off the waitlist', async () => {
  const user = await createTestUser();
  const event = await createTestEvent({ capacity: 2, attendeeCount: 2, waitlistedUsers: [user] });

  await user.callFunction('leaveEvent', { eventId: event.id });

  expect(await listParticipantIds('waitlistEntries', event.id)).toEqual([]);
  expect(await readFields(`events/${event.id}`)).toMatchObject({
    attendeeCount: 2,
    waitlistCount: 0,
  });
});

test('leaveEvent rejects an event that has ended', async () => {
  const user = await createTestUser();
  const event = await createTestEvent({ attendees: [user], startsAt: Date.now() - DAY_MS });

  const leaveEventPromise = user.callFunction('leaveEvent', { eventId: event.id });

  await expect(leaveEventPromise).rejects.toMatchObject({ details: { reason: 'event_ended' } });
});
