import { type FeedItem, HOUR_MS, MINUTE_MS, redactBook } from '@inkgrove/domain';
import type { Page } from '@playwright/test';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { getReaderId } from '../../dev/seed/readers';
import { captureScreen } from './captureScreen';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { goOffline, goOnline, holdRequests } from '../../tests/support/browser/network';
import { removeStorageEntries } from '../../tests/support/browser/removeStorageEntries';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestListEntry } from '../../tests/support/listEntries';
import { buildBook, buildStartedFields } from '../../tests/support/factories';
import { createTestFeedItem, createTestFollow } from '../../tests/support/social';
import { createStoredUser } from '../../tests/support/users';

const SEEDED_USER = { uid: getReaderId('ana') };
const LONG_HANDLE = 'W'.repeat(20);

const FEED_CONTENTS: [string, string, Partial<FeedItem>][] = [
  [
    'elif.reads',
    'Jane Eyre',
    { actorLevel: 4, rating: 4.5, review: 'I did not expect to laugh this often.' },
  ],
  ['marcus_k', 'The Hobbit', { actorLevel: 3, action: 'started', percent: 25 }],
  ['tomoko', 'Piranesi', { rating: 5, review: 'The journals were his.', hasSpoilers: true }],
  ['ana.b', 'Dune', { action: 'started', percent: 0 }],
  ['devon', 'Circe', {}],
];

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `social-${name}`);
}

test('feed, online and offline', async ({ openApp }) => {
  const user = await createStoredUser({ isLinked: true });
  for (const [index, [actorHandle, title, fields]] of FEED_CONTENTS.entries()) {
    const createdAt = Date.now() - index * 9 * HOUR_MS - 20 * MINUTE_MS;
    await createTestFeedItem({
      ...fields,
      userId: user.uid,
      actorHandle,
      book: getCatalogBook(title),
      createdAt,
    });
  }
  const page = await openApp({ user, path: '/readers' });
  await captureWhenVisible(page, /finished/, 'feed');

  await goOffline(page);
  await page.getByText('Show review with spoilers').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, /^Offline/, 'feed-offline');
  await page.getByRole('link', { name: 'tomoko', exact: true }).click();
  await captureWhenVisible(page, 'Try again', 'profile-error');
});

test('search and Following', async ({ openApp }) => {
  const page = await openApp({ user: SEEDED_USER, path: '/readers' });
  await page.getByRole('searchbox').fill('ke');
  await captureWhenVisible(page, 'Unfollow', 'search');
  await page.getByRole('searchbox').fill('zzz');
  await captureWhenVisible(page, 'No readers found', 'search-empty');
  await clickButton(page, 'Clear search');

  await page.getByRole('link', { name: 'Following' }).click();
  await captureWhenVisible(page, 'Unfollow', 'following');
});

test('a shared list', async ({ openApp }) => {
  const page = await openApp({ user: SEEDED_USER, path: `/reader/${getReaderId('mira')}` });
  await expect(page.getByText(/in common/)).toBeVisible();
  await captureWhenVisible(page, /^Page \d/, 'profile');
  await page.getByRole('tab', { name: /^Read \d/ }).click();
  await page.getByText(/^Fourth time through/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'social-profile-reviews');
  await page
    .getByRole('button', { name: /^More options for (?!mira)/ })
    .first()
    .click();
  await captureWhenVisible(page, 'Report title or author', 'book-menu');
  await clickButton(page, 'Report title or author');
  await captureWhenVisible(page, /^Spam/, 'report-title');
});

for (const [name, userId, text] of [
  ['own', SEEDED_USER.uid, /^Page \d/],
  ['private', getReaderId('juno'), 'This list is private.'],
  ['followers-only', getReaderId('noor'), 'For followers only.'],
  ['not-found', 'unknown', 'Reader not found'],
] as const) {
  test(`profile, ${name}`, async ({ openApp }) => {
    const page = await openApp({ user: SEEDED_USER, path: `/reader/${userId}` });
    await expect(page.getByText(text).first()).toBeVisible();
    await expect(page.getByRole('button', { name: /^Follow /, disabled: true })).toBeHidden();
    await captureScreen(page, `social-profile-${name}`);
  });
}

test('reader lists, loading, empty and offline', async ({ openApp }) => {
  const page = await openApp({
    user: await createStoredUser({ isLinked: true }),
    path: '/blocked',
  });
  await captureWhenVisible(page, 'You haven’t blocked anyone.', 'blocked-readers-empty');
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();

  const releaseRequests = await holdRequests(page);
  await clickButton(page, 'Following');
  await captureScreen(page, 'social-following-loading');
  releaseRequests();
  await captureWhenVisible(page, 'You don’t follow anyone yet.', 'following-empty');
  await clickButton(page, 'Back');

  await goOffline(page);
  await clickButton(page, 'Followers');
  await captureWhenVisible(page, 'Try again', 'followers-offline');
  await goOnline(page);
  await captureWhenVisible(page, 'No followers yet.', 'followers-empty');
});

test('Blocked readers, with no cache and no answer', async ({ openApp }) => {
  const page = await openApp({ user: await createStoredUser(), path: '/blocked' });
  await expect(page.getByText('You haven’t blocked anyone.')).toBeVisible();
  await removeStorageEntries(page, '/cache/blocking/');
  await holdRequests(page, 'firestore');
  await page.clock.install();
  await page.reload();
  await captureWhenVisible(page, 'Blocked readers', 'blocked-readers-loading');

  await page.clock.fastForward('00:20');
  await captureWhenVisible(page, 'Try again', 'blocked-readers-error');
});

