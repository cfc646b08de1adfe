import '../support/separateProject';

import type { CommonBooks, ListEntry, ListVisibility } from '@inkgrove/domain';

import { getCommonBooks } from '../../functions/src/social';
import { buildListEntry } from '../support/factories';
import { writeListEntries } from '../support/listEntries';
import { runCallable } from '../support/runCallable';
import { createTestBlock } from '../support/social';
import { createStoredUser } from '../support/users';

const VIEWER = { id: 'viewer' };

async function createList(
  entryFields: Partial<ListEntry>[],
  listVisibility: ListVisibility = 'public',
) {
  const { id: ownerId } = await createStoredUser({ isLinked: true, listVisibility });
  const entries = entryFields.map((fields) => buildListEntry({ userId: ownerId, ...fields }));
  await writeListEntries(entries);
  return { ownerId, bookIds: entries.map(({ bookId }) => bookId) };
}

function compareLists(request: { ownerId: string; bookIds: string[] }) {
  return runCallable(getCommonBooks, VIEWER, request) as Promise<CommonBooks>;
}

test('counts all of 200 common books, and returns 20', async () => {
  const { count, books } = await compareLists(await createList(Array(200).fill({})));

  expect([count, books.length]).toEqual([200, 20]);
});

test('leaves out private, abandoned and removed books', async () => {
  const list = await createList([{}, { isPrivate: true }, { isAbandoned: true }, { deletedAt: 1 }]);

  expect(await compareLists(list)).toMatchObject({ count: 1, books: [{ id: list.bookIds[0] }] });
});

test.each(['followers', 'private'] as const)(
  'finds nothing on a list with listVisibility %s',
  async (listVisibility) => {
    expect(await compareLists(await createList([{}], listVisibility))).toEqual({
      count: 0,
      books: [],
    });
  },
);

test('finds nothing across a block', async () => {
  const list = await createList([{}]);
  await createTestBlock({ id: list.ownerId }, VIEWER);

  expect(await compareLists(list)).toEqual({ count: 0, books: [] });
});
