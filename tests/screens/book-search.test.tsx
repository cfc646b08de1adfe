import { createBookId } from '@inkgrove/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CORRUPT_PHOTO_URI, SAMPLE_COVER_BASE64 } from '../../dev/fakes/FakeCoverService';
import { FakeFileService } from '../../dev/fakes/FakeFileService';
import { adminFirestore, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestCustomBook } from '../support/customBooks';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const PHOTO = { uri: 'file:///photos/cover.jpg', mimeType: 'image/jpeg', byteCount: 1000 };
const REFUSED_PICKS = [
  [{ ...PHOTO, mimeType: 'image/gif' }, /isn’t a JPEG or PNG/],
  [{ ...PHOTO, byteCount: 6_000_000 }, /larger than 5 MB/],
  [{ ...PHOTO, uri: CORRUPT_PHOTO_URI }, /couldn’t be opened/],
  ['permission_denied', /Allow access in Settings/],
] as const;

test('the catalog is first read by Book Search, where a failure can be retried', async () => {
  const files = new FakeFileService();
  const readAssetText = jest.spyOn(files, 'readAssetText').mockRejectedValueOnce(new Error('EIO'));
  await renderApp({ user: await createTestUser(), initialUrl: '/list', services: { files } });
  await screen.findByText('Add your first book.');
  expect(readAssetText).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Add book'));
  await screen.findByText('Catalog unreachable; add the book yourself.');
  await pressByLabel('Try again');

  expect(await screen.findByText('Pride and Prejudice')).toBeOnTheScreen();
});

test("another reader's book is added with its cover, which is deleted once the book is hidden", async () => {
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
  await app.restart('/list');

  await screen.findByText(title);
  await waitFor(() => expect(app.covers.savedCovers.size).toBe(0));
  await waitFor(() => expect(screen.queryByLabelText(`Cover of ${title}`)).not.toBeOnTheScreen());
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

test('each refused photo shows its reason and keeps the form', async () => {
  const app = await renderApp({ user: await createTestUser(), initialUrl: '/books/new' });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Salt');

  for (const [pickResult, expectedMessage] of REFUSED_PICKS) {
    app.covers.pickResult = pickResult;
    await pressByLabel('Add a cover');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Salt');
  }
});
