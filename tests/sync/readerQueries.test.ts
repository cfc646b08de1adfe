import { searchProfiles } from '@/features/social/api/profiles';
import { fetchSharedEntriesByBookId } from '@/features/social/api/sharedLists';

import { createTestUser } from '../support/createTestUser';
import { createUniqueId } from '../support/factories';
import { createLinkedAccount } from '../support/feeds';
import { createTestListEntry } from '../support/listEntries';
import { openTestDevice } from '../support/openTestDevice';

test('search matches the start of linked handles in any case', async () => {
  const prefix = createUniqueId('a.b');
  const [anonymous] = await Promise.all([
    createTestUser({ handle: `${prefix}_3` }),
    createLinkedAccount({ handle: `${prefix.toUpperCase()}_2` }),
    createLinkedAccount({ handle: `${prefix}_1` }),
    createLinkedAccount({ handle: `x${prefix}_` }),
  ]);
  const { session } = await openTestDevice(anonymous);

  const { items } = await searchProfiles(session, `${prefix}_`, null);

  expect(items.map(({ handle }) => handle)).toEqual([`${prefix}_1`, `${prefix.toUpperCase()}_2`]);
});

test('books in common are found past the 30 values of one query', async () => {
  const owner = await createLinkedAccount({ listVisibility: 'public' });
  const [entry] = await Promise.all([createTestListEntry(owner), createTestListEntry(owner)]);
  const otherBookIds = Array.from({ length: 30 }, () => createUniqueId('book'));
  const { session } = await openTestDevice(await createLinkedAccount());

  const entries = await fetchSharedEntriesByBookId(session, owner.uid, [
    ...otherBookIds,
    entry.bookId,
  ]);

  expect(entries.map(({ id }) => id)).toEqual([entry.id]);
});
