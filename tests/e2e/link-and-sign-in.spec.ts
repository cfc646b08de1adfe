import type { Page } from '@playwright/test';

import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { submitEmailAndCode } from '../support/browser/signInForm';
import { createTestUser } from '../support/createTestUser';
import { createUniqueEmail, createUniqueHandle } from '../support/factories';
import { expireResendInterval } from '../support/signInCodes';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('a reader who links, signs out and signs in finds the same list and stars', async ({
  openApp,
}) => {
  const email = createUniqueEmail();
  const expectedHandle = createUniqueHandle();
  const otherUser = await createTestUser({ isLinked: true, handle: createUniqueHandle() });
  const page = await openApp();

  await test.step('start anonymously and earn a star', async () => {
    await expect(page.getByRole('button', { name: 'Continue anonymously' })).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    await clickButton(page, 'Continue anonymously');
    await openTab(page, 'My List');
    await clickButton(page, 'Add book');
    await page.getByRole('searchbox').fill('Frankenstein');
    await clickButton(page, 'Add Frankenstein');
    await clickButton(page, 'Back');
    await openTab(page, 'Profile');
    await expect(page.getByLabel('Level 1, 1 star')).toBeVisible();
  });

  await test.step('link by a mailed code, after trying an address that has an account', async () => {
    await clickButton(page, 'Link account');
    await submitEmailAndCode(page, otherUser.email);
    await clickButton(page, 'Use another address');
    await submitEmailAndCode(page, email);
  });

  await test.step('make the list private and choose a handle', async () => {
    await clickButton(page, 'List visibility');
    await page.getByRole('radio', { name: 'Private' }).click();
    await clickButton(page, 'Choose a handle');
    await page.getByRole('textbox', { name: 'Your handle' }).fill(otherUser.handle);
    await clickButton(page, 'Save handle');
    await expect(page.getByText('That handle is taken.')).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    await page.getByRole('textbox', { name: 'Your handle' }).fill(expectedHandle);
    await clickButton(page, 'Save handle');
  });

  await test.step('sign out', async () => {
    await clickButton(page, 'Settings');
    await clickButton(page, 'Sign out');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  });

  await test.step('sign in with another spelling of the address', async () => {
    await expireResendInterval(email);
    await clickButton(page, 'Sign in / Create account');
    await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    await submitEmailAndCode(page, ` ${email.toUpperCase()} `);
  });

  await openTab(page, 'Profile');
  await expect(page.getByText(expectedHandle, { exact: true })).toBeVisible();
  await expect(page.getByLabel('Level 1, 1 star')).toBeVisible();
  await expect(page.getByRole('button', { name: 'List visibility' })).toContainText('Private');
  await expectNoSeriousAxeViolations(page);
  await openTab(page, 'My List');
  await expect(page.getByRole('button', { name: /^Frankenstein/ })).toBeVisible();
});
