import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@inkgrove/domain';
import { signInAnonymously } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { createKeyedHash } from '../../functions/src/accounts/createKeyedHash';
import { adminFirestore, readFields } from '../support/admin';
import { testCleanup } from '../support/cleanup';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createUniqueEmail } from '../support/factories';
import { createMessageTarget, reportAndResolve, undoAction } from '../support/moderation';
import { callSignedOut, createCodeSubmission, getTokenUid } from '../support/signInCodes';
import { closeFirebaseClient, createTestFirebaseClient } from '../support/testFirebaseClient';
import { createStoredUser } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

const SUSPENDED_UNTIL = Date.now() + 3 * DAY_MS;

async function registerInstallation(user: TestUser) {
  const installationId = randomUUID();
  await user.callFunction('registerDevice', { installationId, timeZone: 'UTC' });
  return installationId;
}

async function createSuspendedUser({ isLinked = false, suspendedUntil = SUSPENDED_UNTIL } = {}) {
  const user = await createTestUser({ isLinked, suspendedUntil });
  return { user, installationId: await registerInstallation(user) };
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
  ])('a new account with %s inherits the suspension', async (_description, getEmail) => {
    const { user } = await createSuspendedUser({ isLinked: true });
    await deleteUser(user);

    const uid = await signInWithEmail(getEmail(user.email));

    expect(await readSuspensionEnd(uid)).toBe(SUSPENDED_UNTIL);
  });

  test('an anonymous account that links the address inherits the suspension', async () => {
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
  test('a new anonymous account inherits the suspension after a sign-out deleted it', async () => {
    const { user, installationId } = await createSuspendedUser();
    await deleteUser(user);

    expect(await readSuspensionEnd(await continueAnonymously(installationId))).toBe(
      SUSPENDED_UNTIL,
    );
  });

  test('a new anonymous account inherits the suspension after an offline sign-out', async () => {
    const { installationId } = await createSuspendedUser();

    expect(await readSuspensionEnd(await continueAnonymously(installationId))).toBe(
      SUSPENDED_UNTIL,
    );
  });

  test('a new linked account inherits the suspension', async () => {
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

test('a suspension of a merged account reaches the account it was merged into', async () => {
  const target = await createStoredUser({ isLinked: true });
  const source = await createStoredUser({ mergedIntoId: target.uid });

  await adminFirestore
    .doc(`users/${source.uid}`)
    .update({ suspendedUntil: new Date(SUSPENDED_UNTIL) });

  await waitUntilPasses(async () =>
    expect(await readSuspensionEnd(target.uid)).toBe(SUSPENDED_UNTIL),
  );
});

describe('undoing a suspension', () => {
  async function suspendAuthor() {
    const moderator = await createTestUser({ isLinked: true, role: 'moderator' });
    const user = await createTestUser();
    const installationId = await registerInstallation(user);
    const suspend = async () =>
      reportAndResolve(moderator, await createMessageTarget(user), 'suspend');
    return { moderator, user, installationId, suspend, action: await suspend() };
  }

  test('lifts it from the account that inherited it, and tells that account', async () => {
    const { moderator, user, installationId, action } = await suspendAuthor();
    await deleteUser(user);
    const uid = await continueAnonymously(installationId);
    expect(await readSuspensionEnd(uid)).toBe(action.suspendedUntil);

    await undoAction(moderator, action);

    expect(await readSuspensionEnd(uid)).toBeNull();
    expect(await readFields(`notifications/${uid}_account_restored_${action.id}`)).not.toBeNull();
  });

  test('keeps a later account from inheriting it', async () => {
    const { moderator, user, installationId, action } = await suspendAuthor();
    await deleteUser(user);

    await undoAction(moderator, action);

    expect(await readSuspensionEnd(await continueAnonymously(installationId))).toBeNull();
  });

  test('leaves the inheriting account with the author’s earlier suspension', async () => {
    const { moderator, installationId, suspend, action: firstAction } = await suspendAuthor();
    const secondAction = await suspend();
    const uid = await continueAnonymously(installationId);

    await undoAction(moderator, secondAction);

    expect(await readSuspensionEnd(uid)).toBe(firstAction.suspendedUntil);
  });
});
