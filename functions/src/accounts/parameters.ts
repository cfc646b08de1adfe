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
  description: 'Sender of sign-in mails, such as Inkgrove <hello@example.com>',
});

export const smtpPassword = defineSecret('SMTP_PASSWORD');
export const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');
