import { createBookId } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { CORRUPT_PHOTO_URI, SAMPLE_COVER_BASE64 } from '../../dev/fakes/FakeCoverService';
import { FakeFileService } from '../../dev/fakes/FakeFileService';
import { adminFirestore, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestCustomBook } from '../support/customBooks';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const PHOTO = { uri: 'file:///photos/cover.jpg', mimeType: 'image/jpeg', byteCount: 1000 };

test('the catalog is not read at start-up', async () => {
  const files = new FakeFileService();
  const readAssetText = jest.spyOn(files, 'readAssetText');

  await renderApp({ user: await createTestUser(), initialUrl: '/list', services: { files } });

  await screen.findByText('Add your first book.');
  expect(readAssetText).not.toHaveBeenCalled();
});

test('a failed catalog load shows its message and can be retried', async () => {
  const files = new FakeFileService();
  jest.spyOn(files, 'readAssetText').mockRejectedValueOnce(new Error('EIO'));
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
  await waitUntil(() => expect(app.covers.savedCovers.size).toBe(0));
  await waitUntil(() => expect(screen.queryByLabelText(`Cover of ${title}`)).not.toBeOnTheScreen());
});

test('an existing match is offered before a custom book is created', async () => {
  const user = await createTestUser();
  await renderApp({ user, initialUrl: '/books/new?title=kurk%20mantolu%20madonna' });
  fireEvent.changeText(await screen.findByLabelText('Author'), 'Sabahattin Ali');

  await pressByLabel('Add to Want to read');
  await pressByLabel('Yes, use this book');

  const bookId = createBookId('Kürk Mantolu Madonna', 'Sabahattin Ali');
  expect(await waitUntil(() => readFields(`listEntries/${user.uid}_${bookId}`))).toMatchObject({
    status: 'want',
    book: { source: 'catalog' },
  });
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
