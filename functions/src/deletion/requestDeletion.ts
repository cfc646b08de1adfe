import { requestDeletionContract } from '@inkgrove/domain';

import { signInCodeKey } from '../accounts/parameters';
import { createCallable } from '../lib/createCallable';
import { startDeletion } from './startDeletion';

export const requestDeletion = createCallable(
  requestDeletionContract,
  async ({ shouldEraseMessages }, uid) => {
    await startDeletion(uid, shouldEraseMessages);
    return {};
  },
  { secrets: [signInCodeKey] },
);
