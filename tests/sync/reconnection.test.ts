import { disableNetwork } from 'firebase/firestore';

import { adminFirestore } from '../support/admin';
import { createStoredUser } from '../support/users';
import { openTestDevice } from '../support/openTestDevice';
import { waitUntilPasses } from '../support/waitUntil';

test('listeners receive again after the device reports a stale connection', async () => {
  const user = await createStoredUser();
  const device = await openTestDevice(user);
  // Like a socket that the system closed: the app counts as online, and nothing arrives.
  await disableNetwork(device.session.firebase.firestore);
  await adminFirestore.doc(`users/${user.uid}`).update({ notificationsEnabled: false });

  device.connectivity.reportStaleConnection();

  await waitUntilPasses(() =>
    expect(device.session.userStore.getState().notificationsEnabled).toBe(false),
  );
});
