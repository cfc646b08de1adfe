import { fetchStarEventPage } from '@/features/profile/api';

import { writeDocument } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildStarEvent } from '../support/factories';
import { openTestDevice } from '../support/openTestDevice';

test('the star history has pages of 30, newest first', async () => {
  const { session } = await openTestDevice(await createTestUser());
  const starEvents = Array.from({ length: 32 }, (_, index) =>
    buildStarEvent({ userId: session.uid, createdAt: index + 1 }),
  );
  await Promise.all(
    starEvents.map((starEvent) => writeDocument(`starEvents/${starEvent.id}`, starEvent)),
  );

  const firstPage = await fetchStarEventPage(session, null);
  const secondPage = await fetchStarEventPage(session, firstPage.nextCursor);

  expect(firstPage.items).toHaveLength(30);
  expect(secondPage).toMatchObject({
    items: [{ createdAt: 2 }, { createdAt: 1 }],
    nextCursor: null,
  });
});
