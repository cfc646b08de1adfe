import { searchProfiles } from '@/features/social/api/profiles';
import { fetchSharedEntries } from '@/features/social/api/sharedLists';

import { createTestUser } from '../support/createTestUser';
import { buildFinishedFields, createUniqueHandle, createUniqueId } from '../support/factories';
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

test('Read on a shared list includes a book that is being reread', async () => {
  const owner = await createStoredUser({ isLinked: true, listVisibility: 'public' });
  const previousReads = [{ startedAt: null, finishedAt: '2020-05-01' }];
  const reread = await createTestListEntry(owner, { status: 'reading', previousReads });
  const finished = await createTestListEntry(owner, { ...buildFinishedFields(), previousReads });
  await createTestListEntry(owner, { status: 'reading' });
  const { session } = await openTestDevice(await createStoredUser());

  const { items } = await fetchSharedEntries(session, owner.uid, 'read', null);

  expect(items.map(({ id }) => id)).toEqual([reread.id, finished.id]);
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
