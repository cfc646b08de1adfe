import { DAY_MS } from '@inkgrove/domain';

import { captureScreen } from './captureScreen';
import { chooseCoverPhoto } from '../../tests/support/browser/chooseCoverPhoto';
import { expect, test } from '../../tests/support/browser/fixtures';
import { LONGEST_BOOK_TEXTS } from '../../tests/support/browser/longestBookTexts';
import { CATALOG_URL_PATTERN, goOffline } from '../../tests/support/browser/network';
import { renderCoverPhoto } from '../../tests/support/browser/renderCoverPhoto';
import { replaceQueryField } from '../../tests/support/browser/replaceQueryField';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestCustomBook } from '../../tests/support/customBooks';

test('Book Search, results', async ({ openApp }) => {
  await createTestCustomBook(LONGEST_BOOK_TEXTS);
  const page = await openApp({ user: await createTestUser(), path: '/books/search' });
  await expect(page.getByText('Popular books')).toBeVisible();
  await captureScreen(page, 'book-search-popular');

  await page.getByRole('searchbox').fill('piranesi');
  await expect(page.getByText('Added by a reader').first()).toBeVisible();
  await captureScreen(page, 'book-search-custom-books');

  await page.getByRole('searchbox').fill('zzyzx road diaries');
  await expect(page.getByText('No books found')).toBeVisible();
  await captureScreen(page, 'book-search-empty');

  await page.getByRole('searchbox').fill('the h');
  await page.getByRole('button', { name: 'Add The Hobbit' }).click();
  await expect(page.getByText('On your list')).toBeVisible();
  await captureScreen(page, 'book-search-results');

  await goOffline(page);
  await page.getByRole('searchbox').fill('murakami');
  await expect(page.getByRole('button', { name: 'Add Norwegian Wood' })).toBeVisible();
  await captureScreen(page, 'book-search-offline');
});

test('Book Search, loading and error', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/list' });
  const abortCallbacks: (() => Promise<void>)[] = [];
  await page.route(CATALOG_URL_PATTERN, (route) => abortCallbacks.push(() => route.abort()));
  await page.getByRole('button', { name: 'Add book' }).first().click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'book-search-loading');

  await Promise.all(abortCallbacks.map((abortRequest) => abortRequest()));
  await expect(page.getByText('Catalog unreachable; add the book yourself.')).toBeVisible();
  await captureScreen(page, 'book-search-error');
});

test('Book Search, custom books fail to load', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/books/search' });
  await expect(page.getByText('Popular books')).toBeVisible();
  // The rules deny a query of books that does not filter by `hidden`.
  await replaceQueryField(page, 'books', 'hidden');
  await page.getByRole('searchbox').fill('piranesi');
  await expect(page.getByText('Books added by other readers didn’t load.')).toBeVisible();
  await captureScreen(page, 'book-search-custom-books-error');
});

test('Add Custom Book', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/books/new' });
  const saveButton = page.getByRole('button', { name: 'Add to Want to read' });
  await page.getByLabel('Author').fill('Sabahattin Ali');
  await page.getByLabel('Year').fill('1943');
  await page.getByLabel('Pages').fill('160');
  await saveButton.click();
  await expect(page.getByText('Title required')).toBeVisible();
  await captureScreen(page, 'custom-book-invalid');

  await page.getByLabel('Title').fill('Kürk Mantolu Madonna');
  await page.getByLabel('Pages').fill('99999');
  await chooseCoverPhoto(page, Buffer.from('not an image'));
  await expect(page.getByText(/couldn’t be opened/)).toBeVisible();
  await captureScreen(page, 'custom-book-corrupt-photo');

  await page.getByLabel('Pages').fill('160');
  await chooseCoverPhoto(page, renderCoverPhoto(800, 1200));
  await goOffline(page);
  await expect(page.getByRole('button', { name: 'Remove cover' })).toBeVisible();
  await captureScreen(page, 'custom-book-offline');

  await page.getByLabel('Title').fill('Kürk Mantolu Madona');
  await saveButton.click();
  await expect(page.getByText('Is this your book?')).toBeVisible();
  await captureScreen(page, 'custom-book-existing-match');

  await page.getByRole('button', { name: 'No, add mine' }).click();
  await expect(page.getByLabel('Cover of Kürk Mantolu Madona').first()).toBeVisible();
  await captureScreen(page, 'custom-book-on-list');
});

test('Add Custom Book, empty, too long and submitting', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/books/new' });
  const saveButton = page.getByRole('button', { name: 'Add to Want to read' });
  await expect(saveButton).toBeVisible();
  await captureScreen(page, 'custom-book-empty');

  await page.getByLabel('Title').fill(`${LONGEST_BOOK_TEXTS.title}!`);
  await page.getByLabel('Author').fill(LONGEST_BOOK_TEXTS.author);
  await page.getByLabel('Year').fill('3000');
  await saveButton.click();
  await expect(page.getByText('Title can have at most 300 characters')).toBeVisible();
  await captureScreen(page, 'custom-book-too-long');

  await page.route(CATALOG_URL_PATTERN, () => undefined);
  await page.getByLabel('Title').fill(LONGEST_BOOK_TEXTS.title);
  await page.getByLabel('Year').fill('2020');
  await saveButton.click();
  await expect(saveButton).toBeDisabled();
  await captureScreen(page, 'custom-book-submitting');
});

test('Add Custom Book, photo access denied', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/books/new' });
  const coverButton = page.getByRole('button', { name: 'Add a cover' });
  await expect(coverButton).toBeVisible();
  await page.evaluate(() => window.configurePreview({ isPhotoAccessDenied: true }));
  await coverButton.click();
  await expect(page.getByText(/can’t open your photos/)).toBeVisible();
  await captureScreen(page, 'custom-book-photo-denied');
});

test('Add Custom Book, suspended', async ({ openApp }) => {
  const user = await createTestUser({ suspendedUntil: Date.now() + 7 * DAY_MS });
  const page = await openApp({ user, path: '/books/new' });
  await expect(page.getByRole('button', { name: 'Add to Want to read' })).toBeDisabled();
  await captureScreen(page, 'custom-book-suspended');
});
