import { CODE_RESEND_INTERVAL_SECONDS, SECOND_MS } from '@inkgrove/domain';

import { waitUntilFieldsMatch } from '../support/admin';
import { clickButton } from '../support/browser/clickButton';
import { expect, test } from '../support/browser/fixtures';
import { enterCode, submitEmail } from '../support/browser/signInForm';
import { createUniqueEmail } from '../support/factories';
import { readSignInCode } from '../support/readSignInCode';
import { expireResendInterval } from '../support/signInCodes';
import { createStoredUser } from '../support/users';

for (const [requestName, urlPattern] of [
  ['the anonymous sign-up', /accounts:signUp/],
  ['createUser', /\/createUser$/],
] as const) {
  test(`"Try again" opens Rooms after ${requestName} failed`, async ({ openApp }) => {
    const page = await openApp();
    await page.route(urlPattern, (route) => route.abort());
    await clickButton(page, 'Continue anonymously');
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await page.unroute(urlPattern);

    await clickButton(page, 'Try again');

    await expect(page.getByText('Join a room to start talking.')).toBeVisible();
  });
}

test('an anonymous reader stays signed in when Auth has a server fault at start-up', async ({
  openApp,
}) => {
  const user = await createStoredUser();
  const page = await openApp({ user, path: '/settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.route(/accounts:lookup/, (route) =>
    route.fulfill({ status: 500, json: { error: { message: 'INTERNAL_ERROR' } } }),
  );
  await page.reload();

  await page.getByRole('switch', { name: 'Notifications' }).click();

  await waitUntilFieldsMatch(`users/${user.uid}`, { notificationsEnabled: false });
});

test('a code that is resent after the countdown signs in', async ({ openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp({ path: '/sign-in' });
  await submitEmail(page, email);
  await readSignInCode(email);
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await expireResendInterval(email);
  await page.clock.setSystemTime(Date.now() + CODE_RESEND_INTERVAL_SECONDS * SECOND_MS);

  await clickButton(page, 'Resend code');
  await expect(page.getByText('New code sent')).toBeVisible();
  await enterCode(page, await readSignInCode(email));

  await expect(page.getByText('Join a room to start talking.')).toBeVisible();
});
