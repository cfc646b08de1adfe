import { signInAnonymously } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { testCleanup } from '../support/cleanup';
import { callSignedOut } from '../support/signInCodes';
import { closeFirebaseClient, createTestFirebaseClient } from '../support/testFirebaseClient';

async function signInNewUser() {
  const firebase = createTestFirebaseClient();
  testCleanup.addTask(() => closeFirebaseClient(firebase));
  const { user } = await signInAnonymously(firebase.auth);
  return { uid: user.uid, createUser: () => httpsCallable(firebase.functions, 'createUser')({}) };
}

async function listHandleIds(uid: string) {
  const { docs } = await adminFirestore.collection('handles').where('userId', '==', uid).get();
  return docs.map(({ id }) => id);
}

test('createUser stores an anonymous level 1 reader with safe defaults', async () => {
  const { uid, createUser } = await signInNewUser();

  await createUser();

  expect(await readFields(`users/${uid}`)).toMatchObject({
    handle: expect.stringMatching(/^Reader-\d{4}$/),
    isAnonymous: true,
    role: 'reader',
    stars: 0,
    level: 1,
    locationEnabled: false,
    approxLat: null,
    listVisibility: 'followers',
    notificationsEnabled: true,
  });
  expect(await readFields(`publicProfiles/${uid}`)).toBeNull();
});

test('createUser leaves an existing user unchanged', async () => {
  const { uid, createUser } = await signInNewUser();
  await createUser();
  await adminFirestore.doc(`users/${uid}`).update({ stars: 7 });
  const expectedFields = await readFields(`users/${uid}`);

  await createUser();

  expect(await readFields(`users/${uid}`)).toEqual(expectedFields);
});

test('concurrent createUser calls reserve one handle', async () => {
  const { uid, createUser } = await signInNewUser();

  await Promise.all([createUser(), createUser()]);

  const user = await readFields(`users/${uid}`);
  expect(await listHandleIds(uid)).toEqual([user?.handle.toLowerCase()]);
});

test('createUser rejects a deleted uid', async () => {
  const { uid, createUser } = await signInNewUser();
  await writeDocument(`deletionRequests/${uid}`, {
    shouldEraseMessages: false,
    userId: uid,
    requestedAt: Date.now(),
    status: 'done',
  });

  await expect(createUser()).rejects.toMatchObject({ details: { reason: 'account_deleted' } });
  expect(await readFields(`users/${uid}`)).toBeNull();
});

test('createUser rejects a signed-out caller', async () => {
  await expect(callSignedOut('createUser', {})).rejects.toMatchObject({
    details: { reason: 'unauthenticated' },
  });
});
