import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { scrollToCard } from '../support/browser/scrollToCard';
import { createTestUser } from '../support/createTestUser';
import { createTestMember, createTestMessage, createTestRoom } from '../support/rooms';

const BODY = 'Which school do you go to?';

test('a report leads to a suspension, which the moderator undoes', async ({ openApp }) => {
  const room = await createTestRoom();
  const path = `/room/${room.id}`;
  const author = await createTestMember(room.id);
  const reporter = await createTestUser();
  const moderator = await createTestUser({ isLinked: true, role: 'moderator' });
  await createTestMessage(room.id, { author: reporter, body: 'We read this in class.' });
  await createTestMessage(room.id, { author, body: BODY });

  await test.step('a reader reports the message, and cannot open the queue', async () => {
    const page = await openApp({ user: reporter, path });
    await page.getByText(BODY).click();
    await page.getByRole('button', { name: 'Report', exact: true }).click();
    await page.getByRole('radio', { name: 'Unsafe' }).click();
    await page.getByRole('textbox', { name: 'Note (optional)' }).fill('They keep asking.');
    await expectNoSeriousAxeViolations(page);
    await page.getByRole('button', { name: 'Send report' }).click();
    await expect(page.getByText('Report sent')).toBeVisible();
    await page.goto('/moderation');
    await expect(page.getByText('For moderators only')).toBeVisible();
  });

  const authorPage = await openApp({ user: author, path });
  const composer = authorPage.getByRole('textbox', { name: 'Message' });
  await expect(composer).toBeVisible();
  const moderatorPage = await openApp({ user: moderator, path: '/profile' });

  await test.step('a moderator reads it in context and suspends the author', async () => {
    await moderatorPage.getByRole('button', { name: 'Moderator queue' }).click();
    const card = await scrollToCard(moderatorPage, `Reports about ${author.handle}`);
    await expect(card).toContainText(BODY);
    await expect(card).toContainText('We read this in class.');
    await expect(card).toContainText('They keep asking.');
    await expectNoSeriousAxeViolations(moderatorPage);
    await card.getByRole('button', { name: 'Suspend user for 7 days' }).click();
    await moderatorPage.getByRole('button', { name: 'Suspend', exact: true }).click();
    await expect(moderatorPage.getByText(author.handle, { exact: true })).toBeHidden();
  });

  await test.step('the author sees the end date instead of the composer', async () => {
    await expect(authorPage.getByText(/^You can’t send messages until .*\d.* at \d/)).toBeVisible();
    await expect(authorPage.getByText('This message was hidden after a report.')).toBeVisible();
    await expect(composer).toBeHidden();
  });

  await test.step('an undo from History restores the message and the composer', async () => {
    await moderatorPage.getByRole('tab', { name: 'History' }).click();
    const card = await scrollToCard(moderatorPage, `Decision about ${author.handle}`);
    await card.getByRole('button', { name: 'Undo' }).click();
    await expect(card).toContainText(`undone by ${moderator.handle}`);
    await expect(authorPage.getByText(BODY)).toBeVisible();
    await expect(composer).toBeVisible();
  });
});
