import '../support/separateProject';

import { recountLargeRooms } from '../../functions/src/rooms/recountLargeRooms';
import { syncRoomMembership } from '../../functions/src/rooms/syncRoomMembership';
import { readFields } from '../support/admin';
import { addRoomMember, createTestRoom } from '../support/rooms';

async function joinRoomWithStoredCount(memberCount: number) {
  const { id: roomId } = await createTestRoom(undefined, { memberCount });
  await addRoomMember(roomId, 'reader');
  await syncRoomMembership({ roomId, userId: 'reader' });
  return `rooms/${roomId}`;
}

test('a join counts the members of a room of 100', async () => {
  const roomPath = await joinRoomWithStoredCount(100);

  expect(await readFields(roomPath)).toMatchObject({ memberCount: 1 });
});

test('a join leaves the count of a room of 101 to the schedule', async () => {
  const roomPath = await joinRoomWithStoredCount(101);
  expect(await readFields(roomPath)).toMatchObject({ memberCount: 101 });

  await recountLargeRooms();

  expect(await readFields(roomPath)).toMatchObject({ memberCount: 1 });
});
