import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { createTestFollowRequest } from '../../tests/support/social';
import { createStoredUser } from '../../tests/support/users';
import { captureScreen } from './captureScreen';

test('follow requests and removing a follower', async ({ openApp }) => {
  const user = await createStoredUser({ isLinked: true, requiresFollowApproval: true });
  for (const handle of ['M'.repeat(20), 'paper.moth', 'lena.reads']) {
    await createTestFollowRequest(await createStoredUser({ isLinked: true, handle }), user);
  }
  const page = await openApp({ user, path: '/profile' });
  await page.getByRole('switch', { name: 'Approve new followers' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'social-approval-switch');
  await clickButton(page, 'Follow requests');
  await expect(page.getByText('lena.reads').filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, 'social-requests');
  await clickButton(page, 'Accept lena.reads');
  await expect(page.getByRole('link', { name: 'lena.reads' })).toBeHidden();
  await clickButton(page, 'Back');

  await clickButton(page, 'Followers');
  await expect(page.getByRole('button', { name: 'Follow lena.reads' })).toBeEnabled();
  await captureScreen(page, 'social-followers-with-requests');
  await clickButton(page, 'More options for lena.reads');
  await clickButton(page, 'Remove follower');
  await expect(
    page.getByText('Remove lena.reads?').filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, 'social-remove-follower');
});

test('a sent request, and no requests to answer', async ({ openApp }) => {
  const user = await createStoredUser({ isLinked: true });
  const owner = await createStoredUser({
    isLinked: true,
    handle: 'quiet.shelf',
    requiresFollowApproval: true,
  });
  const page = await openApp({ user, path: `/reader/${owner.uid}` });
  await clickButton(page, 'Follow quiet.shelf');
  await expect(page.getByRole('button', { name: /^Requested/ })).toBeEnabled();
  await expect(page.getByText('Request sent.').filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, 'social-profile-requested');
  await page.getByRole('button', { name: /^Requested/ }).click();
  await expect(page.getByText('For followers only.')).toBeVisible();

  await page.goto('/follow-requests');
  await expect(
    page.getByText('No requests waiting.').filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, 'social-requests-empty');
});
