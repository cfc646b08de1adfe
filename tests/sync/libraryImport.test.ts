import '../support/separateProject';

import { DAY_MS, type ImportItem, type ListEntry } from '@inkgrove/domain';

import { saveImportJob } from '@/features/library-import/importJobStorage';
import { getLibraryImportStore } from '@/features/library-import/store';
import { getBookMarksStore } from '@/features/reading-list/stores/bookMarksStore';
import { getErrorReason } from '@/lib/getErrorReason';

import { readFields } from '../support/admin';
import { buildListEntry } from '../support/factories';
import { getListState, setPage, waitUntilListSynced } from '../support/listDevices';
import { readListEntry } from '../support/listEntries';
import { loadRules } from '../support/loadRules';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { serveCallablesInProcess } from '../support/serveCallablesInProcess';
import { createStoredUser, type StoredUserOptions } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

function getImportState(device: TestDevice) {
  return getLibraryImportStore(device.session).getState();
}

/** The server ignores the `userId` of an imported entry. */
function buildEntry(fields: Partial<ListEntry> = {}) {
  return buildListEntry({ userId: 'ana', ...fields });
}

function createItems(entries: ListEntry[]): ImportItem[] {
  return entries.map((entry) => ({ entry, action: 'add', marksEdit: null }));
}

function startImport(device: TestDevice, entries: ListEntry[]) {
  return getImportState(device).startImport(createItems(entries));
}

/** Fifteen of these fill a stored batch. */
function buildLargeEntries(count: number) {
  return Array.from({ length: count }, () => buildEntry({ review: 'a'.repeat(20_000) }));
}

async function waitUntilImportEnds(device: TestDevice) {
  await waitUntil(() => ['done', 'incomplete', 'failed'].includes(getImportState(device).status));
  return getImportState(device);
}

async function openDevice(options?: StoredUserOptions) {
  return openTestDevice(await createStoredUser(options));
}

beforeAll(() => Promise.all([loadRules(), serveCallablesInProcess()]));
afterEach(() => jest.restoreAllMocks());

test('an import that a restart interrupts resumes by itself', async () => {
  const device = await openDevice();
  getLibraryImportStore(device.session).subscribe(({ importedCount }) =>
    device.connectivity.setOnline(importedCount === 0),
  );
  await startImport(device, buildLargeEntries(20));
  await waitUntil(() => getImportState(device).importedCount === 15);

  await device.restart();
  device.connectivity.setOnline(true);

  expect(await waitUntilImportEnds(device)).toMatchObject({ status: 'done', importedCount: 20 });
  await waitUntilPasses(() => expect(getListState(device).entries).toHaveLength(20));
});

test('an import that format version 2 stored resumes', async () => {
  const device = await openDevice();
  const entry = buildEntry({ userId: device.session.uid, updatedAt: 0 });
  await device.session.storage.data.write('import/batch/1', [{ entry, action: 'add' }]);
  await device.session.storage.data.write('import/job', { batchSizes: [10, 1] });

  await device.restart();

  expect(await waitUntilImportEnds(device)).toMatchObject({ status: 'done', importedCount: 11 });
  expect(await readListEntry(device.session, entry.bookId)).toMatchObject({ isImported: true });
});

test('an import that starts offline runs once the connection returns', async () => {
  const device = await openDevice();
  device.connectivity.setOnline(false);
  await startImport(device, [buildEntry()]);

  device.connectivity.setOnline(true);

  expect(await waitUntilImportEnds(device)).toMatchObject({ status: 'done', importedCount: 1 });
});

test('a request that fails without a response is repeated', async () => {
  const device = await openDevice();
  const realFetch = fetch;
  const fetchImport = jest.fn(realFetch).mockRejectedValueOnce(new TypeError('fetch failed'));
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      (String(url).endsWith('/importBooks') ? fetchImport : realFetch)(url, options),
    );

  await startImport(device, [buildEntry()]);

  expect(await waitUntilImportEnds(device)).toMatchObject({ status: 'done' });
  expect(fetchImport).toHaveBeenCalledTimes(2);
});

test('the rules accept an edit of an imported entry and of its marks', async () => {
  const device = await openDevice();
  const entry = buildEntry({ status: 'reading' });
  const { bookId } = entry;
  const marksEdit = { bookId, addedTags: ['classics'] };
  await getImportState(device).startImport([{ entry, action: 'add', marksEdit }]);
  await waitUntil(() => getListState(device).entriesByBookId.has(bookId));

  await setPage(device, bookId, 40);
  await getBookMarksStore(device.session)
    .getState()
    .editMarks([{ bookId, addedTags: ['funny'] }]);

  await waitUntilListSynced(device);
  expect(await readListEntry(device.session, bookId)).toMatchObject({ currentPage: 40 });
  expect(await readFields(`bookMarks/${device.session.uid}_${bookId}`)).toMatchObject({
    tags: ['classics', 'funny'],
  });
});

test('a batch that the server rejects stops the import, and is not counted', async () => {
  const device = await openDevice({ suspendedUntil: Date.now() + DAY_MS });

  await startImport(device, [buildEntry({ rating: 4 })]);

  const { status, importedCount, error } = await waitUntilImportEnds(device);
  expect([status, importedCount, getErrorReason(error)]).toEqual([
    'failed',
    0,
    'account_suspended',
  ]);
});

describe('corrupt storage', () => {
  async function resumeWithCorruptValue(key: string) {
    jest.spyOn(console, 'warn').mockImplementation();
    const device = await openDevice();
    const { uid, storage } = device.session;
    await saveImportJob(storage.data, createItems(buildLargeEntries(16)));
    device.deviceStorage.valuesByKey.set(`inkgrove/${uid}/data/${key}`, '{"version":1,"va');
    await device.restart();
    return waitUntilImportEnds(device);
  }

  test('a corrupt batch is not counted as imported', async () => {
    expect(await resumeWithCorruptValue('import/batch/0')).toMatchObject({
      status: 'incomplete',
      importedCount: 1,
      totalCount: 16,
    });
  });

  test('a corrupt job is reported as incomplete', async () => {
    expect(await resumeWithCorruptValue('import/job')).toMatchObject({ status: 'incomplete' });
  });
});
