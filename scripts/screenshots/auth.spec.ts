import path from 'node:path';

import { DAY_MS } from '@inkgrove/domain';

import { readLatestMail } from '../../dev/mail/mailbox';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../../tests/support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../../tests/support/browser/fixtures';
import { failRequests, goOffline, holdRequests } from '../../tests/support/browser/network';
import { removeStorageEntries } from '../../tests/support/browser/removeStorageEntries';
import { enterCode, submitEmail, submitEmailAndCode } from '../../tests/support/browser/signInForm';
import { createTestUser } from '../../tests/support/createTestUser';
import { createUniqueEmail } from '../../tests/support/factories';
import { readSignInCode } from '../../tests/support/readSignInCode';
import {
  callSignedOut,
  createCodeSubmission,
  createIncorrectCode,
  expireRedemption,
  expireResendInterval,
} from '../../tests/support/signInCodes';
import { captureScreen } from './captureScreen';

test('Welcome', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Continue anonymously' })).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await page.route(/accounts:signUp/, (route) => route.abort());
  await clickButton(page, 'Continue anonymously');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'auth-welcome-error');

  await goOffline(page);
  await expect(page.getByText('Offline. Connect to continue.')).toBeVisible();
  await captureScreen(page, 'auth-welcome-offline');
});

test('an account that fails to open', async ({ openApp }) => {
  const page = await openApp();
  await failRequests(page, 'createUser');
  const releaseRequests = await holdRequests(page, 'createUser');
  await page.getByRole('button', { name: 'Continue anonymously' }).click();
  await captureScreen(page, 'auth-welcome-submitting');

  releaseRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'auth-session-error');
});

test('Welcome after a sign-in has expired', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser({ isLinked: true }) });
  await expect(page.getByText('Join a room to start talking.')).toBeVisible();
  await removeStorageEntries(page, 'firebase:authUser');
  await page.reload();
  await expect(page.getByText(/^Your sign-in has expired/)).toBeVisible();
  await captureScreen(page, 'auth-welcome-expired');
  await clickButton(page, 'Continue anonymously');
  await expect(page.getByText('Start a new account?')).toBeVisible();
  await captureScreen(page, 'auth-welcome-new-account');
});

test('Welcome after an anonymous account was closed', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser() });
  await expect(page.getByText('Join a room to start talking.')).toBeVisible();
  await removeStorageEntries(page, 'firebase:authUser');
  await page.reload();
  await expect(page.getByText(/^Your anonymous account has been closed/)).toBeVisible();
  await captureScreen(page, 'auth-welcome-anonymous-expired');
});

test('code step when no new code was sent', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in' });
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  const { email } = await createCodeSubmission(createUniqueEmail());
  await submitEmail(page, email);
  await expect(page.getByText('No new code yet')).toBeVisible();
  await captureScreen(page, 'auth-code-too-soon');
});

test('a conflict whose code has expired', async ({ openApp }) => {
  const owner = await createTestUser({ isLinked: true });
  const user = await createTestUser({ listVisibility: 'private' });
  const page = await openApp({ user, path: '/link-account' });
  const responsePromise = page.waitForResponse(/verifyCode/);
  await submitEmailAndCode(page, owner.email);
  await expireRedemption((await responsePromise).request().postDataJSON().data, user.uid);
  await clickButton(page, 'Sign in and copy my list');
  await page.getByRole('button', { name: 'Send a new code' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'auth-link-conflict-expired');
});

test('e-mail step', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in' });
  await submitEmail(page, 'ana@example');
  await expect(page.getByText('Enter an address like name@example.com')).toBeVisible();
  await captureScreen(page, 'auth-email-invalid');

  await failRequests(page, 'requestCode');
  await submitEmail(page, 'ana@example.com');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'auth-email-unreachable');
});

test('code step', async ({ openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp({ path: '/sign-in' });
  await submitEmail(page, email);
  const incorrectCode = createIncorrectCode(await readSignInCode(email));
  await enterCode(page, incorrectCode.slice(0, 4));
  await captureScreen(page, 'auth-code');

  await enterCode(page, incorrectCode.slice(4));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-code-incorrect');

  await expireResendInterval(email);
  await page.clock.setSystemTime(Date.now() + 30_000);
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  const releaseRequests = await holdRequests(page, 'verifyCode');
  await enterCode(page, await readSignInCode(email));
  await captureScreen(page, 'auth-code-submitting');

  releaseRequests();
  await expect(page.getByRole('button', { name: 'Choose a handle' })).toBeVisible();
  await captureScreen(page, 'auth-signed-in');
});

test('code step, offline with a long address', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in' });
  await submitEmail(page, createUniqueEmail().padStart(76, 'w'));
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'auth-code-offline');
});

test('linking and its conflict', async ({ openApp }) => {
  const owner = await createTestUser({ isLinked: true });
  const user = await createTestUser({ stars: 96, suspendedUntil: Date.now() + DAY_MS });
  const page = await openApp({ user, path: '/link-account' });
  await expect(page.getByRole('heading', { name: 'Link your account' })).toBeVisible();
  await captureScreen(page, 'auth-link');

  await submitEmailAndCode(page, owner.email);
  await expect(page.getByRole('button', { name: 'Use another address' })).toBeVisible();
  await captureScreen(page, 'auth-link-conflict');

  await page.getByRole('button', { name: 'Sign in and copy my list' }).click();
  await expect(page.getByText(`Signed in as ${owner.handle}`)).toBeVisible();
  await captureScreen(page, 'auth-link-merged');
});

test('sign-out warning', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/settings' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'auth-sign-out');
});

test('sign-out confirmation of a linked reader', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser({ isLinked: true }), path: '/settings' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'auth-sign-out-linked');
});

test('sign-in mail', async ({ page }) => {
  const email = createUniqueEmail();
  await callSignedOut('requestCode', { email });
  await page.setContent(readLatestMail(email)?.html ?? '');
  // `captureScreen` changes the app's font scale, and this page is not the app.
  await page.screenshot({ path: path.join(__dirname, '../../screenshots/auth-mail.png') });
  await expectNoSeriousAxeViolations(page, 'auth-mail');
});
