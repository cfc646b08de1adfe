import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@inkgrove/domain';
import { signInAnonymously } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { createKeyedHash } from '../../functions/src/accounts/createKeyedHash';
import { adminFirestore, readFields } from '../support/admin';
import { testCleanup } from '../support/cleanup';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createUniqueEmail } from '../support/factories';
import { callSignedOut, createCodeSubmission, getTokenUid } from '../support/signInCodes';
import { closeFirebaseClient, createTestFirebaseClient } from '../support/testFirebaseClient';
import { createStoredUser } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

const SUSPENDED_UNTIL = Date.now() + 3 * DAY_MS;

async function createSuspendedUser({ isLinked = false, suspendedUntil = SUSPENDED_UNTIL } = {}) {
  const user = await createTestUser({ isLinked, suspendedUntil });
  const installationId = randomUUID();
  await user.callFunction('registerDevice', { installationId, timeZone: 'UTC' });
  return { user, installationId };
}

function deleteUser(user: TestUser) {
  return user.callFunction('requestDeletion', { shouldEraseMessages: false });
}

async function continueAnonymously(installationId: string) {
  const firebase = createTestFirebaseClient();
  testCleanup.addTask(() => closeFirebaseClient(firebase));
  const { user } = await signInAnonymously(firebase.auth);
  await httpsCallable(firebase.functions, 'createUser')({ installationId });
  return user.uid;
}

async function signInWithEmail(email: string, installationId = randomUUID()) {
  const submission = await createCodeSubmission(email);
  return getTokenUid((await callSignedOut('verifyCode', { ...submission, installationId })).token);
}

async function readSuspensionEnd(uid: string) {
  const { suspendedUntil } = (await readFields(`users/${uid}`)) ?? {};
  return suspendedUntil && suspendedUntil.toMillis();
}

describe('after a suspended linked account is deleted', () => {
  test.each([
    ['the same address', (email: string) => email],
    ['an alias of the address', (email: string) => email.replace('@', '+2@')],
  ])('a new account with %s serves the rest', async (_description, getEmail) => {
    const { user } = await createSuspendedUser({ isLinked: true });
    await deleteUser(user);

    const uid = await signInWithEmail(getEmail(user.email));

    expect(await readSuspensionEnd(uid)).toBe(SUSPENDED_UNTIL);
  });

  test('an anonymous account that links the address serves the rest', async () => {
    const { user } = await createSuspendedUser({ isLinked: true });
    await deleteUser(user);
    const newUser = await createTestUser();

    await newUser.callFunction('verifyCode', await createCodeSubmission(user.email));

    expect(await readSuspensionEnd(newUser.uid)).toBe(SUSPENDED_UNTIL);
  });

  test('the record holds only keyed hashes, and expires with the suspension', async () => {
    const { user, installationId } = await createSuspendedUser({ isLinked: true });
    await deleteUser(user);

    const hashes = [
      createKeyedHash('installation', installationId),
      createKeyedHash('mailbox', user.email),
    ];
    const { docs } = await adminFirestore
      .collection('suspensionRecords')
      .where('hashes', '==', hashes)
      .get();

    expect(docs.map((record) => Object.keys(record.data()).sort())).toEqual([
      ['expiresAt', 'hashes'],
    ]);
    expect(docs[0]?.get('expiresAt').toMillis()).toBe(SUSPENDED_UNTIL);
  });
});

describe('on the installation of a suspended anonymous account', () => {
  test('a new anonymous account serves the rest after a sign-out deleted it', async () => {
    const { user, installationId } = await createSuspendedUser();
    await deleteUser(user);

    expect(await readSuspensionEnd(await continueAnonymously(installationId))).toBe(
      SUSPENDED_UNTIL,
    );
  });

  test('a new anonymous account serves the rest after an offline sign-out', async () => {
    const { installationId } = await createSuspendedUser();

    expect(await readSuspensionEnd(await continueAnonymously(installationId))).toBe(
      SUSPENDED_UNTIL,
    );
  });

  test('a new linked account serves the rest', async () => {
    const { installationId } = await createSuspendedUser();

    const uid = await signInWithEmail(createUniqueEmail(), installationId);

    expect(await readSuspensionEnd(uid)).toBe(SUSPENDED_UNTIL);
  });

  test('another person’s existing account is not suspended', async () => {
    const { installationId } = await createSuspendedUser();
    const sibling = await createStoredUser({ isLinked: true });

    expect(
      await readSuspensionEnd(await signInWithEmail(sibling.email, installationId)),
    ).toBeNull();
  });

  test('a suspension that has ended is not inherited', async () => {
    const { installationId } = await createSuspendedUser({ suspendedUntil: Date.now() - 1 });

    expect(await readSuspensionEnd(await continueAnonymously(installationId))).toBeNull();
  });
});

test.each([
  ['a suspension', null, SUSPENDED_UNTIL],
  ['an undo', SUSPENDED_UNTIL, null],
])('%s of a merged account reaches the account it was merged into', async (_, before, after) => {
  const target = await createStoredUser({ isLinked: true, suspendedUntil: before });
  const source = await createStoredUser({ mergedIntoId: target.uid, suspendedUntil: before });

  await adminFirestore
    .doc(`users/${source.uid}`)
    .update({ suspendedUntil: after && new Date(after) });

  await waitUntilPasses(async () => expect(await readSuspensionEnd(target.uid)).toBe(after));
});
