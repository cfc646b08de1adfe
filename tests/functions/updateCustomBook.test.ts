import {
  type Book,
  type BookDetails,
  createBookId,
  DAY_MS,
  type UpdateCustomBookRequest,
} from '@inkgrove/domain';

import { SAMPLE_COVER_BASE64 } from '../../dev/fakes/FakeCoverService';
import { adminFirestore, readFields, waitUntilFieldsMatch, writeDocument } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { addTypedBook, readBookActions, readBookRecord } from '../support/customBooks';
import { createTestEvent } from '../support/events';
import { createUniqueId } from '../support/factories';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { addRoomMember, createTestMessage, createTestRoom } from '../support/rooms';
import { createStoredUser } from '../support/users';

const COVER = { jpegBase64: SAMPLE_COVER_BASE64 };

function editBook(
  user: TestUser,
  book: Book,
  changes: Partial<BookDetails>,
  cover: UpdateCustomBookRequest['cover'] = 'keep',
) {
  const details = { ...book, ...changes };
  return user.callFunction('updateCustomBook', { bookId: book.id, details, cover });
}

function createModerator() {
  return createTestUser({ isLinked: true, role: 'moderator' });
}

/** Returns a book that its creator and one other reader have listed. */
async function createSharedBook(overrides: Parameters<typeof addTypedBook>[1] = {}) {
  const creator = await createTestUser();
  const book = await addTypedBook(creator, overrides);
  const otherEntry = await createTestListEntry(await createStoredUser(), { book });
  return { creator, book, otherEntry };
}

describe('updateCustomBook', () => {
  test("the creator's correction keeps the id and reaches other readers' entries", async () => {
    const author = createUniqueId('Ana ');
    const { creator, book, otherEntry } = await createSharedBook({
      title: 'Reed and Lantren',
      author,
    });
    const changes = { title: 'Reed and Lantern', year: 2021, series: { name: 'Reed', number: 1 } };

    expect(await editBook(creator, book, changes, COVER)).toEqual({ bookId: book.id });

    await waitUntilFieldsMatch(`listEntries/${otherEntry.id}`, {
      book: { ...book, ...changes, hasCover: true, coverVersion: 1 },
    });
  });

  test('the creator cannot make a different book of one that others list', async () => {
    const { creator, book } = await createSharedBook();

    await expect(editBook(creator, book, { title: 'Tax Law' })).rejects.toMatchObject({
      details: { reason: 'book_needs_moderator' },
    });
  });

  test('small edits do not add up to a different book', async () => {
    const author = createUniqueId('Ana ');
    const { creator, book } = await createSharedBook({ title: 'Winter', author });
    await editBook(creator, book, { title: 'Winder' });

    await expect(editBook(creator, book, { title: 'Wander' })).rejects.toMatchObject({
      details: { reason: 'book_needs_moderator' },
    });
  });

  test('an unused book that becomes a different one takes its entry and cover to a new id', async () => {
    const creator = await createTestUser();
    const book = await addTypedBook(creator, { cover: COVER });
    const title = createUniqueId('Tax Law ');
    const bookId = createBookId(title, book.author);

    expect(await editBook(creator, book, { title })).toEqual({ bookId });

    expect(await readListEntry(creator, bookId)).toMatchObject({
      book: { title },
      deletedAt: null,
    });
    expect(await readFields(`bookCovers/${bookId}`)).toEqual(COVER);
    expect(await readBookRecord(book.id)).toBeNull();
  });

  test('another reader cannot edit the book', async () => {
    const { book } = await createSharedBook();

    await expect(editBook(await createTestUser(), book, { year: 2000 })).rejects.toMatchObject({
      details: { reason: 'permission_denied' },
    });
  });

  test('a suspended creator cannot edit the book', async () => {
    const { creator, book } = await createSharedBook();
    await adminFirestore
      .doc(`users/${creator.uid}`)
      .update({ suspendedUntil: new Date(Date.now() + DAY_MS) });

    await expect(editBook(creator, book, { year: 2000 })).rejects.toMatchObject({
      details: { reason: 'account_suspended' },
    });
  });

  test('a moderator makes any change, under the same id', async () => {
    const { book, otherEntry } = await createSharedBook();
    const title = createUniqueId('Tax Law ');

    await editBook(await createModerator(), book, { title });

    await waitUntilFieldsMatch(`listEntries/${otherEntry.id}`, { book: { ...book, title } });
  });

  test("a moderator's correction is in the moderation history, with the old details", async () => {
    const { book } = await createSharedBook();

    await editBook(await createModerator(), book, { title: 'Tax Law' });

    const [action] = await readBookActions(book.id);
    expect(action?.resolution).toBe('correct');
    expect(action?.moderationCase.content.text).toMatch(`Was: ${book.title} by ${book.author}`);
  });

  test('a moderator removes only the cover, and the creator cannot put it back', async () => {
    const { creator, book } = await createSharedBook({ cover: COVER });

    await editBook(await createModerator(), book, {}, 'remove');

    expect(await readBookRecord(book.id)).toMatchObject({ title: book.title, hasCover: false });
    expect(await readFields(`bookCovers/${book.id}`)).toBeNull();
    await expect(editBook(creator, book, {}, COVER)).rejects.toMatchObject({
      details: { reason: 'book_needs_moderator' },
    });
  });
});

describe('withdrawCustomBook', () => {
  test('removes the book, its cover and its room, and keeps it on the list', async () => {
    const creator = await createTestUser();
    const book = await addTypedBook(creator, { cover: COVER });
    const room = await createTestRoom(book);
    await addRoomMember(room.id, creator.uid);
    await createTestMessage(room.id, { author: creator });

    await creator.callFunction('withdrawCustomBook', { bookId: book.id });

    expect(await readBookRecord(book.id)).toBeNull();
    expect(await readFields(`bookCovers/${book.id}`)).toBeNull();
    expect(await readFields(`rooms/${room.id}`)).toBeNull();
    expect(await readListEntry(creator, book.id)).toMatchObject({
      book: { title: book.title, source: 'imported' },
      deletedAt: null,
    });
  });

  test.each<[string, (book: Book) => Promise<unknown>]>([
    ['lists', async (book) => createTestListEntry(await createStoredUser(), { book })],
    ['has joined', async ({ id }) => addRoomMember(`book-${id}`, (await createStoredUser()).id)],
    ['has written about', ({ id }) => createTestMessage(`book-${id}`)],
    ['reads in a club', ({ id }) => writeDocument(`clubs/reading-${id}`, { bookIds: [id] })],
    ['hosts a meetup for', (book) => createTestEvent({ bookId: book.id, book })],
  ])('rejects a book that another reader %s', async (_, addUse) => {
    const creator = await createTestUser();
    const book = await addTypedBook(creator);
    await addUse(book);

    await expect(
      creator.callFunction('withdrawCustomBook', { bookId: book.id }),
    ).rejects.toMatchObject({ details: { reason: 'book_in_use' } });
  });

  test('rejects a reader who did not add the book', async () => {
    const book = await addTypedBook(await createTestUser());
    const user = await createTestUser();

    await expect(
      user.callFunction('withdrawCustomBook', { bookId: book.id }),
    ).rejects.toMatchObject({ details: { reason: 'permission_denied' } });
  });
});
