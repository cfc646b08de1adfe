import { countUnreadMessages, isUnreadCountPartial } from './unreadMessages';

const viewer = { viewerId: 'viewer', blockedUserIds: new Set(['blocked']) };

function buildHeader(sentAt: number, overrides = {}) {
  return {
    id: String(sentAt),
    authorId: 'ana',
    sentAt,
    hidden: false,
    isDeleted: false,
    ...overrides,
  };
}

test.each([
  ['is unread too', {}, 3],
  ["is the viewer's own", { authorId: 'viewer' }, 2],
  ['is by a blocked author', { authorId: 'blocked' }, 2],
  ['is deleted', { isDeleted: true }, 2],
])('two unread messages, and a later one that %s', (_description, overrides, expectedCount) => {
  const latestHeaders = [buildHeader(4, overrides), buildHeader(3), buildHeader(2), buildHeader(1)];

  expect(countUnreadMessages({ latestHeaders }, 1, viewer)).toBe(expectedCount);
});

test.each([
  [0, 200],
  [3, 2],
])("with the read position %i, the server's count of 200 gives %i", (readAt, expectedCount) => {
  const latestHeaders = [5, 4, 3, 2, 1].map((sentAt) => buildHeader(sentAt));

  expect(countUnreadMessages({ latestHeaders, totalUnreadCount: 200 }, readAt, viewer)).toBe(
    expectedCount,
  );
});

test.each([
  [undefined, true],
  [7, false],
])(
  "five unread headers with the server's count %j are partial: %j",
  (totalUnreadCount, expected) => {
    const latestHeaders = [5, 4, 3, 2, 1].map((sentAt) => buildHeader(sentAt));

    expect(isUnreadCountPartial({ latestHeaders, totalUnreadCount }, 0)).toBe(expected);
  },
);
