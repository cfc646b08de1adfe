import type { User } from '@inkgrove/domain';

import { createTestUser } from './createTestUser';
import { createCodeSubmission } from './signInCodes';

/** Returns an anonymous `source` that has verified the address of the linked `target`. */
export async function createConflict(
  sourceFields: Partial<User> = {},
  targetFields: Partial<User> = {},
) {
  const [source, target] = await Promise.all([
    createTestUser(sourceFields),
    createTestUser({ isLinked: true, ...targetFields }),
  ]);
  const submission = await createCodeSubmission(target.email);
  await source.callFunction('verifyCode', submission);
  const mergeAccount = (options: { shouldKeepBooksPrivate?: boolean } = {}) =>
    source.callFunction<{ token: string }>('mergeAccount', { ...submission, ...options });
  return { source, target, submission, mergeAccount };
}
