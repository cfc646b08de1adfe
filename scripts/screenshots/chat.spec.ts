import {
  DAY_MS,
  DELETED_READER_HANDLE,
  MESSAGE_TOMBSTONE_FIELDS,
  MINUTE_MS,
} from '@inkgrove/domain';
import type { Page } from '@playwright/test';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { adminFirestore } from '../../tests/support/admin';
import { captureScreen } from './captureScreen';
import { expect, test } from '../../tests/support/browser/fixtures';
import { goOffline, goOnline, holdRequests } from '../../tests/support/browser/network';
import { sendChatMessage } from '../../tests/support/browser/sendChatMessage';
import { createReadingClub } from '../../tests/support/chatClubs';
import { createTestUser } from '../../tests/support/createTestUser';
import { buildBook, buildUser } from '../../tests/support/factories';
import { createTestListEntry } from '../../tests/support/listEntries';
import {
  addRoomMember,
  createTestMessage,
  createTestPrivateRoom,
  createTestRoom,
  fillMessageRateLimit,
} from '../../tests/support/rooms';
import { waitUntilStarsEqual } from '../../tests/support/users';

const elif = buildUser({ handle: 'elif.reads', stars: 400 });
const marcus = buildUser({ handle: 'marcus_k', stars: 150 });

/** Creates a member who is at 42% of the room's book. Its messages are a week old, to stay out of the active rooms. */
async function createReaderInRoom(title = 'Frankenstein') {
  const book = buildBook({ title, author: 'Mary Shelley', genre: 'horror' });
  const [room, user] = await Promise.all([createTestRoom(book), createTestUser()]);
  await addRoomMember(room.id, user.uid);
  await createTestListEntry(user, { book, status: 'reading', percent: 42, currentPage: 126 });
  await waitUntilStarsEqual(user, 3);
  let sentAt = Date.now() - 7 * DAY_MS;
  const addMessage = (options: Parameters<typeof createTestMessage>[1]) =>
    createTestMessage(room.id, { sentAt: (sentAt += MINUTE_MS), ...options });
  return { user, path: `/room/${room.id}`, addMessage };
}

