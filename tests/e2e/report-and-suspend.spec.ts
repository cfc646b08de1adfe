import { adminFirestore } from '../support/admin';
import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { scrollToCard } from '../support/browser/scrollToCard';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { createTestReport, reportAndResolve, undoAction } from '../support/moderation';
import { createTestMember, createTestMessage, createTestRoom } from '../support/rooms';
import { createStoredUser } from '../support/users';

const BODY = 'Which school do you go to?';

function createModerator() {
  return createTestUser({ isLinked: true, role: 'moderator' });
}

async function createConversation() {
  const room = await createTestRoom();
  const [author, reader] = await Promise.all([createTestMember(room.id), createStoredUser()]);
  await createTestMessage(room.id, { author: reader, body: 'We read this in class.' });
  const { id } = await createTestMessage(room.id, { author, body: BODY });
  const target = { type: 'message', id, roomId: room.id } as const;
  return { author, reader, target, path: `/room/${room.id}` };
}

test('a reported message leads to a suspension, which its author sees', async ({ openApp }) => {
  const { author, reader, path } = await createConversation();
  const readerPage = await openApp({ user: reader, path });
  await readerPage.getByText(BODY).click();
  await clickButton(readerPage, 'Report');
  await readerPage.getByRole('radio', { name: 'Unsafe' }).click();
  await readerPage.getByRole('textbox', { name: 'Note (optional)' }).fill('They keep asking.');
  await expectNoSeriousAxeViolations(readerPage);
  await clickButton(readerPage, 'Send report');
  await expect(readerPage.getByText('Report sent')).toBeVisible();

  const moderatorPage = await openApp({ user: await createModerator(), path: '/profile' });
  await moderatorPage.getByRole('button', { name: 'Moderator queue' }).click();
  const card = await scrollToCard(moderatorPage, `Reports about ${author.handle}`);
  await expect(card).toContainText('We read this in class.');
  await expect(card).toContainText('They keep asking.');
  await expectNoSeriousAxeViolations(moderatorPage);
  await card.getByRole('button', { name: 'Suspend user for 7 days' }).click();
  await clickButton(moderatorPage, 'Suspend');

  const authorPage = await openApp({ user: author, path });
  await expect(authorPage.getByText(/^You can’t send messages until .*\d.* at \d/)).toBeVisible();
  await expect(authorPage.getByText('This message was hidden after a report.')).toBeVisible();
  await expect(authorPage.getByRole('textbox', { name: 'Message' })).toBeHidden();
});

test('an undo from History restores the message and the composer', async ({ openApp }) => {
  const { author, target, path } = await createConversation();
  const moderator = await createModerator();
  await reportAndResolve(moderator, target, 'suspend');
  const authorPage = await openApp({ user: author, path });
  await expect(authorPage.getByText('Your account is suspended')).toBeVisible();
  const moderatorPage = await openApp({ user: moderator, path: '/moderation' });

  await moderatorPage.getByRole('tab', { name: 'History' }).click();
  const card = await scrollToCard(moderatorPage, `Decision about ${author.handle}`);
  await card.getByRole('button', { name: 'Undo' }).click();

  await expect(card).toContainText(`undone by ${moderator.handle}`);
  await expect(authorPage.getByText(BODY)).toBeVisible();
  await expect(authorPage.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a case about a deleted reader keeps their message, and offers no suspension', async ({
  openApp,
}) => {
  const { author, target } = await createConversation();
  await createTestReport({ type: 'user', id: author.id }, { sourceMessage: target });
  await author.callFunction('requestDeletion', { shouldEraseMessages: true });
  const page = await openApp({ user: await createModerator(), path: '/moderation' });

  const card = await scrollToCard(page, `Reports about ${author.handle}`);

  await expect(card).toContainText('Account deleted');
  await expect(card).toContainText(BODY);
  await expect(card.getByRole('button', { name: /^(Suspend|Hide)/ })).toHaveCount(0);
});

test('a case shows the earlier version of its target, and that it is already hidden', async ({
  openApp,
}) => {
  const [moderator, host] = await Promise.all([createModerator(), createStoredUser()]);
  const { id } = await createTestEvent({ host, description: 'Send me a photo first.' });
  const target = { type: 'event', id } as const;
  await createTestReport(target);
  await adminFirestore.doc(`events/${id}`).update({ description: 'Everyone is welcome.' });
  const dismissal = await reportAndResolve(moderator, target, 'dismiss');
  await reportAndResolve(moderator, target, 'hide');
  await undoAction(moderator, dismissal);
  const page = await openApp({ user: moderator, path: '/moderation' });

  const card = await scrollToCard(page, `Reports about ${host.handle}`);

  await expect(card).toContainText('Already hidden');
  await expect(card).toContainText('Send me a photo first.');
});
