import { syncRoomMembership } from '../../functions/src/rooms/syncRoomMembership';
import { adminFirestore, readFields, waitUntilFieldsMatch } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createUniqueId } from '../support/factories';
import {
  addRoomMember,
  createTestMember,
  createTestPrivateRoom,
  createTestRoom,
} from '../support/rooms';

test('concurrent joins are all counted', async () => {
  const room = await createTestRoom();

  await Promise.all(
    Array.from({ length: 5 }, () => addRoomMember(room.id, createUniqueId('user'))),
  );

  await waitUntilFieldsMatch(`rooms/${room.id}`, { memberCount: 5 });
});

test('leaving and joining again awards the 2 stars once', async () => {
  const room = await createTestRoom();
  const user = await createTestMember(room.id);
  await waitUntilFieldsMatch(`rooms/${room.id}`, { memberCount: 1 });
  await adminFirestore.doc(`roomMembers/${room.id}_${user.uid}`).delete();
  await waitUntilFieldsMatch(`rooms/${room.id}`, { memberCount: 0 });

  await addRoomMember(room.id, user.uid);
  await syncRoomMembership({ roomId: room.id, userId: user.uid });

  expect(await readFields(`users/${user.uid}`)).toMatchObject({ stars: 2 });
});

test('a join event that arrives twice and after the leave gives 2 stars and no member', async () => {
  const room = await createTestRoom(undefined, { memberCount: 1 });
  const user = await createTestUser();

  await syncRoomMembership({ roomId: room.id, userId: user.uid });
  await syncRoomMembership({ roomId: room.id, userId: user.uid });

  expect(await readFields(`rooms/${room.id}`)).toMatchObject({ memberCount: 0 });
  expect(await readFields(`users/${user.uid}`)).toMatchObject({ stars: 2 });
});

test('a member-only room counts its member and awards no stars', async () => {
  const [room, user] = await Promise.all([createTestPrivateRoom(), createTestUser()]);
  await addRoomMember(room.id, user.uid);

  await syncRoomMembership({ roomId: room.id, userId: user.uid });

  expect(await readFields(`rooms/${room.id}`)).toMatchObject({ memberCount: 1 });
  expect(await readFields(`users/${user.uid}`)).toMatchObject({ stars: 0 });
});
