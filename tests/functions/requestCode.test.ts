import { randomInt } from 'node:crypto';

import { readLatestMail } from '../../dev/mail/mailbox';
import { createTestUser } from '../support/createTestUser';
import { createUniqueEmail, createUniqueId } from '../support/factories';
import { readSignInCode } from '../support/readSignInCode';
import {
  callSignedOut,
  createCodeSubmission,
  expireResendInterval,
  getDailyLimitReference,
  getNetworkLimitReference,
  getStoredCodeReference,
} from '../support/signInCodes';

/** A /64 prefix in the documentation range; it is only ever a header value. */
function createUniqueIpv6Prefix() {
  return `2001:db8:${randomInt(1, 0xffff).toString(16)}:${randomInt(1, 0xffff).toString(16)}`;
}

function requestCodeFrom(forwardedFor: string, email = createUniqueEmail()) {
  return callSignedOut('requestCode', { email }, { 'X-Forwarded-For': forwardedFor });
}

test('requestCode mails the same code as HTML and as text', async () => {
  const email = createUniqueEmail();

  await callSignedOut('requestCode', { email });

  const mail = readLatestMail(email);
  const code = await readSignInCode(email);
  expect(mail).toMatchObject({
    recipients: [email],
    subject: 'Your Inkgrove sign-in code',
    text: expect.stringContaining(`Your Inkgrove sign-in code is ${code}`),
    html: expect.stringContaining(`>${code}</p>`),
  });
});

test('requestCode stores only a hash, which expires in 10 minutes', async () => {
  const startTime = Date.now();
  const { email } = await createCodeSubmission(createUniqueEmail());

  const { expiresAt, ...fields } = (await getStoredCodeReference(email).get()).data() ?? {};

  expect(fields).toEqual({ codeHash: expect.stringMatching(/^[0-9a-f]{64}$/), attemptCount: 0 });
  expect(expiresAt.toMillis()).toBeGreaterThanOrEqual(startTime + 600_000);
  expect(expiresAt.toMillis()).toBeLessThanOrEqual(Date.now() + 600_000);
});

test('requestCode answers alike for a known and an unknown address', async () => {
  const user = await createTestUser({ isLinked: true });

  expect(await callSignedOut('requestCode', { email: user.email })).toEqual({});
  expect(await callSignedOut('requestCode', { email: createUniqueEmail() })).toEqual({});
});

test('requestCode rejects a malformed address', async () => {
  await expect(callSignedOut('requestCode', { email: 'ana@' })).rejects.toMatchObject({
    details: { reason: 'invalid_request' },
  });
});

test('requestCode rejects a resend within 30 seconds, also for another spelling', async () => {
  const { email } = await createCodeSubmission(createUniqueEmail());

  const resendPromise = callSignedOut('requestCode', { email: ` ${email.toUpperCase()} ` });

  await expect(resendPromise).rejects.toMatchObject({
    details: { reason: 'code_resend_too_soon' },
  });
});

test('requestCode sends the 20th code of a day to an address and rejects the 21st', async () => {
  const { email } = await createCodeSubmission(createUniqueEmail());
  await getDailyLimitReference(email).update({ count: 19 });
  await expireResendInterval(email);
  await createCodeSubmission(email);
  await expireResendInterval(email);

  await expect(callSignedOut('requestCode', { email })).rejects.toMatchObject({
    details: { reason: 'code_daily_limit' },
  });
});

test('requestCode counts a "+tag" alias against the daily limit of its address', async () => {
  const { email } = await createCodeSubmission(createUniqueEmail());
  await getDailyLimitReference(email).update({ count: 20 });

  const aliasPromise = callSignedOut('requestCode', { email: email.replace('@', '+1@') });

  await expect(aliasPromise).rejects.toMatchObject({ details: { reason: 'code_daily_limit' } });
});

test('a network that exhausts its 5 codes for a mailbox does not lock another network out', async () => {
  const email = createUniqueEmail();
  const address = `${createUniqueIpv6Prefix()}::1`;
  for (const tag of [1, 2, 3, 4]) {
    await requestCodeFrom(address, email.replace('@', `+${tag}@`));
  }
  await requestCodeFrom(address, email);

  await expect(requestCodeFrom(address, email)).rejects.toMatchObject({
    details: { reason: 'code_daily_network_limit' },
  });
  await expect(requestCodeFrom(`${createUniqueIpv6Prefix()}::1`, email)).resolves.toEqual({});
});

test('requestCode rejects the 61st code of an hour for a network, whatever the client prepends', async () => {
  const prefix = createUniqueIpv6Prefix();
  await requestCodeFrom(`${prefix}::1`);
  await getNetworkLimitReference(`${prefix}::/64`).update({ count: 59 });
  await requestCodeFrom(`${prefix}::2`);

  await expect(requestCodeFrom(`198.51.100.9, ${prefix}::3`)).rejects.toMatchObject({
    details: { reason: 'code_network_limit' },
  });
});

describe('when the SMTP server rejects the mail', () => {
  const expectedError = { details: { reason: 'mail_send_failed' } };
  const createUndeliverableEmail = () => `${createUniqueId('reader')}@undeliverable.example`;

  test('requestCode stores no code', async () => {
    const email = createUndeliverableEmail();

    await expect(callSignedOut('requestCode', { email })).rejects.toMatchObject(expectedError);

    expect((await getStoredCodeReference(email).get()).exists).toBe(false);
  });

  test('requestCode can be retried at once and uses no daily quota', async () => {
    const email = createUndeliverableEmail();
    await expect(callSignedOut('requestCode', { email })).rejects.toMatchObject(expectedError);

    await expect(callSignedOut('requestCode', { email })).rejects.toMatchObject(expectedError);

    expect((await getDailyLimitReference(email).get()).get('count')).toBe(0);
  });
});
