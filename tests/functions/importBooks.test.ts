import '../support/separateProject';

import { DAY_MS, type ListEntry, MAX_IMPORT_BATCH_SIZE, MAX_LIST_ENTRIES } from '@inkgrove/domain';

import { importBooks } from '../../functions/src/library-import/importBooks';
import { adminFirestore, readFields } from '../support/admin';
import { buildBook, buildListEntry } from '../support/factories';
import { buildJournalNote } from '../support/factories/journal';
import { readStoredJournal, writeBookFormat, writeJournalEntries } from '../support/journal';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { runCallable } from '../support/runCallable';
import { createStoredUser } from '../support/users';

/** The server ignores the `userId` of an imported entry. */
function buildEntry(fields: Partial<ListEntry> = {}) {
  return buildListEntry({ userId: 'ana', ...fields });
}

function importItems(user: { id: string }, items: object[]) {
  return runCallable(importBooks, user, { items });
}

function importEntry(user: { id: string }, fields: Partial<ListEntry>, action = 'add') {
  return importItems(user, [{ entry: buildEntry(fields), action }]);
}

afterEach(() => jest.restoreAllMocks());

test('the server sets the owner and the import flags, whatever the request says', async () => {
  const [user, otherUser] = await Promise.all([createStoredUser(), createStoredUser()]);
  const book = buildBook();

  await importEntry(user, { book, userId: otherUser.uid, status: 'read', ownCoverId: 'cover' });

  expect(await readListEntry(otherUser, book.id)).toBeNull();
  expect(await readListEntry(user, book.id)).toMatchObject({
    userId: user.uid,
    isImported: true,
    isImportedAsRead: true,
    ownCoverId: null,
    updatedAt: 0,
  });
});

test('a batch creates one record for the list trigger', async () => {
  const user = await createStoredUser();

  await importItems(
    user,
    Array.from({ length: 3 }, () => ({ entry: buildEntry(), action: 'add' })),
  );

  const records = adminFirestore.collection('listChanges').where('userId', '==', user.uid);
  expect((await records.get()).size).toBe(1);
});

test('a repeated request writes nothing', async () => {
  const user = await createStoredUser();
  const entry = buildEntry({ status: 'read', rating: 4 });
  const items = [{ entry, action: 'add', marksEdit: { bookId: entry.bookId, addedTags: ['a'] } }];
  const readDocuments = () =>
    Promise.all(
      ['listEntries', 'bookMarks'].map((id) => readFields(`${id}/${user.uid}_${entry.bookId}`)),
    );
  await importItems(user, items);
  const documents = await readDocuments();

  await importItems(user, items);

  expect(await readDocuments()).toEqual(documents);
});

test('marks gain tags, and keep the format that the reader chose', async () => {
  const user = await createStoredUser();
  await writeBookFormat(user, 'emma', 'audio');
  const marksEdit = { bookId: 'emma', addedTags: ['classics'], defaults: { format: 'print' } };

  await importItems(user, [{ entry: null, action: 'merge', marksEdit }]);

  expect(await readFields(`bookMarks/${user.uid}_emma`)).toMatchObject({
    tags: ['classics'],
    format: 'audio',
  });
});

describe('an entry that was written after the preview', () => {
  test('keeps its values and gains the missing ones', async () => {
    const user = await createStoredUser();
    const { book } = await createTestListEntry(user, { review: 'Mine.' });

    await importEntry(user, { book, status: 'read', finishedAt: '2015-01-15', review: 'Old.' });

    expect(await readListEntry(user, book.id)).toMatchObject({
      finishedAt: '2015-01-15',
      review: 'Mine.',
      isImportedAsRead: true,
    });
  });

  test.each([
    ['add', 5000],
    ['merge', 5000],
    ['restore', null],
  ])('as a tombstone has, after the action %s, deletedAt %s', async (action, deletedAt) => {
    const user = await createStoredUser();
    const { book } = await createTestListEntry(user, { deletedAt: 5000 });

    await importEntry(user, { book }, action);

    expect(await readListEntry(user, book.id)).toMatchObject({ deletedAt });
  });
});

