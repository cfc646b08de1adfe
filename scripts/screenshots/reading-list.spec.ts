import { DAY_MS, formatLocalDate, type ListEntry, type User } from '@inkgrove/domain';
import type { Page } from '@playwright/test';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { captureScreen } from './captureScreen';
import { adminFirestore } from '../../tests/support/admin';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { LONGEST_BOOK_TEXTS } from '../../tests/support/browser/longestBookTexts';
import { goOffline, goOnline, holdRequests } from '../../tests/support/browser/network';
import { createTestUser } from '../../tests/support/createTestUser';
import { buildBook, buildListEntry } from '../../tests/support/factories';
import { writeListEntries } from '../../tests/support/listEntries';

const TODAY = formatLocalDate(Date.now());
const LIBRARY: [string, Partial<ListEntry>][] = [
  [
    'Frankenstein',
    { status: 'reading', totalPages: 280, currentPage: 118, percent: 42, startedAt: TODAY },
  ],
  ['Dune', { status: 'reading', totalPages: 604, currentPage: 405, percent: 67 }],
  ['The Martian', { status: 'reading', totalPages: 369, currentPage: 55, percent: 15 }],
  [
    'Middlemarch',
    { status: 'reading', totalPages: 880, currentPage: 88, percent: 10, isAbandoned: true },
  ],
  ['Jane Eyre', { status: 'read', finishedAt: TODAY, rating: 4.5 }],
  ['Good Omens', { status: 'read', finishedAt: '2023-09-11', rating: 4.25 }],
  ['The Hobbit', { status: 'read' }],
  ['Piranesi', {}],
  ['The Hunger Games', {}],
  ['Dracula', {}],
];

async function createReader(entries: Partial<ListEntry>[], userFields: Partial<User> = {}) {
  const user = await createTestUser({
    readingGoals: { [new Date().getFullYear()]: 24 },
    ...userFields,
  });
  const now = Date.now();
  // Imported entries earn no stars, so no toast covers a screen.
  await writeListEntries(
    entries.map((fields, index) =>
      buildListEntry({ userId: user.uid, isImported: true, updatedAt: now - index, ...fields }),
    ),
  );
  return user;
}

function createLibraryReader() {
  return createReader(
    LIBRARY.map(([title, fields]) => ({ book: getCatalogBook(title), ...fields })),
  );
}

test('segments, sort and search', async ({ openApp }) => {
  const page = await openApp({ user: await createLibraryReader(), path: '/list' });
  await expect(page.getByText('Reading now')).toBeVisible();
  await captureScreen(page, 'list-reading');

  await page.getByRole('tab', { name: 'Want to read 3' }).click();
  await captureScreen(page, 'list-want');

  await page.getByRole('tab', { name: 'Read 3', exact: true }).click();
  await goOffline(page);
  await captureScreen(page, 'list-read-offline');

  await clickButton(page, /^Sort/);
  await captureScreen(page, 'list-sort');

  await page.getByRole('radio', { name: 'Title' }).click();
  await clickButton(page, 'Search your list');
  await page.getByRole('searchbox').fill('eliot');
  await captureScreen(page, 'list-search-no-match');

  await clickButton(page, 'Look in Reading');
  await captureScreen(page, 'list-search-did-not-finish');

  await page.getByRole('searchbox').fill('zzyzx');
  await expect(page.getByText('Not on your list')).toBeVisible();
  await captureScreen(page, 'list-search-empty');
});

test('finishing a book', async ({ openApp }) => {
  const page = await openApp({ user: await createLibraryReader(), path: '/list' });
  await clickButton(page, 'Update progress');
  await captureScreen(page, 'list-progress');

  await page.getByLabel('Current page').fill('280');
  await clickButton(page, 'Save progress');
  await captureScreen(page, 'list-read-proposal');

  await clickButton(page, 'Mark as Read');
  await captureScreen(page, 'list-review');
});

test('empty, then loading, error and offline before a first sync', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/list' });
  await expect(page.getByText('Add your first book.')).toBeVisible();
  await captureScreen(page, 'list-empty');

  await holdRequests(page, 'firestore');
  await page.addInitScript(() => {
    const listKeys = Object.keys(localStorage).filter((key) => key.includes('/cache/list/'));
    listKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
  await expect(page.getByLabel('Loading your list')).toBeVisible();
  await captureScreen(page, 'list-loading');

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'list-error');

  await goOffline(page);
  await captureScreen(page, 'list-offline-not-synced');

  await goOnline(page);
  await page.goto('/statistics');
  await expect(page.getByRole('heading', { name: 'Statistics' })).toBeVisible();
  await captureScreen(page, 'statistics-loading');

  await goOffline(page);
  await expect(page.getByText('Statistics need your whole list')).toBeVisible();
  await captureScreen(page, 'statistics-error');
});

test('longest text', async ({ openApp }) => {
  const user = await createReader(
    Array.from({ length: 4 }, () => ({
      book: buildBook({ ...LONGEST_BOOK_TEXTS, totalPages: 20_000 }),
      status: 'reading',
      currentPage: 18_888,
      percent: 94,
    })),
  );
  const page = await openApp({ user, path: '/list' });
  await expect(page.getByText('Reading now')).toBeVisible();
  await captureScreen(page, 'list-longest');

  await clickButton(page, 'Update progress');
  await captureScreen(page, 'list-progress-longest');

  await page.getByLabel('Current page').fill('');
  await clickButton(page, 'Save progress');
  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await captureScreen(page, 'list-progress-invalid');

  await page.getByLabel('Current page').fill('20000');
  await clickButton(page, 'Save progress');
  await clickButton(page, 'Mark as Read');
  await expect(page.getByLabel('Review (optional)')).toBeVisible();
  await captureScreen(page, 'list-review-longest');
});

