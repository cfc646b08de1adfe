import { createUserContract } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { findUser } from '../lib/users';
import { ensureGenreRooms } from '../rooms/ensureGenreRooms';
import { insertUser } from './insertUser';
import { signInCodeKey } from './parameters';

export const createUser = createCallable(
  createUserContract,
  async ({ installationId }, uid) => {
    // Runs first: the app opens Rooms as soon as the user document exists.
    await ensureGenreRooms();
    await firestore.runTransaction(async (transaction) => {
      const deletionRequest = await transaction.get(getCollection('deletionRequests').doc(uid));
      if (deletionRequest.exists) {
        throw createError('permission-denied', 'account_deleted', `deletionRequests/${uid} exists`);
      }
      if ((await findUser(uid, transaction)) === null) {
        await insertUser(transaction, { id: uid, installationId });
      }
    });
    return {};
  },
  { secrets: [signInCodeKey] },
);
