import { createSessionManager } from '@/lib/session/createSessionManager';
import { writeStoredUid } from '@/lib/storage/storedUid';
import { createAuthPersistence } from '@/services/firebase/createAuthPersistence';

import { FakeConnectivityService } from '../../dev/fakes/FakeConnectivityService';
import { FakeCoverService } from '../../dev/fakes/FakeCoverService';
import { FakeDeviceStorage } from '../../dev/fakes/FakeDeviceStorage';
import { FakeFileService } from '../../dev/fakes/FakeFileService';
import { testCleanup } from '../support/cleanup';
import { createUniqueId } from '../support/factories';
import {
  closeFirebaseClient,
  createTestFirebaseClient,
  signInAs,
} from '../support/testFirebaseClient';
import { createStoredUser } from '../support/users';

/** Returns a device that holds a user's data and credential, and has no running client. */
async function createSignedInDevice() {
  const { uid } = await createStoredUser();
  const deviceStorage = new FakeDeviceStorage();
  const appName = createUniqueId('app');
  const createClient = () =>
    createTestFirebaseClient(appName, createAuthPersistence(deviceStorage));
  const firebase = createClient();
  await signInAs(firebase, uid);
  await writeStoredUid(deviceStorage, uid);
  await closeFirebaseClient(firebase);

  async function startAndReadUid() {
    const client = createClient();
    await client.auth.authStateReady();
    await closeFirebaseClient(client);
    return client.auth.currentUser?.uid ?? null;
  }

  return { uid, deviceStorage, createClient, startAndReadUid };
}

test('the sign-in returns at the start that follows a server error', async () => {
  const device = await createSignedInDevice();
  const errorResponse = Response.json({ error: { message: 'INTERNAL_ERROR' } }, { status: 500 });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(errorResponse);
  testCleanup.addTask(() => fetchSpy.mockRestore());
  expect(await device.startAndReadUid()).toBeNull();

  expect(await device.startAndReadUid()).toBe(device.uid);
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
  });

  await sessionManager.signOut();
  await closeFirebaseClient(firebase);

  expect(await startAndReadUid()).toBeNull();
});
