import { createUserContract } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { findUser } from '../lib/users';
import { ensureGenreRooms } from '../rooms/ensureGenreRooms';
import { generateHandle } from './handles';
import { insertUser } from './insertUser';

export const createUser = createCallable(createUserContract, async (_request, uid) => {
  // Runs first: the app opens Rooms as soon as the user document exists.
  await ensureGenreRooms();
  await firestore.runTransaction(async (transaction) => {
    const deletionRequest = await transaction.get(getCollection('deletionRequests').doc(uid));
    if (deletionRequest.exists) {
      throw createError('permission-denied', 'account_deleted', `deletionRequests/${uid} exists`);
    }
    if ((await findUser(uid, transaction)) === null) {
      const handle = await generateHandle(transaction);
      insertUser(transaction, { id: uid, handle, isAnonymous: true });
    }
  });
  return {};
});
