import type { Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';

import { processNewMessage } from '../../functions/src/chat/processNewMessage';
import { readFields } from '../support/admin';
import { getMessage, scrollUp } from '../support/browser/chatPage';
import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { goOffline, goOnline } from '../support/browser/network';
import { sendChatMessage } from '../support/browser/sendChatMessage';
import { addReadingMember, createMemberInRoom } from '../support/chatMembers';
import { createTestMessage, createTestMessages } from '../support/rooms';

const LONG_AGO = Date.parse('2026-01-01T12:00:00Z');

/** Messages without an author run no trigger logic, which keeps 200 of them cheap. */
const BULK_OPTIONS = { authorId: null, authorLevel: null };

function getRoomRow(page: Page) {
  return page.getByRole('button', { name: /, \d+ new messages?, / });
}

/** A message counts as read only after it has been on screen for a moment. */
function waitUntilReadOnDevice(page: Page, sentAt: number) {
  return page.waitForFunction(
    (timeText) =>
      Object.keys(localStorage).some(
        (key) => key.endsWith('rooms/readTimes') && localStorage.getItem(key)?.includes(timeText),
      ),
    String(sentAt),
  );
}

test('a reader back after 200 messages continues from the first they missed, also on a second device', async ({
  openApp,
}) => {
  const { roomId, user } = await createMemberInRoom(30);
  await createTestMessages(roomId, 5, { ...BULK_OPTIONS, body: 'Read before', sentAt: LONG_AGO });
  const messages = await createTestMessages(roomId, 200, BULK_OPTIONS);
  const page = await openApp({ user });

  await clickButton(page, /, 200 new messages, /);
  await expect(page.getByRole('heading', { name: '200 new messages' })).toBeInViewport();
  await expect(getMessage(page, 'Message 1')).toBeInViewport();
  await expectNoSeriousAxeViolations(page);

  await expect(page.getByRole('button', { name: /^Latest · 19\d new$/ })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getRoomRow(page)).toHaveAccessibleName(/, 19\d new messages, /);

  const otherPage = await openApp({ user });
  await expect(getRoomRow(otherPage)).toHaveAccessibleName(/, 19\d new messages, /);
  await getRoomRow(otherPage).click();
  const divider = otherPage.getByRole('heading', { name: /^19\d new messages$/ });
  await expect(divider).toBeInViewport();
  const readCount = 200 - Number.parseInt((await divider.textContent()) ?? '', 10);
  await expect(getMessage(otherPage, `Message ${readCount + 1}`)).toBeInViewport();

  await clickButton(otherPage, /^Latest/);
  await expect(getMessage(otherPage, 'Message 200')).toBeInViewport();
  await waitUntilReadOnDevice(otherPage, messages[199]?.sentAt ?? 0);
  await clickButton(otherPage, 'Back');
  await expect(getRoomRow(page)).toBeHidden();
  expect((await readFields(`roomMembers/${roomId}_${user.uid}`))?.lastReadAt).toEqual(
    Timestamp.fromMillis(messages[199]?.sentAt ?? 0),
  );
});

test('scrolling on from the first unread message passes every message in order', async ({
  openApp,
}) => {
  const { roomId, ...options } = await createMemberInRoom(30);
  await createTestMessages(roomId, 70, BULK_OPTIONS);
  const page = await openApp(options);
  await expect(page.getByRole('heading', { name: '70 new messages' })).toBeInViewport();

  for (let number = 5; number <= 70; number += 5) {
    await expect(async () => {
      await scrollUp(page, -120);
      await expect(getMessage(page, `Message ${number}`)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  }
});

test('a reader at the end who reconnects continues from the first message they missed', async ({
  openApp,
}) => {
  const { roomId, ...options } = await createMemberInRoom(30);
  const page = await openApp(options);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await goOffline(page);
  await createTestMessages(roomId, 40, BULK_OPTIONS);

  await goOnline(page);

  await expect(page.getByRole('heading', { name: '40 new messages' })).toBeInViewport();
  await expect(getMessage(page, 'Message 1')).toBeInViewport();
});

test('a tapped quote goes to an old message, and a reply to that keeps the position', async ({
  openApp,
}) => {
  const { roomId, ...options } = await createMemberInRoom(30);
  const [oldMessage] = await createTestMessages(roomId, 90, { ...BULK_OPTIONS, sentAt: LONG_AGO });
  await createTestMessage(roomId, { replyToId: oldMessage?.id });
  const page = await openApp(options);

  await clickButton(page, /^Reply to .*: Message 1$/);
  const highlightedMessage = page.getByRole('group', { name: 'Highlighted message' });
  await expect(highlightedMessage).toBeInViewport();
  await expect(highlightedMessage).toContainText('Message 1');

  await highlightedMessage.click();
  await clickButton(page, 'Reply');
  await sendChatMessage(page, 'A late answer');
  await expect(page.getByText('Reply added at the end')).toBeVisible();
  await expect(highlightedMessage).toBeInViewport();
});

test('a reply notification goes to the reply, however many messages follow it', async ({
  openApp,
}) => {
  const { book, roomId, user } = await createMemberInRoom(30);
  const { user: author } = await addReadingMember({ book, roomId });
  const question = await createTestMessage(roomId, { author: user, sentAt: LONG_AGO });
  const reply = await createTestMessage(roomId, {
    author,
    body: 'The answer',
    replyToId: question.id,
    sentAt: LONG_AGO + 1,
  });
  // Run here, because the emulator may still be working through other tests' triggers.
  await processNewMessage(roomId, reply.id);
  await createTestMessages(roomId, 60, { ...BULK_OPTIONS, sentAt: LONG_AGO + 2 });
  const page = await openApp({ user, path: '/notifications' });

  await clickButton(page, /^New: .* replied to you/);

  const highlightedMessage = page.getByRole('group', { name: 'Highlighted message' });
  await expect(highlightedMessage).toBeInViewport();
  await expect(highlightedMessage).toContainText('The answer');
});
