import { getLocationStore } from '@/features/location/store';

import { FakeLocationService } from '../../dev/fakes/FakeLocationService';
import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { openTestDevice } from '../support/openTestDevice';
import { waitUntilPasses } from '../support/waitUntil';

const SHARING_ON = { locationEnabled: true, approxLat: 41.01, approxLng: 28.98 };
const SHARING_OFF = { locationEnabled: false, approxLat: null, approxLng: null };

async function openLocationDevice(settings: typeof SHARING_ON | typeof SHARING_OFF) {
  const user = await createTestUser(settings);
  const device = await openTestDevice(user);
  const location = new FakeLocationService();
  location.isPermissionGranted = settings.locationEnabled;
  const waitUntilUserMatches = (expectedFields: object) =>
    waitUntilPasses(async () =>
      expect(await readFields(`users/${user.uid}`)).toMatchObject(expectedFields),
    );
  return { device, location, store: getLocationStore(device.session), waitUntilUserMatches };
}

test('turning sharing off erases the stored coordinates', async () => {
  const { store, waitUntilUserMatches } = await openLocationDevice(SHARING_ON);

  await store.getState().disableSharing();

  await waitUntilUserMatches(SHARING_OFF);
});

test('turning sharing off offline applies at once and reaches the server after a restart', async () => {
  const { device, store, waitUntilUserMatches } = await openLocationDevice(SHARING_ON);
  device.connectivity.setOnline(false);

  await store.getState().disableSharing();

  expect(store.getState().position).toBeNull();

  await device.restart();

  expect(getLocationStore(device.session).getState().position).toBeNull();

  device.connectivity.setOnline(true);

  await waitUntilUserMatches(SHARING_OFF);
});

test('a revoked permission erases the coordinates without a prompt', async () => {
  const { location, store, waitUntilUserMatches } = await openLocationDevice(SHARING_ON);
  location.isPermissionGranted = false;

  await store.getState().refreshSharing(location);

  expect(store.getState()).toMatchObject({ position: null, failure: 'denied' });
  expect(location.permissionRequestCount).toBe(0);
  await waitUntilUserMatches(SHARING_OFF);
});

test('a device that moved stores its new rounded position', async () => {
  const { location, store, waitUntilUserMatches } = await openLocationDevice(SHARING_ON);
  location.position = { lat: 52.51631, lng: 13.37771 };

  await store.getState().refreshSharing(location);

  await waitUntilUserMatches({ approxLat: 52.52, approxLng: 13.38 });
});

test('a granted permission alone does not turn sharing on', async () => {
  const { location, store } = await openLocationDevice(SHARING_OFF);
  location.isPermissionGranted = true;

  await store.getState().refreshSharing(location);

  expect(store.getState().position).toBeNull();
});

test('a position that arrives after sharing was turned off again is discarded', async () => {
  const { location, store } = await openLocationDevice(SHARING_OFF);

  await Promise.all([store.getState().enableSharing(location), store.getState().disableSharing()]);

  expect(store.getState()).toMatchObject({ position: null, isLocating: false });
});
