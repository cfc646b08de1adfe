import { createGenreRoomFields, type Genre } from '@inkgrove/domain';

import { listJoinedRooms } from './listJoinedRooms';

function buildSummary(genre: Genre, sentAt: number) {
  return {
    room: {
      ...createGenreRoomFields(genre),
      id: genre,
      memberCount: 1,
      lastMessageAt: null,
      createdAt: 0,
    },
    latestMessage: { authorId: 'ana', sentAt, hidden: false, isDeleted: false },
  };
}

const sources = {
  userId: 'viewer',
  blockedUserIds: new Set<string>(),
  joinTimes: { poetry: 100 },
  readTimes: {},
  summaries: {
    poetry: buildSummary('poetry', 200),
    horror: buildSummary('horror', 300),
    deleted: { room: null },
  },
};

test.each([
  ['arrived after joining', {}, true],
  ['precedes joining', { joinTimes: { poetry: 201 } }, false],
  ['has been shown', { readTimes: { poetry: 200 } }, false],
  ["is the user's own", { userId: 'ana' }, false],
  ['is by a blocked author', { blockedUserIds: new Set(['ana']) }, false],
])('the unread mark when the latest message %s', (_description, overrides, isUnread) => {
  expect(listJoinedRooms({ ...sources, ...overrides })).toMatchObject([{ isUnread }]);
});

test('rooms are ordered by their latest message, without those that no longer exist', () => {
  const joinedRooms = listJoinedRooms({
    ...sources,
    joinTimes: { poetry: 100, deleted: 100, horror: 100 },
  });

  expect(joinedRooms.map(({ room }) => room.id)).toEqual(['horror', 'poetry']);
});
