import { DAY_MS, parseLibraryExport } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { FakeFileService } from '../../dev/fakes/FakeFileService';
import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { readLibraryFixture } from '../support/libraryFiles';
import { createTestListEntry } from '../support/listEntries';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

async function pickFile(text: string, sizeInBytes?: number) {
  const app = await renderApp({ user: await createTestUser(), initialUrl: '/import' });
  app.files.setFileToPick('library.csv', text, sizeInBytes);
  await pressButton('Choose a CSV file');
}

test('an anonymous reader imports a Goodreads file into My List', async () => {
  await pickFile(readLibraryFixture('goodreads'));

  await pressButton('Import 5 books');
  await pressButton('Go to My List');

  expect(await screen.findByRole('tab', { name: 'Read 2' })).toBeOnTheScreen();
});

test('the preview lists a rejected row with its reason', async () => {
  await pickFile(readLibraryFixture('goodreads'));

  expect(await screen.findByText('Line 7: title missing')).toBeOnTheScreen();
});

test('the preview truncates the title of a rejected row', async () => {
  await pickFile(`Title,Author,Exclusive Shelf\n${'a'.repeat(5000)},Jane Austen,read`);

  expect(await screen.findByText(`${'a'.repeat(60)}…`)).toBeOnTheScreen();
});

test('mapping a custom shelf changes the counts', async () => {
  await pickFile(readLibraryFixture('goodreads-resaved'));

  await pressButton('to-read-fiction');
  fireEvent.press(await screen.findByRole('radio', { name: 'Read' }));

  expect(await screen.findByLabelText('2 Read')).toBeOnTheScreen();
});

test('an ambiguous date disables the import until it is answered', async () => {
  await pickFile('Title,Author,Exclusive Shelf,Date Read\nEmma,Jane Austen,read,3/4/2024');
  expect(await screen.findByRole('button', { name: 'Import 1 book' })).toBeDisabled();

  fireEvent.press(screen.getByRole('radio', { name: '3 April 2024' }));

  expect(
    await screen.findByRole('button', { name: 'Import 1 book', disabled: false }),
  ).toBeOnTheScreen();
});

test('a suspended reader is offered the books without a rating or review', async () => {
  const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });
  const app = await renderApp({ user, initialUrl: '/import' });
  app.files.setFileToPick('library.csv', readLibraryFixture('goodreads'));

  await pressButton('Choose a CSV file');

  expect(await screen.findByRole('button', { name: 'Import 3 books' })).toBeOnTheScreen();
  expect(screen.getByText('2 rated or reviewed, left for later')).toBeOnTheScreen();
});

test('the preview names a listed book and what it gains', async () => {
  const user = await createTestUser();
  await createTestListEntry(user, { book: buildBook({ title: 'Salt', author: 'Ana Reyes' }) });
  const app = await renderApp({ user, initialUrl: '/import' });
  app.files.setFileToPick(
    'library.csv',
    'Title,Author,Exclusive Shelf,My Rating\nSalt,Ana Reyes,read,4',
  );

  await pressButton('Choose a CSV file');

  expect(await screen.findByText('Moves to Read. Adds rating.')).toBeOnTheScreen();
});

test('confirming an uncertain match imports the catalog’s book', async () => {
  await pickFile('Title,Author,Exclusive Shelf\nPiranesi: The House,Susanna Clarke,read');

  fireEvent.press(await screen.findByRole('tab', { name: 'Same book' }));

  expect(await screen.findByText('1 book to add, 1 found in our catalog')).toBeOnTheScreen();
});

test('the preview appears after a failed catalog load is retried', async () => {
  const files = new FakeFileService();
  jest.spyOn(files, 'readAssetBytes').mockRejectedValueOnce(new Error('EIO'));
  files.setFileToPick('library.csv', readLibraryFixture('goodreads'));
  await renderApp({ user: await createTestUser(), initialUrl: '/import', services: { files } });
  await pressButton('Choose a CSV file');
  await screen.findByText(/The catalog didn’t load/);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Import 5 books' })).toBeOnTheScreen();
});

test('an Openreads file’s tags and note come back in the export', async () => {
  const app = await renderApp({ user: await createTestUser(), initialUrl: '/import' });
  app.files.setFileToPick('openreads.csv', readLibraryFixture('openreads'));
  await pressButton('Choose a CSV file');
  await pressButton('Import 2 books');
  await pressButton('Go to My List');
  await screen.findByRole('tab', { name: 'Read 1' });
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  await pressButton('Export my list');

  const { text } = await waitUntil(() => app.files.sharedFiles[0]);
  expect(parseLibraryExport(text)).toMatchObject({
    entries: [{ format: 'ebook' }, { tags: ['classics', 'book club'] }],
    journalContents: [{ text: 'Borrowed' }],
  });
});

test('a file over 20 MB is rejected', async () => {
  await pickFile('', 20 * 1024 * 1024 + 1);

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});

test('Export my list shares a CSV file of the list', async () => {
  const user = await createTestUser();
  await createTestListEntry(user, { book: buildBook({ title: 'Kindred' }) });
  const app = await renderApp({ user, initialUrl: '/list' });
  await screen.findByRole('tab', { name: 'Want to read 1' });
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  await pressButton('Export my list');

  await waitUntilPasses(() => expect(app.files.sharedFiles[0]?.text).toContain('"Kindred"'));
});
