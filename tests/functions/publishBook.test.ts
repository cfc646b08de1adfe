import { randomUUID } from 'node:crypto';

import { type Book, createBookId, DAY_MS, redactBook, type Room } from '@inkgrove/domain';

import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createTestCustomBook, readBookRecord } from '../support/customBooks';
import { buildEventInput, buildImportedBook, createUniqueId } from '../support/factories';
import { createTestListEntry, readListEntry } from '../support/listEntries';

async function importBook(book: Book, user?: TestUser) {
  const importer = user ?? (await createTestUser());
  await createTestListEntry(importer, { book, isImported: true, rating: 4, review: 'Slow.' });
  return importer;
}

async function openRoom(user: TestUser, bookId: string) {
  return (await user.callFunction<{ room: Room }>('createBookRoom', { bookId })).room;
}

test('opening the room of an imported book publishes it and leaves the entry as it is', async () => {
  const book = buildImportedBook({ series: { name: 'Tides', number: 2 } });
  const user = await importBook(book);
  const expectedEntry = await readListEntry(user, book.id);
  expect(await readBookRecord(book.id)).toBeNull();

  const room = await openRoom(user, book.id);

  expect(room).toMatchObject({ id: `book-${book.id}`, name: book.title });
  expect(await readBookRecord(book.id)).toMatchObject({ series: book.series, createdBy: null });
  expect(await readListEntry(user, book.id)).toEqual(expectedEntry);
});

test('the reader who published a book from their list can withdraw it', async () => {
  const book = buildImportedBook();
  const user = await importBook(book);
  await openRoom(user, book.id);

  await user.callFunction('withdrawCustomBook', { bookId: book.id });

  expect(await readBookRecord(book.id)).toBeNull();
  expect(await readFields(`bookCreators/${book.id}`)).toBeNull();
});

test('hosting a meetup publishes an imported book', async () => {
  const book = buildImportedBook();
  const host = await importBook(book, await createTestUser({ isLinked: true }));
  const eventId = randomUUID();

  await host.callFunction('createEvent', { eventId, input: buildEventInput({ bookId: book.id }) });

  expect(await readFields(`events/${eventId}`)).toMatchObject({ book: { title: book.title } });
  expect(await readBookRecord(book.id)).not.toBeNull();
});

test("another spelling reaches the same room, and the reader's entry follows with its review", async () => {
  const title = createUniqueId('Harbour ');
  const book = buildImportedBook({ title, author: 'Ana Reyes, Tom Weller' });
  const respelledBook = buildImportedBook({ title: `${title}: A Novel`, author: 'Tom J. Weller' });
  const room = await openRoom(await importBook(book), book.id);
  const user = await importBook(respelledBook);

  expect(await openRoom(user, respelledBook.id)).toMatchObject({ id: room.id });
  expect(await readListEntry(user, book.id)).toMatchObject({ review: 'Slow.', deletedAt: null });
  expect((await readListEntry(user, respelledBook.id))?.deletedAt).not.toBeNull();
});

test('an imported book reaches the room of the same book typed under a random id', async () => {
  const { bookId, title, author } = await createTestCustomBook();
  const book = buildImportedBook({ title, author });

  expect(await openRoom(await importBook(book), book.id)).toMatchObject({ bookId });
});

test("an imported book that is in the catalog now reaches the catalog book's room", async () => {
  const book = buildImportedBook({ title: 'Piranesi: A Novel', author: 'Clarke, Susanna' });

  expect(await openRoom(await importBook(book), book.id)).toMatchObject({
    bookId: createBookId('Piranesi', 'Susanna Clarke'),
  });
});

test('two volumes get two rooms', async () => {
  const title = createUniqueId('Harbour ');
  const firstVolume = buildImportedBook({ title: `${title}, Vol. 1` });
  const secondVolume = buildImportedBook({ title: `${title}, Vol. 2` });
  await openRoom(await importBook(firstVolume), firstVolume.id);

  const room = await openRoom(await importBook(secondVolume), secondVolume.id);

  expect(room.bookId).toBe(secondVolume.id);
});

test("a shared ISBN does not move a book to another reader's unrelated title", async () => {
  const [book, otherBook] = [
    buildImportedBook({ isbns: ['9783161484100'] }),
    buildImportedBook({ isbns: ['9783161484100'] }),
  ];
  await openRoom(await importBook(otherBook), otherBook.id);

  expect(await openRoom(await importBook(book), book.id)).toMatchObject({ bookId: book.id });
});

test('a suspended reader opens the existing room of a book that they spell differently', async () => {
  const book = buildImportedBook();
  const room = await openRoom(await importBook(book), book.id);
  const respelledBook = buildImportedBook({ title: book.title, author: 'Ana M. Reyes' });
  const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });

  expect(await openRoom(await importBook(respelledBook, user), respelledBook.id)).toEqual(room);
});

describe('a book is not published', () => {
  async function expectRejection(user: TestUser, book: Book, reason: string) {
    await expect(openRoom(await importBook(book, user), book.id)).rejects.toMatchObject({
      details: { reason },
    });
    expect(await readBookRecord(book.id)).toBeNull();
  }

  test('by a suspended reader', async () => {
    const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });

    await expectRejection(user, buildImportedBook(), 'account_suspended');
  });

  test('with a slur in its series', async () => {
    const book = buildImportedBook({ series: { name: 'The faggot years', number: 1 } });

    await expectRejection(await createTestUser(), book, 'contains_slur');
  });

  test('past the daily limit', async () => {
    const user = await createTestUser();
    await writeDocument(`rateLimits/createCustomBook_${user.uid}`, {
      count: 50,
      expiresAt: Date.now() + DAY_MS,
    });

    await expectRejection(user, buildImportedBook(), 'custom_book_limit');
  });

  test('from an entry whose title a moderator has hidden', async () => {
    await expectRejection(
      await createTestUser(),
      redactBook(buildImportedBook()),
      'book_not_found',
    );
  });

  test('as another spelling of a hidden book', async () => {
    const { bookId, title } = await createTestCustomBook({ author: 'Ana Reyes' });
    await adminFirestore.doc(`books/${bookId}`).update({ hidden: true });
    const book = buildImportedBook({ title, author: 'Ana M. Reyes' });

    await expectRejection(await createTestUser(), book, 'book_not_found');
  });
});
