import { getReactNativePersistence } from 'firebase/auth';

import { createSessionManager } from '@/lib/session/createSessionManager';
import { createAuthFetch } from '@/services/firebase/createAuthFetch';

import { FakeConnectivityService } from '../../dev/fakes/FakeConnectivityService';
import { FakeCoverService } from '../../dev/fakes/FakeCoverService';
import { FakeDeviceStorage } from '../../dev/fakes/FakeDeviceStorage';
import { FakeFileService } from '../../dev/fakes/FakeFileService';
import { FakeReminderService } from '../../dev/fakes/FakeReminderService';
import { adminAuth } from '../support/admin';
import { testCleanup } from '../support/cleanup';
import { createUniqueId } from '../support/factories';
import {
  closeFirebaseClient,
  createTestFirebaseClient,
  signInAs,
} from '../support/testFirebaseClient';
import { createStoredUser } from '../support/users';

/** Returns a device that holds a user's credential, and has no running client. */
async function createSignedInDevice() {
  const { uid } = await createStoredUser();
  const deviceStorage = new FakeDeviceStorage();
  const appName = createUniqueId('app');
  const persistence = getReactNativePersistence({
    getItem: (key) => deviceStorage.getItem(key),
    setItem: (key, value) => deviceStorage.setItem(key, value),
    removeItem: (key) => deviceStorage.multiRemove([key]),
  });
  const createClient = () => createTestFirebaseClient(appName, persistence);
  const firebase = createClient();
  await signInAs(firebase, uid);
  await closeFirebaseClient(firebase);

  async function startAndReadUid() {
    const client = createClient();
    await client.auth.authStateReady();
    await closeFirebaseClient(client);
    return client.auth.currentUser?.uid ?? null;
  }

  return { uid, deviceStorage, createClient, startAndReadUid };
}

function installAuthFetch(baseFetch: typeof fetch) {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(createAuthFetch(baseFetch));
  testCleanup.addTask(() => fetchSpy.mockRestore());
}

test.each([
  [500, 'INTERNAL_ERROR'],
  [429, 'RESOURCE_EXHAUSTED'],
  [400, 'QUOTA_EXCEEDED'],
])('the user stays signed in when Auth answers %i %s at start-up', async (status, message) => {
  const device = await createSignedInDevice();
  installAuthFetch(() => Promise.resolve(Response.json({ error: { message } }, { status })));

  expect(await device.startAndReadUid()).toBe(device.uid);
});

test('a user that Auth has deleted is signed out at start-up', async () => {
  const device = await createSignedInDevice();
  await adminAuth.deleteUser(device.uid);
  installAuthFetch(fetch);

  expect(await device.startAndReadUid()).toBeNull();
});

test('the error response of another server passes unchanged', async () => {
  const response = new Response(null, { status: 500 });
  const authFetch = createAuthFetch(() => Promise.resolve(response));

  expect(await authFetch('https://example.com/v1/token?key=1')).toBe(response);
});

test('signOut removes the credential from the device', async () => {
  const { deviceStorage, createClient, startAndReadUid } = await createSignedInDevice();
  const firebase = createClient();
  const sessionManager = createSessionManager({
    firebase,
    deviceStorage,
    connectivity: new FakeConnectivityService(),
    covers: new FakeCoverService(),
    files: new FakeFileService(),
    reminders: new FakeReminderService(),
  });

  await sessionManager.signOut();
  await closeFirebaseClient(firebase);

  expect(await startAndReadUid()).toBeNull();
});
