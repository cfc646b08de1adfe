import { DAY_MS } from '@inkgrove/domain';

import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { createStoredUser, listNotifications } from '../support/users';

test('cancelEvent notifies attendees and the waitlist once, also after a retry', async () => {
  const [host, attendee, waitlistedUser] = await Promise.all([
    createTestUser({ isLinked: true }),
    createStoredUser(),
    createStoredUser(),
  ]);
  const event = await createTestEvent({
    host,
    attendees: [attendee],
    waitlistedUsers: [waitlistedUser],
  });

  await host.callFunction('cancelEvent', { eventId: event.id });
  await host.callFunction('cancelEvent', { eventId: event.id });

  const expectedNotifications = [{ type: 'event_cancelled', subjectTitle: 'Monsters and makers' }];
  expect(await readFields(`events/${event.id}`)).toMatchObject({
    status: 'cancelled',
    waitlistCount: 0,
  });
  expect(await listNotifications(attendee.id)).toMatchObject(expectedNotifications);
  expect(await listNotifications(waitlistedUser.id)).toMatchObject(expectedNotifications);
});

test.each([
  ["another host's event", { hostId: 'otherHost' }, 'not_event_host'],
  ['an ended event', { startsAt: Date.now() - DAY_MS }, 'event_ended'],
])('cancelEvent rejects %s', async (_, overrides, reason) => {
  const host = await createTestUser({ isLinked: true });
  const event = await createTestEvent({ host, ...overrides });

  const cancelEventPromise = host.callFunction('cancelEvent', { eventId: event.id });

  await expect(cancelEventPromise).rejects.toMatchObject({ details: { reason } });
});
