import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { sendChatMessage } from '../support/browser/sendChatMessage';
import { createTestUser } from '../support/createTestUser';

test('a new reader tracks Frankenstein, talks live in its room and earns stars', async ({
  openApp,
}) => {
  const otherUser = await createTestUser();
  const question = `How far are you ${otherUser.handle}`;
  const answer = `At the end, says ${otherUser.handle}`;
  const page = await openApp();

  await test.step('continue anonymously', async () => {
    await clickButton(page, 'Continue anonymously');
    await expect(page.getByText('Join a room to start talking.')).toBeVisible();
    await expectNoSeriousAxeViolations(page);
  });

  await test.step('find the book and set a page', async () => {
    await page.getByRole('tab', { name: 'My List' }).click();
    await clickButton(page, 'Add book');
    await page.getByRole('searchbox', { name: 'Search by title or author' }).fill('Frankenstein');
    await expect(
      page.getByRole('button', { name: /^Frankenstein by Mary Shelley/ }).first(),
    ).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    await clickButton(page, /^Frankenstein by Mary Shelley/);
    await clickButton(page, 'Start reading');
    await page.getByRole('textbox', { name: 'Current page' }).fill('100');
    await page.keyboard.press('Enter');
  });

  await test.step('join its room and send a message with the progress', async () => {
    await clickButton(page, 'Frankenstein room');
    await clickButton(page, 'Join room');
    await expect(page.getByRole('radio', { name: /^My [1-9]\d%$/ })).toBeChecked();
    await sendChatMessage(page, question);
    await expect(
      page.getByRole('button', { name: new RegExp(`^You: ${question}, .* at \\d+%, Sent$`) }),
    ).toBeVisible();
  });

  const otherPage = await openApp({ user: otherUser });

  await test.step('a second reader finds the room and replies', async () => {
    await otherPage.getByRole('searchbox').fill('frankenstien');
    await clickButton(otherPage, /^Frankenstein, Mary Shelley/);
    await clickButton(otherPage, 'Join room');
    await clickButton(otherPage, 'Finished');
    await otherPage.getByText(question).click();
    await clickButton(otherPage, 'Reply');
    await otherPage.getByRole('radio').first().click();
    await sendChatMessage(otherPage, answer);

    await expect(page.getByText(answer)).toBeVisible();
    await expect(
      page.getByRole('button', { name: new RegExp(`^Reply to .*${question}`) }),
    ).toBeVisible();
    await expectNoSeriousAxeViolations(page);
  });

  await test.step('the book, the room and the message have earned 4 stars', async () => {
    await page.goto('/profile');
    await expect(page.getByLabel('Level 1, 4 stars')).toBeVisible();
  });
});
