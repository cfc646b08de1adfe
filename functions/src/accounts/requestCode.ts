import { requestCodeContract } from '@inkgrove/domain';
import { onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { parseRequest } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { releaseCodeQuota, reserveCodeQuota } from './codeRateLimits';
import { getClientNetwork } from './getClientNetwork';
import { signInCodeKey, smtpPassword } from './parameters';
import { sendCodeMail } from './sendCodeMail';
import { generateCode, storeCode } from './signInCodes';

/** Never reads `emailAccounts`, so neither the response nor its timing reveals an account. */
export const requestCode = onCall<unknown>(
  { secrets: [signInCodeKey, smtpPassword] },
  async ({ data, rawRequest }) => {
    const { email } = parseRequest(requestCodeContract, data);
    await reserveCodeQuota(email, getClientNetwork(rawRequest.get('x-forwarded-for')));

    const code = generateCode();
    try {
      await sendCodeMail(email, code);
    } catch (error) {
      logger.error(`sendCodeMail failed: ${String(error).replaceAll(email, '[email]')}`);
      await releaseCodeQuota(email);
      throw createError(
        'unavailable',
        'mail_send_failed',
        'the SMTP server did not accept the mail',
      );
    }
    // Stored last: a failed send has its quota released, so it must not leave a code to guess.
    await storeCode(email, code);
    return {};
  },
);
