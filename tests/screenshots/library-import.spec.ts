import { DAY_MS, GENRES } from '@inkgrove/domain';
import type { Page } from '@playwright/test';

import { adminFirestore } from '../support/admin';
import { captureScreen } from '../support/browser/captureScreen';
import { clickButton } from '../support/browser/clickButton';
import { expect, test } from '../support/browser/fixtures';
import { goOffline, goOnline } from '../support/browser/network';
import { createTestUser } from '../support/createTestUser';
import { buildBook, buildListEntry } from '../support/factories';
import { readLibraryFixture } from '../support/libraryFiles';
import { writeListEntries } from '../support/listEntries';

async function pickFile(page: Page, text: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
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
  await page.getByRole('button', { name: 'Choose another file' }).click();

  await pickFile(page, readLibraryFixture('goodreads').replace('2024/01/01', '3/4/2024'));
  await captureAfterText(page, 'Choose how the dates are written first.', 'import-preview');
  await page.getByRole('radio', { name: '3 April 2024' }).click();
  await page.getByText('Line 7: title missing').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-end');
  await page.getByRole('button', { name: 'abandoned' }).click();
  await captureAfterText(page, 'Where should these books go?', 'import-shelf');
  await page.getByRole('radio', { name: 'Did not finish' }).click();

  await goOffline(page);
  await expect(page.getByRole('button', { name: 'Import 5 books' })).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await page.getByRole('button', { name: 'Import 5 books' }).click();
  await captureAfterText(page, 'Shelving your books', 'import-running-offline');
  await goOnline(page);
  await captureAfterText(page, '5 books imported', 'import-done');
});

test('statistics', async ({ openApp }) => {
  const year = new Date().getFullYear() - 1;
  const user = await createTestUser({ readingGoals: { [year]: 36 } });
  const months = [1, 1, 2, 3, 3, 3, 4, 5, 5, 7, 7, 7, 7, 7, 8, 8, 8, 8, 9, 10, 10, 11, 12, 12, 12];
  await writeListEntries(
    months.map((month, index) =>
      buildListEntry({
        userId: user.uid,
        book: buildBook({ genre: GENRES[(index * index) % 7] }),
        status: 'read',
        isImported: true,
        rating: 3 + (index % 3),
        finishedAt: `${year}-${String(month).padStart(2, '0')}-12`,
      }),
    ),
  );
  const page = await openApp({ user, path: '/statistics' });
  await captureAfterText(page, 'No books finished', 'statistics-empty');

  await page.getByRole('radio', { name: String(year) }).click();
  await captureAfterText(page, 'By month', 'statistics');
  await page.getByRole('radio', { name: 'Pages' }).click();
  await captureScreen(page, 'statistics-pages');

  await page.getByRole('radio', { name: String(year + 1) }).click();
  await page.getByRole('button', { name: 'Set a goal' }).click();
  await captureAfterText(page, 'Only you see it.', 'statistics-goal');
});

test('unknown link', async ({ openApp }) => {
  const page = await openApp({ path: '/no-such-page' });
  await captureAfterText(page, 'Page not found', 'page-not-found');
});

test('an import that a suspension stops', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp({ user, path: '/import' });
  await pickFile(page, readLibraryFixture('goodreads'));
  await expect(page.getByRole('button', { name: 'Import 5 books' })).toBeVisible();
  await adminFirestore
    .doc(`users/${user.uid}`)
    .update({ suspendedUntil: new Date(Date.now() + DAY_MS) });

  await clickButton(page, 'Import 5 books');
  await captureAfterText(page, 'Stopped at', 'import-failed');

  await clickButton(page, 'Cancel the rest');
  await captureAfterText(page, 'You can’t import a library', 'import-suspended');
});
