import { DAY_MS } from '@inkgrove/domain';

import { findExistingBook } from '@/features/book-search/findExistingBook';
import {
  addCustomBook,
  type BookDraft,
  createTypedBook,
  getCustomBookQueue,
  setOwnCover,
} from '@/features/book-search/store';
import {
  fetchAuthorCandidates,
  fetchCustomBook,
  fetchEntryCoverBase64,
  searchCustomBooks,
} from '@/features/books/api';
import { startSessionStores } from '@/navigation/startSessionStores';

import { SAMPLE_COVER_BASE64 } from '../../dev/fakes/FakeCoverService';
import { createBookQueryFields } from '../../functions/src/books/bookRecords';
import { adminFirestore, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { addTypedBook, createTestCustomBook, readBookRecord } from '../support/customBooks';
import { buildBook, buildImportedBook, createUniqueId } from '../support/factories';
import { getListState, waitUntilListLoaded } from '../support/listDevices';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { openTestDevice } from '../support/openTestDevice';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

function buildDraft(overrides: Partial<BookDraft> = {}): BookDraft {
  return {
    title: createUniqueId('Salt'),
    author: 'Ana Reyes',
    year: null,
    totalPages: null,
    status: 'want',
    coverBase64: SAMPLE_COVER_BASE64,
    ...overrides,
  };
}

async function addCustomBookOffline() {
  const device = await openTestDevice(await createTestUser());
  device.connectivity.setOnline(false);
  return { device, book: await addCustomBook(device.session, buildDraft()) };
}

async function openSession() {
  return (await openTestDevice(await createTestUser())).session;
}

test('a book added offline is uploaded with its cover after a restart', async () => {
  const { device, book } = await addCustomBookOffline();

  await device.restart();
  startSessionStores(device.session);
  device.connectivity.setOnline(true);

  expect(await waitUntil(() => readFields(`bookCovers/${book.id}`))).toEqual({
    jpegBase64: SAMPLE_COVER_BASE64,
  });
});

test('a queued cover is in a file and not in the outbox', async () => {
  const { device, book } = await addCustomBookOffline();

  expect(await device.covers.readCover(book.id)).toBe(SAMPLE_COVER_BASE64);
  expect(JSON.stringify(device.session.outbox.store.getState())).not.toContain(SAMPLE_COVER_BASE64);
});

test('a book that is still queued counts as an existing match', async () => {
  const { device, book } = await addCustomBookOffline();
  const typedBook = createTypedBook(buildDraft({ title: book.title.toUpperCase() }));

  expect(await findExistingBook(device.session, null, typedBook)).toMatchObject({
    item: { id: book.id },
    similarity: 'same',
  });
});

test('a rejected book stays on the list, and a retry publishes it with its cover', async () => {
  const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });
  const { session } = await openTestDevice(user);
  const queue = getCustomBookQueue(session);
  const book = await addCustomBook(session, buildDraft());
  await waitUntil(() => queue.store.getState().operations[0]?.failureReason);
  expect(await waitUntil(() => readListEntry(user, book.id))).toMatchObject({ deletedAt: null });

  await adminFirestore.doc(`users/${user.uid}`).update({ suspendedUntil: null });
  await queue.retryOperation(book.id);

  expect(await waitUntil(() => readBookRecord(book.id))).toMatchObject({ hasCover: true });
});

test("the photo of a book that another reader added first becomes the reader's own cover", async () => {
  const { id, title } = await addTypedBook(await createTestUser());
  const user = await createTestUser();

  await addCustomBook((await openTestDevice(user)).session, buildDraft({ title }));

  const { coverId } = await waitUntil(() => readFields(`entryCovers/${user.uid}_${id}`));
  await waitUntilPasses(async () =>
    expect(await readListEntry(user, id)).toMatchObject({ ownCoverId: coverId }),
  );
  expect(await readBookRecord(id)).toMatchObject({ hasCover: false });
});

test('a book that is listed under another spelling is not added again', async () => {
  const { device, book } = await addCustomBookOffline();

  const addition = getListState(device).addBook(
    buildImportedBook({ title: `${book.title}: A Novel` }),
  );

  await expect(addition).rejects.toMatchObject({ reason: 'book_already_listed' });
});

