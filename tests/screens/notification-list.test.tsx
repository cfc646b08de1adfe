import { screen } from '@testing-library/react-native';

import { createTestUser } from '../support/createTestUser';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createTestNotification } from '../support/social';
import { listNotifications } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

async function openNotifications(count: number) {
  const user = await createTestUser();
  await Promise.all(
    Array.from({ length: count }, (_, index) =>
      createTestNotification({
        userId: user.uid,
        type: 'new_follower',
        actorHandle: `reader${index}`,
      }),
    ),
  );
  await renderApp({ user });
  await pressByLabel(/^Notifications, \d+( or more)? unread$/);
  await screen.findAllByLabelText(/^New: /);
  return user;
}

test('"Mark all read" also marks the notifications that are not loaded', async () => {
  const user = await openNotifications(21);

  await pressByLabel('Mark all read');

  await waitUntilPasses(async () =>
    expect((await listNotifications(user.uid)).filter(({ readAt }) => readAt === null)).toEqual([]),
  );
  await waitUntil(() => screen.queryAllByLabelText(/^New: /).length === 0);
});

test('an opened notification is no longer new on return, and the others are', async () => {
  await openNotifications(2);

  await pressByLabel(/^New: reader0 /);
  await pressByLabel('Back');

  expect(await screen.findByLabelText(/^reader0 follows you/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^New: reader1 /)).toBeOnTheScreen();
});

test('closing the list clears the bell', async () => {
  await openNotifications(2);

  await pressByLabel('Back');

  expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
});
