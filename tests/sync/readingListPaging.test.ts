// Without triggers: hundreds of trigger events would delay every other test.
import '../support/separateProject';

import { CHANGE_PAGE_SIZE } from '@inkgrove/domain';

import { adminFirestore } from '../support/admin';
import { buildListEntry } from '../support/factories';
import { getListState, waitUntilListSynced } from '../support/listDevices';
import { writeListEntries } from '../support/listEntries';
import { openTestDevice } from '../support/openTestDevice';
import { serveCallablesInProcess } from '../support/serveCallablesInProcess';
import { createStoredUser } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

function writeEntries(user: { uid: string }, count: number) {
  return writeListEntries(
    Array.from({ length: count }, () => buildListEntry({ userId: user.uid, isImported: true })),
  );
}

/** Returns the mock that receives the requests to `getChanges`, in place of the server. */
function interceptGetChanges(respond: typeof fetch = fetch) {
  const realFetch = fetch;
  const handleRequest = jest.fn(respond);
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      (String(url).endsWith('/getChanges') ? handleRequest : realFetch)(url, options),
    );
  return handleRequest;
}

beforeAll(serveCallablesInProcess);
afterEach(() => jest.restoreAllMocks());

test('a first sync fetches a batch that shares one timestamp in pages', async () => {
  const user = await createStoredUser();
  await writeEntries(user, CHANGE_PAGE_SIZE + 50);
  const getChanges = interceptGetChanges();

  const { entries } = await waitUntilListSynced(await openTestDevice(user));

  expect(entries).toHaveLength(CHANGE_PAGE_SIZE + 50);
  expect(getChanges).toHaveBeenCalledTimes(2);
});

test('a warm start calls no function', async () => {
  const user = await createStoredUser();
  await writeEntries(user, 30);
  const device = await openTestDevice(user);
  await waitUntilListSynced(device);
  const getChanges = interceptGetChanges();

  await device.restart();

  expect((await waitUntilListSynced(device)).entries).toHaveLength(30);
  expect(getChanges).not.toHaveBeenCalled();
});

test('an open device follows a large batch, and the edit after it', async () => {
  const user = await createStoredUser();
  const device = await openTestDevice(user);
  await waitUntilListSynced(device);
  await writeEntries(user, 30);
  await waitUntilPasses(() => expect(getListState(device).entries).toHaveLength(30));
  await waitUntilListSynced(device);

  await writeEntries(user, 1);

  await waitUntilPasses(() => expect(getListState(device).entries).toHaveLength(31));
});

test('the listener alone completes a sync when the function is unreachable', async () => {
  const user = await createStoredUser();
  await writeEntries(user, 45);
  interceptGetChanges(() => Promise.reject(new TypeError('fetch failed')));

  expect((await waitUntilListSynced(await openTestDevice(user))).entries).toHaveLength(45);
});

test('a fetched document that fails its schema is reported and left out', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const user = await createStoredUser();
  await writeEntries(user, 25);
  await adminFirestore
    .doc(`listEntries/${user.uid}_invalid`)
    .set({ userId: user.uid, syncedAt: new Date(Date.now() + 1000) });

  expect((await waitUntilListSynced(await openTestDevice(user))).entries).toHaveLength(25);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('_invalid'), expect.anything());
});
