import { CODE_LIFETIME_MINUTES, requestCodeContract } from '@inkgrove/domain';
import { onCall } from 'firebase-functions/https';

import { parseRequest } from '../lib/createCallable';
import { smtpPassword } from '../mail/parameters';
import type { MailContent } from '../mail/renderMail';
import { sendMail } from '../mail/sendMail';
import { parseClientNetwork } from './clientNetwork';
import { releaseCodeQuota, reserveCodeQuota } from './codeRateLimits';
import { signInCodeKey } from './parameters';
import { generateCode, storeCode } from './signInCodes';

/** `code` is the only variable content, so the mail holds no text from the caller. */
function createCodeMail(code: string): MailContent {
  return {
    subject: 'Your Inkgrove sign-in code',
    heading: 'Your Inkgrove sign-in code',
    code,
    paragraphs: [
      `Enter this code in Inkgrove. It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      'Keep it to yourself: nobody from Inkgrove will ever ask you for it.',
    ],
    footer: "Didn't ask for a code? You can ignore this e-mail. Nobody can sign in without it.",
  };
}

/** Never reads `emailAccounts`, so neither the response nor its timing reveals an account. */
export const requestCode = onCall<unknown>(
  { secrets: [signInCodeKey, smtpPassword] },
  async ({ data, rawRequest }) => {
    const request = parseRequest(requestCodeContract, data);
    const { email } = request;
    const network = parseClientNetwork(rawRequest.get('x-forwarded-for'));
    await reserveCodeQuota(email, network);

    const code = generateCode();
    try {
      await sendMail('sign_in', email, createCodeMail(code));
    } catch (error) {
      await releaseCodeQuota(email, network);
      throw error;
    }
    // Stored last: a failed send has its quota released, so it must not leave a code to guess.
    await storeCode(request, code);
    return {};
  },
);
