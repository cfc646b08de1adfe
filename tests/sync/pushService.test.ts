import { getNotificationsStore } from '@/features/notifications/store';
import { createFirestorePushService } from '@/services/push/createFirestorePushService';

import { testCleanup } from '../support/cleanup';
import { createTestUser } from '../support/createTestUser';
import { openTestDevice } from '../support/openTestDevice';
import { createTestNotification } from '../support/social';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

/** Registers the shipped service on a device that already has one unread notification. */
async function registerPushService() {
  const { session } = await openTestDevice(await createTestUser());
  await createTestNotification({ userId: session.uid, createdAt: 1000 });

  const push = createFirestorePushService(session.firebase);
  const receivedTitles: (string | null)[] = [];
  push.onMessage(({ subjectTitle }) => receivedTitles.push(subjectTitle));
  const unregister = push.register();
  testCleanup.addTask(unregister);

  // The store shares the service's query, so its content shows what the service has seen.
  const store = getNotificationsStore(session);
  await waitUntil(() => store.getState().unreadNotifications.length === 1);

  async function sendNotification(subjectTitle: string) {
    const notification = await createTestNotification({ userId: session.uid, subjectTitle });
    await waitUntil(() => store.getState().unreadNotifications[0]?.id === notification.id);
  }
  return { receivedTitles, unregister, sendNotification };
}

test('the push service delivers a new notification, and no earlier one', async () => {
  const { receivedTitles, sendNotification } = await registerPushService();

  await sendNotification('Poetry in the park');

  await waitUntilPasses(() => expect(receivedTitles).toEqual(['Poetry in the park']));
});

test('the push service delivers nothing after it is unregistered', async () => {
  const { receivedTitles, unregister, sendNotification } = await registerPushService();
  unregister();

  await sendNotification('Poetry in the park');

  expect(receivedTitles).toEqual([]);
});
