import '../support/separateProject';

import { getBlockStore } from '@/features/blocking/store';
import { getDraftStore } from '@/features/chat/stores/draftStore';
import { getSpoilerSettingsStore } from '@/features/chat/stores/spoilerSettingsStore';
import { getLibraryImportStore } from '@/features/library-import/store';
import { getMembershipStore } from '@/features/rooms/stores/membershipStore';
import { startSessionStores } from '@/navigation/startSessionStores';

import { readFields } from '../support/admin';
import { getHistoryBodies } from '../support/chatDevices';
import { getListState, waitUntilListLoaded, waitUntilListSynced } from '../support/listDevices';
import { readListEntry } from '../support/listEntries';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { readStoredMessages } from '../support/rooms';
import { serveCallablesInProcess } from '../support/serveCallablesInProcess';
import {
  createStoredDevice,
  FRANKENSTEIN_ID,
  JANE_EYRE_ID,
  runAllMigrations,
  VERSION_1,
  writeStoredDatabase,
} from '../support/storedFormats';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

const FRANKENSTEIN_ROOM_ID = `book-${FRANKENSTEIN_ID}`;
const DRACULA_ROOM_ID = 'book-04f39eb0-52cf-59f3-81b5-e756c8a51d01';
const SALT_NOTES_ROOM_ID = 'book-11111111-1111-4111-8111-111111111111';
const EMMA_ID = 'e7e0e846-792c-5937-a6e8-186e559ad449';
const HARBOUR_ZINE_ID = '11111111-1111-4111-8111-111111111112';
const LISTED_TITLES = [
  '11/22/63',
  'Emma',
  'Frankenstein',
  'Harbour Zine',
  'Jane Eyre',
  'Kürk Mantolu Madonna',
  'Persuasion',
  'Salt Notes',
  'The Hunger Games',
  'Ulysses',
  'Мастер и Маргарита',
];

async function openVersion1DeviceOffline() {
  const device = await openTestDevice(VERSION_1.user, createStoredDevice(VERSION_1));
  Object.entries(VERSION_1.covers).forEach(([bookId, cover]) =>
    device.covers.savedCovers.set(bookId, cover),
  );
  startSessionStores(device.session);
  return device;
}

function listTitles(device: TestDevice) {
  return getListState(device)
    .entries.map(({ book }) => book.title)
    .sort();
}

async function readBodies(roomId: string) {
  return (await readStoredMessages(roomId)).map(({ body }) => body);
}

beforeAll(async () => {
  await serveCallablesInProcess();
  await writeStoredDatabase(VERSION_1);
  await runAllMigrations();
});

describe('offline, a device of format version 1', () => {
  test('can read every unsent operation', async () => {
    const { session } = await openVersion1DeviceOffline();

    expect(session.outbox.store.getState().unreadableOperations).toEqual([]);
    expect(session.outbox.store.getState().operations).toHaveLength(11);
  });

  test('has its whole list, with the unsent edits', async () => {
    const device = await openVersion1DeviceOffline();

    const { entriesByBookId, sortOrder } = await waitUntilListLoaded(device);

    expect(listTitles(device)).toEqual(LISTED_TITLES);
    expect(sortOrder).toBe('title');
    expect(entriesByBookId.get(FRANKENSTEIN_ID)).toMatchObject({ currentPage: 140, percent: 50 });
    expect(entriesByBookId.get(EMMA_ID)).toMatchObject({
      review: 'Sharper than I remembered.',
      previousReads: [{ finishedAt: '2027-01-10' }],
    });
  });

  test('has its rooms and blocks, with the unsent changes', async () => {
    const { session } = await openVersion1DeviceOffline();

    await waitUntilPasses(() => {
      expect(Object.keys(getMembershipStore(session).getState().joinTimes ?? {}).sort()).toEqual([
        DRACULA_ROOM_ID,
        FRANKENSTEIN_ROOM_ID,
      ]);
      expect([...getBlockStore(session).getState().blockedUserIds].sort()).toEqual([
        'v1anonymous',
        'v1suspended',
      ]);
    });
  });

  test("has a room's messages, draft and spoiler setting", async () => {
    const device = await openVersion1DeviceOffline();

    await waitUntilPasses(() => {
      expect(getHistoryBodies(device, FRANKENSTEIN_ROOM_ID)).toContain(
        'Wait until the creature speaks.',
      );
      expect(getDraftStore(device.session, FRANKENSTEIN_ROOM_ID).getState().value).toMatchObject({
        body: 'One more thought about',
      });
      expect(
        getSpoilerSettingsStore(device.session, FRANKENSTEIN_ROOM_ID).getState().value,
      ).toMatchObject({ showsAllMessages: true });
    });
  });
});

describe('once the device has been online, the server has', () => {
  let syncedTitles: string[];

  beforeAll(async () => {
    const device = await openVersion1DeviceOffline();
    device.connectivity.setOnline(true);
    await waitUntilPasses(() =>
      expect(device.session.outbox.store.getState().operations).toEqual([]),
    );
    await waitUntil(() => getLibraryImportStore(device.session).getState().status === 'done');
    const secondDevice = await openTestDevice(VERSION_1.user);
    await waitUntilListSynced(secondDevice);
    syncedTitles = listTitles(secondDevice);
  });

  test('every added and imported book', () => {
    const importedTitles = [0, 1, 2, 3].map((index) => `Generated Book ${index}`);

    expect(syncedTitles).toEqual([...LISTED_TITLES, ...importedTitles].sort());
  });

  test('the edits of entries that lacked the newer fields', async () => {
    expect(await readListEntry(VERSION_1.user, FRANKENSTEIN_ID)).toMatchObject({
      currentPage: 140,
      totalPages: 280,
    });
    expect(await readListEntry(VERSION_1.user, JANE_EYRE_ID)).toMatchObject({
      rating: 3,
      review: 'Stalled at Lowood.',
      isAbandoned: true,
    });
  });

  test('the custom book with its cover', async () => {
    expect(await readFields(`books/${HARBOUR_ZINE_ID}`)).toMatchObject({ title: 'Harbour Zine' });
    expect(await readFields(`bookCovers/${HARBOUR_ZINE_ID}`)).not.toBeNull();
  });

  test('the message in a newly joined room, and the reply', async () => {
    expect(await readBodies(DRACULA_ROOM_ID)).toEqual(['Is it too late to join in?']);
    expect(await readBodies(FRANKENSTEIN_ROOM_ID)).toContain('He just spoke. You were right.');
  });

  test('no membership of the room that was left', async () => {
    expect(await readFields(`roomMembers/${SALT_NOTES_ROOM_ID}_v1ada`)).toBeNull();
  });

  test('the block', async () => {
    expect(await readFields('blocks/v1ada_v1anonymous')).not.toBeNull();
  });

  test('the shared position', async () => {
    expect(await readFields('users/v1ada')).toMatchObject({ approxLat: 41.04, approxLng: 29 });
  });
});
