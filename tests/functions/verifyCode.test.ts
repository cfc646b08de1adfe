import { randomUUID } from 'node:crypto';

import { adminAuth, adminFirestore, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createUniqueEmail } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import {
  callSignedOut,
  createCodeSubmission,
  createIncorrectCode,
  expireResendInterval,
  getStoredCodeReference,
  getTokenUid,
} from '../support/signInCodes';

/** Resolves to the response's status or the rejection's reason. */
function submitCode(submission: object) {
  return callSignedOut('verifyCode', submission).then(
    (response) => response.status,
    (error) => error.details?.reason,
  );
}

async function signIn(submission: object) {
  return getTokenUid((await callSignedOut('verifyCode', submission)).token);
}

describe('signing in', () => {
  test('an unknown address creates a linked user with a public profile', async () => {
    const uid = await signIn(await createCodeSubmission(createUniqueEmail()));

    const user = await readFields(`users/${uid}`);
    expect(user).toMatchObject({
      isAnonymous: false,
      handle: expect.stringMatching(/^Reader-\d{4}$/),
    });
    expect(await readFields(`publicProfiles/${uid}`)).toMatchObject({
      handle: user?.handle,
      level: 1,
    });
  });

  test('a known address signs in to its account, ignoring case and whitespace', async () => {
    const user = await createTestUser({ isLinked: true });
    const { code } = await createCodeSubmission(user.email);

    expect(await signIn({ email: ` ${user.email.toUpperCase()} `, code })).toBe(user.uid);
  });

  test('the address of a user under deletion gets a new account', async () => {
    const user = await createTestUser({ isLinked: true });
    await adminFirestore.doc(`users/${user.uid}`).delete();

    expect(await signIn(await createCodeSubmission(user.email))).not.toBe(user.uid);
  });
});

describe('checking the code', () => {
  test('the correct code works as the 5th attempt', async () => {
    const { email, code } = await createCodeSubmission(createUniqueEmail());
    for (const offset of [1, 2, 3, 4]) {
      expect(await submitCode({ email, code: createIncorrectCode(code, offset) })).toBe(
        'code_incorrect',
      );
    }

    expect(await submitCode({ email, code })).toBe('verified');
  });

  test('5 incorrect attempts lock the code, also when they are concurrent', async () => {
    const { email, code } = await createCodeSubmission(createUniqueEmail());
    const submitIncorrectCode = (offset: number) =>
      submitCode({ email, code: createIncorrectCode(code, offset) });
    for (const offset of [1, 2, 3]) {
      await submitIncorrectCode(offset);
    }

    const reasons = await Promise.all([4, 5].map(submitIncorrectCode));

    expect(reasons.sort()).toEqual(['code_attempt_limit', 'code_incorrect']);
    expect(await submitCode({ email, code })).toBe('code_attempt_limit');
  });

  test('an expired code is rejected', async () => {
    const submission = await createCodeSubmission(createUniqueEmail());
    await getStoredCodeReference(submission.email).update({ expiresAt: new Date(Date.now() - 1) });

    expect(await submitCode(submission)).toBe('code_expired');
  });

  test('a resend replaces the stored hash', async () => {
    const { email } = await createCodeSubmission(createUniqueEmail());
    await getStoredCodeReference(email).update({ codeHash: '0'.repeat(64), attemptCount: 5 });
    await expireResendInterval(email);

    expect(await submitCode(await createCodeSubmission(email))).toBe('verified');
  });

  test('a code is rejected from another installation', async () => {
    const device = { installationId: randomUUID() };
    const submission = await createCodeSubmission(createUniqueEmail(), device);

    expect(await submitCode({ ...submission, installationId: randomUUID() })).toBe('code_expired');
  });

  test('the request and attempts of another installation leave a code valid', async () => {
    const email = createUniqueEmail();
    const submission = await createCodeSubmission(email, { installationId: randomUUID() });
    await expireResendInterval(email);
    const other = await createCodeSubmission(email, { installationId: randomUUID() });
    for (const offset of [1, 2, 3, 4, 5]) {
      await submitCode({ ...other, code: createIncorrectCode(other.code, offset) });
    }

    expect(await submitCode(submission)).toBe('verified');
  });

  test('a code is rejected for another address', async () => {
    const { code } = await createCodeSubmission(createUniqueEmail());

    expect(await submitCode({ email: createUniqueEmail(), code })).toBe('code_expired');
  });

  test.each([
    ['no requestId', undefined],
    ['another requestId', randomUUID()],
  ])('a used code is rejected with %s', async (_description, requestId) => {
    const submission = await createCodeSubmission(createUniqueEmail());
    await signIn(submission);

    expect(await submitCode({ ...submission, requestId })).toBe('code_expired');
  });

  test('a used submission is rejected from another caller', async () => {
    const user = await createTestUser();
    const submission = await createCodeSubmission(createUniqueEmail());
    await user.callFunction('verifyCode', submission);

    expect(await submitCode(submission)).toBe('code_expired');
  });

  test('a submission repeated after a lost response signs in to the same account', async () => {
    const submission = await createCodeSubmission(createUniqueEmail());
    const expectedUid = await signIn(submission);

    expect(await signIn(submission)).toBe(expectedUid);
  });
});

describe('linking', () => {
  test('keeps the uid and stars, and publishes a profile with the list counts', async () => {
    const user = await createTestUser({ stars: 96 });
    await createTestListEntry(user, { status: 'reading', isImported: true });
    const submission = await createCodeSubmission(createUniqueEmail());

    const { token } = await user.callFunction<{ token: string }>('verifyCode', submission);

    expect(getTokenUid(token)).toBe(user.uid);
    expect(await readFields(`users/${user.uid}`)).toMatchObject({ isAnonymous: false, stars: 96 });
    expect(await readFields(`publicProfiles/${user.uid}`)).toMatchObject({
      handle: user.handle,
      stars: 96,
      level: 2,
      listVisibility: 'followers',
      wantCount: 0,
      readingCount: 1,
    });
  });

  test('keeps the address off the Auth user', async () => {
    const user = await createTestUser();

    await user.callFunction('verifyCode', await createCodeSubmission(createUniqueEmail()));

    expect((await adminAuth.getUser(user.uid)).email).toBeUndefined();
  });

  test('succeeds again after a lost response', async () => {
    const user = await createTestUser();
    const submission = await createCodeSubmission(createUniqueEmail());
    await user.callFunction('verifyCode', submission);

    const { token } = await user.callFunction<{ token: string }>('verifyCode', submission);

    expect(getTokenUid(token)).toBe(user.uid);
  });

  test('reports a conflict only after the correct code, and changes nothing', async () => {
    const [owner, user] = await Promise.all([createTestUser({ isLinked: true }), createTestUser()]);
    const { email, code } = await createCodeSubmission(owner.email);

    await expect(
      user.callFunction('verifyCode', { email, code: createIncorrectCode(code) }),
    ).rejects.toMatchObject({ details: { reason: 'code_incorrect' } });
    expect(await user.callFunction('verifyCode', { email, code })).toEqual({
      status: 'conflict',
      handle: owner.handle,
      listVisibility: 'followers',
    });
    expect(await readFields(`users/${user.uid}`)).toMatchObject({ isAnonymous: true });
  });

  test('rejects a second address for a linked user', async () => {
    const user = await createTestUser({ isLinked: true });
    const submission = await createCodeSubmission(createUniqueEmail());

    await expect(user.callFunction('verifyCode', submission)).rejects.toMatchObject({
      details: { reason: 'account_already_linked' },
    });
  });
});
