// Without triggers, so that each test decides when a record's event arrives.
import '../support/separateProject';

import type { ListEntry } from '@inkgrove/domain';

import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { writeListEntryBatch } from '../../functions/src/lib/writeListEntry';
import { onListChangeCreated } from '../../functions/src/reading-list/onListChangeCreated';
import { buildBook, buildFinishedFields, buildListEntry } from '../support/factories';
import { createTestListEntry, readListEntry, updateListEntry } from '../support/listEntries';
import { createFollowedActor, readFeed } from '../support/social';
import { createStoredUser } from '../support/users';

const IMPORTED_AS_READ = {
  status: 'read',
  percent: 100,
  isImported: true,
  isImportedAsRead: true,
} as const;

async function readRecords(userId: string) {
  return (await adminFirestore.collection('listChanges').where('userId', '==', userId).get()).docs;
}

/** Delivers the events of the user's records newest first, twice. */
async function deliverRecords(userId: string) {
  const records = (await readRecords(userId)).sort(
    (first, second) => second.createTime.toMillis() - first.createTime.toMillis(),
  );
  for (const data of [...records, ...records]) {
    await onListChangeCreated.run({ data } as never);
  }
}

function writeBatch(userId: string, entries: ListEntry[]) {
  const batch = adminFirestore.batch();
  writeListEntryBatch(batch, userId, entries);
  return batch.commit();
}

test('awards adding and finishing once', async () => {
  const user = await createStoredUser();
  const entry = await createTestListEntry({ uid: user.id });
  await updateListEntry(entry.id, { status: 'read', percent: 100 });

  await deliverRecords(user.id);

  expect(await readFields(`users/${user.id}`)).toMatchObject({ stars: 6 });
});

test('deletes the record, which holds a copy of the entry', async () => {
  const user = await createStoredUser();
  await createTestListEntry({ uid: user.id }, { review: 'Mine.' });

  await deliverRecords(user.id);

  expect(await readRecords(user.id)).toEqual([]);
});

describe('a batch', () => {
  async function writeImportedBooks(bookCount: number) {
    const user = await createStoredUser({ isLinked: true, listVisibility: 'public' });
    const entries = Array.from({ length: bookCount }, () =>
      buildListEntry({ userId: user.id, ...IMPORTED_AS_READ, rating: 4 }),
    );
    await writeBatch(user.id, entries);
    return { user, entries };
  }

  test('has one record', async () => {
    const { user } = await writeImportedBooks(3);

    expect(await readRecords(user.id)).toHaveLength(1);
  });

  test('is counted on the profile, and earns no stars', async () => {
    const { user } = await writeImportedBooks(3);

    await deliverRecords(user.id);

    expect(await readFields(`publicProfiles/${user.id}`)).toMatchObject({ readCount: 3, stars: 0 });
  });

  test('of a public list is indexed', async () => {
    const { user, entries } = await writeImportedBooks(1);

    await deliverRecords(user.id);

    expect(await readFields(`publicEntries/${entries[0]?.id}`)).toMatchObject({ rating: 4 });
  });

  test('withdraws the feed item and the index document of a book that it makes private', async () => {
    const { actor, follower } = await createFollowedActor();
    const entry = await createTestListEntry({ uid: actor.id }, buildFinishedFields());
    await deliverRecords(actor.id);
    expect(await readFeed(follower)).toHaveLength(1);

    await writeBatch(actor.id, [{ ...entry, isPrivate: true }]);
    await deliverRecords(actor.id);

    expect(await readFeed(follower)).toEqual([]);
    expect(await readFields(`publicEntries/${entry.id}`)).toBeNull();
  });

  test('has a title redacted that a moderator has hidden', async () => {
    const user = await createStoredUser();
    const book = buildBook({ source: 'imported', title: 'An insult' });
    const recordFields = { source: 'custom', createdBy: null, createdAt: 0, hidden: true };
    await writeDocument(`books/${book.id}`, { ...book, ...recordFields });
    await writeBatch(user.id, [buildListEntry({ userId: user.id, book, isImported: true })]);

    await deliverRecords(user.id);

    expect((await readListEntry({ uid: user.id }, book.id))?.book.title).not.toBe('An insult');
  });
});
