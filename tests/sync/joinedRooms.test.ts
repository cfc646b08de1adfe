import '../support/separateProject';

import { getRoomMemberId, MESSAGE_TOMBSTONE_FIELDS, MINUTE_MS } from '@inkgrove/domain';

import { getBlockStore } from '@/features/blocking/store';
import { getReadPosition, markRoomRead } from '@/features/rooms/stores/readTimeStore';
import { getRoomSummaryStore } from '@/features/rooms/stores/roomSummaryStore';
import { syncJoinedRooms } from '@/features/rooms/stores/syncJoinedRooms';
import { countUnreadMessages } from '@/features/rooms/unreadMessages';

import { adminFirestore } from '../support/admin';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import {
  addRoomMember,
  createTestMessage,
  createTestMessages,
  createTestRoom,
} from '../support/rooms';
import { createStoredUser } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

function getSummaries(device: TestDevice) {
  return getRoomSummaryStore(device.session).getState().value;
}

function waitUntilUnreadCountEquals(device: TestDevice, roomId: string, expectedCount: number) {
  const { session } = device;
  return waitUntilPasses(() => {
    const viewer = { viewerId: session.uid, ...getBlockStore(session).getState() };
    const readAt = getReadPosition(session, roomId) ?? 0;
    expect(countUnreadMessages(getSummaries(device)[roomId] ?? {}, readAt, viewer)).toBe(
      expectedCount,
    );
  });
}

async function openSyncedDevice(user: { uid: string }, roomId: string) {
  const device = await openTestDevice(user);
  syncJoinedRooms(device.session);
  await waitUntil(() => getSummaries(device)[roomId]?.latestHeaders);
  return device;
}

async function openJoinedRoom() {
  const [{ id: roomId }, user] = await Promise.all([createTestRoom(), createStoredUser()]);
  await addRoomMember(roomId, user.uid, Date.now() - MINUTE_MS);
  return { roomId, user, device: await openSyncedDevice(user, roomId) };
}

test('a join on another device arrives with its room', async () => {
  const [{ user, device }, room] = await Promise.all([openJoinedRoom(), createTestRoom()]);

  await addRoomMember(room.id, user.uid);

  await waitUntilPasses(() => expect(getSummaries(device)[room.id]?.room?.id).toBe(room.id));
});

test('a room without unread messages loads only the last one that was read', async () => {
  const [{ id: roomId }, user] = await Promise.all([createTestRoom(), createStoredUser()]);
  const lastMessage = (await createTestMessages(roomId, 6, { authorId: null })).at(-1);
  await addRoomMember(roomId, user.uid, lastMessage?.sentAt);

  const device = await openSyncedDevice(user, roomId);

  expect(getSummaries(device)[roomId]?.latestHeaders).toMatchObject([{ id: lastMessage?.id }]);
});

test('a room that was left while the app was closed is removed', async () => {
  const { roomId, user, device } = await openJoinedRoom();
  await device.restart();
  await adminFirestore.doc(`roomMembers/${getRoomMemberId(roomId, user.uid)}`).delete();

  syncJoinedRooms(device.session);

  await waitUntil(() => getRoomSummaryStore(device.session).getState().isLoaded);
  await waitUntilPasses(() => expect(getSummaries(device)).toEqual({}));
});

describe('the unread count', () => {
  test('returns to 0 when the only unread message is deleted', async () => {
    const { roomId, device } = await openJoinedRoom();
    const message = await createTestMessage(roomId);
    await waitUntilUnreadCountEquals(device, roomId, 1);

    await adminFirestore
      .doc(`rooms/${roomId}/messages/${message.id}`)
      .update(MESSAGE_TOMBSTONE_FIELDS);

    await waitUntilUnreadCountEquals(device, roomId, 0);
  });

  test('of many messages leaves out own, deleted and blocked ones', async () => {
    const [{ roomId, user, device }, author] = await Promise.all([
      openJoinedRoom(),
      createStoredUser(),
    ]);
    await createTestMessage(roomId, { author: user });
    await createTestMessage(roomId, { author });
    await createTestMessage(roomId, MESSAGE_TOMBSTONE_FIELDS);
    await createTestMessages(roomId, 12, { authorId: null, sentAt: Date.now() });
    await waitUntilUnreadCountEquals(device, roomId, 13);

    await getBlockStore(device.session)
      .getState()
      .blockUser({ userId: author.uid, handle: author.handle });

    await waitUntilUnreadCountEquals(device, roomId, 12);
  });

  test('falls as the user reads, before the position is uploaded', async () => {
    const { roomId, device } = await openJoinedRoom();
    const messages = await createTestMessages(roomId, 12, { authorId: null });
    await waitUntilUnreadCountEquals(device, roomId, 12);

    markRoomRead(device.session, roomId, messages[3]?.sentAt ?? 0);

    await waitUntilUnreadCountEquals(device, roomId, 8);
  });

  test('follows what another device read offline', async () => {
    const { roomId, user, device } = await openJoinedRoom();
    const messages = await createTestMessages(roomId, 12, { authorId: null });
    const otherDevice = await openSyncedDevice(user, roomId);
    await waitUntilUnreadCountEquals(otherDevice, roomId, 12);
    device.connectivity.setOnline(false);
    markRoomRead(device.session, roomId, messages[3]?.sentAt ?? 0);

    device.connectivity.setOnline(true);

    await waitUntilUnreadCountEquals(otherDevice, roomId, 8);
  });
});
