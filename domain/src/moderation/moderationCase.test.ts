import {
  calculateCasePriority,
  findMainViolation,
  isAutoHidden,
  mergeModerationCases,
  type ModerationCase,
} from './moderationCase';

const MESSAGE_CASE: ModerationCase = {
  id: 'message_room1_message1',
  target: { type: 'message', id: 'message1', roomId: 'room1' },
  content: {
    authorId: 'user1',
    authorHandle: 'Reader-7310',
    authorLevel: 1,
    title: 'Fantasy',
    text: 'Free e-books',
    sentAt: 500,
    attachedMessage: null,
  },
  reasonCounts: { spam: 1 },
  uncountedReportCount: 0,
  createdAt: 1000,
};

test('a merged case sums the reasons, and has the earlier time and the later content', () => {
  const laterCase = {
    ...MESSAGE_CASE,
    content: { ...MESSAGE_CASE.content, text: 'Edited' },
    reasonCounts: { spam: 1, unsafe: 1 },
    createdAt: 2000,
  };

  expect(mergeModerationCases(MESSAGE_CASE, laterCase)).toMatchObject({
    content: { text: 'Edited' },
    reasonCounts: { spam: 2, abuse: 0, unsafe: 1, other: 0 },
    createdAt: 1000,
  });
});

test.each([
  [{ spam: 2 }, false],
  [{ spam: 2, other: 1 }, true],
])('isAutoHidden for a message with %j is %s', (reasonCounts, expected) => {
  expect(isAutoHidden({ ...MESSAGE_CASE, reasonCounts })).toBe(expected);
});

test.each(['user', 'event', 'book', 'review'] as const)(
  'a target of type %s is never auto-hidden',
  (type) => {
    expect(
      isAutoHidden({ ...MESSAGE_CASE, target: { type, id: 'id1' }, reasonCounts: { spam: 9 } }),
    ).toBe(false);
  },
);

test.each([
  [{ unsafe: 1, spam: 2 }, 3],
  [{ unsafe: 1 }, 2],
  [{ spam: 3 }, 1],
  [{ spam: 2, unsafe: 0 }, 0],
])('the priority of a message with %j is %i', (reasonCounts, expectedPriority) => {
  expect(calculateCasePriority({ ...MESSAGE_CASE, reasonCounts })).toBe(expectedPriority);
});

test('an uncounted report does not hide a message', () => {
  const moderationCase = { ...MESSAGE_CASE, reasonCounts: { spam: 3 }, uncountedReportCount: 1 };

  expect(isAutoHidden(moderationCase)).toBe(false);
});

test.each([
  [{ spam: 2, abuse: 1 }, 'spam'],
  [{ spam: 1, unsafe: 1 }, 'unsafe'],
  [{ duplicate: 3, other: 1 }, 'other'],
  [{ wrong_detail: 1, spam: 0 }, null],
])('the main violation of %j is %s', (reasonCounts, expectedViolation) => {
  expect(findMainViolation({ ...MESSAGE_CASE, reasonCounts })).toBe(expectedViolation);
});
