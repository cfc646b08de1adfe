import { DAY_MS, type ListEntry, serializeListEntry, type User } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { commitListChange } from '../support/commitListChange';
import { buildBook, buildListEntry } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  type RulesClient,
  seedDocument,
  toStoredFields,
} from '../support/rules';

function createEntry(client: RulesClient, entry: ListEntry, storedFields: object = {}) {
  return commitListChange(client, entry.id, null, {
    ...serializeListEntry(entry, serverTimestamp()),
    ...storedFields,
  });
}

function updateEntry(client: RulesClient, entry: ListEntry, changes: Partial<ListEntry>) {
  const fields = { updatedAt: entry.updatedAt + 1, ...changes };
  return commitListChange(
    client,
    entry.id,
    toStoredFields(entry),
    serializeListEntry(fields, serverTimestamp()),
  );
}

async function seedOwnedEntry(
  overrides: Partial<ListEntry> = {},
  userOverrides: Partial<User> = {},
) {
  const owner = await createRulesUser(userOverrides);
  const entry = buildListEntry({ userId: owner.uid, ...overrides });
  await seedDocument(`listEntries/${entry.id}`, entry);
  return { owner, entry };
}

describe('update', () => {
  test('allows a repeated write with the stored updatedAt', async () => {
    const { owner, entry } = await seedOwnedEntry();

    await assertSucceeds(updateEntry(owner, entry, { percent: 10, updatedAt: entry.updatedAt }));
  });

  test('denies a write older than the stored updatedAt', async () => {
    const { owner, entry } = await seedOwnedEntry();

    await assertFails(updateEntry(owner, entry, { percent: 10, updatedAt: entry.updatedAt - 1 }));
  });

  test.each(['reader', 'moderator'] as const)(
    'denies another user with the %s role',
    async (role) => {
      const { entry } = await seedOwnedEntry();
      const otherUser = await createRulesUser({ isLinked: true, role });

      await assertFails(updateEntry(otherUser, entry, { percent: 10 }));
    },
  );

  test('allows a rating and a review', async () => {
    const { owner, entry } = await seedOwnedEntry();

    await assertSucceeds(updateEntry(owner, entry, { rating: 4, review: 'Fine.' }));
  });

  test('allows an edit beside the previous reads of format version 1', async () => {
    const previousReads = [{ startedAt: null, finishedAt: '2019-06-30' }];
    const { owner, entry } = await seedOwnedEntry({ previousReads });

    await assertSucceeds(updateEntry(owner, entry, { percent: 10 }));
  });

  // The rules evaluate at most 1,000 expressions for a request.
  test('allows an edit of an entry in which every optional value is set', async () => {
    const dates = { startedAt: '2024-05-01', finishedAt: '2024-05-20' };
    const { owner, entry } = await seedOwnedEntry({
      book: buildBook({ series: { name: 'Dune', number: 1 }, isbns: ['9780441172719'] }),
      status: 'read',
      ...dates,
      ownCoverId: 'photo-1',
    });

    await assertSucceeds(
      updateEntry(owner, entry, {
        previousReads: Array(100).fill(dates),
        editedAt: { review: Date.now() },
        rating: 4,
        review: 'Fine.',
        deletedAt: Date.now(),
      }),
    );
  });

  test('allows a tombstone', async () => {
    const { owner, entry } = await seedOwnedEntry();

    await assertSucceeds(updateEntry(owner, entry, { deletedAt: Date.now() }));
  });

  test('denies deleting the document', async () => {
    const { owner, entry } = await seedOwnedEntry();

    await assertFails(owner.deleteDocument(`listEntries/${entry.id}`));
  });

  test.each([
    ['isImported', true],
    ['isImported', false],
    ['isImportedAsRead', true],
    ['isImportedAsRead', false],
  ])('denies changing %s from %s, also on a tombstone', async (field, value) => {
    const { owner, entry } = await seedOwnedEntry({ [field]: value, deletedAt: 1000 });

    await assertFails(updateEntry(owner, entry, { deletedAt: null, [field]: !value }));
  });
});

describe('a suspended owner', () => {
  const suspension = { suspendedUntil: Date.now() + DAY_MS };

  test('can create an entry without a rating', async () => {
    const owner = await createRulesUser(suspension);

    await assertSucceeds(createEntry(owner, buildListEntry({ userId: owner.uid })));
  });

  test('cannot create an entry with a rating', async () => {
    const owner = await createRulesUser(suspension);

    await assertFails(createEntry(owner, buildListEntry({ userId: owner.uid, rating: 1 })));
  });

  test.each([{ percent: 10 }, { rating: null, review: null }])('can write %j', async (changes) => {
    const { owner, entry } = await seedOwnedEntry({ rating: 3, review: 'Fine.' }, suspension);

    await assertSucceeds(updateEntry(owner, entry, changes));
  });

  test.each([{ rating: 1 }, { review: 'Changed my mind.' }])(
    'cannot publish %j',
    async (changes) => {
      const { owner, entry } = await seedOwnedEntry({ rating: 3, review: 'Fine.' }, suspension);

      await assertFails(updateEntry(owner, entry, changes));
    },
  );
});

describe('read', () => {
  test('allows the owner to list tombstones', async () => {
    const { owner, entry } = await seedOwnedEntry(
      { deletedAt: 1000 },
      { listVisibility: 'private' },
    );

    const snapshot = await owner.listDocuments('listEntries', { userId: owner.uid });

    expect(snapshot.docs.map(({ id }) => id)).toEqual([entry.id]);
  });

  test('allows the owner to get an entry that does not exist', async () => {
    const owner = await createRulesUser();

    await assertSucceeds(owner.getDocument(`listEntries/${owner.uid}_missing`));
  });
});
