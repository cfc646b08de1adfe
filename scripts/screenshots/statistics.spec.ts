import { GENRES } from '@inkgrove/domain';

import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { goOffline } from '../../tests/support/browser/network';
import { createTestUser } from '../../tests/support/createTestUser';
import { buildBook, buildListEntry } from '../../tests/support/factories';
import { writeListEntries } from '../../tests/support/listEntries';
import { captureScreen } from './captureScreen';

test('years, charts and the goal form', async ({ openApp }) => {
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
  await expect(page.getByText('No books finished')).toBeVisible();
  await captureScreen(page, 'statistics-empty');

  await page.getByRole('radio', { name: String(year) }).click();
  await expect(page.getByText('By month')).toBeVisible();
  await captureScreen(page, 'statistics');
  await page.getByRole('radio', { name: 'Pages' }).click();
  await captureScreen(page, 'statistics-pages');

  await page.getByRole('radio', { name: String(year + 1) }).click();
  await clickButton(page, 'Set a goal');
  await expect(page.getByText('Only you see it.')).toBeVisible();
  await captureScreen(page, 'statistics-goal');

  await page.getByLabel('Number of books').fill('10000');
  await clickButton(page, 'Save goal');
  await goOffline(page);
  await expect(page.getByText('Enter a number from 1 to 9,999')).toBeVisible();
  await captureScreen(page, 'statistics-goal-invalid-offline');
});

test('largest numbers', async ({ openApp }) => {
  const year = new Date().getFullYear();
  const user = await createTestUser({ readingGoals: { [year]: 9999 } });
  const fields = { userId: user.uid, status: 'read', isImported: true } as const;
  await writeListEntries([
    buildListEntry(fields),
    ...GENRES.map((genre, index) =>
      buildListEntry({
        ...fields,
        book: buildBook({ genre, totalPages: 20_000 }),
        finishedAt: `${year}-${String((index % 12) + 1).padStart(2, '0')}-01`,
      }),
    ),
  ]);
  const page = await openApp({ user, path: '/statistics' });
  await page.getByRole('radio', { name: 'Pages' }).click();
  await captureScreen(page, 'statistics-longest');

  await goOffline(page);
  await expect(page.getByText('Offline. Showing what was last loaded.')).toBeVisible();
  await captureScreen(page, 'statistics-offline');

  await page.getByText('Not counted in any year').scrollIntoViewIfNeeded();
  await captureScreen(page, 'statistics-longest-end');
});

test('books without a page count', async ({ openApp }) => {
  const user = await createTestUser();
  const titles = ['Kindred', 'Beloved', 'Piranesi', 'Iron Flame', 'The Salt Orchard'];
  await writeListEntries(
    titles.map((title, index) =>
      buildListEntry({
        userId: user.uid,
        book: buildBook({ title, totalPages: index === 0 ? 421 : null }),
        status: 'read',
        isImported: true,
        finishedAt: `${new Date().getFullYear()}-01-01`,
      }),
    ),
  );
  const page = await openApp({ user, path: '/statistics' });
  await expect(page.getByText('4 books without a page count')).toBeVisible();
  await captureScreen(page, 'statistics-missing-pages');

  await clickButton(page, /^4 books without a page count/);
  await expect(page.getByRole('button', { name: 'Add pages for Beloved' })).toBeVisible();
  await captureScreen(page, 'statistics-missing-pages-list');

  await page.goto('/missing-details?detail=finishDate');
  await expect(page.getByText('Nothing is missing')).toBeVisible();
  await captureScreen(page, 'statistics-missing-none');
});
