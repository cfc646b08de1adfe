import type { ListEntry } from '@inkgrove/domain';

import { awardListEntryStars } from '../../functions/src/reading-list/awardListEntryStars';
import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createUniqueId } from '../support/factories';
import { createTestListEntry, writeListEntries } from '../support/listEntries';
import { readStars, waitUntilStarsEqual } from '../support/users';

const READ = { status: 'read', percent: 100 } as const;

/** Stores each version in turn and runs the award for it, so that no assertion waits on a trigger. */
async function awardVersions(entry: ListEntry, versions: Partial<ListEntry>[]) {
  for (const fields of versions) {
    await writeListEntries([{ ...entry, ...fields }]);
    await awardListEntryStars(entry.id);
  }
}

async function createAwardedEntry(overrides: Partial<ListEntry>, expectedStars: number) {
  const user = await createTestUser();
  const entry = await createTestListEntry(user, overrides);
  await waitUntilStarsEqual(user, expectedStars);
  return { user, entry };
}

test('the trigger awards 1 star for adding and 5 more for finishing', async () => {
  const { user, entry } = await createAwardedEntry({}, 1);

  await writeListEntries([{ ...entry, ...READ }]);

  await waitUntilStarsEqual(user, 6);
});

test('the trigger awards only the 5 stars for finishing a book imported as reading', async () => {
  const { user, entry } = await createAwardedEntry({ status: 'reading', isImported: true }, 0);

  await writeListEntries([{ ...entry, ...READ }]);

  await waitUntilStarsEqual(user, 5);
});

test('removing, re-adding and finishing a book again earns nothing twice', async () => {
  const { user, entry } = await createAwardedEntry(READ, 6);

  await awardVersions(entry, [{ deletedAt: Date.now() }, { status: 'want' }, READ]);

  expect(await readStars(user)).toBe(6);
});

test('a book imported as read earns nothing by a rating, a status toggle or a re-add', async () => {
  const { user, entry } = await createAwardedEntry({ ...READ, isImported: true }, 0);

  await awardVersions(entry, [
    { rating: 4 },
    { status: 'reading' },
    READ,
    { deletedAt: Date.now() },
    { status: 'want' },
    READ,
  ]);

  expect(await readStars(user)).toBe(0);
});

test('an import over a tombstone earns nothing', async () => {
  const { user, entry } = await createAwardedEntry({}, 1);

  await awardVersions(entry, [
    { deletedAt: Date.now() },
    { ...READ, isImported: true, isImportedAsRead: true },
  ]);

  expect(await readStars(user)).toBe(1);
});

test('a user under deletion gets no StarEvent', async () => {
  const entry = await createTestListEntry({ uid: createUniqueId('user') });

  await awardListEntryStars(entry.id);

  expect(await readFields(`starEvents/${entry.userId}_add_book_${entry.bookId}`)).toBeNull();
});

test('an entry that fails its schema earns nothing and causes no retry', async () => {
  const user = await createTestUser();
  const entry = await createTestListEntry(user, { startedAt: '2026-02-31' });

  await awardListEntryStars(entry.id);

  expect(await readStars(user)).toBe(0);
});
