import { createMessageFields, DAY_MS, type Message, MINUTE_MS } from '@inkgrove/domain';

import { buildTimelineRows } from './buildTimelineRows';
import { listTimelineEntries } from './listTimelineEntries';
import type { MessageVisibility } from './messageVisibility';

const NOON = new Date(2026, 2, 1, 12).getTime();

function buildMessage(id: string, overrides: Partial<Message> = {}): Message {
  const fields = {
    id,
    roomId: 'book-dune',
    body: id,
    replyToId: null,
    bookId: null,
    progressPercent: 0,
    isSpoiler: false,
  };
  return {
    ...createMessageFields(fields, { id: 'ana', handle: 'ana', level: 1 }),
    id,
    sentAt: NOON,
    ...overrides,
  };
}

/** Takes messages and returns rows oldest first. */
function buildRows(
  messages: Message[],
  overrides: Partial<MessageVisibility> = {},
  marks?: Parameters<typeof buildTimelineRows>[2],
) {
  const noIds = new Set<string>();
  const visibility = {
    viewerId: 'viewer',
    getReadPercent: () => 40,
    showsAllMessages: false,
    revealedIds: noIds,
    expandedIds: noIds,
    blockedUserIds: noIds,
    ...overrides,
  };
  return buildTimelineRows(listTimelineEntries([], messages, []), visibility, marks).reverse();
}

test('a day separator precedes the first message of each day', () => {
  const rows = buildRows([
    buildMessage('a'),
    buildMessage('b'),
    buildMessage('c', { sentAt: NOON + DAY_MS }),
  ]);

  expect(rows.map(({ type }) => type)).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('a message queued on an earlier day adds no second separator', () => {
  const rows = buildRows([buildMessage('a'), buildMessage('b', { sentAt: NOON - DAY_MS })]);

  expect(rows.map(({ type }) => type)).toEqual(['day', 'message', 'message']);
});

test.each([
  ['the same author within 5 minutes', { sentAt: NOON + 5 * MINUTE_MS }, false],
  ['the same author after 5 minutes', { sentAt: NOON + 5 * MINUTE_MS + 1 }, true],
  ['another author', { authorId: 'ben' }, true],
])('a second message from %s', (_description, overrides, isFirstInGroup) => {
  expect(buildRows([buildMessage('a'), buildMessage('b', overrides)]).at(-1)).toMatchObject({
    data: { isFirstInGroup },
  });
});

test('messages of deleted users are never grouped', () => {
  const rows = buildRows([
    buildMessage('a', { authorId: null }),
    buildMessage('b', { authorId: null }),
  ]);

  expect(rows.at(-1)).toMatchObject({ data: { isFirstInGroup: true } });
});

describe('covered messages', () => {
  const messages = [
    buildMessage('a', { progressPercent: 60 }),
    buildMessage('b', { progressPercent: 80 }),
  ];

  test('collapse to one row', () => {
    expect(buildRows(messages)).toMatchObject([{ type: 'day' }, { type: 'spoilerRun', messages }]);
  });

  test('open as the threshold passes them', () => {
    expect(buildRows(messages, { getReadPercent: () => 60 }).slice(1)).toMatchObject([
      { data: { isCovered: false } },
      { data: { isCovered: true } },
    ]);
  });

  test('are split by the unread divider', () => {
    const rows = buildRows(messages, {}, { divider: { messageId: 'b', count: 1 } });

    expect(rows.map(({ type }) => type)).toEqual(['day', 'message', 'unread', 'message']);
  });

  test('leave their run when highlighted, and stay covered', () => {
    expect(buildRows(messages, {}, { highlightedId: 'b' }).at(-1)).toMatchObject({
      data: { isCovered: true, isHighlighted: true },
    });
  });

  test('stay covered in an expanded run until each is revealed', () => {
    const rows = buildRows(messages, {
      expandedIds: new Set(['a', 'b']),
      revealedIds: new Set(['b']),
    });

    expect(rows.slice(1)).toMatchObject([
      { data: { isCovered: true } },
      { data: { isCovered: false } },
    ]);
  });
});

test("a blocked author's messages leave no row", () => {
  expect(buildRows([buildMessage('a')], { blockedUserIds: new Set(['ana']) })).toEqual([]);
});

test('a gap row separates the cached messages from the later ones', () => {
  expect(
    buildRows([buildMessage('a'), buildMessage('b')], {}, { gapIndex: 1 }).map(({ type }) => type),
  ).toEqual(['day', 'message', 'gap', 'message']);
});

test('a message that is both stored and queued is listed once, as sent', () => {
  const message = buildMessage('a');

  expect(
    listTimelineEntries([message], [], [{ message, state: 'pending', failureReason: null }]),
  ).toMatchObject([{ state: 'sent' }]);
});
