import { getMessage } from '../support/browser/chatPage';
import { clickButton } from '../support/browser/clickButton';
import { expect, test } from '../support/browser/fixtures';
import { sendChatMessage } from '../support/browser/sendChatMessage';
import { addReadingMember, createMemberInRoom } from '../support/chatMembers';
import { createTestMessage } from '../support/rooms';

test('a reader at 30% sees nothing written further on, by any author under any default', async ({
  openApp,
}) => {
  const { user, path, ...room } = await createMemberInRoom(30);
  const question = await createTestMessage(room.roomId, { author: user, body: 'Does it pick up?' });
  // Format version 1 stored no position for an author with a private list.
  await createTestMessage(room.roomId, {
    body: 'SPOILER without a position',
    progressPercent: null,
    replyToId: question.id,
  });
  const page = await openApp({ user, path });

  await test.step('an author at 60% with a private list', async () => {
    const authorPage = await openApp({
      ...(await addReadingMember(room, 60, { listVisibility: 'private' })),
      path,
    });
    await expect(authorPage.getByRole('radio', { name: '75%' })).toBeChecked();
    await sendChatMessage(authorPage, 'SPOILER from a private list');
    await expect(authorPage.getByRole('button', { name: /from 75%, Sent$/ })).toBeVisible();
  });

  await test.step('an author who has finished without listing the book', async () => {
    const authorPage = await openApp({ ...(await addReadingMember(room)), path });
    await authorPage.getByRole('textbox', { name: 'Message' }).fill('SPOILER from the end');
    await clickButton(authorPage, 'Send');
    await authorPage.getByRole('dialog').getByRole('button', { name: 'Finished' }).click();
    await expect(authorPage.getByRole('button', { name: /whole book, Sent$/ })).toBeVisible();

    await authorPage.getByRole('radio', { name: '25%' }).click();
    await sendChatMessage(authorPage, 'A question that is safe from 25%');
  });

  await expect(getMessage(page, 'A question that is safe from 25%')).toBeVisible();
  await page.getByRole('button', { name: '3 messages from further on' }).dblclick();
  await expect(page.getByText('Safe from 75%')).toBeVisible();
  expect(await page.content()).not.toContain('SPOILER');

  await clickButton(page, 'Back');
  await expect(page.getByText('Your rooms')).toBeVisible();
  expect(await page.content()).not.toContain('SPOILER');
});

test('progress saved on Book Detail offers the first message that it opened', async ({
  openApp,
}) => {
  const { book, roomId, user } = await createMemberInRoom(30);
  await createTestMessage(roomId, { body: 'Opened first', progressPercent: 45 });
  await createTestMessage(roomId, { body: 'Opened second', progressPercent: 35 });
  await createTestMessage(roomId, { body: 'Still covered', progressPercent: 51 });
  const page = await openApp({ user, path: `/book/${book.id}` });

  await page.getByRole('textbox', { name: 'Current page' }).fill('150');
  await page.keyboard.press('Enter');
  await expect(page.getByText('2 messages have just opened')).toBeInViewport();
  await clickButton(page, 'Go to first');

  await expect(page.getByRole('group', { name: 'Highlighted message' })).toContainText(
    'Opened first',
  );
  await expect(page.getByText('Written at 51%')).toBeVisible();
});
