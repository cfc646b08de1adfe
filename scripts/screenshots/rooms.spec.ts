import { DAY_MS, MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH } from '@inkgrove/domain';
import type { Page } from '@playwright/test';

import { getReaderId } from '../../dev/seed/readers';
import { captureScreen } from './captureScreen';
import { expect, test } from '../../tests/support/browser/fixtures';
import { failRequests, goOffline, holdRequests } from '../../tests/support/browser/network';
import { createTestUser } from '../../tests/support/createTestUser';
import { buildBook } from '../../tests/support/factories';
import { addRoomMember, createTestMessage, createTestRoom } from '../../tests/support/rooms';

/** The card would push the state under test off the screen. */
function dismissFirstSteps(page: Page) {
  return page.getByRole('button', { name: 'Dismiss first steps' }).click();
}

test('rooms: joined rooms, search and the full lists', async ({ openApp }) => {
  const page = await openApp({ user: { uid: getReaderId('ana') } });
  const seeAllActiveButton = page.getByRole('button', { name: 'See all: Active book rooms' });
  await expect(seeAllActiveButton).toBeVisible();
  await expect(page.getByText(/^\d+ new messages?$/).first()).toBeVisible();
  await captureScreen(page, 'rooms');

  await page.getByRole('searchbox').fill('austen');
  await expect(page.getByRole('button', { name: /^Start room for/ }).first()).toBeVisible();
  await captureScreen(page, 'rooms-search');

  await page.getByRole('searchbox').fill('zzqqzz');
  await expect(page.getByText('No rooms found')).toBeVisible();
  await captureScreen(page, 'rooms-search-empty');

  await page.getByRole('button', { name: 'Browse rooms' }).click();
  await seeAllActiveButton.click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreen(page, 'rooms-active');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'See all: Genres' }).click();
  await expect(page.getByRole('heading', { name: 'Genre rooms' })).toBeVisible();
  await captureScreen(page, 'rooms-genres');
});

test('rooms: none joined, loading, offline and a new room', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser() });
  await expect(page.getByText('Join a room to start talking.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'See all: Active book rooms' })).toBeVisible();
  await dismissFirstSteps(page);
  await captureScreen(page, 'rooms-empty');

  await holdRequests(page);
  await page.reload();
  await expect(page.getByText('Join a room to start talking.')).toBeVisible();
  await page.getByRole('heading', { name: 'Active book rooms' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'rooms-loading');

  await goOffline(page);
  await expect(page.getByText('Book rooms load when you reconnect.')).toBeVisible();
  await captureScreen(page, 'rooms-offline');

  await page.getByRole('searchbox').fill('dune');
  await expect(page.getByText('No rooms found')).toBeVisible();
  await captureScreen(page, 'rooms-search-offline');

  await page.getByRole('button', { name: 'New book room' }).click();
  await page.getByRole('searchbox', { name: 'Search by title or author' }).fill('bronte');
  await expect(page.getByRole('button', { name: /^Jane Eyre by/ })).toBeVisible();
  await captureScreen(page, 'rooms-new-offline');
});

test('rooms: the first steps', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser() });
  await expect(page.getByText('Make Inkgrove yours')).toBeVisible();
  await captureScreen(page, 'rooms-first-steps');

  await page.getByRole('button', { name: 'Pick genres' }).click();
  await page.getByRole('checkbox', { name: 'Fantasy' }).click();
  await captureScreen(page, 'rooms-pick-genres');
  await page.getByRole('button', { name: 'Join 1 room' }).click();

  await page.getByRole('button', { name: 'What are you reading?' }).click();
  await page.getByRole('searchbox', { name: 'Search by title or author' }).fill('dune');
  await captureScreen(page, 'rooms-pick-book');
  await page.getByRole('button', { name: /^Dune by / }).click();
  await expect(page.getByRole('button', { name: /^Talk about Dune/ })).toBeVisible();
  await captureScreen(page, 'rooms-own-books');
});

test('rooms: the longest title and author', async ({ openApp }) => {
  const book = buildBook({
    title: 'The Strange Surprising Adventures '.repeat(9).slice(0, MAX_TITLE_LENGTH),
    author: 'Wolfgang Amadeus Featherstonehaugh '.repeat(6).slice(0, MAX_AUTHOR_LENGTH),
  });
  const [user, readRoom, unreadRoom] = await Promise.all([
    createTestUser(),
    createTestRoom(book),
    createTestRoom(buildBook({ title: 'W'.repeat(MAX_TITLE_LENGTH) })),
  ]);
  await addRoomMember(readRoom.id, user.uid, 0);
  await addRoomMember(unreadRoom.id, user.uid, 0);
  // An old message keeps the room out of the other screenshots' active rooms.
  await createTestMessage(unreadRoom.id, { sentAt: Date.now() - 400 * DAY_MS });
  const page = await openApp({ user });
  await expect(page.getByText('1 new message')).toBeVisible();
  await expect(page.getByRole('button', { name: 'See all: Active book rooms' })).toBeVisible();
  await dismissFirstSteps(page);
  await captureScreen(page, 'rooms-extreme');
});

test('rooms: a new room, and a failed search', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser() });
  await dismissFirstSteps(page);
  await page.getByRole('button', { name: 'New book room' }).click();
  await expect(page.getByRole('heading', { name: 'New book room' })).toBeVisible();
  await captureScreen(page, 'rooms-new');

  await failRequests(page);
  await page.reload();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'rooms-error');

  await page.getByRole('searchbox').fill('austen');
  await expect(page.getByRole('heading', { name: 'This didn’t load' })).toBeVisible();
  await captureScreen(page, 'rooms-search-error');
});

test('rooms: a new room while it is created, and for a suspended user', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp({ user, path: '/rooms/new' });
  await holdRequests(page, 'createBookRoom');
  await page.getByRole('searchbox').fill('villette');
  await page.getByRole('button', { name: /^Villette by/ }).click();
  await expect(page.getByLabel('Opening the room')).toBeVisible();
  await captureScreen(page, 'rooms-new-submitting');

  const suspendedUser = await createTestUser({ suspendedUntil: Date.now() + 7 * DAY_MS });
  const suspendedPage = await openApp({ user: suspendedUser, path: '/rooms/new' });
  await expect(suspendedPage.getByText('Your account is suspended')).toBeVisible();
  await expect(suspendedPage.getByText('Popular books')).toBeVisible();
  await captureScreen(suspendedPage, 'rooms-new-suspended');
});

for (const listName of ['active', 'genres']) {
  test(`the ${listName} list, loading and offline`, async ({ openApp }) => {
    const page = await openApp({ user: await createTestUser() });
    await expect(page.getByText('Join a room to start talking.')).toBeVisible();

    await holdRequests(page);
    await page.goto(`/rooms/${listName}`);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await captureScreen(page, `rooms-${listName}-loading`);

    await goOffline(page);
    await captureScreen(page, `rooms-${listName}-offline`);
  });
}
