import '../support/separateProject';

import {
  addLocalDays,
  changeProgress,
  changeStatus,
  combineProgressRecords,
  formatLocalDate,
  isJournalNote,
  isProgressRecord,
} from '@inkgrove/domain';

import {
  saveManualRecord,
  saveNote,
  startProgressRecorder,
} from '@/features/journal/stores/journalEdits';
import { getJournalStore } from '@/features/journal/stores/journalStore';

import { copyJournalEntries } from '../../functions/src/accounts/copyJournalEntries';
import { moveJournalEntries } from '../../functions/src/books/moveJournalEntries';
import { buildBook } from '../support/factories';
import { buildJournalNote, buildProgressRecord } from '../support/factories/journal';
import { readStoredJournal, writeJournalEntries } from '../support/journal';
import { getListState, waitUntilListSynced } from '../support/listDevices';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { loadRules } from '../support/loadRules';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { serveCallablesInProcess } from '../support/serveCallablesInProcess';
import { createStoredUser } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

function getJournal(device: TestDevice) {
  return getJournalStore(device.session).getState();
}

async function openJournalDevice(user: { uid: string }) {
  const device = await openTestDevice(user);
  startProgressRecorder(device.session);
  await waitUntilListSynced(device);
  await waitUntil(() => getJournal(device).isComplete);
  return device;
}

async function createReaderOnPage50() {
  const user = await createStoredUser();
  const fields = { status: 'reading', currentPage: 50, percent: 17 } as const;
  const { bookId } = await createTestListEntry(user, fields);
  return { user, bookId };
}

function setPage(device: TestDevice, bookId: string, value: number) {
  return getListState(device).editEntry(bookId, (entry, today) =>
    changeProgress(entry, { unit: 'pages', value }, today),
  );
}

async function readDayRecords(device: TestDevice) {
  return combineProgressRecords(
    (await getJournal(device).readAllEntries()).filter(isProgressRecord),
  );
}

async function readNoteTexts(device: TestDevice) {
  const notes = (await getJournal(device).readAllEntries()).filter(isJournalNote);
  return notes.map(({ text }) => text).sort();
}

beforeAll(() => Promise.all([loadRules(), serveCallablesInProcess()]));

test('two devices on one day do not count the same pages twice', async () => {
  const { user, bookId } = await createReaderOnPage50();
  const [phone, tablet] = [await openJournalDevice(user), await openJournalDevice(user)];
  phone.connectivity.setOnline(false);
  await setPage(phone, bookId, 95);
  await setPage(tablet, bookId, 80);

  phone.connectivity.setOnline(true);

  await waitUntilPasses(async () => {
    expect(await readDayRecords(tablet)).toMatchObject([{ amount: 45, records: { length: 2 } }]);
    expect(await readDayRecords(phone)).toMatchObject([{ amount: 45, records: { length: 2 } }]);
  });
});

test("a device that missed yesterday's reading does not count those pages again", async () => {
  const { user, bookId } = await createReaderOnPage50();
  const tablet = await openJournalDevice(user);
  tablet.connectivity.setOnline(false);
  const today = formatLocalDate(Date.now());
  const yesterday = addLocalDays(today, -1);
  await writeJournalEntries(user, [
    buildProgressRecord({ bookId, date: yesterday, createdAt: 0, start: 50, end: 95 }),
  ]);
  await setPage(tablet, bookId, 120);
  await waitUntil(async () => (await readDayRecords(tablet)).length === 1);

  tablet.connectivity.setOnline(true);

  await waitUntilPasses(async () =>
    expect(await readStoredJournal(user)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ date: yesterday, start: 50, end: 95 }),
        expect.objectContaining({ date: today, start: 95, end: 120 }),
      ]),
    ),
  );
});

test('marking an old book as read records no reading day', async () => {
  const { user, bookId } = await createReaderOnPage50();
  const device = await openJournalDevice(user);
  const book = buildBook();
  await getListState(device).addBook(book);

  await getListState(device).editEntry(book.id, (entry, today) =>
    changeStatus(entry, 'read', today),
  );
  await setPage(device, bookId, 51);

  await waitUntilPasses(async () =>
    expect(await readDayRecords(device)).toMatchObject([{ bookId }]),
  );
});

test('logging yesterday moves the page, and records nothing for today', async () => {
  const { user, bookId } = await createReaderOnPage50();
  const device = await openJournalDevice(user);
  const date = addLocalDays(formatLocalDate(Date.now()), -1);

  await saveManualRecord(
    device.session,
    buildProgressRecord({ bookId, date, start: 50, end: 80 }),
    null,
  );

  expect((await waitUntilListSynced(device)).entries).toMatchObject([{ currentPage: 80 }]);
  expect(await readStoredJournal(user)).toMatchObject([{ date, start: 50, end: 80 }]);
});

