import { SEED_CLUB_ID } from '../../dev/seed/clubs';
import { getReaderId } from '../../dev/seed/readers';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { startTestClub } from '../../tests/support/clubs';
import { createStoredUser } from '../../tests/support/users';
import { captureScreen } from './captureScreen';

const owner = { uid: getReaderId('mira') };

test('Invite and Members', async ({ openApp }) => {
  const page = await openApp({ user: owner, path: `/club/${SEED_CLUB_ID}/invite` });
  await expect(page.getByRole('button', { name: 'Make a new code' })).toBeVisible();
  await page
    .getByRole('button', { name: /^Let in/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'club-invite');

  await page.goto(`/club/${SEED_CLUB_ID}/members`);
  await expect(page.getByText('Owner', { exact: true })).toBeVisible();
  await captureScreen(page, 'club-members');
});

test('Start or join', async ({ openApp }) => {
  const page = await openApp({ user: owner, path: '/clubs/new' });
  await clickButton(page, 'Start club');
  await expect(page.getByText('Name required')).toBeVisible();
  await captureScreen(page, 'club-start');
});

test('an invitation', async ({ openApp }) => {
  const { code } = await startTestClub(await createStoredUser({ isLinked: true }));
  const user = await createStoredUser({ isLinked: true });
  const page = await openApp({ user, path: `/invitation/${code}` });
  await expect(page.getByRole('button', { name: 'Ask to join' })).toBeEnabled();
  await captureScreen(page, 'club-invitation');
  await clickButton(page, 'Ask to join');
  await expect(page.getByText(/^Request sent/)).toBeVisible();
  await captureScreen(page, 'club-invitation-sent');

  await page.goto('/invitation/B2BB-2BBB');
  await expect(page.getByText('This invitation doesn’t work.')).toBeVisible();
  await captureScreen(page, 'club-invitation-invalid');
});

test('an anonymous reader', async ({ openApp }) => {
  const page = await openApp({ user: await createStoredUser(), path: '/clubs/new' });
  await expect(page.getByText('Read with your own people.')).toBeVisible();
  await captureScreen(page, 'club-start-anonymous');

  await page.goto('/invitation/B2BB-2BBB');
  await expect(page.getByText('You’re invited to a book club.')).toBeVisible();
  await captureScreen(page, 'club-invitation-anonymous');
});
