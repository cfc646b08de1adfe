import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const smtpHost = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });
export const smtpPort = defineInt('SMTP_PORT', {
  default: 587,
  description: '465 uses implicit TLS; any other port uses STARTTLS',
});
export const smtpUser = defineString('SMTP_USER', {
  description: 'SMTP user name; empty for a relay without authentication',
});
export const mailFrom = defineString('MAIL_FROM', {
  description: 'Sender of every mail, such as Inkgrove <hello@example.com>',
});
export const signInMailsPerHour = defineInt('SIGN_IN_MAILS_PER_HOUR', {
  default: 500,
  description: 'The most sign-in codes that are mailed in one hour, to all addresses together',
});
export const noticeMailsPerHour = defineInt('NOTICE_MAILS_PER_HOUR', {
  default: 2000,
  description: 'The most mails about meetups that are sent in one hour, to all readers together',
});

/** A function that sends mail lists this in its `secrets` option. */
export const smtpPassword = defineSecret('SMTP_PASSWORD');
