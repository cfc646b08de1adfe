import type { JournalEntry } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { buildJournalNote, buildProgressRecord } from '../support/factories/journal';
import { assertFails, assertSucceeds, createRulesUser, type RulesUser } from '../support/rules';

let owner: RulesUser;

beforeEach(async () => {
  owner = await createRulesUser({ isLinked: true, listVisibility: 'public' });
});

function getPath({ id }: JournalEntry) {
  return `journalEntries/${owner.uid}_${id}`;
}

function writeEntry(entry: JournalEntry, overrides: object = {}, client = owner) {
  const fields = { userId: owner.uid, entry, isDeleted: false, syncedAt: serverTimestamp() };
  return client.setDocument(getPath(entry), { ...fields, ...overrides });
}

test.each([
  ['a record', buildProgressRecord()],
  ['a note of 5,000 characters', buildJournalNote({ text: 'a'.repeat(5000) })],
  ['a quote without a page', buildJournalNote({ kind: 'quote', page: null })],
])('the owner can write and read %s', async (_name, entry) => {
  await assertSucceeds(writeEntry(entry));

  await assertSucceeds(owner.getDocument(getPath(entry)));
  await assertSucceeds(owner.listDocuments('journalEntries', { userId: owner.uid }));
});

test.each([{ isLinked: true }, { isLinked: true, role: 'moderator' }] as const)(
  'another user (%j) can neither read nor write the journal of a public list',
  async (options) => {
    const note = buildJournalNote();
    await writeEntry(note);
    const otherUser = await createRulesUser(options);

    await assertFails(otherUser.getDocument(getPath(note)));
    await assertFails(otherUser.listDocuments('journalEntries', { userId: owner.uid }));
    await assertFails(writeEntry(note, {}, otherUser));
    await assertFails(writeEntry(note, { userId: otherUser.uid }, otherUser));
  },
);

test.each([
  ['a note of 5,001 characters', buildJournalNote({ text: 'a'.repeat(5001) }), {}],
  ['a record that ends before its start', buildProgressRecord({ start: 10, end: 9 }), {}],
  ['an invalid date', buildJournalNote({ date: '2027-13-01' }), {}],
  ['an unknown field', buildJournalNote(), { stars: 5 }],
  ["a time other than the server's", buildJournalNote(), { syncedAt: new Date(0) }],
])('%s is denied', async (_name, entry, overrides) => {
  await assertFails(writeEntry(entry, overrides));
});

test('a deleted entry cannot be restored', async () => {
  const note = buildJournalNote();
  await writeEntry(note, { isDeleted: true });

  await assertFails(writeEntry(note));
});

test("an entry's date cannot change", async () => {
  const note = buildJournalNote();
  await writeEntry(note);

  await assertFails(writeEntry({ ...note, date: '2026-01-10' }));
});
