import { getReadingListStore } from '@/features/reading-list/store';
import { getInstallationId, INSTALLATION_ID_KEY } from '@/lib/storage/installationId';

import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { waitUntilListLoaded, waitUntilListSynced } from '../support/listDevices';
import { readListEntry } from '../support/listEntries';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { signInAs } from '../support/testFirebaseClient';
import { waitUntil } from '../support/waitUntil';

function getSessionState(device: TestDevice) {
  return device.sessionManager.store.getState();
}

async function addBookOffline(device: TestDevice) {
  const book = buildBook();
  device.connectivity.setOnline(false);
  await (await waitUntilListLoaded(device)).addBook(book);
  return book;
}

function waitUntilSessionOpens(device: TestDevice, uid: string) {
  return waitUntil(() => {
    const state = getSessionState(device);
    return state.status === 'ready' && state.session.uid === uid && state.session;
  });
}

function waitUntilSignedOut(device: TestDevice) {
  return waitUntil(() => {
    const state = getSessionState(device);
    return state.status === 'signed_out' && state;
  });
}

test('signOut leaves only the installation id on the device', async () => {
  const device = await openTestDevice(await createTestUser());
  await addBookOffline(device);
  const installationId = await getInstallationId(device.deviceStorage);

  await device.sessionManager.signOut();

  expect(await device.deviceStorage.getAllKeys()).toEqual([INSTALLATION_ID_KEY]);
  expect(await getInstallationId(device.deviceStorage)).toBe(installationId);
});

test('the outbox persists through an expired sign-in and is sent when the user returns', async () => {
  const user = await createTestUser({ isLinked: true });
  const device = await openTestDevice(user);
  const book = await addBookOffline(device);
  // The SDK signs out by itself when the refresh token is no longer valid.
  await device.session.firebase.auth.signOut();
  expect((await waitUntilSignedOut(device)).expiredAccount).toEqual({ isAnonymous: false });

  device.connectivity.setOnline(true);
  await signInAs(device.session.firebase, user.uid);
  getReadingListStore(await waitUntilSessionOpens(device, user.uid));

  expect(await waitUntil(() => readListEntry(user, book.id))).toMatchObject({ status: 'want' });
});

test('signing in as another user removes the keys of the previous one', async () => {
  const [firstUser, secondUser] = await Promise.all([createTestUser(), createTestUser()]);
  const device = await openTestDevice(firstUser);
  await waitUntilListSynced(device);

  await signInAs(device.session.firebase, secondUser.uid);
  await waitUntilSessionOpens(device, secondUser.uid);

  expect((await device.deviceStorage.getAllKeys()).join()).not.toContain(firstUser.uid);
});

test('a device signs out when its user document is deleted', async () => {
  const user = await createTestUser();
  const device = await openTestDevice(user);
  await waitUntilListSynced(device);

  await adminFirestore.doc(`users/${user.uid}`).delete();

  expect((await waitUntilSignedOut(device)).expiredAccount).toBeNull();
});
