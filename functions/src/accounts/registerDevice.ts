import { registerDeviceContract, resolveTimeZone } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { getCollection } from '../lib/documents';
import { requireUser } from '../lib/users';
import { createKeyedHash } from './createKeyedHash';
import { signInCodeKey } from './parameters';

const MAX_INSTALLATIONS_PER_USER = 5;

export const registerDevice = createCallable(
  registerDeviceContract,
  async ({ installationId, timeZone }, uid) => {
    const installationHash = createKeyedHash('installation', installationId);
    await firestore.runTransaction(async (transaction) => {
      const user = await requireUser(uid, transaction);
      const otherHashes = user.installationHashes.filter((hash) => hash !== installationHash);
      transaction.update(getCollection('users').doc(uid), {
        installationHashes: [...otherHashes, installationHash].slice(-MAX_INSTALLATIONS_PER_USER),
        timeZone: resolveTimeZone(timeZone) ?? 'UTC',
      });
    });
    return {};
  },
  { secrets: [signInCodeKey] },
);
