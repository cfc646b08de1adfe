import { toastStore } from '@/components/toasts';
import { getBlockStore } from '@/features/blocking/store';

import { readFields } from '../support/admin';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { createTestBlock } from '../support/social';
import { createStoredUser } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

function getBlockState(device: TestDevice) {
  return getBlockStore(device.session).getState();
}

function waitUntilBlockedIdsEqual(device: TestDevice, expectedIds: string[]) {
  return waitUntilPasses(() =>
    expect([...getBlockState(device).blockedUserIds]).toEqual(expectedIds),
  );
}

test('an offline block applies at once, survives a restart and reaches the server', async () => {
  const [user, otherUser] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const device = await openTestDevice(user);
  device.connectivity.setOnline(false);

  await getBlockState(device).blockUser({ userId: otherUser.uid, handle: otherUser.handle });
  expect([...getBlockState(device).blockedUserIds]).toEqual([otherUser.uid]);
  await device.restart();
  await waitUntilBlockedIdsEqual(device, [otherUser.uid]);
  device.connectivity.setOnline(true);

  const block = await waitUntil(() => readFields(`blocks/${user.uid}_${otherUser.uid}`));
  expect(block).toMatchObject({ blockedHandle: otherUser.handle });
});

test('a block from another device is cached for an offline start', async () => {
  const [user, otherUser] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const device = await openTestDevice(user);
  await createTestBlock(user, otherUser);
  await waitUntilBlockedIdsEqual(device, [otherUser.uid]);

  device.connectivity.setOnline(false);
  await device.restart();

  await waitUntilBlockedIdsEqual(device, [otherUser.uid]);
});

test('a block of a deleted user is rolled back with its reason', async () => {
  const device = await openTestDevice(await createStoredUser({ isLinked: true }));

  await getBlockState(device).blockUser({ userId: 'deleted', handle: 'Reader-4821' });

  expect(await waitUntil(() => toastStore.getState().toasts[0] ?? null)).toMatchObject({
    message: 'Your blocked readers weren’t updated',
    detail: 'This reader was not found.',
  });
  await waitUntilBlockedIdsEqual(device, []);
});
