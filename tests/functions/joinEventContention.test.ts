// In the shared project, these transactions would block other tests' queries of `attendances`.
import '../support/separateProject';

import { joinEvent } from '../../functions/src/events/reserveSeat';
import { readFields } from '../support/admin';
import { createTestEvent, listParticipantIds } from '../support/events';
import { runCallable } from '../support/runCallable';
import { createStoredUser } from '../support/users';

// The callable runs in this process: the emulator would run only 3 of the calls at a time.
test('20 simultaneous joins for 5 seats admit exactly 5', async () => {
  const event = await createTestEvent({ capacity: 5 });
  const users = await Promise.all(Array.from({ length: 20 }, () => createStoredUser()));

  const results = await Promise.allSettled(
    users.map((user) => runCallable(joinEvent, user, { eventId: event.id })),
  );

  const rejections = results.filter((result) => result.status === 'rejected');
  expect(rejections).toMatchObject(
    Array(15).fill({ reason: { details: { reason: 'event_full' } } }),
  );
  expect(await listParticipantIds('attendances', event.id)).toHaveLength(5);
  expect(await readFields(`events/${event.id}`)).toMatchObject({ attendeeCount: 5 });
});
