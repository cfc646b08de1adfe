import { DAY_MS } from '@inkgrove/domain';

import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createUniqueHandle } from '../support/factories';

function createLinkedUser() {
  return createTestUser({ isLinked: true, handle: createUniqueHandle() });
}

test('changeHandle renames the user and the public profile', async () => {
  const user = await createLinkedUser();
  const handle = createUniqueHandle().toUpperCase();

  await user.callFunction('changeHandle', { handle });

  expect(await readFields(`users/${user.uid}`)).toMatchObject({ handle });
  expect(await readFields(`publicProfiles/${user.uid}`)).toMatchObject({
    handle,
    handleKey: handle.toLowerCase(),
  });
});

test('changeHandle releases the previous handle', async () => {
  const [user, otherUser] = await Promise.all([createLinkedUser(), createLinkedUser()]);
  await user.callFunction('changeHandle', { handle: createUniqueHandle() });

  await otherUser.callFunction('changeHandle', { handle: user.handle });

  expect(await readFields(`handles/${user.handle}`)).toMatchObject({ userId: otherUser.uid });
});

test('changeHandle rejects a handle that differs from a taken one only by case', async () => {
  const [user, otherUser] = await Promise.all([createLinkedUser(), createLinkedUser()]);

  const changePromise = user.callFunction('changeHandle', {
    handle: otherUser.handle.toUpperCase(),
  });

  await expect(changePromise).rejects.toMatchObject({ details: { reason: 'handle_taken' } });
});

test('changeHandle rejects a look-alike of a taken handle', async () => {
  const [user, otherUser] = await Promise.all([createLinkedUser(), createLinkedUser()]);

  const changePromise = user.callFunction('changeHandle', {
    handle: otherUser.handle.replace('owl', 'owI'),
  });

  await expect(changePromise).rejects.toMatchObject({ details: { reason: 'handle_taken' } });
});

test('changeHandle accepts a look-alike of the caller’s own handle', async () => {
  const user = await createLinkedUser();
  const handle = user.handle.replace('owl', '0wl');

  await user.callFunction('changeHandle', { handle });

  expect(await readFields(`users/${user.uid}`)).toMatchObject({ handle });
});

test('changeHandle changes the case of the caller’s own handle', async () => {
  const user = await createLinkedUser();

  await user.callFunction('changeHandle', { handle: user.handle.toUpperCase() });

  expect(await readFields(`users/${user.uid}`)).toMatchObject({
    handle: user.handle.toUpperCase(),
  });
  expect(await readFields(`handles/${user.handle}`)).toMatchObject({ userId: user.uid });
});

test('changeHandle rejects a second change within a week', async () => {
  const user = await createTestUser({ isLinked: true, handleChangedAt: Date.now() - 7 * DAY_MS });
  await user.callFunction('changeHandle', { handle: createUniqueHandle() });

  const changePromise = user.callFunction('changeHandle', { handle: createUniqueHandle() });

  await expect(changePromise).rejects.toMatchObject({
    details: { reason: 'handle_change_too_soon' },
  });
});

test('changeHandle succeeds again after a lost response', async () => {
  const user = await createLinkedUser();
  const request = { handle: createUniqueHandle() };
  await user.callFunction('changeHandle', request);

  expect(await user.callFunction('changeHandle', request)).toEqual({});
});

test.each(['Deleted reader', 'Reader-4821', 'moderator', 'ab'])(
  'changeHandle rejects %j',
  async (handle) => {
    const user = await createLinkedUser();

    await expect(user.callFunction('changeHandle', { handle })).rejects.toMatchObject({
      details: { reason: 'invalid_request' },
    });
  },
);

test.each([
  ['an anonymous user', {}, 'account_not_linked'],
  [
    'a suspended user',
    { isLinked: true, suspendedUntil: Date.now() + DAY_MS },
    'account_suspended',
  ],
])('changeHandle rejects %s', async (_description, fields, reason) => {
  const user = await createTestUser(fields);

  await expect(
    user.callFunction('changeHandle', { handle: createUniqueHandle() }),
  ).rejects.toMatchObject({ details: { reason } });
});
