import { DAY_MS, HOUR_MS, MINUTE_MS, type Notification } from '@inkgrove/domain';

import { captureScreen } from './captureScreen';
import { expect, test } from '../../tests/support/browser/fixtures';
import { goOffline, holdRequests } from '../../tests/support/browser/network';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestNotification } from '../../tests/support/social';

const LONG_TITLE =
  'Monsters, makers and mothers: an evening with Mary Shelley and Mary Wollstonecraft';

const NOTIFICATIONS_BY_AGE: [number, Partial<Notification>][] = [
  [
    4 * MINUTE_MS,
    { type: 'message_reply', actorHandle: 'elif.reads', subjectTitle: 'Frankenstein' },
  ],
  [
    2 * HOUR_MS,
    { type: 'event_updated', changedFields: ['time', 'venue'], subjectTitle: LONG_TITLE },
  ],
  [DAY_MS, { type: 'new_follower', actorHandle: 'W'.repeat(20), readAt: 1 }],
  [3 * DAY_MS, { type: 'event_waitlist_promoted', subjectTitle: 'Poetry in the park', readAt: 1 }],
  [9 * DAY_MS, { type: 'event_cancelled', readAt: 1 }],
  [12 * DAY_MS, { type: 'event_attendee_removed', readAt: 1 }],
  [20 * DAY_MS, { type: 'event_restored', readAt: 1 }],
  [21 * DAY_MS, { type: 'event_hidden', readAt: 1 }],
  [38 * DAY_MS, { type: 'account_restored', readAt: 1 }],
  [40 * DAY_MS, { type: 'account_suspended', readAt: 1 }],
];

test('notifications of every type', async ({ openApp }) => {
  const user = await createTestUser();
  for (const [ageMs, fields] of NOTIFICATIONS_BY_AGE) {
    await createTestNotification({ ...fields, userId: user.uid, createdAt: Date.now() - ageMs });
  }
  const page = await openApp({ user });
  await expect(page.getByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
  await createTestNotification({ userId: user.uid, type: 'new_follower', actorHandle: 'marcus_k' });
  const banner = page.getByRole('button', { name: 'marcus_k follows you', exact: true });
  await expect(banner).toBeVisible();
  await captureScreen(page, 'notifications-banner');

  await page.getByRole('button', { name: 'Notifications, 3 unread' }).click();
  await expect(page.getByText('elif.reads replied to you')).toBeVisible();
  await expect(banner).toBeHidden();
  await captureScreen(page, 'notifications');

  await goOffline(page);
  await page.getByText('Your account was suspended').scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-older-offline');
});

test('notifications, loading, then empty and turned off', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser({ notificationsEnabled: false }) });
  const bellButton = page.getByRole('button', { name: 'Notifications' });
  await expect(bellButton).toBeVisible();
  const releaseRequests = await holdRequests(page);
  await bellButton.click();
  await captureScreen(page, 'notifications-loading');

  releaseRequests();
  await expect(page.getByText('Nothing new yet.')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('notifications, offline', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser() });
  const bellButton = page.getByRole('button', { name: 'Notifications' });
  await expect(bellButton).toBeVisible();
  await goOffline(page);
  await bellButton.click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'notifications-offline');
});
