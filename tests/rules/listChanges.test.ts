import { serializeListEntry } from '@inkgrove/domain';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { commitListChange } from '../support/commitListChange';
import { buildListEntry } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  seedDocument,
  toStoredFields,
} from '../support/rules';

const EDIT = { isPrivate: true, syncedAt: serverTimestamp() };

async function seedEntry() {
  const owner = await createRulesUser();
  const entry = buildListEntry({ userId: owner.uid });
  await seedDocument(`listEntries/${entry.id}`, entry);
  return { owner, entry, before: toStoredFields(entry) };
}

test('allows an edit with a record of the data before and after it', async () => {
  const { owner, entry, before } = await seedEntry();

  await assertSucceeds(commitListChange(owner, entry.id, before, EDIT));
});

test('denies an edit without a record', async () => {
  const { owner, entry } = await seedEntry();

  await assertFails(owner.updateDocument(`listEntries/${entry.id}`, EDIT));
});

test('denies a new entry without a record', async () => {
  const owner = await createRulesUser();
  const entry = buildListEntry({ userId: owner.uid });

  await assertFails(
    owner.setDocument(`listEntries/${entry.id}`, serializeListEntry(entry, serverTimestamp())),
  );
});

test('denies an edit that names the record of an earlier edit', async () => {
  const { owner, entry, before } = await seedEntry();
  await commitListChange(owner, entry.id, before, EDIT);

  await assertFails(owner.updateDocument(`listEntries/${entry.id}`, { ...EDIT, isPrivate: false }));
});

test.each([
  ['no before', { before: null }],
  ['another before', { before: { isPrivate: true } }],
  ['another after', { after: { isPrivate: false } }],
  ['another userId', { userId: 'other' }],
  ['another entryId', { entryId: 'other_book' }],
  ['the entryIds of a batch', { entryIds: ['other_book'] }],
])('denies a record with %s', async (_description, recordOverrides) => {
  const { owner, entry, before } = await seedEntry();

  await assertFails(commitListChange(owner, entry.id, before, EDIT, recordOverrides));
});

test('denies a record without a write of its entry', async () => {
  const { owner, entry, before } = await seedEntry();
  await seedDocument(`listEntries/${entry.id}`, { ...entry, changeId: 'earlier' });
  const record = { userId: owner.uid, entryId: entry.id, before, after: before };

  await assertFails(owner.setDocument('listChanges/earlier', record));
});

test('denies a second record for one write', async () => {
  const { owner, entry, before } = await seedEntry();
  const after = { ...before, ...EDIT, changeId: 'first' };
  const record = { userId: owner.uid, entryId: entry.id, before, after };

  await assertFails(
    writeBatch(owner.firestore)
      .set(doc(owner.firestore, 'listEntries', entry.id), after)
      .set(doc(owner.firestore, 'listChanges/first'), record)
      .set(doc(owner.firestore, 'listChanges/second'), record)
      .commit(),
  );
});

test('denies the owner reading or deleting a record', async () => {
  const owner = await createRulesUser();
  await seedDocument('listChanges/stored', { userId: owner.uid });

  await assertFails(owner.getDocument('listChanges/stored'));
  await assertFails(owner.deleteDocument('listChanges/stored'));
});
