import { randomUUID } from 'node:crypto';

import { DAY_MS, type ListEntry, MAX_REVIEW_LENGTH, type User } from '@inkgrove/domain';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { captureScreen } from './captureScreen';
import { expect, test } from '../../tests/support/browser/fixtures';
import { LONGEST_BOOK_TEXTS } from '../../tests/support/browser/longestBookTexts';
import { CATALOG_URL_PATTERN, goOffline } from '../../tests/support/browser/network';
import { createTestUser } from '../../tests/support/createTestUser';
import { buildBook } from '../../tests/support/factories';
import { createTestListEntry } from '../../tests/support/listEntries';

async function createEntryLink(
  title: string,
  fields: Partial<ListEntry>,
  userFields: Partial<User> = {},
) {
  const user = await createTestUser(userFields);
  const { bookId } = await createTestListEntry(user, {
    book: getCatalogBook(title),
    isImported: true,
    ...fields,
  });
  return { user, path: `/book/${bookId}` };
}

test('reading', async ({ openApp }) => {
  const page = await openApp(
    await createEntryLink('Frankenstein', {
      status: 'reading',
      totalPages: 280,
      currentPage: 118,
      percent: 42,
      startedAt: '2026-01-02',
    }),
  );
  await expect(page.getByLabel('Current page')).toBeVisible();
  await captureScreen(page, 'book-reading');

  await page.getByLabel('Current page').fill('');
  await page.getByRole('button', { name: 'Save progress' }).click();
  await captureScreen(page, 'book-invalid-page');

  await page.getByRole('button', { name: 'Book options' }).click();
  await captureScreen(page, 'book-options');

  await page.getByRole('button', { name: 'Edit page count' }).click();
  await captureScreen(page, 'book-page-count');
});

test('read', async ({ openApp }) => {
  const page = await openApp(
    await createEntryLink('Jane Eyre', {
      status: 'read',
      startedAt: '2025-11-02',
      finishedAt: '2025-12-31',
      rating: 4.5,
      review: 'I did not expect to laugh this often.',
      previousReads: [{ startedAt: null, finishedAt: '2019-06-30' }],
    }),
  );
  await expect(page.getByText('Earlier reads')).toBeVisible();
  await captureScreen(page, 'book-read');

  await page.getByRole('button', { name: 'Edit dates' }).click();
  await captureScreen(page, 'book-dates');
});

test('reread', async ({ openApp }) => {
  const page = await openApp(
    await createEntryLink('Jane Eyre', {
      status: 'reading',
      totalPages: 532,
      currentPage: 96,
      percent: 18,
      previousReads: [
        { startedAt: null, finishedAt: '2019-06-30' },
        { startedAt: '2025-11-02', finishedAt: '2025-12-31' },
      ],
    }),
  );
  await page.getByRole('button', { name: 'Finished 30 Jun 2019' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-reread');

  await page.getByRole('tab', { name: 'Read', exact: true }).click();
  await captureScreen(page, 'book-reread-question');

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Finished 30 Jun 2019' }).click();
  await captureScreen(page, 'book-earlier-read');
});

test('removed, then added as already read', async ({ openApp }) => {
  const page = await openApp(
    await createEntryLink('Dune', { status: 'reading', percent: 40, rating: 4, deletedAt: 1000 }),
  );
  await expect(page.getByText('You removed this book')).toBeVisible();
  await captureScreen(page, 'book-removed');

  await page.getByRole('button', { name: 'Erase them' }).click();
  await captureScreen(page, 'book-erase');

  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByRole('button', { name: 'Already read' }).click();
  await captureScreen(page, 'book-finish-date');
});

test('first progress without a page count', async ({ openApp }) => {
  const book = buildBook({ totalPages: null });
  for (const otherUser of await Promise.all(
    [1, 2, 3].map(() => createTestUser({ isLinked: true, listVisibility: 'public' })),
  )) {
    await createTestListEntry(otherUser, { book, totalPages: 412 });
  }
  const page = await openApp(await createEntryLink('Dune', { book, status: 'reading' }));
  await page.getByLabel('Pages in your edition').click();
  await expect(page.getByRole('button', { name: 'Use 412, like other readers' })).toBeVisible();
  await captureScreen(page, 'book-first-progress');

  await page.getByLabel('Current page').fill('120');
  await page.getByRole('button', { name: 'Save progress' }).click();
  await captureScreen(page, 'book-first-progress-invalid');
});

test('did not finish, without a page count, offline', async ({ openApp }) => {
  const page = await openApp(
    await createEntryLink('Middlemarch', {
      status: 'reading',
      totalPages: null,
      percent: 12,
      isAbandoned: true,
    }),
  );
  await expect(page.getByText('Did not finish')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'book-did-not-finish-offline');
});

test('longest texts', async ({ openApp }) => {
  const page = await openApp(
    await createEntryLink('Piranesi', {
      book: { ...getCatalogBook('Piranesi'), ...LONGEST_BOOK_TEXTS },
      status: 'reading',
      totalPages: 20_000,
      currentPage: 18_888,
      percent: 94,
    }),
  );
  await expect(page.getByLabel('Current page')).toBeVisible();
  await captureScreen(page, 'book-longest');

  await page.getByRole('button', { name: 'Remove from my list' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-longest-end');
});

test('longest review', async ({ openApp }) => {
  const review = ''.padEnd(MAX_REVIEW_LENGTH, 'I did not expect to laugh this often. ');
  const page = await openApp(
    await createEntryLink('Jane Eyre', { status: 'read', rating: 4.25, review, hasSpoilers: true }),
  );
  await page.getByRole('button', { name: 'Remove from my list' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-review-longest');

  await page.getByRole('button', { name: 'Edit review' }).click();
  await expect(page.getByLabel('Review (optional)')).toBeVisible();
  await captureScreen(page, 'book-review-longest-form');
});

test('imported book outside the catalog', async ({ openApp }) => {
  const book = { ...getCatalogBook('Dune'), id: randomUUID(), source: 'imported' } as const;
  const page = await openApp(await createEntryLink('Dune', { book, status: 'want' }));
  await expect(page.getByRole('button', { name: 'Dune room' })).toBeVisible();
  await captureScreen(page, 'book-imported');
});

test('review while suspended', async ({ openApp }) => {
  const page = await openApp(
    await createEntryLink('Dune', { status: 'read' }, { suspendedUntil: Date.now() + DAY_MS }),
  );
  await page.getByRole('button', { name: 'Rate and review' }).click();
  await captureScreen(page, 'book-review-suspended');
});

test('not on the list, not found, error and loading', async ({ openApp }) => {
  const bookPath = `/book/${getCatalogBook('The Hobbit').id}`;
  const page = await openApp({ user: await createTestUser(), path: bookPath });
  await expect(page.getByRole('button', { name: 'Add to Want to read' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Host a meetup' })).toBeVisible();
  await captureScreen(page, 'book-not-on-list');

  await page.goto('/book/missing');
  await expect(page.getByText('Book not found')).toBeVisible();
  await captureScreen(page, 'book-not-found');

  await page.route(CATALOG_URL_PATTERN, (route) => route.abort());
  await page.goto(bookPath);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'book-error');

  await page.route(CATALOG_URL_PATTERN, () => undefined);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByLabel('Loading the book')).toBeVisible();
  await captureScreen(page, 'book-loading');
});
