import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { LONGEST_BOOK_TEXTS } from '../../tests/support/browser/longestBookTexts';
import { goOffline } from '../../tests/support/browser/network';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestEvent } from '../../tests/support/events';
import { buildFinishedFields, buildImportedBook } from '../../tests/support/factories';
import { createTestListEntry } from '../../tests/support/listEntries';
import { captureScreen } from './captureScreen';

test('The book page, its series and its author', async ({ openApp }) => {
  const user = await createTestUser();
  await createTestListEntry(user, {
    book: getCatalogBook('Fourth Wing'),
    ...buildFinishedFields(),
  });
  const page = await openApp({ user, path: `/book/${getCatalogBook('Iron Flame').id}` });
  await expect(page.getByText('In this series')).toBeVisible();
  await expect(page.getByText('Loading…')).toBeHidden();
  await captureScreen(page, 'book-page-unlisted');

  await clickButton(page, 'Start reading');
  await captureScreen(page, 'book-page-reading');

  await page.getByRole('tab', { name: 'Read', exact: true }).click();
  await expect(page.getByRole('dialog').getByText('Next in the series')).toBeVisible();
  await captureScreen(page, 'book-page-next-in-series');

  await clickButton(page, 'Not now');
  await captureScreen(page, 'book-page-read');

  await clickButton(page, 'See all: In this series');
  await expect(page.getByText(/^You’ve read 2 of/)).toBeVisible();
  await captureScreen(page, 'book-page-series');

  await page.goto('/books/author?name=Sarah J. Maas');
  await expect(page.getByText('Throne of Glass', { exact: true }).first()).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'book-page-author');
});

test('The book page, with the longest texts and an unknown author', async ({ openApp }) => {
  const user = await createTestUser();
  const book = buildImportedBook({ ...LONGEST_BOOK_TEXTS, series: { name: 'Tides', number: 2.5 } });
  await createTestListEntry(user, { book });
  const page = await openApp({ user, path: `/book/${book.id}` });
  await expect(page.getByText('Host one')).toBeVisible();
  await captureScreen(page, 'book-page-longest');

  await page.goto('/books/author?name=Zzyzx');
  await expect(page.getByText('No books found')).toBeVisible();
  await captureScreen(page, 'book-page-author-empty');
});

test('The book page, with its meetups expanded', async ({ openApp }) => {
  const book = getCatalogBook('Piranesi');
  await createTestEvent({ bookId: book.id, book });
  const page = await openApp({ user: await createTestUser(), path: `/book/${book.id}` });
  await page.getByText(/^\d+\+? coming$/).click();
  await expect(page.getByRole('button', { name: 'Host a meetup' })).toBeVisible();
  await captureScreen(page, 'book-page-meetups');
});

test('Covers in a search', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/books/search?query=dragon' });
  await expect(page.getByRole('button', { name: /^Add / }).first()).toBeVisible();
  await captureScreen(page, 'book-page-covers');
});
