import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { expect, test } from '../../tests/support/browser/fixtures';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestListEntry } from '../../tests/support/listEntries';
import { captureScreen } from './captureScreen';

test('suggestions for a new reader, and a genre', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/discover' });
  await expect(page.getByText('A good place to start')).toBeVisible();
  await captureScreen(page, 'discover-new-reader');

  await page.getByRole('radio', { name: 'Romance' }).click();
  await captureScreen(page, 'discover-genre');
});

test('suggestions from a list', async ({ openApp }) => {
  const user = await createTestUser();
  for (const title of ['Fourth Wing', 'Piranesi', 'Project Hail Mary']) {
    await createTestListEntry(user, {
      book: getCatalogBook(title),
      status: 'read',
      percent: 100,
      rating: 5,
      isImported: true,
      isImportedAsRead: true,
    });
  }
  const page = await openApp({ user, path: '/discover' });
  await expect(page.getByText('Next after Fourth Wing')).toBeVisible();
  await captureScreen(page, 'discover');
});
