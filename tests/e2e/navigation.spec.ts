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
