import {
  createCatalog,
  DAY_MS,
  type ImportItem,
  type ListEntry,
  parseLibraryExport,
  planLibraryImport,
} from '@inkgrove/domain';

import { saveImportJob } from '@/features/library-import/importJobStorage';
import { getLibraryImportStore } from '@/features/library-import/store';

import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildListEntry } from '../support/factories';
import { generateGoodreadsFile } from '../support/libraryFiles';
import { getListState, waitUntilListSynced } from '../support/listDevices';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { waitUntil } from '../support/waitUntil';

function getImportState(device: TestDevice) {
  return getLibraryImportStore(device.session).getState();
}

function startImport(
  device: TestDevice,
  entries: ListEntry[],
  action: ImportItem['action'] = 'add',
) {
  return getImportState(device).startImport(entries.map((entry) => ({ entry, action })));
}

async function planGeneratedFile(device: TestDevice, rowCount: number) {
  const { entriesByBookId } = await waitUntilListSynced(device);
  const { entries } = parseLibraryExport(generateGoodreadsFile(rowCount));
  const catalog = createCatalog([]);
  return planLibraryImport(entries, {
    userId: device.session.uid,
    now: Date.now(),
    catalog,
    entriesByBookId,
  });
}

async function waitUntilImportEnds(device: TestDevice) {
  await waitUntil(() => ['done', 'incomplete', 'failed'].includes(getImportState(device).status));
  return getImportState(device);
}

test('an import that a restart interrupts resumes by itself', async () => {
  const user = await createTestUser();
  const device = await openTestDevice(user);
  const { newEntries } = await planGeneratedFile(device, 30);
  getLibraryImportStore(device.session).subscribe(({ importedCount }) =>
    device.connectivity.setOnline(importedCount === 0),
  );
  await startImport(device, newEntries);
  await waitUntil(() => getImportState(device).importedCount === 10);

  await device.restart();
  device.connectivity.setOnline(true);
  await waitUntilImportEnds(device);

  const snapshot = await adminFirestore
    .collection('listEntries')
    .where('userId', '==', user.uid)
    .count()
    .get();
  expect(snapshot.data().count).toBe(30);
});

test('an import keeps an edit that another device made after the preview', async () => {
  const user = await createTestUser();
  const device = await openTestDevice(user);
  const { newEntries } = await planGeneratedFile(device, 2);
  await createTestListEntry(user, { book: newEntries[0]?.book, status: 'reading' });

  await startImport(device, newEntries);
  await waitUntilImportEnds(device);

  const storedEntries = await Promise.all(
    newEntries.map(({ bookId }) => readListEntry(user, bookId)),
  );
  expect(storedEntries).toMatchObject([{ status: 'reading' }, { status: 'read' }]);
});

test('a restorable entry replaces its tombstone', async () => {
  const user = await createTestUser();
  const device = await openTestDevice(user);
  const { newEntries } = await planGeneratedFile(device, 1);
  const { bookId } = await createTestListEntry(user, {
    book: newEntries[0]?.book,
    deletedAt: Date.now(),
  });
  await waitUntil(() => getListState(device).entriesByBookId.has(bookId));
  const { restorableEntries } = await planGeneratedFile(device, 1);

  await startImport(device, restorableEntries, 'restore');
  await waitUntilImportEnds(device);

  expect(await readListEntry(user, bookId)).toMatchObject({ status: 'read', deletedAt: null });
});

test('an import merges into the entry that another device imported after the preview', async () => {
  const user = await createTestUser();
  const device = await openTestDevice(user);
  const { newEntries } = await planGeneratedFile(device, 1);
  const { bookId } = await createTestListEntry(user, {
    book: newEntries[0]?.book,
    rating: 3,
    isImported: true,
    updatedAt: 0,
  });

  await startImport(device, newEntries);
  await waitUntilImportEnds(device);

  expect(await readListEntry(user, bookId)).toMatchObject({ rating: 3, finishedAt: '2015-01-15' });
});

describe('a book that is already listed', () => {
  async function planUpdate() {
    const user = await createTestUser();
    const device = await openTestDevice(user);
    const { newEntries } = await planGeneratedFile(device, 1);
    const { id, bookId } = await createTestListEntry(user, { book: newEntries[0]?.book });
    await waitUntil(() => getListState(device).entriesByBookId.has(bookId));
    const { updates } = await planGeneratedFile(device, 1);
    return { user, device, id, bookId, entries: updates.map(({ importedEntry }) => importedEntry) };
  }

  test('gains its read, and keeps a review written after the preview', async () => {
    const { user, device, id, bookId, entries } = await planUpdate();
    await adminFirestore.doc(`listEntries/${id}`).update({ review: 'Mine.' });

    await startImport(device, entries, 'merge');
    await waitUntilImportEnds(device);

    expect(await readListEntry(user, bookId)).toMatchObject({
      status: 'read',
      finishedAt: '2015-01-15',
      review: 'Mine.',
      isImportedAsRead: true,
    });
  });

  test('is merged once the connection returns', async () => {
    const { user, device, bookId, entries } = await planUpdate();
    device.connectivity.setOnline(false);
    await startImport(device, entries, 'merge');

    device.connectivity.setOnline(true);
    await waitUntilImportEnds(device);

    expect(await readListEntry(user, bookId)).toMatchObject({ status: 'read' });
  });

  test('stays removed when the reader removed it after the preview', async () => {
    const { user, device, id, bookId, entries } = await planUpdate();
    await adminFirestore.doc(`listEntries/${id}`).update({ deletedAt: new Date(5000) });

    await startImport(device, entries, 'merge');
    await waitUntilImportEnds(device);

    expect(await readListEntry(user, bookId)).toMatchObject({ deletedAt: 5000 });
  });
});

test('an entry that the rules reject stops the import, and is not counted', async () => {
  const user = await createTestUser();
  const device = await openTestDevice(user);

  await startImport(device, [buildListEntry({ userId: user.uid, currentPage: 99_999 })]);

  expect(await waitUntilImportEnds(device)).toMatchObject({ status: 'failed', importedCount: 0 });
});

describe('corrupt storage', () => {
  async function resumeWithCorruptValue(key: string) {
    const user = await createTestUser();
    const device = await openTestDevice(user);
    const { newEntries } = await planGeneratedFile(device, 30);
    await saveImportJob(
      device.session.storage.data,
      newEntries.map((entry) => ({ entry, action: 'add' })),
    );
    device.deviceStorage.valuesByKey.set(`inkgrove/${user.uid}/data/${key}`, '{"version":1,"va');
    await device.restart();
    return waitUntilImportEnds(device);
  }

  test('a corrupt batch is not counted as imported', async () => {
    expect(await resumeWithCorruptValue('import/batch/1')).toMatchObject({
      status: 'incomplete',
      importedCount: 20,
      totalCount: 30,
    });
  });

  test('a corrupt job is reported as incomplete', async () => {
    expect(await resumeWithCorruptValue('import/job')).toMatchObject({ status: 'incomplete' });
  });
});

describe('for a suspended user', () => {
  async function importEntry(fields: Partial<ListEntry>) {
    const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });
    const device = await openTestDevice(user);
    await startImport(device, [buildListEntry({ userId: user.uid, isImported: true, ...fields })]);
    return waitUntilImportEnds(device);
  }

  test('an import without ratings or reviews finishes', async () => {
    expect(await importEntry({})).toMatchObject({ status: 'done' });
  });

  test('an import with a rating stops with account_suspended', async () => {
    expect(await importEntry({ rating: 4 })).toMatchObject({
      status: 'failed',
      error: { reason: 'account_suspended' },
    });
  });
});
