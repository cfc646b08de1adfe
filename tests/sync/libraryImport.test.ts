import {
  createCatalog,
  DAY_MS,
  type ListEntry,
  parseLibraryExport,
  planLibraryImport,
} from '@inkgrove/domain';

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

async function planGeneratedFile(device: TestDevice, rowCount: number) {
  const { entriesByBookId } = await waitUntilListSynced(device);
  const { entries } = parseLibraryExport(generateGoodreadsFile(rowCount));
  const catalog = await createCatalog([]);
  return planLibraryImport(entries, {
    userId: device.session.uid,
    now: Date.now(),
    catalog,
    entriesByBookId,
  });
}

async function waitUntilImportEnds(device: TestDevice) {
  await waitUntil(() => ['done', 'failed'].includes(getImportState(device).status));
  return getImportState(device);
}

test('an import that a restart interrupts resumes by itself', async () => {
  const user = await createTestUser();
  const device = await openTestDevice(user);
  const { newEntries } = await planGeneratedFile(device, 30);
  getLibraryImportStore(device.session).subscribe(({ importedCount }) =>
    device.connectivity.setOnline(importedCount === 0),
  );
  await getImportState(device).startImport(newEntries);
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

  await getImportState(device).startImport(newEntries);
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

  await getImportState(device).startImport(restorableEntries);
  await waitUntilImportEnds(device);

  expect(await readListEntry(user, bookId)).toMatchObject({ status: 'read', deletedAt: null });
});

describe('for a suspended user', () => {
  async function importEntry(fields: Partial<ListEntry>) {
    const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });
    const device = await openTestDevice(user);
    await getImportState(device).startImport([
      buildListEntry({ userId: user.uid, isImported: true, ...fields }),
    ]);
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
