import { searchProfiles } from '@/features/social/api/profiles';
import { fetchSharedEntries, fetchSharedEntriesByBookId } from '@/features/social/api/sharedLists';

import { createTestUser } from '../support/createTestUser';
import { createUniqueHandle, createUniqueId } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { openTestDevice } from '../support/openTestDevice';
import { createStoredUser } from '../support/users';

test('search matches the start of linked handles in any case', async () => {
  const prefix = createUniqueId('a.b');
  const [anonymousUser] = await Promise.all([
    createTestUser({ handle: `${prefix}_3` }),
    createStoredUser({ isLinked: true, handle: `${prefix.toUpperCase()}_2` }),
    createStoredUser({ isLinked: true, handle: `${prefix}_1` }),
    createStoredUser({ isLinked: true, handle: `x${prefix}_` }),
  ]);
  const { session } = await openTestDevice(anonymousUser);

  const { items } = await searchProfiles(session, `${prefix}_`, null);

  expect(items.map(({ handle }) => handle)).toEqual([`${prefix}_1`, `${prefix.toUpperCase()}_2`]);
});

test('search matches a later word of a handle', async () => {
  const word = createUniqueHandle()
    .replace(/[^a-z]/g, '')
    .slice(-12);
  const { id } = await createStoredUser({ isLinked: true, handle: `bob.${word}` });
  const { session } = await openTestDevice(await createStoredUser());

  expect((await searchProfiles(session, word, null)).items).toMatchObject([{ id }]);
});

test('books in common are found past the 30 values of one query', async () => {
  const owner = await createStoredUser({ isLinked: true, listVisibility: 'public' });
  const [entry] = await Promise.all([createTestListEntry(owner), createTestListEntry(owner)]);
  const otherBookIds = Array.from({ length: 30 }, () => createUniqueId('book'));
  const { session } = await openTestDevice(await createStoredUser({ isLinked: true }));

  const entries = await fetchSharedEntriesByBookId(session, owner.uid, [
    ...otherBookIds,
    entry.bookId,
  ]);

  expect(entries.map(({ id }) => id)).toEqual([entry.id]);
});

test('a shared list omits abandoned and private books', async () => {
  const owner = await createStoredUser({ isLinked: true, listVisibility: 'public' });
  const entry = await createTestListEntry(owner, { status: 'reading' });
  await createTestListEntry(owner, { status: 'reading', isAbandoned: true });
  await createTestListEntry(owner, { status: 'reading', isPrivate: true });
  const { session } = await openTestDevice(await createStoredUser());

  const { items } = await fetchSharedEntries(session, owner.uid, 'reading', null);

  expect(items.map(({ id }) => id)).toEqual([entry.id]);
});
