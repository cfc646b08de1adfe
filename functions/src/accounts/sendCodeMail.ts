import { createTransport } from 'nodemailer';

import { createSmtpOptions } from './createSmtpOptions';
import { mailFrom, smtpHost, smtpPassword, smtpPort, smtpUser } from './parameters';
import { renderCodeMail } from './renderCodeMail';

export async function sendCodeMail(email: string, code: string): Promise<void> {
  const options = createSmtpOptions({
    host: smtpHost.value(),
    port: smtpPort.value(),
    user: smtpUser.value(),
    password: smtpPassword.value(),
  });
  await createTransport(options).sendMail({
    from: mailFrom.value(),
    // The object form is never parsed as a list of recipients.
    to: { name: '', address: email },
    ...renderCodeMail(code),
  });
}
