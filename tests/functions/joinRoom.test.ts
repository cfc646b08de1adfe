import { MAX_JOINED_ROOMS } from '@inkgrove/domain';

import { writeDocuments } from '../../dev/seed/writeDocuments';
import { getCollection } from '../../functions/src/lib/documents';
import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildRoomMember, createUniqueId } from '../support/factories';
import { createTestPrivateRoom, createTestRoom } from '../support/rooms';

test('a repeated join keeps the first membership', async () => {
  const [room, user] = await Promise.all([createTestRoom(), createTestUser()]);
  await user.callFunction('joinRoom', { roomId: room.id });
  const membership = await readFields(`roomMembers/${room.id}_${user.uid}`);

  await user.callFunction('joinRoom', { roomId: room.id });

  expect(membership).toMatchObject({ roomId: room.id, userId: user.uid, lastReadAt: null });
  expect(await readFields(`roomMembers/${room.id}_${user.uid}`)).toEqual(membership);
});

test('a member-only room is refused like a missing one', async () => {
  const [room, user] = await Promise.all([createTestPrivateRoom(), createTestUser()]);

  for (const roomId of [room.id, 'book-missing']) {
    await expect(user.callFunction('joinRoom', { roomId })).rejects.toMatchObject({
      details: { reason: 'room_not_found' },
    });
  }
});

test('a user joins at most 100 public rooms', async () => {
  const [lastRoom, extraRoom, user] = await Promise.all([
    createTestRoom(),
    createTestRoom(),
    createTestUser(),
  ]);
  // These have no room, so no stars contend for the user's document.
  const roomIds = Array.from({ length: MAX_JOINED_ROOMS - 1 }, () => createUniqueId('book-absent'));
  await writeDocuments(
    getCollection('roomMembers'),
    [...roomIds, 'event-absent'].map((roomId) => buildRoomMember(roomId, user.uid)),
  );

  await user.callFunction('joinRoom', { roomId: lastRoom.id });

  await expect(user.callFunction('joinRoom', { roomId: extraRoom.id })).rejects.toMatchObject({
    details: { reason: 'joined_room_limit' },
  });
});
