import '../support/separateProject';

import { isJournalNote } from '@inkgrove/domain';

import { getClubStore } from '@/features/clubs/store';
import { getLibraryImportStore } from '@/features/library-import/store';
import { startSessionStores } from '@/navigation/startSessionStores';

import { readFields } from '../support/admin';
import { readStoredJournal } from '../support/journal';
import { waitUntilListSynced } from '../support/listDevices';
import { readListEntry } from '../support/listEntries';
import { openTestDevice } from '../support/openTestDevice';
import { readStoredMessages } from '../support/rooms';
import { serveCallablesInProcess } from '../support/serveCallablesInProcess';
import {
  createStoredDevice,
  FRANKENSTEIN_ID,
  runAllMigrations,
  VERSION_2,
  writeStoredDatabase,
} from '../support/storedFormats';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

const DUNE_ID = '67ccbc96-fbd2-5e7b-8b54-b2766c289472';
const UNLISTED_BOOK_ID = '04f39eb0-52cf-59f3-81b5-e756c8a51d01';

beforeAll(async () => {
  await serveCallablesInProcess();
  await writeStoredDatabase(VERSION_2);
  await runAllMigrations();
});

test('a device of format version 2 can read every unsent operation', async () => {
  const { session } = await openTestDevice(VERSION_2.user, createStoredDevice(VERSION_2));

  expect(session.outbox.store.getState().unreadableOperations).toEqual([]);
  expect(session.outbox.store.getState().operations).toHaveLength(5);
});

test('a device of format version 2 opens its club offline, with the members', async () => {
  const { session } = await openTestDevice(VERSION_2.user, createStoredDevice(VERSION_2));

  const club = await waitUntil(() => getClubStore(session).getState().clubs[0]);

  expect(club).toMatchObject({ id: 'v2lanterns', members: { length: 5 } });
});

describe('once the device has been online, the server has', () => {
  let syncedTitles: string[];

  beforeAll(async () => {
    const { session, connectivity } = await openTestDevice(
      VERSION_2.user,
      createStoredDevice(VERSION_2),
    );
    startSessionStores(session);
    connectivity.setOnline(true);
    await waitUntil(() => getLibraryImportStore(session).getState().status === 'done');
    await waitUntilPasses(() => expect(session.outbox.store.getState().operations).toEqual([]));
    const { entries } = await waitUntilListSynced(await openTestDevice(VERSION_2.user));
    syncedTitles = entries.map(({ book }) => book.title);
  });

  test('every book of the unfinished import', () => {
    expect(syncedTitles.filter((title) => title.startsWith('Generated Book'))).toHaveLength(12);
  });

  test('the page update', async () => {
    expect(await readListEntry(VERSION_2.user, FRANKENSTEIN_ID)).toMatchObject({
      currentPage: 150,
    });
  });

  test('the tag and the marks', async () => {
    expect(await readFields(`bookMarks/v2ana_${DUNE_ID}`)).toMatchObject({
      tags: expect.arrayContaining(['on loan']),
      isOwned: true,
      format: 'ebook',
    });
  });

  test('the progress that a room had asked for', () =>
    waitUntilPasses(async () =>
      expect(await readFields(`bookMarks/v2ana_${UNLISTED_BOOK_ID}`)).toMatchObject({
        statedPercent: 50,
      }),
    ));

  test('the typed note and the imported one', async () => {
    const notes = (await readStoredJournal(VERSION_2.user)).filter(isJournalNote);

    expect(notes.map(({ text }) => text)).toEqual(
      expect.arrayContaining([
        'The glacier chapter, for the club.',
        'A private note from the file.',
      ]),
    );
  });

  test("the message in the club's chat", async () => {
    const messages = await readStoredMessages('club-v2lanterns');

    expect(messages.map(({ body }) => body)).toContain('Nearly through part two.');
  });
});
