import type { Page } from '@playwright/test';

import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { sendChatMessage } from '../support/browser/sendChatMessage';
import { createTestUser } from '../support/createTestUser';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('a new reader tracks Frankenstein, talks in its room and earns stars', async ({ openApp }) => {
  const secondReader = await createTestUser();
  const question = `How far are you ${secondReader.handle}`;
  const answer = `Write to ${secondReader.email}`;
  const page = await openApp();

  await test.step('continue anonymously', async () => {
    await getButton(page, 'Continue anonymously').click();
    await expect(page.getByText('Join a room to start talking.')).toBeVisible();
    await expectNoSeriousAxeViolations(page);
  });

  await test.step('find the book and set a page', async () => {
    await page.getByRole('tab', { name: 'My List' }).click();
    await getButton(page, 'Add book').first().click();
    await page.getByRole('searchbox', { name: 'Search by title or author' }).fill('Frankenstein');
    await getButton(page, /^Frankenstein by Mary Shelley/).click();
    await page.getByRole('textbox', { name: 'Current page' }).fill('100');
    await page.keyboard.press('Enter');
  });

  await test.step('join its room and send a message with the progress', async () => {
    await getButton(page, 'Frankenstein room').click();
    await getButton(page, 'Join room').click();
    await expect(page.getByText(/^The room will see that you’re at [1-9]\d%/)).toBeVisible();
    await sendChatMessage(page, question);
    await expect(
      getButton(page, new RegExp(`^You: ${question}, .* at \\d+%, Sent$`)),
    ).toBeVisible();
  });

  const secondPage = await openApp({ user: secondReader });

  await test.step('a second reader finds the room and replies, confirming an e-mail address', async () => {
    await secondPage.getByRole('searchbox').fill('frankenstien');
    await getButton(secondPage, /^Frankenstein, Mary Shelley/).click();
    await getButton(secondPage, 'Join room').click();
    await secondPage.getByText(question).click();
    await getButton(secondPage, 'Reply').click();
    await sendChatMessage(secondPage, answer);
    await getButton(secondPage, 'Send anyway').click();

    await expect(page.getByText(answer)).toBeVisible();
    await expect(page.getByRole('note', { name: question })).toBeVisible();
  });

  await test.step('a reaction and a deletion arrive live', async () => {
    await page.getByText(answer).click();
    await page.getByRole('checkbox', { name: 'Sad', exact: true }).click();
    await expect(
      secondPage.getByRole('checkbox', { name: 'Sad, 1 reaction' }).first(),
    ).toBeVisible();

    await secondPage.getByText(answer).click();
    await getButton(secondPage, 'Delete').click();
    await getButton(secondPage, 'Delete message').click();
    await expect(page.getByText(answer)).toBeHidden();
  });

  await test.step('the book, the room and the message have earned 4 stars', async () => {
    await page.goto('/profile');
    await expect(page.getByLabel('Level 1, 4 stars')).toBeVisible();
  });
});
