import { createBookId } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { CORRUPT_PHOTO_URI, SAMPLE_COVER_BASE64 } from '../../dev/fakes/FakeCoverService';
import { FakeFileService } from '../../dev/fakes/FakeFileService';
import { adminFirestore, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestCustomBook } from '../support/customBooks';
import { buildImportedBook, createUniqueId } from '../support/factories';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

const PHOTO = { uri: 'file:///photos/cover.jpg', mimeType: 'image/jpeg', byteCount: 1000 };

test('the catalog is not read at start-up', async () => {
  const files = new FakeFileService();
  const readAssetBytes = jest.spyOn(files, 'readAssetBytes');

  await renderApp({ user: await createTestUser(), initialUrl: '/list', services: { files } });

  await screen.findByText('Add your first book.');
  expect(readAssetBytes).not.toHaveBeenCalled();
});

test('a failed catalog load shows its message and can be retried', async () => {
  const files = new FakeFileService();
  jest.spyOn(files, 'readAssetBytes').mockRejectedValueOnce(new Error('EIO'));
  const user = await createTestUser();
  await renderApp({ user, initialUrl: '/books/search', services: { files } });
  await screen.findByText('Catalog unreachable; add the book yourself.');

  await pressByLabel('Try again');

  expect(await screen.findByText('Pride and Prejudice')).toBeOnTheScreen();
});

test("the cover of another reader's book is deleted from the device once the book is hidden", async () => {
  const { bookId, title } = await createTestCustomBook({
    cover: { jpegBase64: SAMPLE_COVER_BASE64 },
  });
  const user = await createTestUser();
  const app = await renderApp({ user, initialUrl: `/books/search?query=${title}` });
  await screen.findByLabelText(`Cover of ${title}`);
  await pressByLabel(`Add ${title}`);
  await screen.findByText('On your list');
  await waitUntil(() => readFields(`listEntries/${user.uid}_${bookId}`));

  await adminFirestore.doc(`books/${bookId}`).update({ hidden: true });
  await app.restart(`/book/${bookId}`);

  await screen.findByLabelText('Remove from my list');
  await waitUntilPasses(() => expect(app.covers.savedCovers.size).toBe(0));
  await waitUntilPasses(() =>
    expect(screen.queryByLabelText(`Cover of ${title}`)).not.toBeOnTheScreen(),
  );
});

test('opening a result shows the book without adding it', async () => {
  const user = await createTestUser();
  await renderApp({ user, initialUrl: '/books/search?query=piranesi' });

  await pressByLabel('Piranesi by Susanna Clarke');

  expect(await screen.findByLabelText('Add to Want to read')).toBeOnTheScreen();
});

test('a typed book that the catalog has under another spelling is listed as that book', async () => {
  const user = await createTestUser();
  await renderApp({ user, initialUrl: '/books/new?title=kurk%20mantolu%20madonna' });
  fireEvent.changeText(await screen.findByLabelText('Author'), 'Sabahattin Ali');

  await pressByLabel('Add to Want to read');

  const bookId = createBookId('Kürk Mantolu Madonna', 'Sabahattin Ali');
  expect(await waitUntil(() => readListEntry(user, bookId))).toMatchObject({
    status: 'want',
    book: { source: 'catalog' },
  });
});

test('a near spelling is offered before a custom book is created', async () => {
  const user = await createTestUser();
  await renderApp({ user, initialUrl: '/books/new?title=Piranessi by Susanna Clarke' });

  await pressByLabel('Add to Want to read');
  await pressByLabel('Yes, use this book');

  await waitUntil(() => readListEntry(user, createBookId('Piranesi', 'Susanna Clarke')));
});

test('a missing book is added as Read with one tap, and gets no finish date', async () => {
  const user = await createTestUser();
  const title = createUniqueId('Zine');
  await renderApp({ user, initialUrl: `/books/new?title=${title} by Ana Reyes` });

  fireEvent.press(await screen.findByRole('tab', { name: 'Read' }));
  await pressByLabel('Add to Read');

  const entry = await waitUntil(() => readListEntry(user, createBookId(title, 'Ana Reyes')));
  expect(entry).toMatchObject({ status: 'read', finishedAt: null });
});

test('a typed ISBN finds an imported book on the list', async () => {
  const user = await createTestUser();
  const book = buildImportedBook({ isbns: ['9780306406157'] });
  await createTestListEntry(user, { book });

  await renderApp({ user, initialUrl: '/books/search?query=0-306-40615-2' });

  expect(await screen.findByLabelText(`${book.title} by ${book.author}`)).toBeOnTheScreen();
});

test('Rooms search leads from no result to adding the book and opening its room', async () => {
  const title = createUniqueId('Zine');
  const app = await renderApp({ user: await createTestUser() });
  fireEvent.changeText(await screen.findByRole('searchbox'), title);

  await pressByLabel('Add this book');
  fireEvent.changeText(await screen.findByLabelText('Author'), 'Ana Reyes');
  await pressByLabel('Add and open its room');

  await waitUntilPasses(() =>
    expect(app.getPathname()).toBe(`/room/book-${createBookId(title, 'Ana Reyes')}`),
  );
});

test('New book room offers a book that another reader added', async () => {
  const { bookId, title, author } = await createTestCustomBook();
  const app = await renderApp({ user: await createTestUser(), initialUrl: '/rooms/new' });
  fireEvent.changeText(await screen.findByRole('searchbox'), title);

  await pressByLabel(`${title} by ${author}`);

  await waitUntilPasses(() => expect(app.getPathname()).toBe(`/room/book-${bookId}`));
});

test.each([
  ['a GIF', { ...PHOTO, mimeType: 'image/gif' }, /isn’t a JPEG or PNG/],
  ['a 6 MB photo', { ...PHOTO, byteCount: 6_000_000 }, /larger than 5 MB/],
  ['a corrupt photo', { ...PHOTO, uri: CORRUPT_PHOTO_URI }, /couldn’t be opened/],
  ['a denied permission', 'permission_denied', /Allow access in Settings/],
] as const)('%s shows its reason and keeps the form', async (_, pickResult, expectedMessage) => {
  const app = await renderApp({ user: await createTestUser(), initialUrl: '/books/new' });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Salt');
  app.covers.pickResult = pickResult;

  await pressByLabel('Add a cover');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Salt');
});
