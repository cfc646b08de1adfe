import { emailSchema } from '@inkgrove/domain';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { startDeletion } from '../deletion/startDeletion';
import { findUserByEmail } from './emailAccounts';
import { signInCodeKey } from './parameters';

const requestSchema = z.object({
  email: emailSchema,
  shouldEraseMessages: z.boolean().default(false),
});

/** For the operator, when a reader asks by mail. Cloud IAM rejects every other caller. */
export const deleteAccount = onRequest(
  { invoker: 'private', secrets: [signInCodeKey] },
  async (request, response) => {
    const result = requestSchema.safeParse(request.body);
    if (request.method !== 'POST' || !result.success) {
      response.status(400).json({ error: 'expected POST with JSON {email, shouldEraseMessages?}' });
      return;
    }
    const { email, shouldEraseMessages } = result.data;
    const user = await findUserByEmail(email);
    if (user === null) {
      response.status(404).json({ error: `no linked account has the email ${email}` });
      return;
    }

    await startDeletion(user.id, shouldEraseMessages);
    logger.info(`started the deletion of user ${user.id}`);
    response.json({ userId: user.id, handle: user.handle });
  },
);
