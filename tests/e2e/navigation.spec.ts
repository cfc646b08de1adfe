import { clickButton } from '../support/browser/clickButton';
import { expect, test } from '../support/browser/fixtures';
import { createTestUser } from '../support/createTestUser';
import { createTestRoom } from '../support/rooms';

test('Escape closes a sheet in the browser preview', async ({ openApp }) => {
  const [user, room] = await Promise.all([createTestUser(), createTestRoom()]);
  const page = await openApp({ user, path: `/room/${room.id}` });
  await clickButton(page, 'Room options');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a link that arrives on Welcome opens after "Continue anonymously"', async ({ openApp }) => {
  const room = await createTestRoom();
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Continue anonymously' })).toBeVisible();
  // The browser's equivalent of a link event: the address changes while the app keeps running.
  await page.evaluate((path) => {
    window.history.pushState(null, '', path);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, `/room/${room.id}`);
  await expect(page).toHaveURL(/\/welcome$/);

  await clickButton(page, 'Continue anonymously');

  await expect(page.getByRole('button', { name: 'Room options' })).toBeVisible();
});