test('a suspended reader finishes a book without a page count', async ({ openApp }) => {
  const user = await createReader([{ book: buildBook({ totalPages: null }), status: 'reading' }], {
    suspendedUntil: Date.now() + DAY_MS,
  });
  const page = await openApp({ user, path: '/list' });
  await clickButton(page, 'Update progress');
  await captureScreen(page, 'list-progress-first');

  await page.getByRole('radio', { name: 'Percent' }).click();
  await captureScreen(page, 'list-progress-percent');

  await page.getByLabel('Percent read').fill('100');
  await clickButton(page, 'Save progress');
  await clickButton(page, 'Mark as Read');
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await captureScreen(page, 'list-review-suspended');

  await clickButton(page, 'Close');
  await page.getByRole('tab', { name: 'Want to read' }).click();
  await captureScreen(page, 'list-empty-segment');
});

async function writeReviewOffline(page: Page) {
  await clickButton(page, /^Jane Eyre by/);
  await clickButton(page, /^Rate and review/);
  await goOffline(page);
  await page
    .getByLabel('Review (optional)')
    .fill('I did not expect to laugh this often, or to be so angry on her behalf.');
  await clickButton(page, 'Save review');
  await clickButton(page, 'Back');
}

test('a waiting change, then two versions of a review', async ({ openApp }) => {
  const fields = { book: getCatalogBook('Jane Eyre'), status: 'read', isImported: true } as const;
  const user = await createReader([fields]);
  const page = await openApp({ user, path: '/list' });
  await writeReviewOffline(page);
  await captureScreen(page, 'list-waiting');

  const review = 'Reader, I loved it. The Lowood chapters are the best thing in it.';
  await writeListEntries([buildListEntry({ ...fields, userId: user.uid, review })]);
  await goOnline(page);
  await expect(page.getByText(/^Two versions/)).toBeVisible();
  await captureScreen(page, 'list-review-conflict');

  await clickButton(page, /^Two versions/);
  await captureScreen(page, 'list-review-conflict-sheet');
});

test('a refused change', async ({ openApp }) => {
  const user = await createReader([{ book: getCatalogBook('Jane Eyre'), status: 'read' }]);
  const page = await openApp({ user, path: '/list' });
  await writeReviewOffline(page);
  await adminFirestore
    .doc(`users/${user.uid}`)
    .update({ suspendedUntil: new Date(Date.now() + DAY_MS) });
  await goOnline(page);
  await expect(page.getByText('1 change couldn’t be synced')).toBeVisible();
  await captureScreen(page, 'list-failed');

  await clickButton(page, '1 change couldn’t be synced');
  await captureScreen(page, 'list-failed-sheet');
});

test('formats, tags, filters, Up next and the cover grid', async ({ openApp }) => {
  const page = await openApp({ user: await createLibraryReader(), path: '/list' });
  await clickButton(page, /^Dune by/);
  await page.getByRole('radio', { name: 'Audio' }).click();
  await clickButton(page, /^Tags/);
  await page.getByLabel('New tag').fill('book club');
  await clickButton(page, 'Add tag');
  await captureScreen(page, 'book-tags');

  await clickButton(page, 'Done');
  await captureScreen(page, 'book-marks');

  await page.getByRole('button', { name: 'Update progress', exact: true }).last().click();
  await page.getByLabel('Total hours').fill('21');
  await page.getByLabel('Hours', { exact: true }).fill('9');
  await page.getByLabel('Minutes', { exact: true }).fill('40');
  await captureScreen(page, 'book-listening');

  await clickButton(page, 'Save progress');
  await expect(page.getByRole('dialog')).toBeHidden();
  await clickButton(page, 'Back');
  await captureScreen(page, 'list-audio');

  await page.getByRole('tab', { name: 'Read 3', exact: true }).click();
  await captureScreen(page, 'list-finished');

  await clickButton(page, 'Filter');
  await captureScreen(page, 'list-filter');

  await page.getByRole('radio', { name: 'Paused' }).click();
  await clickButton(page, 'Show books');
  await captureScreen(page, 'list-filter-no-match');

  await clickButton(page, 'Clear filters');
  await clickButton(page, 'Show as covers');
  await clickButton(page, 'Tag several books');
  await page.getByRole('checkbox', { name: /^Jane Eyre/ }).click();
  await captureScreen(page, 'list-grid-selection');

  await clickButton(page, 'Cancel');
  await page.getByRole('tab', { name: 'Want to read' }).click();
  for (const title of ['Piranesi', 'Dracula']) {
    await clickButton(page, new RegExp(`^${title} by`));
    await page.getByRole('switch', { name: /^Up next/ }).click();
    await clickButton(page, 'Back');
  }
  await captureScreen(page, 'list-up-next');

  await page.goto('/tags');
  await expect(page.getByText('book club')).toBeVisible();
  await captureScreen(page, 'tags');

  await clickButton(page, /^book club/);
  await captureScreen(page, 'tags-edit');

  await clickButton(page, 'Delete tag');
  await captureScreen(page, 'tags-delete');

  await clickButton(page, 'Delete');
  await expect(page.getByText('No tags yet')).toBeVisible();
  await captureScreen(page, 'tags-empty');
});
