import { deleteMail, extractSignInCode, readLatestMail } from '../../dev/mail/mailbox';
import { waitUntil } from './waitUntil';

/** Waits for a mail to `email` and consumes it, so that the next call waits for the next mail. */
export async function readSignInCode(email: string) {
  const mail = await waitUntil(() => readLatestMail(email));
  deleteMail(email);

  const code = extractSignInCode(mail);
  if (code === null) {
    throw new Error(`mail to ${email} has no six-digit code: ${mail.text}`);
  }
  return code;
}
