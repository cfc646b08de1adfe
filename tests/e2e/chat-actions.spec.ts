import { clickButton } from '../support/browser/clickButton';
import { expect, test } from '../support/browser/fixtures';
import { addReadingMember, createMemberInRoom } from '../support/chatMembers';
import { createTestMessage } from '../support/rooms';

async function createConversation() {
  const { user: author, ...room } = await createMemberInRoom();
  const { user: reader } = await addReadingMember(room);
  const { body } = await createTestMessage(room.roomId, { author });
  return { author, reader, body, path: room.path };
}

test("a reaction reaches the message's author live", async ({ openApp }) => {
  const { author, reader, body, path } = await createConversation();
  const authorPage = await openApp({ user: author, path });
  await expect(authorPage.getByText(body)).toBeVisible();
  const readerPage = await openApp({ user: reader, path });

  await readerPage.getByText(body).click();
  await readerPage.getByRole('checkbox', { name: 'Sad', exact: true }).click();

  await expect(authorPage.getByRole('checkbox', { name: 'Sad, 1 reaction' })).toBeVisible();
});

test('a deletion reaches another reader live', async ({ openApp }) => {
  const { author, reader, body, path } = await createConversation();
  const readerPage = await openApp({ user: reader, path });
  await expect(readerPage.getByText(body)).toBeVisible();
  const authorPage = await openApp({ user: author, path });

  await authorPage.getByText(body).click();
  await clickButton(authorPage, 'Delete');
  await clickButton(authorPage, 'Delete message');

  await expect(readerPage.getByText('This message was deleted.')).toBeVisible();
  await expect(readerPage.getByText(body)).toBeHidden();
});
