import { emailSchema, userSchema } from '@inkgrove/domain';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { auth } from '../lib/admin';
import { getCollection } from '../lib/documents';
import { findUserByEmail } from './emailAccounts';

const requestSchema = z.object({ email: emailSchema, role: userSchema.shape.role });

/** For the operator: with `invoker: 'private'`, Cloud IAM rejects every other caller. */
export const setRole = onRequest({ invoker: 'private' }, async (request, response) => {
  const result = requestSchema.safeParse(request.body);
  if (request.method !== 'POST' || !result.success) {
    response
      .status(400)
      .json({ error: 'expected POST with JSON {email, role: "reader" | "moderator"}' });
    return;
  }
  const { email, role } = result.data;
  const user = await findUserByEmail(email);
  if (user === null) {
    response.status(404).json({ error: `no linked account has the email ${email}` });
    return;
  }

  // The document first: it ends a removed moderator's access before the ID token expires.
  await getCollection('users').doc(user.id).update({ role });
  await auth.setCustomUserClaims(user.id, role === 'moderator' ? { role } : null);
  logger.info(`set role of user ${user.id} to ${role}`);
  response.json({ userId: user.id, handle: user.handle, role });
});
