import { DAY_MS, MAX_IMPORT_FILE_BYTES, MAX_TITLE_LENGTH } from '@inkgrove/domain';
import type { Page } from '@playwright/test';

import { adminFirestore } from '../../tests/support/admin';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { CATALOG_URL_PATTERN, goOffline, goOnline } from '../../tests/support/browser/network';
import { createTestUser } from '../../tests/support/createTestUser';
import { buildBook } from '../../tests/support/factories';
import { generateGoodreadsFile, readLibraryFixture } from '../../tests/support/libraryFiles';
import { createTestListEntry } from '../../tests/support/listEntries';
import { captureScreen } from './captureScreen';

async function pickFile(page: Page, text: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a CSV file');
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'goodreads_library_export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

async function captureAfterText(page: Page, text: string, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

test('import', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/import' });
  await captureAfterText(page, 'Bring your shelves along.', 'import-start');

  await pickFile(page, 'Name,Writer\nEmma,Jane Austen');
  await captureAfterText(page, 'This file can’t be imported', 'import-invalid-file');
  await clickButton(page, 'Choose another file');

  await pickFile(page, readLibraryFixture('goodreads').replace('2024/01/01', '3/4/2024'));
  await captureAfterText(page, 'Choose how the dates are written first.', 'import-preview');
  await page.getByRole('radio', { name: '3 April 2024' }).click();
  await page.getByText('Line 7: title missing').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-end');
  await clickButton(page, 'abandoned');
  await captureAfterText(page, 'Where should these books go?', 'import-shelf');
  await page.getByRole('radio', { name: 'Did not finish' }).click();

  await goOffline(page);
  await expect(page.getByRole('button', { name: 'Import 5 books' })).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await clickButton(page, 'Import 5 books');
  await captureAfterText(page, 'Shelving your books', 'import-running-offline');
  await goOnline(page);
  await captureAfterText(page, '5 books imported', 'import-done');
});

test('an import that a suspension pauses', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp({ user, path: '/import' });
  await pickFile(page, generateGoodreadsFile(40));
  await expect(page.getByRole('button', { name: 'Import 40 books' })).toBeVisible();
  await goOffline(page);
  await clickButton(page, 'Import 40 books');
  await expect(page.getByText('Shelving your books')).toBeVisible();
  await adminFirestore
    .doc(`users/${user.uid}`)
    .update({ suspendedUntil: new Date(Date.now() + DAY_MS) });

  await goOnline(page);
  await captureAfterText(page, 'Paused at', 'import-paused-suspended');

  await clickButton(page, 'Cancel the rest');
  await pickFile(page, readLibraryFixture('goodreads'));
  await captureAfterText(page, 'left for later', 'import-preview-suspended');
});

test('an import that the server rejects', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/import' });
  await pickFile(page, generateGoodreadsFile(40));
  // An entry without `hasSpoilers` fails the request's schema.
  await page.route('**/importBooks', (route) =>
    route.fallback({ postData: route.request().postData()?.replaceAll('hasSpoilers', 'unknown') }),
  );
  await clickButton(page, 'Import 40 books');
  await captureAfterText(page, 'Stopped at', 'import-failed');
});

test('the preview while the catalog fails and loads', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/import' });
  await page.route(CATALOG_URL_PATTERN, (route) => route.abort());
  await pickFile(page, readLibraryFixture('goodreads'));
  await captureAfterText(page, 'The catalog didn’t load', 'import-error');

  await page.route(CATALOG_URL_PATTERN, () => undefined);
  await clickButton(page, 'Try again');
  await expect(page.getByRole('status', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'import-loading');
});

test('offline, and the longest text', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/import' });
  await expect(page.getByText('Bring your shelves along.')).toBeVisible();
  await goOffline(page);
  await captureAfterText(page, 'Importing needs a connection.', 'import-offline');
  await goOnline(page);

  const longText = 'The Strange and Surprizing Adventures '.repeat(9).slice(0, MAX_TITLE_LENGTH);
  const rows = [`Emma,Jane Austen,${longText},`, `${longText},Daniel Defoe,read,${longText}`];
  await pickFile(page, ['Title,Author,Exclusive Shelf,Date Read', ...rows].join('\n'));
  await page.getByText('is not a date').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-longest');
});

test('a second file that overlaps the list', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/import' });
  await pickFile(
    page,
    readLibraryFixture('overlap-storygraph').replace(
      ',read,2024/12/02,2025/06/01,2025/05/20-2025/06/01,1,4.5',
      ',to-read,2024/12/02,,,0,',
    ),
  );
  await clickButton(page, 'Import 4 books');
  await clickButton(page, 'Import another file');

  const extraRows = [
    '9,The Dispossessed: An Ambiguous Utopia,Ursula K. Le Guin,,5,,,,,,read,,,1,0',
    '10,Piranesi (Bloomsbury Classics),Susanna Clarke,,5,,,2025/06/01,,,read,,,2,0',
  ];
  await pickFile(page, readLibraryFixture('overlap-goodreads') + extraRows.join('\n'));
  await captureAfterText(page, 'on your list to fill in', 'import-merge');
  await page.getByText('What your books gain').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-merge-question');
  await page.getByText('Not imported', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-merge-end');
});

test('a removed book, and one that is listed twice', async ({ openApp }) => {
  const user = await createTestUser();
  const author = 'Ana Reyes';
  await createTestListEntry(user, { book: buildBook({ title: 'Tides', author }), deletedAt: 1 });
  await createTestListEntry(user, { book: buildBook({ title: 'The Salt Road', author }) });
  await createTestListEntry(user, {
    book: buildBook({ title: 'Salt Road', author, source: 'imported' }),
  });
  const page = await openApp({ user, path: '/import' });
  await pickFile(
    page,
    `Title,Author,Exclusive Shelf\nTides,${author},read\nSalt Road,${author},read`,
  );
  await captureAfterText(page, 'the same book on your list', 'import-restore-duplicate');
});

test('a file over the size limit', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/import' });
  await pickFile(page, 'a'.repeat(MAX_IMPORT_FILE_BYTES + 1));
  await captureAfterText(page, 'This file is larger than', 'import-too-large');
});

test('an import whose stored copy is corrupt', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp({ user, path: '/import' });
  await expect(page.getByText('Bring your shelves along.')).toBeVisible();
  await page.evaluate((prefix) => {
    localStorage.setItem(`${prefix}/job`, '{"version":1,"value":{"batchSizes":[10,10,10]}}');
    localStorage.setItem(`${prefix}/batch/2`, '{"version":1,"va');
  }, `inkgrove/${user.uid}/data/import`);
  await page.reload();
  await captureAfterText(page, '20 of 30 books imported', 'import-incomplete');
});