describe('a book that is listed twice', () => {
  async function listBookTwice(fields: Partial<ListEntry> = {}) {
    const user = await createStoredUser();
    const entry = await createTestListEntry(user, fields);
    const { bookId: duplicateId } = await createTestListEntry(user, { review: 'Twisty.' });
    const items = [{ entry, action: 'merge', duplicateIds: [duplicateId] }];
    return { user, bookId: entry.bookId, duplicateId, items };
  }

  test('becomes one entry, with the marks and notes of both', async () => {
    const { user, bookId, duplicateId, items } = await listBookTwice();
    await writeBookFormat(user, duplicateId, 'audio');
    await writeJournalEntries(user, [buildJournalNote({ bookId: duplicateId })]);

    await importItems(user, items);

    expect(await readListEntry(user, bookId)).toMatchObject({ review: 'Twisty.' });
    expect(await readListEntry(user, duplicateId)).toMatchObject({ deletedAt: expect.any(Number) });
    expect(await readFields(`bookMarks/${user.uid}_${bookId}`)).toMatchObject({ format: 'audio' });
    expect(await readStoredJournal(user)).toMatchObject([{ bookId }]);
  });

  test('keeps the second entry when the reader removed the first after the preview', async () => {
    const { user, duplicateId, items } = await listBookTwice({ deletedAt: 5000 });

    await importItems(user, items);

    expect(await readListEntry(user, duplicateId)).toMatchObject({ deletedAt: null });
  });
});

describe('a suspended user', () => {
  const createSuspendedUser = () => createStoredUser({ suspendedUntil: Date.now() + DAY_MS });

  test.each([{ rating: 4 }, { review: 'Twisty.' }])('cannot import %j', async (fields) => {
    await expect(importEntry(await createSuspendedUser(), fields)).rejects.toMatchObject({
      details: { reason: 'account_suspended' },
    });
  });

  test('can add a read to a book that was rated before', async () => {
    const user = await createSuspendedUser();
    const { book } = await createTestListEntry(user, { rating: 4 });

    await importEntry(user, { book, status: 'read', rating: 4 }, 'merge');

    expect(await readListEntry(user, book.id)).toMatchObject({ status: 'read' });
  });
});

test('a deleted user cannot import', async () => {
  await expect(importEntry({ id: 'deleted' }, {})).rejects.toMatchObject({
    details: { reason: 'account_deleted' },
  });
});

test('a full list rejects a new book', async () => {
  const user = await createStoredUser();
  const countSnapshot = { data: () => ({ count: MAX_LIST_ENTRIES }) };
  // Stands in for 20,000 stored entries. The Admin SDK does not export the class of a count query.
  const countQueryPrototype = Object.getPrototypeOf(
    adminFirestore.collection('listEntries').count(),
  );
  jest.spyOn(countQueryPrototype, 'get').mockResolvedValue(countSnapshot);

  await expect(importEntry(user, {})).rejects.toMatchObject({ details: { reason: 'list_full' } });
});

describe('an invalid request', () => {
  const createItem = (fields: Partial<ListEntry> = {}) => ({
    entry: buildEntry(fields),
    action: 'add',
  });
  const item = createItem();
  const marksEdit = { bookId: 'emma' };

  test.each([
    ['a page beyond the limit', [createItem({ currentPage: 20_001 })]],
    ['a book id with an underscore', [createItem({ book: buildBook({ id: 'ana_emma' }) })]],
    ['a time that Firestore cannot store', [createItem({ addedAt: 1e15 })]],
    ['one book twice', [item, item]],
    ['one book’s marks twice', [item, createItem()].map((other) => ({ ...other, marksEdit }))],
    ['too many items', Array.from({ length: MAX_IMPORT_BATCH_SIZE + 1 }, () => createItem())],
  ])('with %s is rejected', async (_, items) => {
    await expect(importItems({ id: 'ana' }, items)).rejects.toMatchObject({
      details: { reason: 'invalid_request' },
    });
  });
});
