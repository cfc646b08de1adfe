import { adminFirestore } from '../support/admin';
import { chooseCoverPhoto } from '../support/browser/chooseCoverPhoto';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { renderCoverPhoto } from '../support/browser/renderCoverPhoto';
import { createTestUser } from '../support/createTestUser';
import { createUniqueId } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

test('a reader adds a book with a tall photo, and another finds it with a 600 px cover', async ({
  openApp,
}) => {
  const title = createUniqueId('Zine');
  const creatorPage = await openApp({ user: await createTestUser(), path: '/books/new' });
  await creatorPage.getByLabel('Title').fill(title);
  await creatorPage.getByLabel('Author').fill('Mara Ellison');
  await chooseCoverPhoto(creatorPage, renderCoverPhoto(900, 2000));
  await expect(creatorPage.getByRole('button', { name: 'Remove cover' })).toBeVisible();
  await expectNoSeriousAxeViolations(creatorPage);
  await creatorPage.getByRole('button', { name: 'Add to Want to read' }).click();
  await expect(creatorPage.getByRole('tab', { name: 'Want to read 1' })).toBeVisible();
  const bookQuery = adminFirestore.collection('books').where('title', '==', title);
  await waitUntil(async () => !(await bookQuery.get()).empty);

  const readerPage = await openApp({ user: await createTestUser(), path: '/books/search' });
  await readerPage.getByRole('searchbox').fill(title);

  const cover = readerPage.getByAltText(`Cover of ${title}`);
  await expect(cover).toHaveJSProperty('naturalWidth', 600);
  await expect(cover).toHaveJSProperty('naturalHeight', 1000);
});
