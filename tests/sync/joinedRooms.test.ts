import { type Book, getRoomMemberId, MINUTE_MS } from '@inkgrove/domain';

import { getBlockStore } from '@/features/blocking/store';
import { MAX_ROOMS_PER_QUERY } from '@/features/rooms/api/roomChanges';
import { getMembershipStore, isRoomJoined } from '@/features/rooms/stores/membershipStore';
import { getRoomSummaryStore } from '@/features/rooms/stores/roomSummaryStore';
import { syncJoinedRooms } from '@/features/rooms/stores/syncJoinedRooms';

import { adminFirestore, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createUniqueId } from '../support/factories';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import {
  addRoomMember,
  createTestMember,
  createTestMessage,
  createTestRoom,
  writeCustomBook,
} from '../support/rooms';
import { waitUntil } from '../support/waitUntil';
import { waitUntilUserIsLive } from '../support/waitUntilUserIsLive';

function getSummaries(device: TestDevice) {
  return getRoomSummaryStore(device.session).getState().value;
}

function waitUntilSummaryMatches(device: TestDevice, roomId: string, expectedFields: object) {
  return waitUntil(() => expect(getSummaries(device)[roomId]).toMatchObject(expectedFields));
}

/** Waits until the server has confirmed the summaries of `roomCount` rooms in this session. */
async function startSync(device: TestDevice, roomCount = 1) {
  const startTime = device.session.clock.getTime();
  syncJoinedRooms(device.session);
  await waitUntil(
    () =>
      Object.values(getSummaries(device)).filter(({ syncedAt = 0 }) => syncedAt >= startTime)
        .length === roomCount,
  );
  await waitUntilUserIsLive(device.session.firebase);
}

async function restartAndSync(device: TestDevice, roomCount?: number) {
  await device.restart();
  await startSync(device, roomCount);
}

/** Waits for the change that a trigger records, and removes it, so that the room counts as unchanged. */
async function removeRoomChange(roomId: string) {
  await waitUntil(() => readFields(`roomChanges/${roomId}`));
  await adminFirestore.doc(`roomChanges/${roomId}`).delete();
}

async function createUnchangedRoom(book?: Book) {
  const { id: roomId } = await createTestRoom(book);
  const user = await createTestMember(roomId);
  await removeRoomChange(roomId);
  return { roomId, user };
}

async function openSyncedDevice(user: { uid: string }, roomCount?: number) {
  const device = await openTestDevice(user);
  await startSync(device, roomCount);
  return device;
}

/** Returns a device that has restarted with the room in its cache, and has no listener on it. */
async function openIdleRoom(book?: Book) {
  const { roomId, user } = await createUnchangedRoom(book);
  const device = await openSyncedDevice(user);
  await restartAndSync(device);
  return { roomId, user, device };
}

test('a restart does not read a room without a recorded change', async () => {
  const { roomId, device } = await openIdleRoom();
  await adminFirestore.doc(`rooms/${roomId}`).update({ memberCount: 7 });

  await restartAndSync(device);

  expect(getSummaries(device)[roomId]?.room).toMatchObject({ memberCount: 1 });
});

describe('an idle room', () => {
  test('receives a new message', async () => {
    const { roomId, device } = await openIdleRoom();

    const { sentAt } = await createTestMessage(roomId);

    await waitUntilSummaryMatches(device, roomId, { latestMessage: { sentAt } });
  });

  test('receives a new member count', async () => {
    const { roomId, device } = await openIdleRoom();

    await addRoomMember(roomId, createUniqueId('user'));

    await waitUntilSummaryMatches(device, roomId, { room: { memberCount: 2 } });
  });

  test.each([
    ['a new name', { title: 'Corrected' }, { name: 'Corrected' }],
    ['its deletion', { hidden: true }, null],
  ])('receives %s', async (_description, bookChanges, expectedRoom) => {
    const book = await writeCustomBook();
    const { roomId, device } = await openIdleRoom(book);

    await adminFirestore.doc(`books/${book.id}`).update(bookChanges);

    await waitUntilSummaryMatches(device, roomId, { room: expectedRoom });
  });

  test('beyond the first query receives a new message', async () => {
    const { roomId, user } = await createUnchangedRoom();
    // These ids precede the room's, and have no room whose stars would contend for the user.
    for (let index = 0; index < MAX_ROOMS_PER_QUERY; index++) {
      await addRoomMember(createUniqueId('absent'), user.uid);
    }
    const device = await openSyncedDevice(user, MAX_ROOMS_PER_QUERY + 1);
    await restartAndSync(device, MAX_ROOMS_PER_QUERY + 1);

    const { sentAt } = await createTestMessage(roomId);

    await waitUntilSummaryMatches(device, roomId, { latestMessage: { sentAt } });
  });

  test('takes its latest message from before those of a newly blocked author', async () => {
    const [{ roomId, user }, author] = await Promise.all([createUnchangedRoom(), createTestUser()]);
    // A message without an author records no change.
    const { sentAt } = await createTestMessage(roomId, { authorId: null });
    await createTestMessage(roomId, { author, sentAt: sentAt + 1 });
    await removeRoomChange(roomId);
    const device = await openSyncedDevice(user);
    await restartAndSync(device);

    await getBlockStore(device.session)
      .getState()
      .blockUser({ userId: author.uid, handle: author.handle });

    await waitUntilSummaryMatches(device, roomId, { latestMessage: { sentAt } });
  });
});

test('a restart finds a message that followed the last sync within the same minute', async () => {
  const { roomId, user } = await createUnchangedRoom();
  const minuteStart = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  await createTestMessage(roomId, { sentAt: minuteStart });
  await waitUntil(async () => (await readFields(`rooms/${roomId}`))?.lastMessageAt !== null);
  const device = await openSyncedDevice(user);
  await device.restart();
  await createTestMessage(roomId, { sentAt: minuteStart + 1 });

  await startSync(device);

  expect(getSummaries(device)[roomId]?.latestMessage).toMatchObject({ sentAt: minuteStart + 1 });
});

describe('after a restart from the cache', () => {
  test('a join on another device arrives with its room', async () => {
    const [{ user, device }, room] = await Promise.all([openIdleRoom(), createTestRoom()]);

    await addRoomMember(room.id, user.uid);

    await waitUntilSummaryMatches(device, room.id, { room: { id: room.id } });
  });

  test('a leave on another device removes the room', async () => {
    const { roomId, user, device } = await openIdleRoom();

    await adminFirestore.doc(`roomMembers/${getRoomMemberId(roomId, user.uid)}`).delete();

    await waitUntil(() => !isRoomJoined(getMembershipStore(device.session).getState(), roomId));
    expect(getSummaries(device)).toEqual({});
  });
});
