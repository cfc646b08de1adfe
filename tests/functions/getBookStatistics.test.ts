import { type Book, DAY_MS, type ListEntry } from '@inkgrove/domain';

import { createTestUser } from '../support/createTestUser';
import { buildBook, type UserOptions } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { createStoredUser } from '../support/users';

async function listBook(book: Book, fields: Partial<ListEntry>, userOptions: UserOptions = {}) {
  const user = await createStoredUser({ isLinked: true, listVisibility: 'public', ...userOptions });
  await createTestListEntry(user, { book, ...fields });
}

async function getStatistics(book: Book) {
  return (await createTestUser()).callFunction('getBookStatistics', { bookId: book.id });
}

test('the usual page count is the one that most public lists use', async () => {
  const book = buildBook({ totalPages: null });
  await Promise.all([512, 512, 480, null].map((totalPages) => listBook(book, { totalPages })));

  expect(await getStatistics(book)).toEqual({ usualPageCount: 512 });
});

test.each<[string, Partial<ListEntry>, UserOptions]>([
  ['a private book', { isPrivate: true }, {}],
  ['a removed book', { deletedAt: Date.now() }, {}],
  ['a list for followers', {}, { listVisibility: 'followers' }],
  ["an anonymous reader's list", {}, { isLinked: false }],
  ["a suspended reader's list", {}, { suspendedUntil: Date.now() + DAY_MS }],
])('%s gives no page count', async (_, fields, userOptions) => {
  const book = buildBook({ totalPages: null });
  await listBook(book, { totalPages: 512, ...fields }, userOptions);

  expect(await getStatistics(book)).toEqual({ usualPageCount: null });
});
