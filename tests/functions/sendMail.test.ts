// The hourly counter is global, so these tests need a database of their own.
import '../support/separateProject';

import { HOUR_MS } from '@inkgrove/domain';
import * as logger from 'firebase-functions/logger';

import { readLatestMail } from '../../dev/mail/mailbox';
import { reserveHourlyMailQuota } from '../../functions/src/mail/hourlyMailLimit';
import { sendMailToUser } from '../../functions/src/mail/sendMail';
import { createStoredUser } from '../support/users';

jest.mock('firebase-functions/logger');

const NOTICE = { subject: 'Moved', heading: 'Moved', paragraphs: ['Now at 7.'], footer: 'Bye' };

test('sendMailToUser mails a linked user', async () => {
  const user = await createStoredUser({ isLinked: true });

  await sendMailToUser(user.uid, NOTICE);

  expect(readLatestMail(user.email)).toMatchObject({ recipients: [user.email], subject: 'Moved' });
});

test('sendMailToUser does nothing for an anonymous user', async () => {
  const user = await createStoredUser();

  await sendMailToUser(user.uid, NOTICE);

  expect(readLatestMail(user.email)).toBeNull();
});

describe('when the 2 sign-in mails of an hour are sent', () => {
  let hourStart = 0;

  beforeEach(async () => {
    process.env.SIGN_IN_MAILS_PER_HOUR = '2';
    hourStart += 10 * HOUR_MS;
    await reserveHourlyMailQuota('sign_in', hourStart);
    await reserveHourlyMailQuota('sign_in', hourStart);
  });

  test('a third is rejected and logged', async () => {
    await expect(reserveHourlyMailQuota('sign_in', hourStart + HOUR_MS - 1)).rejects.toMatchObject({
      details: { reason: 'mail_hourly_limit' },
    });
    expect(logger.error).toHaveBeenCalledWith('mail limit reached: SIGN_IN_MAILS_PER_HOUR is 2');
  });

  test('the next hour has a new quota', async () => {
    await expect(reserveHourlyMailQuota('sign_in', hourStart + HOUR_MS)).resolves.toBeUndefined();
  });

  test('notices keep their own quota', async () => {
    await expect(reserveHourlyMailQuota('notice', hourStart)).resolves.toBeUndefined();
  });
});
