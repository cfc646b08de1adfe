import { HOUR_MS, timestampSchema } from '@inkgrove/domain';

import { requireEvent } from '../../functions/src/events/eventDocuments';
import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { createStoredUser } from '../support/users';

test('endEvent ends a started event now, also in its attendances', async () => {
  const [host, attendee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createStoredUser(),
  ]);
  const { id } = await createTestEvent({
    host,
    attendees: [attendee],
    startsAt: Date.now() - HOUR_MS,
  });

  await host.callFunction('endEvent', { eventId: id });

  const { status, endsAt } = await requireEvent(id);
  const attendance = await readFields(`attendances/${id}_${attendee.id}`);
  expect(status).toBe('ended');
  expect(endsAt).toBeLessThanOrEqual(Date.now());
  expect(timestampSchema.parse(attendance?.eventEndsAt)).toBe(endsAt);
});

test.each([
  ['an event that has not started', {}, 'event_not_started'],
  ["another host's event", { hostId: 'otherHost', startsAt: Date.now() }, 'not_event_host'],
])('endEvent rejects %s', async (_, overrides, reason) => {
  const host = await createTestUser({ isLinked: true });
  const event = await createTestEvent({ host, ...overrides });

  const endEventPromise = host.callFunction('endEvent', { eventId: event.id });

  await expect(endEventPromise).rejects.toMatchObject({ details: { reason } });
});