test('an offline feed, and no readers to suggest', async ({ openApp }) => {
  const page = await openApp({ user: await createStoredUser({ isLinked: true }) });
  await expect(page.getByText('Join a room to start talking.')).toBeVisible();
  await page.route(/suggestReaders/, (route) =>
    route.fulfill({
      json: { result: { suggestions: [] } },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await goOffline(page);
  await page.getByRole('tab', { name: 'Readers' }).click();
  await captureWhenVisible(page, 'Try again', 'feed-error');

  await goOnline(page);
  await captureWhenVisible(page, 'Browse rooms', 'feed-empty-no-suggestions');
  await clickButton(page, 'Find readers');
  await captureWhenVisible(page, 'Nobody to suggest yet.', 'suggestions-empty');
});

test('a shared list with no books', async ({ openApp }) => {
  const owner = await createStoredUser({
    isLinked: true,
    handle: 'new.leaf',
    listVisibility: 'public',
  });
  const page = await openApp({ user: SEEDED_USER, path: `/reader/${owner.uid}` });
  await expect(page.getByRole('button', { name: `Follow ${owner.handle}` })).toBeEnabled();
  await captureWhenVisible(page, 'Between books.', 'profile-empty');

  await clickButton(page, `More options for ${owner.handle}`);
  await captureWhenVisible(page, `Report ${owner.handle}`, 'profile-menu');
});

test('a shared list, offline', async ({ openApp }) => {
  const page = await openApp({ user: SEEDED_USER, path: `/reader/${getReaderId('mira')}` });
  await expect(page.getByText(/in common/)).toBeVisible();
  await expect(page.getByText(/^Page \d/).first()).toBeVisible();
  await goOffline(page);
  await captureWhenVisible(page, /^Offline/, 'profile-offline');
});

test('an anonymous reader, loading and empty', async ({ openApp }) => {
  const user = await createTestUser();
  const book = getCatalogBook('Middlemarch');
  await createTestListEntry(user, { ...buildStartedFields(), book });
  const page = await openApp({ user });
  await expect(page.getByText('Join a room to start talking.')).toBeVisible();
  const releaseRequests = await holdRequests(page);
  await page.getByRole('tab', { name: 'Readers' }).click();
  await captureScreen(page, 'social-feed-loading');
  releaseRequests();
  await captureWhenVisible(page, 'mira.margins', 'feed-empty');

  await page.getByRole('link', { name: 'Following' }).click();
  await captureWhenVisible(page, 'You’re reading anonymously.', 'following-anonymous');
  await clickButton(page, 'Back');
  await clickButton(page, 'Find readers');
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Follow mira.margins' })).toBeEnabled();
  await captureScreen(page, 'social-suggestions');
  await clickButton(page, 'Follow mira.margins');
  await captureWhenVisible(page, 'Link an account to follow readers', 'follow-anonymous');
  await clickButton(page, 'Not now');
  await holdRequests(page);
  await page.getByRole('link', { name: 'mira.margins' }).click();
  await captureScreen(page, 'social-profile-loading');
});

test('extreme content and blocking', async ({ openApp }) => {
  const [user, follower] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true, handle: LONG_HANDLE, stars: 123_456 }),
  ]);
  await createTestFollow(follower, user);
  await createTestFeedItem({
    userId: user.uid,
    actorHandle: LONG_HANDLE,
    book: buildBook({ title: 'A very long title '.repeat(16), author: 'Long Name '.repeat(20) }),
    rating: 4.25,
    review: 'It goes on and on. '.repeat(100),
  });
  const page = await openApp({ user, path: '/readers' });
  await captureWhenVisible(page, 'Read more', 'feed-extreme');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Followers');
  await expect(page.getByRole('button', { name: `Follow ${LONG_HANDLE}` })).toBeEnabled();
  await captureScreen(page, 'social-followers');
  await page.getByRole('link', { name: LONG_HANDLE }).click();
  await expect(page.getByText('For followers only.')).toBeVisible();
  await clickButton(page, `More options for ${LONG_HANDLE}`);
  await clickButton(page, `Block ${LONG_HANDLE}`);
  await captureWhenVisible(page, /you lose your seat/, 'block-dialog');
  await clickButton(page, 'Block');
  await captureWhenVisible(page, 'You blocked this reader.', 'profile-blocked');
  await page.goto('/blocked');
  await captureWhenVisible(page, 'Unblock', 'blocked-readers');
  await goOffline(page);
  await captureWhenVisible(page, /^Offline/, 'blocked-readers-offline');
});

test('a private book, and feed cards without actions', async ({ openApp }) => {
  const user = await createStoredUser({ isLinked: true });
  const book = getCatalogBook('Rebecca');
  await createTestListEntry(user, { ...buildStartedFields(), book, isPrivate: true });
  await createTestListEntry(user, { book: getCatalogBook('Dune'), isPrivate: true });
  await createTestFeedItem({ userId: user.uid, book: redactBook(buildBook({ source: 'custom' })) });
  await createTestFeedItem({
    userId: user.uid,
    book: buildBook({ source: 'imported', title: 'Diary of a retard' }),
  });
  const page = await openApp({ user, path: `/book/${book.id}` });
  await page.getByRole('switch', { name: 'Private book' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'social-private-book');

  await page.goto('/list');
  await page.getByRole('tab', { name: /^Want to read/ }).click();
  await captureWhenVisible(page, 'Private', 'private-book-row');
  await page.getByRole('tab', { name: 'Readers' }).click();
  await captureWhenVisible(page, 'Hidden book', 'feed-hidden');
});
