import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { sendChatMessage } from '../support/browser/sendChatMessage';
import { submitEmailAndCode } from '../support/browser/signInForm';
import { createTestUser } from '../support/createTestUser';
import { buildEventInput, createUniqueEmail } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';

const SPOILER = 'The family in the cottage has undone me.';

async function pickBook(page: Page, title: string) {
  await page.getByRole('searchbox').last().fill(title);
  await page
    .getByRole('button', { name: new RegExp(`^${title} by`) })
    .last()
    .click();
}

async function createReaderAt(percent: number) {
  const user = await createTestUser({ isLinked: true });
  const book = getCatalogBook('Frankenstein');
  await createTestListEntry(user, { book, status: 'reading', currentPage: null, percent });
  return user;
}

test('three readers read a book together, and a fourth sees none of it', async ({ openApp }) => {
  const [owner, slowReader] = await Promise.all([createReaderAt(60), createReaderAt(10)]);
  const ownerPage = await openApp({ user: owner, path: '/clubs/new' });

  const { clubPath, invitationPath } = await test.step('start a club', async () => {
    await ownerPage.getByRole('textbox', { name: 'Club name' }).fill('Tuesday Lanterns');
    await clickButton(ownerPage, /^First book/);
    await pickBook(ownerPage, 'Frankenstein');
    await clickButton(ownerPage, 'Start club');
    await ownerPage.waitForURL(/\/club\//);
    const { pathname } = new URL(ownerPage.url());
    await clickButton(ownerPage, 'Invite');
    const code = await ownerPage.getByText(/^\w{4}-\w{4}$/).innerText();
    return { clubPath: pathname, invitationPath: `/invitation/${code}` };
  });

  const slowPage = await openApp({ user: slowReader, path: invitationPath });
  const newcomerPage = await openApp({ path: invitationPath });

  await test.step('bring in two readers by link, one through Welcome and linking', async () => {
    await clickButton(newcomerPage, 'Continue anonymously');
    await clickButton(newcomerPage, 'Link account');
    await submitEmailAndCode(newcomerPage, createUniqueEmail());
    await clickButton(newcomerPage, 'Ask to join');
    await clickButton(slowPage, 'Ask to join');
    await clickButton(ownerPage, `Let in ${slowReader.handle}`);
    await clickButton(ownerPage, /^Let in Reader-/);
    await expectNoSeriousAxeViolations(ownerPage);
    await expect(newcomerPage).toHaveURL(clubPath);
    await expect(slowPage).toHaveURL(clubPath);
    await clickButton(ownerPage, 'Back');
  });

  await test.step('vote on the next book', async () => {
    await clickButton(ownerPage, 'Start a vote');
    await clickButton(ownerPage, 'Start the vote');
    await clickButton(slowPage, 'Suggest a book');
    await pickBook(slowPage, 'Kindred');
    await newcomerPage.getByRole('checkbox', { name: /^Kindred/ }).click();
    await expect(ownerPage.getByText('1 of 3 voted')).toBeVisible();
    await clickButton(ownerPage, 'End vote');
    await clickButton(ownerPage, 'Count the votes now');
    await expect(slowPage.getByRole('button', { name: 'Add Kindred to my list' })).toBeVisible();
  });

  await test.step('plan the schedule and a meetup', async () => {
    await clickButton(ownerPage, 'Plan the schedule');
    await clickButton(ownerPage, 'Create schedule');
    await expect(slowPage.getByText(/^to .*25%|^to page/).first()).toBeVisible();
    await owner.callFunction('createEvent', {
      eventId: randomUUID(),
      clubId: clubPath.split('/').at(-1),
      input: buildEventInput({ title: 'Lantern night' }),
    });
  });

  await test.step('a message from 60% is covered for the readers who are behind', async () => {
    await clickButton(ownerPage, /^Open club chat/);
    await sendChatMessage(ownerPage, SPOILER);
    for (const page of [slowPage, newcomerPage]) {
      await page.reload();
      await expect(page.getByText('Lantern night')).toBeVisible();
      await clickButton(page, /^Open club chat/);
      await expect(page.getByText(/60%/).last()).toBeVisible();
      await expect(page.getByText(SPOILER)).toHaveCount(0);
    }
  });

  const strangerPage = await openApp({ user: await createReaderAt(100), path: clubPath });
  await expect(strangerPage.getByText('This club was not found.')).toBeVisible();
});
