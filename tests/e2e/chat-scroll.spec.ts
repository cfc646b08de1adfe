import type { Locator, Page } from '@playwright/test';

import { getMessage, scrollUp } from '../support/browser/chatPage';
import { expect, test } from '../support/browser/fixtures';
import { goOffline, goOnline, holdRequests } from '../support/browser/network';
import { createTestUser } from '../support/createTestUser';
import { createTestMessage, createTestMessages, createTestRoom } from '../support/rooms';

const MESSAGE_COUNT = 50;
/** The oldest message of the latest page. */
const PAGE_END_TEXT = 'Message 21';

async function createRoomWithTwoPages() {
  const [room, user] = await Promise.all([createTestRoom(), createTestUser()]);
  await createTestMessages(room.id, MESSAGE_COUNT);
  return { user, roomId: room.id, path: `/room/${room.id}` };
}

async function waitUntilRoomIsLoaded(page: Page) {
  await expect(getMessage(page, `Message ${MESSAGE_COUNT}`)).toBeVisible();
  // The banner changes the list's height when it appears.
  await expect(page.getByText('Where are you in this book?')).toBeVisible();
}

/** The list renders its rows in batches, so its end moves away until all of them are there. */
function scrollUpUntilVisible(page: Page, locator: Locator) {
  return expect(async () => {
    await scrollUp(page, 10_000);
    await expect(locator).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}

function readBottom(locator: Locator) {
  return locator.evaluate((element) => Math.round(element.getBoundingClientRect().bottom));
}

test('an older page loads without moving the messages on screen', async ({ openApp }) => {
  const page = await openApp(await createRoomWithTwoPages());
  await waitUntilRoomIsLoaded(page);
  const releaseRequests = await holdRequests(page, 'firestore');
  await scrollUpUntilVisible(page, page.getByRole('button', { name: 'Show earlier messages' }));
  const expectedBottom = await readBottom(getMessage(page, PAGE_END_TEXT));

  releaseRequests();

  await expect(getMessage(page, 'Message 20')).toBeInViewport();
  expect(await readBottom(getMessage(page, PAGE_END_TEXT))).toBe(expectedBottom);
});

test.describe('for a reader who has scrolled up', () => {
  async function scrollUpOneScreen(page: Page) {
    await waitUntilRoomIsLoaded(page);
    // The list can scroll only as far as it has rendered.
    await expect(getMessage(page, 'Message 30')).toBeAttached();
    await scrollUp(page, 600);
    await expect(page.getByRole('button', { name: 'Latest' })).toBeVisible();
  }

  test('a new message does not move the messages on screen', async ({ openApp }) => {
    const { roomId, ...options } = await createRoomWithTwoPages();
    const page = await openApp(options);
    await scrollUpOneScreen(page);
    const visibleMessage = getMessage(page, 'Message 40');
    await expect(visibleMessage).toBeInViewport();
    const expectedBottom = await readBottom(visibleMessage);

    await createTestMessage(roomId, { body: 'Just arrived' });

    await expect(getMessage(page, 'Just arrived')).toBeAttached();
    expect(await readBottom(visibleMessage)).toBe(expectedBottom);
  });

  test('reconnecting after many messages does not move the messages on screen', async ({
    openApp,
  }) => {
    const { roomId, ...options } = await createRoomWithTwoPages();
    const page = await openApp(options);
    // react-native-web does not shift the range of rendered rows when a page is inserted, as a phone
    // does. With both pages rendered, the visible row stays within that range.
    await waitUntilRoomIsLoaded(page);
    await scrollUpUntilVisible(page, getMessage(page, 'Message 1'));
    const visibleMessage = getMessage(page, 'Message 40');
    await visibleMessage.scrollIntoViewIfNeeded();
    const expectedBottom = await readBottom(visibleMessage);
    await goOffline(page);
    await createTestMessages(roomId, 40, { authorId: null, body: 'Missed', sentAt: Date.now() });

    await goOnline(page);

    await expect(page.getByRole('button', { name: 'Latest · 30+ new' })).toBeVisible();
    await expect.poll(() => readBottom(visibleMessage)).toBe(expectedBottom);
  });

  test('a button counts the new messages and leads to the latest', async ({ openApp }) => {
    const { roomId, ...options } = await createRoomWithTwoPages();
    const page = await openApp(options);
    await scrollUpOneScreen(page);
    await createTestMessage(roomId, { body: 'Just arrived' });

    await page.getByRole('button', { name: 'Latest · 1 new' }).click();

    await expect(getMessage(page, 'Just arrived')).toBeInViewport();
  });
});

test('a reader at the end follows a burst of messages', async ({ openApp }) => {
  const { roomId, ...options } = await createRoomWithTwoPages();
  const page = await openApp(options);
  await waitUntilRoomIsLoaded(page);

  for (let index = 1; index <= 35; index++) {
    await createTestMessage(roomId, { authorId: null, body: `Burst ${index}` });
  }

  await expect(getMessage(page, 'Burst 35')).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Latest/ })).toBeHidden();
});
