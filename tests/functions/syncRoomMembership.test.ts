import { syncRoomMembership } from '../../functions/src/rooms/syncRoomMembership';
import { adminFirestore, readFields } from '../support/admin';
import { addRoomMember, createTestMember, createTestRoom } from '../support/createTestRoom';
import { createTestUser } from '../support/createTestUser';
import { createUniqueId } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

function waitForMemberCount(roomId: string, memberCount: number) {
  return waitUntil(async () =>
    expect(await readFields(`rooms/${roomId}`)).toMatchObject({ memberCount }),
  );
}

test('concurrent joins are all counted', async () => {
  const room = await createTestRoom();

  await Promise.all(
    Array.from({ length: 5 }, () => addRoomMember(room.id, createUniqueId('user'))),
  );

  await waitForMemberCount(room.id, 5);
});

test('leaving and joining again awards the 2 stars once', async () => {
  const room = await createTestRoom();
  const user = await createTestMember(room.id);
  await waitForMemberCount(room.id, 1);
  await adminFirestore.doc(`roomMembers/${room.id}_${user.uid}`).delete();
  await waitForMemberCount(room.id, 0);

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
