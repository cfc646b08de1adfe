import { getBlockStore } from '@/features/blocking/store';
import { MESSAGE_PAGE_SIZE } from '@/features/chat/api/messages';
import { watchMessageCache } from '@/features/chat/stores/watchMessageCache';
import { getMembershipStore } from '@/features/rooms/stores/membershipStore';

import { adminFirestore } from '../support/admin';
import {
  connectToRoom,
  getHistory,
  getHistoryBodies,
  readDeviceText,
  sendText,
  waitUntilMessagesSent,
} from '../support/chatDevices';
import { createTestUser } from '../support/createTestUser';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import {
  addRoomMember,
  createTestMessage,
  createTestMessages,
  createTestRoom,
} from '../support/rooms';
import { waitUntil } from '../support/waitUntil';

async function openMemberDevice(roomId: string) {
  const user = await createTestUser();
  await addRoomMember(roomId, user.uid);
  const device = await openTestDevice(user);
  watchMessageCache(device.session);
  await waitUntil(() => getMembershipStore(device.session).getState().joinTimes);
  await waitUntil(() => getBlockStore(device.session).getState().blockedUsers);
  return device;
}

async function restartOffline(device: TestDevice, roomId: string) {
  device.connectivity.setOnline(false);
  await device.restart();
  await waitUntil(() => getHistory(device, roomId).source !== 'unknown');
}

describe('a room with one message', () => {
  async function openRoom() {
    const { id: roomId } = await createTestRoom();
    const author = await createTestUser();
    const message = await createTestMessage(roomId, { author, body: 'Cached text' });
    const device = await openMemberDevice(roomId);
    return { roomId, author, message, device, closeRoom: await connectToRoom(device, roomId) };
  }

  test('opens from the cache after a restart without a connection', async () => {
    const { roomId, device } = await openRoom();

    await restartOffline(device, roomId);

    expect(getHistoryBodies(device, roomId)).toEqual(['Cached text']);
  });

  test('keeps an own message that was sent while it was closed', async () => {
    const { roomId, device, closeRoom } = await openRoom();
    closeRoom();
    await sendText(device, roomId, 'Sent in the background');
    await waitUntilMessagesSent(device);

    await restartOffline(device, roomId);

    expect(getHistory(device, roomId).deliveredMessages).toMatchObject([
      { body: 'Sent in the background' },
    ]);
  });

  test('drops a hidden text from the cache at the next sync', async () => {
    const { roomId, message, device, closeRoom } = await openRoom();
    closeRoom();
    await adminFirestore
      .doc(`rooms/${roomId}/messages/${message.id}`)
      .update({ hidden: true, body: '' });
    expect(readDeviceText(device)).toContain('Cached text');

    await connectToRoom(device, roomId);

    await waitUntil(() => expect(readDeviceText(device)).not.toContain('Cached text'));
  });

  test("drops a blocked author's text from the cache while closed and offline", async () => {
    const { author, device, closeRoom } = await openRoom();
    closeRoom();
    device.connectivity.setOnline(false);
    expect(readDeviceText(device)).toContain('Cached text');

    await getBlockStore(device.session)
      .getState()
      .blockUser({ userId: author.uid, handle: author.handle });

    await waitUntil(() => expect(readDeviceText(device)).not.toContain('Cached text'));
  });

  test('leaves the cache when the user leaves it', async () => {
    const { roomId, device } = await openRoom();
    expect(readDeviceText(device)).toContain('Cached text');

    await getMembershipStore(device.session).getState().leaveRoom(roomId);

    await waitUntil(() => expect(readDeviceText(device)).not.toContain('Cached text'));
  });

  test('shows no gap after missing more than a page of messages', async () => {
    const { roomId, device } = await openRoom();
    device.connectivity.setOnline(false);
    const missedBodies = (await createTestMessages(roomId, 52, { sentAt: Date.now() })).map(
      ({ body }) => body,
    );

    device.connectivity.setOnline(true);
    await waitUntil(() => expect(getHistoryBodies(device, roomId)).toEqual(missedBodies.slice(2)));
    expect(getHistory(device, roomId).hasOlder).toBe(true);

    getHistory(device, roomId).loadOlderPage();
    await waitUntil(() =>
      expect(getHistoryBodies(device, roomId)).toEqual(['Cached text', ...missedBodies]),
    );
    expect(getHistory(device, roomId).hasOlder).toBe(false);
  });
});

test('a new message in a full page drops the oldest', async () => {
  const { id: roomId } = await createTestRoom();
  const messages = await createTestMessages(roomId, 50, { authorId: null });
  const bodies = messages.map(({ body }) => body);
  const device = await openMemberDevice(roomId);
  await connectToRoom(device, roomId);

  await createTestMessage(roomId, { body: 'Newest' });

  await waitUntil(() =>
    expect(getHistoryBodies(device, roomId)).toEqual([...bodies.slice(1), 'Newest']),
  );
});

test('after scrolling up, a new message keeps the oldest loaded, and the cache holds the latest 50', async () => {
  const { id: roomId } = await createTestRoom();
  const bodies = (await createTestMessages(roomId, 50)).map(({ body }) => body);
  const device = await openMemberDevice(roomId);
  await connectToRoom(device, roomId);
  getHistory(device, roomId).retainOverflow();

  await createTestMessage(roomId, { body: 'Newest' });
  await waitUntil(() => expect(getHistoryBodies(device, roomId)).toEqual([...bodies, 'Newest']));

  await restartOffline(device, roomId);
  expect(getHistoryBodies(device, roomId)).toEqual([...bodies.slice(1), 'Newest']);
  expect(getHistory(device, roomId).hasOlder).toBe(true);
});

describe('after scrolling up, a message evicted from the latest page', () => {
  /** A listener's first snapshot replaces the object of each message that it holds. */
  async function evictMessages(device: TestDevice, roomId: string, count: number) {
    const previousMessages = getHistory(device, roomId).messages;
    const newestEvictedMessage = previousMessages.slice(0, MESSAGE_PAGE_SIZE).at(-count);
    const sentAt = (previousMessages[0]?.sentAt ?? 0) + 1;
    await createTestMessages(roomId, count, { sentAt, authorId: null });
    await waitUntil(() => {
      const { messages } = getHistory(device, roomId);
      return (
        messages.length === previousMessages.length + count &&
        messages.every((message) => message !== newestEvictedMessage)
      );
    });
  }

  test.each([
    ['by one message', [1]],
    ['by more than a page, in steps', [20, 20, 20]],
  ])('%s loses its text when it is hidden', async (_description, batchSizes) => {
    const { id: roomId } = await createTestRoom();
    const [oldestMessage] = await createTestMessages(roomId, MESSAGE_PAGE_SIZE, {
      authorId: null,
    });
    const device = await openMemberDevice(roomId);
    await connectToRoom(device, roomId);
    getHistory(device, roomId).retainOverflow();
    for (const batchSize of batchSizes) {
      await evictMessages(device, roomId, batchSize);
    }

    await adminFirestore
      .doc(`rooms/${roomId}/messages/${oldestMessage?.id}`)
      .update({ hidden: true, body: '' });

    await waitUntil(() =>
      expect(getHistory(device, roomId).messages.at(-1)).toMatchObject({
        id: oldestMessage?.id,
        hidden: true,
        body: '',
      }),
    );
  });
});
