import { DAY_MS } from '@inkgrove/domain';

import { getReaderId } from '../../dev/seed/readers';
import { writeDocument } from '../../tests/support/admin';
import { expect, test } from '../../tests/support/browser/fixtures';
import {
  failRequests,
  goOffline,
  goOnline,
  holdRequests,
} from '../../tests/support/browser/network';
import { createTestUser } from '../../tests/support/createTestUser';
import { buildStarEvent } from '../../tests/support/factories';
import { createTestListEntry } from '../../tests/support/listEntries';
import { captureScreen } from './captureScreen';

test('Profile, anonymous', async ({ openApp }) => {
  const page = await openApp({ user: { uid: getReaderId('sam') }, path: '/profile' });
  await expect(page.getByText('Reading anonymously')).toBeVisible();
  await captureScreen(page, 'profile-anonymous');

  await page.getByRole('button', { name: 'List visibility' }).click();
  await expect(page.getByRole('radio', { name: 'Private' })).toBeVisible();
  await captureScreen(page, 'profile-visibility');
});

test('Profile and Settings, moderator', async ({ openApp }) => {
  const page = await openApp({ user: { uid: getReaderId('noor') }, path: '/profile' });
  await expect(page.getByText(/^\d+ open$/)).toBeVisible();
  await captureScreen(page, 'profile-moderator');

  await page.getByRole('button', { name: 'Account and help' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-rows');

  await page.getByRole('button', { name: 'Account and help' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'profile-settings');

  await goOffline(page);
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect(page.getByText('That setting wasn’t saved')).toBeVisible();
  await captureScreen(page, 'profile-settings-offline');
});

test('Settings, anonymous and downloading', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/settings' });
  await holdRequests(page, 'downloadData');
  await page.getByRole('button', { name: 'Download my data' }).click();
  await expect(page.getByText('Gathering your data…')).toBeVisible();
  await captureScreen(page, 'profile-settings-downloading');

  await page.getByRole('button', { name: 'Delete my data' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-settings-end');
});

test('Profile and star history, extreme content', async ({ openApp }) => {
  const user = await createTestUser({
    isLinked: true,
    handle: 'W'.repeat(20),
    stars: 128_450,
    suspendedUntil: Date.now() + 7 * DAY_MS,
  });
  const starEvent = buildStarEvent({
    userId: user.uid,
    targetTitle: 'A very long title '.repeat(16),
  });
  await writeDocument(`starEvents/${starEvent.id}`, starEvent);
  const page = await openApp({ user, path: '/profile' });
  await expect(page.getByText('You’ve reached the highest level')).toBeVisible();
  await captureScreen(page, 'profile-extreme');

  await page.getByRole('button', { name: 'Star history' }).click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await captureScreen(page, 'profile-stars-extreme');
});

test('level-up', async ({ openApp }) => {
  const user = await createTestUser({ stars: 49 });
  const page = await openApp({ user, path: '/profile' });
  await expect(page.getByText('1 star to level 2')).toBeVisible();
  await createTestListEntry(user);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'profile-level-up');
});

test('star history', async ({ openApp }) => {
  const page = await openApp({ user: { uid: getReaderId('ana') }, path: '/stars' });
  await expect(page.getByText(/^Added a book/).first()).toBeVisible();
  await captureScreen(page, 'profile-stars');

  await page.getByRole('button', { name: 'How to earn' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'profile-star-rules');
});

test('star history, loading and empty', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/profile' });
  await expect(page.getByLabel('Level 1, 0 stars')).toBeVisible();
  const releaseRequests = await holdRequests(page);
  await page.getByRole('button', { name: 'Star history' }).click();
  await captureScreen(page, 'profile-stars-loading');

  releaseRequests();
  await expect(page.getByText('Earn your first star.')).toBeVisible();
  await captureScreen(page, 'profile-stars-empty');
});

test('star history, offline', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/profile' });
  await expect(page.getByLabel('Level 1, 0 stars')).toBeVisible();
  await goOffline(page);
  await page.getByRole('button', { name: 'Star history' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'profile-stars-offline');
});

test('handle form', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser({ isLinked: true }), path: '/handle' });
  await page.getByRole('textbox', { name: 'Your handle' }).fill('Inkgrove.staff');
  await captureScreen(page, 'profile-handle');

  await page.getByRole('button', { name: 'Save handle' }).click();
  await expect(page.getByText('This handle is reserved')).toBeVisible();
  await captureScreen(page, 'profile-handle-reserved');

  await page.getByRole('textbox', { name: 'Your handle' }).fill('night.owl');
  await goOffline(page);
  await expect(page.getByText('Offline. Connect to continue.')).toBeVisible();
  await captureScreen(page, 'profile-handle-offline');

  await goOnline(page);
  await failRequests(page, 'changeHandle');
  await page.getByRole('button', { name: 'Save handle' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'profile-handle-error');

  await holdRequests(page, 'changeHandle');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'profile-handle-submitting');
});

for (const [state, fields, buttonName] of [
  ['anonymous', {}, 'Link account'],
  ['locked', { isLinked: true, handleChangedAt: Date.now() - DAY_MS }, 'Go back'],
  ['suspended', { isLinked: true, suspendedUntil: Date.now() + DAY_MS }, 'Go back'],
] as const) {
  test(`handle, ${state}`, async ({ openApp }) => {
    const page = await openApp({ user: await createTestUser(fields), path: '/handle' });
    await expect(page.getByRole('button', { name: buttonName })).toBeVisible();
    await captureScreen(page, `profile-handle-${state}`);
  });
}
