import type { Page } from '@playwright/test';

import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { enterCode, submitEmailAndCode } from '../support/browser/signInForm';
import { createTestUser } from '../support/createTestUser';
import { createUniqueEmail } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { readSignInCode } from '../support/readSignInCode';
import { expireRedemption, expireResendInterval } from '../support/signInCodes';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('a reader who links, signs out and signs in finds the same list and stars', async ({
  openApp,
}) => {
  const email = createUniqueEmail();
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

  await test.step('link by a mailed code, and sign out', async () => {
    await clickButton(page, 'Link account');
    await submitEmailAndCode(page, email);
    await expect(page.getByText('Account linked')).toBeVisible();
    await clickButton(page, 'Settings');
    await expect(page.getByText(email, { exact: true })).toBeVisible();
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
  await expect(page.getByLabel('Level 1, 1 star')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await openTab(page, 'My List');
  await expect(page.getByRole('button', { name: /^Frankenstein/ })).toBeVisible();
});

test('a reader whose code expires at the account conflict gets a new one, and keeps the list', async ({
  openApp,
}) => {
  const [owner, user] = await Promise.all([createTestUser({ isLinked: true }), createTestUser()]);
  await createTestListEntry(user, { status: 'read' });
  const page = await openApp({ user, path: '/link-account' });
  const responsePromise = page.waitForResponse(/verifyCode/);
  await submitEmailAndCode(page, owner.email);
  await expireRedemption((await responsePromise).request().postDataJSON().data, user.uid);
  await expireResendInterval(owner.email);

  await clickButton(page, 'Sign in and copy my list');
  await clickButton(page, 'Send a new code');
  await enterCode(page, await readSignInCode(owner.email));
  await expect(page.getByRole('button', { name: 'Use another address' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await clickButton(page, 'Sign in and copy my list');

  await expect(page.getByText(`Signed in as ${owner.handle}`)).toBeVisible();
  await openTab(page, 'Profile');
  await expect(page.getByLabel('1 Read', { exact: true })).toBeVisible();
});