test('only the reader who published a book from their list sees themselves as its creator', async () => {
  const user = await createTestUser();
  const book = buildImportedBook();
  await createTestListEntry(user, { book });
  await user.callFunction('createBookRoom', { bookId: book.id });
  const { session } = await openTestDevice(user);

  expect(await fetchCustomBook(session, book.id)).toMatchObject({ createdBy: user.uid });
  expect(await fetchCustomBook(await openSession(), book.id)).toMatchObject({ createdBy: null });
});

describe('an own cover', () => {
  async function setCoverOnCatalogBook() {
    const user = await createTestUser();
    const book = buildBook();
    const device = await openTestDevice(user);
    await waitUntilListLoaded(device);
    await getListState(device).addBook(book);
    await setOwnCover(device.session, book.id, SAMPLE_COVER_BASE64);
    await waitUntil(() => readFields(`entryCovers/${user.uid}_${book.id}`));
    const coverId = await waitUntil(async () => (await readListEntry(user, book.id))?.ownCoverId);
    return { user, book, device, coverId };
  }

  test("reaches the reader's second device", async () => {
    const { user, book, coverId } = await setCoverOnCatalogBook();

    const { session } = await openTestDevice(user);

    expect(await fetchEntryCoverBase64(session, book.id, coverId)).toBe(SAMPLE_COVER_BASE64);
  });

  test('leaves the device and the server when it is removed', async () => {
    const { user, book, device } = await setCoverOnCatalogBook();

    await setOwnCover(device.session, book.id, null);

    expect(device.covers.savedCovers.size).toBe(0);
    await waitUntilPasses(async () =>
      expect(await readFields(`entryCovers/${user.uid}_${book.id}`)).toBeNull(),
    );
  });
});

describe('searchCustomBooks', () => {
  test('finds a book by folded prefixes of its title and author', async () => {
    const author = createUniqueId('Ali');
    const { bookId } = await createTestCustomBook({ title: 'Kürk Mantolu Kedi', author });
    await createTestCustomBook({ title: 'Other Title', author });

    const books = await searchCustomBooks(await openSession(), `kurk mant by ${author}`);

    expect(books[0]).toMatchObject({ id: bookId });
  });

  test.each(['moss lantern', 'omss lantren', 'moss lantrem'])(
    'finds "Moss and Lantren" by "%s"',
    async (queryText) => {
      await createTestCustomBook({ title: 'Moss and Lantren' });

      const books = await searchCustomBooks(await openSession(), queryText);

      expect(books.map(({ title }) => title)).toContain('Moss and Lantren');
    },
  );

  test('finds a published import by its ISBN, typed with hyphens', async () => {
    const user = await createTestUser();
    const book = buildImportedBook({ title: 'Field Notes on Salt', isbns: ['9781402894626'] });
    await createTestListEntry(user, { book });
    await user.callFunction('createBookRoom', { bookId: book.id });

    const books = await searchCustomBooks(await openSession(), '978-1-4028-9462-6');

    expect(books).toMatchObject([{ id: book.id }]);
  });

  test('a hidden book is neither found nor fetched', async () => {
    const { bookId, title } = await createTestCustomBook();
    const session = await openSession();

    await adminFirestore.doc(`books/${bookId}`).update({ hidden: true });

    expect(await searchCustomBooks(session, title)).toEqual([]);
    expect(await fetchCustomBook(session, bookId)).toBe('hidden');
  });
});

test("an author's page finds more reader-added books than one search returns", async () => {
  const author = createUniqueId('Reyes');
  const books = Array.from({ length: 21 }, (_, index) =>
    buildImportedBook({ title: `Harbour ${index}`, author, source: 'custom' }),
  );
  await Promise.all(
    books.map((book) =>
      adminFirestore
        .doc(`books/${book.id}`)
        .set({ ...book, hidden: false, ...createBookQueryFields(book) }),
    ),
  );

  expect(await fetchAuthorCandidates(await openSession(), author)).toHaveLength(21);
});
