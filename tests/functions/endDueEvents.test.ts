// The job covers the whole shared database, so these tests pass the real time and use past events.
import { DAY_MS, HOUR_MS } from '@inkgrove/domain';

import { endDueEvents } from '../../functions/src/events/endDueEvents';
import { adminFirestore, readFields } from '../support/admin';
import { createTestEvent } from '../support/events';
import { createStoredUser } from '../support/users';

test('overlapping and repeated runs end an event with 2 attendees and award 15 stars once', async () => {
  const host = await createStoredUser();
  const event = await createTestEvent({ host, attendeeCount: 2, startsAt: Date.now() - DAY_MS });

  await Promise.all([endDueEvents(Date.now()), endDueEvents(Date.now())]);
  await endDueEvents(Date.now());

  expect(await readFields(`events/${event.id}`)).toMatchObject({ status: 'ended' });
  expect(await readFields(`users/${host.id}`)).toMatchObject({ stars: 15 });
});

test.each([
  ['with 1 attendee', { attendeeCount: 1 }, 'ended'],
  ['that is hidden', { hidden: true }, 'ended'],
  ['that is cancelled', { status: 'cancelled' as const }, 'cancelled'],
  ['that is still running', { startsAt: Date.now() - HOUR_MS }, 'scheduled'],
])('endDueEvents awards nothing for an event %s', async (_, overrides, expectedStatus) => {
  const host = await createStoredUser();
  const event = await createTestEvent({
    host,
    attendeeCount: 2,
    startsAt: Date.now() - DAY_MS,
    ...overrides,
  });

  await endDueEvents(Date.now());

  expect(await readFields(`events/${event.id}`)).toMatchObject({ status: expectedStatus });
  expect(await readFields(`users/${host.id}`)).toMatchObject({ stars: 0 });
});

test('endDueEvents completes an interrupted cancellation', async () => {
  const event = await createTestEvent({ waitlistedUsers: [await createStoredUser()] });
  await adminFirestore
    .doc(`events/${event.id}`)
    .update({ status: 'cancelled', isFinalizationPending: true });

  await endDueEvents(Date.now());

  expect(await readFields(`events/${event.id}`)).toMatchObject({ waitlistCount: 0 });
});
