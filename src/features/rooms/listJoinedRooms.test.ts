import { buildMessage, buildPrivateRoom, buildRoom } from '../../../tests/support/factories';
import { listJoinedRooms } from './listJoinedRooms';

test('joined rooms are ordered by their latest message, without deleted and member-only ones', () => {
  const [quietRoom, activeRoom, privateRoom] = [buildRoom(), buildRoom(), buildPrivateRoom()];
  const summaries = {
    [quietRoom.id]: {
      room: quietRoom,
      latestHeaders: [buildMessage(quietRoom.id, { sentAt: 200 })],
    },
    [activeRoom.id]: {
      room: activeRoom,
      latestHeaders: [buildMessage(activeRoom.id, { sentAt: 300 })],
    },
    [privateRoom.id]: { room: privateRoom },
    'book-deleted': { room: null },
  };
  const joinTimes = Object.fromEntries(Object.keys(summaries).map((roomId) => [roomId, 100]));

  const joinedRooms = listJoinedRooms({ blockedUserIds: new Set(), joinTimes, summaries });

  expect(joinedRooms.map(({ id }) => id)).toEqual([activeRoom.id, quietRoom.id]);
});
