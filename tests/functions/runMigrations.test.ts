import '../support/separateProject';

import type { Migration } from '../../scripts/migrate/Migration';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { adminFirestore } from '../support/admin';
import { createUniqueId } from '../support/factories';

/** Stores the notes a, b and c, and returns a migration that gives each a `length`. */
async function createNotes() {
  const notes = adminFirestore.collection(createUniqueId('notes'));
  await Promise.all(['a', 'b', 'c'].map((id) => notes.doc(id).set({ text: id })));
  const migration: Migration = {
    description: 'Add length',
    query: notes,
    isOutdated: (document) => document.get('length') === undefined,
    migrateDocument: (document, transaction) =>
      transaction.update(document.ref, { length: document.get('text').length }),
  };
  const readLengths = async () => (await notes.get()).docs.map((note) => note.get('length'));
  return { notes, migration, readLengths };
}

test('a run changes only outdated documents, and reports its progress', async () => {
  const { notes, migration, readLengths } = await createNotes();
  await notes.doc('b').update({ length: 7 });
  const reportProgress = jest.fn();

  await runMigrations([migration], reportProgress);

  expect(await readLengths()).toEqual([1, 7, 1]);
  expect(reportProgress.mock.calls).toEqual([['Add length: 3 checked, 2 changed']]);
});

test('a document that fails is named, and a later run finishes only that one', async () => {
  const { notes, migration } = await createNotes();
  await notes.doc('a').set({});
  const reportProgress = jest.fn();
  await expect(runMigrations([migration], reportProgress)).rejects.toThrow('documents left: 1');
  expect(reportProgress).toHaveBeenCalledWith(expect.stringContaining(`${notes.id}/a failed`));
  await notes.doc('a').set({ text: 'a' });

  expect(await runMigrations([migration], reportProgress)).toBe(1);
});

test('a document that is edited or deleted during the run is migrated as it then is', async () => {
  const { notes, migration, readLengths } = await createNotes();
  const isOutdated = jest.fn(migration.isOutdated).mockImplementationOnce(async () => {
    await Promise.all([notes.doc('b').set({ text: 'edited' }), notes.doc('c').delete()]);
    return true;
  });

  await runMigrations([{ ...migration, isOutdated }], () => undefined);

  expect(await readLengths()).toEqual([1, 6]);
});