test('when two devices edit one note, both texts stay', async () => {
  const user = await createStoredUser();
  const note = buildJournalNote();
  await writeJournalEntries(user, [note]);
  const [phone, tablet] = [await openJournalDevice(user), await openJournalDevice(user)];
  phone.connectivity.setOnline(false);
  await saveNote(phone.session, { ...note, text: 'From the phone' }, note);
  await saveNote(tablet.session, { ...note, text: 'From the tablet' }, note);

  phone.connectivity.setOnline(true);

  await waitUntilPasses(async () =>
    expect(await readNoteTexts(tablet)).toEqual(['From the phone', 'From the tablet']),
  );
});

test('synced and unsent notes are there after a restart offline', async () => {
  const user = await createStoredUser();
  await writeJournalEntries(user, [buildJournalNote({ text: 'Synced' })]);
  const device = await openJournalDevice(user);
  device.connectivity.setOnline(false);
  await saveNote(device.session, buildJournalNote({ text: 'Unsent' }), null);

  await device.restart();

  expect(await readNoteTexts(device)).toEqual(['Synced', 'Unsent']);
});

test('opening one month of ten years reads only the index and that month', async () => {
  const user = await createStoredUser();
  const dates = Array.from({ length: 120 }, (_, index) => addLocalDays('2017-01-15', index * 30));
  await writeJournalEntries(
    user,
    dates.map((date) => buildProgressRecord({ date })),
  );
  const device = await openJournalDevice(user);
  await device.restart();
  const getItem = jest.spyOn(device.deviceStorage, 'getItem');

  await getJournal(device).loadMonths(['2026-09']);

  expect(getItem.mock.calls.flat()).toEqual([
    `inkgrove/${user.uid}/cache/journal/index`,
    `inkgrove/${user.uid}/cache/journal/months/2026-09/0`,
  ]);
  expect(await getJournal(device).readAllEntries()).toHaveLength(120);
});

test('an index with the cursor of format version 2 opens offline', async () => {
  const user = await createStoredUser();
  const device = await openJournalDevice(user);
  device.connectivity.setOnline(false);
  await device.session.storage.cache.write('journal/index', {
    cursor: { id: `${user.uid}_note`, syncedAt: { seconds: 1_800_000_000, nanoseconds: 5000 } },
    isComplete: true,
    summariesByMonth: { '2027-01': { entryCount: 1, notedBookIds: [] } },
  });

  await device.restart();

  await waitUntilPasses(() => expect(getJournal(device).months).toEqual(['2027-01']));
});

test('a corrupt month is loaded again from the server', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const user = await createStoredUser();
  await writeJournalEntries(user, [buildJournalNote({ text: 'Kept' })]);
  const device = await openJournalDevice(user);
  await device.deviceStorage.setItem(`inkgrove/${user.uid}/cache/journal/months/2027-01/0`, '{');

  await device.restart();

  await waitUntilPasses(async () => expect(await readNoteTexts(device)).toEqual(['Kept']));
});

test('importing the same entries again adds nothing', async () => {
  const user = await createStoredUser();
  const device = await openJournalDevice(user);
  const contents = Array.from({ length: 60 }, (_, page) => buildJournalNote({ page }));
  await getJournal(device).importEntries(contents);

  await getJournal(device).importEntries(contents);

  expect(await readStoredJournal(user)).toHaveLength(60);
});

test('an import past 50,000 entries is refused before it writes', async () => {
  const user = await createStoredUser();
  const device = await openJournalDevice(user);
  const note = buildJournalNote();
  const contents = Array.from({ length: 50_001 }, (_, page) => ({ ...note, page }));

  await expect(getJournal(device).importEntries(contents)).rejects.toMatchObject({
    reason: 'journal_full',
  });
  expect(await readStoredJournal(user)).toEqual([]);
});

test("an account merge brings the journal to the other account's devices", async () => {
  const [source, target] = await Promise.all([createStoredUser(), createStoredUser()]);
  await writeJournalEntries(source, [buildJournalNote({ text: 'Merged' })]);
  const device = await openJournalDevice(target);

  await copyJournalEntries(source.uid, target.uid);

  await waitUntilPasses(async () => expect(await readNoteTexts(device)).toEqual(['Merged']));
});

test('an account merge keeps the title of a removed book that has notes', async () => {
  const [source, target] = await Promise.all([createStoredUser(), createStoredUser()]);
  const { bookId, book } = await createTestListEntry(source, { deletedAt: Date.now() });
  await writeJournalEntries(source, [buildJournalNote({ bookId })]);

  await copyJournalEntries(source.uid, target.uid);

  expect(await readListEntry(target, bookId)).toMatchObject({
    book,
    deletedAt: expect.any(Number),
  });
});

test("a book merge moves a device's notes to the surviving book", async () => {
  const user = await createStoredUser();
  await writeJournalEntries(user, [buildJournalNote({ bookId: 'duplicate' })]);
  const device = await openJournalDevice(user);

  await moveJournalEntries('duplicate', 'original');

  await waitUntilPasses(async () =>
    expect(await getJournal(device).readAllEntries()).toMatchObject([{ bookId: 'original' }]),
  );
});
