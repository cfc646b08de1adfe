import type { Locator } from '@playwright/test';

import { expect, test } from '../support/browser/fixtures';
import { createTestMember, createTestMessage, createTestRoom } from '../support/rooms';

const SWIPE_STEP = 20;
const SWIPE_DISTANCE = 160;

/** Uses touch events, because a browser follows a mouse drag with a click. */
async function swipeRight(locator: Locator) {
  const { x, y } = await locator.evaluate((element) => {
    const { left, top, height } = element.getBoundingClientRect();
    return { x: left, y: top + height / 2 };
  });
  const session = await locator.page().context().newCDPSession(locator.page());
  const sendTouch = (type: 'touchStart' | 'touchMove', offset: number) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: x + offset, y }] });

  // Sent together, so that a slow round trip cannot turn the touch into a long press.
  await Promise.all([sendTouch('touchStart', 0), sendTouch('touchMove', SWIPE_STEP)]);
  for (let offset = 2 * SWIPE_STEP; offset <= SWIPE_DISTANCE; offset += SWIPE_STEP) {
    await sendTouch('touchMove', offset);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe to the right on a message starts a reply', async ({ openApp }) => {
  const room = await createTestRoom();
  const user = await createTestMember(room.id);
  const { body } = await createTestMessage(room.id);
  const page = await openApp({ user, path: `/room/${room.id}` });
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  // Waits until the message has a stable position.
  await page.getByText(body).hover();

  await swipeRight(page.getByText(body));

  await expect(page.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
});
