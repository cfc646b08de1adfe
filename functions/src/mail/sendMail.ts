import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';

import { findEmailOfUser } from '../accounts/emailAccounts';
import { createError } from '../lib/createError';
import { createSmtpOptions } from './createSmtpOptions';
import { type MailKind, reserveHourlyMailQuota } from './hourlyMailLimit';
import { mailFrom, smtpHost, smtpPassword, smtpPort, smtpUser } from './parameters';
import { type MailContent, renderMail } from './renderMail';

/** Throws `mail_hourly_limit` or `mail_send_failed`, and logs either without the address. */
export async function sendMail(kind: MailKind, email: string, content: MailContent): Promise<void> {
  await reserveHourlyMailQuota(kind, Date.now());
  const options = createSmtpOptions({
    host: smtpHost.value(),
    port: smtpPort.value(),
    user: smtpUser.value(),
    password: smtpPassword.value(),
  });
  try {
    await createTransport(options).sendMail({
      from: mailFrom.value(),
      // The object form is never parsed as a list of recipients.
      to: { name: '', address: email },
      ...renderMail(content),
    });
  } catch (error) {
    logger.error(`sendMail failed: ${String(error).replaceAll(email, '[email]')}`);
    throw createError('unavailable', 'mail_send_failed', 'the SMTP server did not accept the mail');
  }
}

/** Mails a notice to a linked user. Does nothing for an anonymous or deleted one. */
export async function sendMailToUser(userId: string, content: MailContent): Promise<void> {
  const email = await findEmailOfUser(userId);
  if (email !== null) {
    await sendMail('notice', email, content);
  }
}
