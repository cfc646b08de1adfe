import { expect, test } from '../support/browser/fixtures';
import { createTestMember, createTestMessage, createTestRoom } from '../support/rooms';

test('a swipe to the right on a message starts a reply', async ({ openApp }) => {
  const room = await createTestRoom();
  const user = await createTestMember(room.id);
  const { body } = await createTestMessage(room.id);
  const page = await openApp({ user, path: `/room/${room.id}` });
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  const message = page.getByText(body);
  await message.hover({ position: { x: 4, y: 4 } });
  const { left, top } = await message.evaluate((element) => {
    const bounds = element.getBoundingClientRect();
    return { left: bounds.left, top: bounds.top };
  });

  await page.mouse.down();
  await page.mouse.move(left + 140, top + 4, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
});