async function closeSheet(page: Page) {
  await page.getByRole('button', { name: 'Close sheet' }).click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function captureSheet(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await closeSheet(page);
}

test('chat: a conversation, its sheets and offline', async ({ openApp }) => {
  const { user, path, addMessage } = await createReaderInRoom();
  const quoted = await addMessage({
    author: elif,
    body: 'The letters at the start felt slow, then the ice scene got me.',
    progressPercent: 9,
    reactionCounts: { love: 4 },
  });
  await addMessage({
    author: user,
    body: 'Same. Walton only wants a friend.',
    replyToId: quoted.id,
    progressPercent: 25,
  });
  await addMessage({ author: marcus, progressPercent: 78 });
  await waitUntilStarsEqual(user, 4);
  const page = await openApp({ user, path });
  await expect(page.getByText('Spoilers hidden past your 42%')).toBeVisible();
  await expect(page.getByText('Written at 78%')).toBeVisible();
  await captureScreen(page, 'chat');

  await page.getByRole('button', { name: /^elif.reads: / }).click();
  await captureSheet(page, 'chat-message-actions');
  await page.getByRole('button', { name: 'marcus_k, level 3' }).click();
  await captureSheet(page, 'chat-author-actions');
  await page.getByRole('button', { name: 'Room options' }).click();
  await captureSheet(page, 'chat-room-options');

  await goOffline(page);
  await sendChatMessage(page, 'Mostly in how much Victor blames fate.');
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScreen(page, 'chat-offline');
  await page.getByRole('button', { name: /^You: Same/ }).click();
  await captureSheet(page, 'chat-message-actions-offline');

  await adminFirestore
    .doc(`users/${user.uid}`)
    .update({ suspendedUntil: new Date(Date.now() + 7 * DAY_MS) });
  await goOnline(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'chat-suspended');
});

test('chat: removed messages, a covered run and the longest texts', async ({ openApp }) => {
  const { user, path, addMessage } = await createReaderInRoom(
    'The Modern Prometheus, '.repeat(13).trim(),
  );
  await addMessage({
    authorHandle: 'W'.repeat(20),
    body: 'W'.repeat(60),
    reactionCounts: { love: 1204, like: 87, laugh: 12, insight: 3, sad: 1 },
  });
  await addMessage({ author: elif, ...MESSAGE_TOMBSTONE_FIELDS });
  await addMessage({ author: user, hidden: true, body: '' });
  await addMessage({ author: marcus, progressPercent: 55 });
  await addMessage({ author: elif, progressPercent: 90 });
  await addMessage({
    authorId: null,
    authorLevel: null,
    authorHandle: DELETED_READER_HANDLE,
    body: 'See https://example.com/notes',
  });
  const page = await openApp({ user, path });
  await expect(page.getByText('Spoilers hidden past your 42%')).toBeVisible();
  await expect(page.getByText('2 messages from further on')).toBeVisible();
  await captureScreen(page, 'chat-extreme');

  await page.getByRole('button', { name: /^Deleted reader: / }).click();
  await page.getByRole('button', { name: 'Reply' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('A long thought. '.repeat(64));
  await expect(page.getByText(/^Too long to send/)).toBeVisible();
  await captureScreen(page, 'chat-composer-full');
});

test('chat: shown spoilers, confirmations and a new message below the screen', async ({
  openApp,
}) => {
  const { user, path, addMessage } = await createReaderInRoom();
  for (let index = 0; index < 6; index++) {
    await addMessage({ author: elif, body: 'The creature reads more than Victor does.' });
    await addMessage({ author: marcus, body: 'And argues better, too.', progressPercent: 78 });
  }
  await addMessage({ author: user, body: 'He had good teachers.' });
  const page = await openApp({ user, path });
  await expect(page.getByText('Spoilers hidden past your 42%')).toBeVisible();
  await page.getByRole('button', { name: 'Room options' }).click();
  await page.getByRole('switch', { name: 'Show all messages' }).click();
  await closeSheet(page);
  await page.getByRole('log', { name: 'Messages' }).evaluate((list) => list.scrollBy({ top: 200 }));
  await expect(page.getByRole('button', { name: 'Latest' })).toBeVisible();
  await addMessage({ author: elif, sentAt: Date.now() });
  await expect(page.getByRole('button', { name: 'Latest · 1 new' })).toBeVisible();
  await captureScreen(page, 'chat-new-message');

  await page.getByRole('button', { name: /^You: / }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Delete this message?')).toBeVisible();
  await captureScreen(page, 'chat-delete-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await sendChatMessage(page, 'Write to me at reader@example.com');
  await expect(page.getByText('Share contact details?')).toBeVisible();
  await captureScreen(page, 'chat-contact-confirmation');
});

test('chat: unread messages, and the question for an unlisted book', async ({ openApp }) => {
  const book = buildBook({ title: 'Frankenstein', author: 'Mary Shelley', genre: 'horror' });
  const [room, user] = await Promise.all([createTestRoom(book), createTestUser()]);
  let sentAt = Date.now() - 7 * DAY_MS;
  await createTestMessage(room.id, {
    author: marcus,
    body: 'Who else is starting this week?',
    sentAt,
  });
  await addRoomMember(room.id, user.uid, sentAt);
  for (let index = 0; index < 6; index++) {
    await createTestMessage(room.id, {
      author: elif,
      body: 'Which edition is everyone reading?',
      sentAt: ++sentAt,
    });
    await createTestMessage(room.id, { author: marcus, progressPercent: 25, sentAt: ++sentAt });
  }
  const page = await openApp({ user, path: `/room/${room.id}` });
  await expect(page.getByText('Where are you in this book?')).toBeVisible();
  await expect(page.getByRole('heading', { name: '12 new messages' })).toBeInViewport();
  await captureScreen(page, 'chat-unread');

  await page.getByRole('textbox', { name: 'Message' }).fill('The 1818 text.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await captureSheet(page, 'chat-progress-question');
  await page.getByRole('button', { name: 'Reading', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureSheet(page, 'chat-progress-position');

  await page.getByRole('button', { name: 'Finished', exact: true }).click();
  await expect(page.getByText('6 messages have just opened')).toBeVisible();
  await captureScreen(page, 'chat-opened');
  await page.getByRole('button', { name: 'Go to first' }).click();
  await captureScreen(page, 'chat-highlighted');
});

test('chat: a member-only room, with marked, long and waiting messages', async ({ openApp }) => {
  const [room, user] = await Promise.all([createTestPrivateRoom(), createTestUser()]);
  await createTestMessage(room.id, {
    author: elif,
    body: 'A long thought about chapter five. '.repeat(20),
  });
  await createTestMessage(room.id, { author: marcus, isSpoiler: true });
  await addRoomMember(room.id, user.uid);
  await fillMessageRateLimit(user.uid, Date.now() + DAY_MS);
  const page = await openApp({ user, path: `/room/${room.id}` });
  await sendChatMessage(page, 'See you there!');
  await expect(page.getByText(/^Waiting: /)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Mark as a spoiler' }).click();
  await captureScreen(page, 'chat-member-only');

  await page.getByRole('button', { name: /^You: / }).click();
  await captureSheet(page, 'chat-pending-actions');
});

test("chat: a club's chat, one of its parts, and its card on Rooms", async ({ openApp }) => {
  const { user, clubId, roomId, book, pastBook } = await createReadingClub();
  await createTestMessage(roomId, {
    author: elif,
    body: 'He is so kind to the birds.',
    bookId: book.id,
    progressPercent: 33,
  });
  await createTestMessage(roomId, { author: marcus, bookId: pastBook.id, progressPercent: 58 });
  const page = await openApp({ user });
  await expect(page.getByRole('button', { name: /^Tuesday Lanterns, .*2 new$/ })).toBeVisible();
  await page.getByRole('button', { name: 'Dismiss first steps' }).click();
  await captureScreen(page, 'rooms-club');

  await page.goto(`/room/${roomId}`);
  await expect(page.getByText('Written at 58% of Circe')).toBeVisible();
  await captureScreen(page, 'chat-club');

  await page.getByRole('button', { name: /^Pinned to / }).click();
  await expect(page.getByText('He is so kind to the birds.')).toBeVisible();
  await captureScreen(page, 'chat-club-part');

  await page.getByRole('button', { name: 'Whole chat' }).click();
  const poll = { clubId, pollId: 'next' };
  await user.callFunction('startClubPoll', { ...poll, closesAt: Date.now() + 3 * DAY_MS });
  for (const title of ['Kindred', 'Emma', 'Dune']) {
    await user.callFunction('suggestClubBook', { ...poll, book: getCatalogBook(title) });
  }
  await expect(page.getByText('Dune').last()).toBeVisible();
  await captureScreen(page, 'chat-club-poll');
});

test('chat: empty, loading, error and not found', async ({ openApp }) => {
  const page = await openApp({
    user: await createTestUser(),
    path: `/room/${(await createTestRoom()).id}`,
  });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await page.goto('/room/book-missing');
  await expect(page.getByText('Room not found')).toBeVisible();
  await captureScreen(page, 'chat-not-found');

  await page.getByRole('button', { name: 'Go back' }).click();
  await holdRequests(page);
  await page.getByRole('button', { name: /^Fantasy/ }).click();
  await expect(page.getByRole('status', { name: 'Loading messages' })).toBeVisible();
  await captureScreen(page, 'chat-loading');

  await goOffline(page);
  await expect(page.getByRole('heading', { name: 'This didn’t load' })).toBeVisible();
  await captureScreen(page, 'chat-error');
});
