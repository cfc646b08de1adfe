import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { readFields } from '../support/admin';
import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { goOffline, goOnline } from '../support/browser/network';
import { createTestUser } from '../support/createTestUser';
import { readListEntry } from '../support/listEntries';

test('a reader tracks a book through an offline restart, finishes, rates, removes and restores it', async ({
  openApp,
}) => {
  const user = await createTestUser({ readingGoals: { [new Date().getFullYear()]: 24 } });
  const page = await openApp({ user, path: '/list' });
  const readServerEntry = () => readListEntry(user, getCatalogBook('Frankenstein').id);

  async function savePage(pageNumber: string) {
    await page.getByRole('textbox', { name: 'Current page' }).fill(pageNumber);
    await clickButton(page, 'Save progress');
  }

  await test.step('add a book', async () => {
    await expect(page.getByText('Add your first book.')).toBeVisible();
    await page.getByRole('button', { name: 'Add book' }).last().click();
    await page.getByRole('searchbox').fill('frankenstein');
    await clickButton(page, 'Add Frankenstein');
    await clickButton(page, 'Back');
  });

  await test.step('set the edition and a page', async () => {
    await clickButton(page, /^Frankenstein by Mary Shelley/);
    await clickButton(page, 'Book options');
    await clickButton(page, 'Edit page count');
    await page.getByRole('textbox', { name: 'Number of pages' }).fill('300');
    await clickButton(page, 'Save page count');
    await savePage('74');
    await clickButton(page, 'One page forward');
    await expect.poll(readServerEntry).toMatchObject({ status: 'reading', currentPage: 75 });
    await expectNoSeriousAxeViolations(page);
    await clickButton(page, 'Back');
    await page.getByRole('tab', { name: 'Reading 1' }).click();
  });

  await test.step('edit offline, reload and reconnect', async () => {
    await goOffline(page);
    await clickButton(page, 'Update progress');
    await savePage('150');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.reload();
    await expect(page.getByText('Page 150 of 300')).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    expect(await readServerEntry()).toMatchObject({ currentPage: 75 });
    await goOffline(page);
    await goOnline(page);
    await expect.poll(readServerEntry).toMatchObject({ currentPage: 150 });
  });

  await test.step('finish and rate', async () => {
    await clickButton(page, 'Update progress');
    await savePage('350');
    await clickButton(page, 'Mark as Read');
    await clickButton(page, 'Rate 5 of 5');
    await clickButton(page, 'Rate 4.5 of 5');
    await page
      .getByRole('textbox', { name: 'Review (optional)' })
      .fill('The creature has the best lines.');
    await clickButton(page, 'Save review');
    await expect(page.getByRole('link', { name: '1 of 24 books this year' })).toBeVisible();
    await expect.poll(() => readFields(`users/${user.uid}`)).toMatchObject({ stars: 6 });
  });

  await test.step('search the list', async () => {
    await page.getByRole('tab', { name: 'Want to read' }).click();
    await clickButton(page, 'Search your list');
    await page.getByRole('searchbox').fill('shelley');
    await clickButton(page, 'Look in Read');
    await clickButton(page, 'Close search');
  });

  await test.step('remove and undo', async () => {
    await clickButton(page, /^Frankenstein by Mary Shelley/);
    await clickButton(page, 'Remove from my list');
    await expect(page.getByText('Add your first book.')).toBeVisible();
    await clickButton(page, 'Undo');
    await expect(page.getByRole('img', { name: 'Rated 4.5 of 5' })).toBeVisible();
    await expect
      .poll(readServerEntry)
      .toMatchObject({ deletedAt: null, rating: 4.5, review: 'The creature has the best lines.' });
  });
});
