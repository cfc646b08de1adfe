import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestMember, createTestRoom } from '../../tests/support/rooms';
import { createTestNotification } from '../../tests/support/social';
import { captureScreen } from './captureScreen';

test('unknown link', async ({ openApp }) => {
  const page = await openApp({ path: '/no-such-page' });
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen(page, 'page-not-found');
});

test('render error', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/meetups' });
  await clickButton(page, 'Show map');
  await page.evaluate(() => window.configurePreview({ hasMapRenderError: true }));
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await captureScreen(page, 'render-error');
});

test('an unreadable unsent change', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp({ user });
  await expect(page.getByText('Join a room to start talking.')).toBeVisible();
  await page.evaluate(
    (key) => localStorage.setItem(key, '{'),
    `inkgrove/${user.uid}/data/outbox/1`,
  );
  await page.reload();
  await expect(page.getByText('1 change couldn’t be sent')).toBeVisible();
  await captureScreen(page, 'unreadable-change');
});

test('a toast above a tall composer', async ({ openApp }) => {
  const room = await createTestRoom();
  const user = await createTestMember(room.id);
  const page = await openApp({ user, path: `/room/${room.id}` });
  await page.getByRole('textbox', { name: 'Message' }).fill('A long thought. '.repeat(8));
  await createTestNotification({ userId: user.uid, type: 'new_follower', actorHandle: 'marcus_k' });
  await expect(page.getByRole('button', { name: 'Close notice' })).toBeVisible();
  await captureScreen(page, 'toast-above-composer');
});
