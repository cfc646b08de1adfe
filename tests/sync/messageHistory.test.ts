import '../support/separateProject';

import { getBlockStore } from '@/features/blocking/store';
import { updateDraft } from '@/features/chat/stores/draftStore';
import { getMessageCache } from '@/features/chat/stores/messageCache';
import { watchMessageCache } from '@/features/chat/stores/watchMessageCache';
import { getMembershipStore } from '@/features/rooms/stores/membershipStore';
import { getReadPosition } from '@/features/rooms/stores/readTimeStore';
import { syncJoinedRooms } from '@/features/rooms/stores/syncJoinedRooms';

import { adminFirestore } from '../support/admin';
import {
  connectToRoom,
  getHistoryBodies,
  readDeviceText,
  sendText,
  waitUntilMessagesSent,
} from '../support/chatDevices';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import {
  addRoomMember,
  createTestMessage,
  createTestMessages,
  createTestPrivateRoom,
  createTestRoom,
} from '../support/rooms';
import { createStoredUser } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

async function openMemberDevice(roomId: string, joinedAt?: number) {
  const user = await createStoredUser();
  await addRoomMember(roomId, user.uid, joinedAt);
  const device = await openTestDevice(user);
  syncJoinedRooms(device.session);
  watchMessageCache(device.session);
  await waitUntil(() => getMembershipStore(device.session).getState().joinTimes);
  await waitUntil(() => getBlockStore(device.session).getState().blockedUsers);
  return device;
}

async function restartOffline(device: TestDevice, roomId: string) {
  device.connectivity.setOnline(false);
  await device.restart();
  await waitUntil(() => getMessageCache(device.session, roomId).getState().isLoaded);
}

describe('a room with one message', () => {
  async function openRoom() {
    const { id: roomId } = await createTestRoom();
    const author = await createStoredUser();
    const message = await createTestMessage(roomId, { author, body: 'Cached text' });
    const device = await openMemberDevice(roomId);
    const store = await connectToRoom(device, roomId);
    await waitUntil(() => readDeviceText(device).includes('Cached text'));
    return { roomId, author, message, device, closeRoom: store.getState().stop };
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

    expect(
      getMessageCache(device.session, roomId).getState().value.deliveredMessages,
    ).toMatchObject([{ body: 'Sent in the background' }]);
  });

  test('drops a hidden text from the cache at the next sync', async () => {
    const { roomId, message, device, closeRoom } = await openRoom();
    closeRoom();
    await adminFirestore
      .doc(`rooms/${roomId}/messages/${message.id}`)
      .update({ hidden: true, body: '' });
    expect(readDeviceText(device)).toContain('Cached text');

    await connectToRoom(device, roomId);

    await waitUntilPasses(() => expect(readDeviceText(device)).not.toContain('Cached text'));
  });

  test("drops a blocked author's text from the cache while closed and offline", async () => {
    const { author, device, closeRoom } = await openRoom();
    closeRoom();
    device.connectivity.setOnline(false);
    expect(readDeviceText(device)).toContain('Cached text');

    await getBlockStore(device.session)
      .getState()
      .blockUser({ userId: author.uid, handle: author.handle });

    await waitUntilPasses(() => expect(readDeviceText(device)).not.toContain('Cached text'));
  });

  test('leaves the cache when the user leaves it', async () => {
    const { roomId, device } = await openRoom();
    expect(readDeviceText(device)).toContain('Cached text');

    await getMembershipStore(device.session).getState().leaveRoom(roomId);

    await waitUntilPasses(() => expect(readDeviceText(device)).not.toContain('Cached text'));
  });
});

test('a member-only room leaves the device with the membership', async () => {
  const { id: roomId } = await createTestPrivateRoom();
  await createTestMessage(roomId, { body: 'Members only' });
  const device = await openMemberDevice(roomId);
  await connectToRoom(device, roomId);
  updateDraft(device.session, roomId, { body: 'Unsent draft' });
  await waitUntil(() => readDeviceText(device).includes('Unsent draft'));
  expect(readDeviceText(device)).toMatch(/Members only/);

  await adminFirestore.doc(`roomMembers/${roomId}_${device.session.uid}`).delete();

  await waitUntilPasses(() =>
    expect(readDeviceText(device)).not.toMatch(/Members only|Unsent draft|Tuesday circle/),
  );
});

describe('a room with 90 unread messages', () => {
  async function openBacklog() {
    const { id: roomId } = await createTestRoom();
    const messages = await createTestMessages(roomId, 90, { authorId: null });
    const device = await openMemberDevice(roomId, 0);
    const store = await connectToRoom(device, roomId);
    const showMessages = (...numbers: number[]) => {
      const { pages, markMessagesShown } = store.getState();
      markMessagesShown(
        pages?.items.filter(({ body }) => numbers.some((number) => body === `Message ${number}`)) ??
          [],
      );
    };
    const getLastReadBody = () =>
      messages.find(({ sentAt }) => sentAt === getReadPosition(device.session, roomId))?.body;
    return { messages, store, showMessages, getLastReadBody };
  }

  test('opens at the first, under a divider that counts all', async () => {
    const { messages, store } = await openBacklog();

    await waitUntilPasses(() =>
      expect(store.getState()).toMatchObject({
        divider: { messageId: messages[0]?.id, count: 90 },
        scrollTarget: { messageId: messages[0]?.id },
      }),
    );
  });

  test('is read only as far as it was shown', async () => {
    const { showMessages, getLastReadBody } = await openBacklog();

    showMessages(1, 2, 3);

    expect(getLastReadBody()).toBe('Message 3');
  });

  test('stays unread after a jump over the first unread message', async () => {
    const { messages, store, showMessages, getLastReadBody } = await openBacklog();
    await store.getState().showMessage(messages[89]?.id ?? '');
    await waitUntil(() => store.getState().highlightedId);

    showMessages(89, 90);

    expect(getLastReadBody()).toBeUndefined();
  });

  test('is read after a jump to the latest', async () => {
    const { store, showMessages, getLastReadBody } = await openBacklog();
    store.getState().showLatest();
    await waitUntil(() => store.getState().isLive);

    showMessages(89, 90);

    expect(getLastReadBody()).toBe('Message 90');
  });
});
