import type { DeletionRequest } from '@inkgrove/domain';

import { auth, firestore } from '../lib/admin';
import { deleteDocuments, iteratePages } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { DELETION_POLICIES } from './deletionPolicies';
import { startDeletion } from './startDeletion';

/** An anonymous account that was merged into this one holds the same person's data. */
async function deleteMergedAccounts({
  userId,
  shouldEraseMessages,
}: DeletionRequest): Promise<void> {
  const query = getCollection('users').where('mergedIntoId', '==', userId);
  for await (const documents of iteratePages(query)) {
    await Promise.all(documents.map(({ id }) => startDeletion(id, shouldEraseMessages)));
  }
}

async function applyDeletionPolicies(request: DeletionRequest): Promise<void> {
  for (const [collectionId, policy] of Object.entries(DELETION_POLICIES)) {
    if (policy.action === 'custom') {
      await policy.apply(request);
    } else if (policy.action === 'delete') {
      for (const field of policy.userIdFields) {
        await deleteDocuments(
          firestore.collection(collectionId).where(field, '==', request.userId),
        );
      }
    }
  }
}

/** Safe to repeat and to interrupt. */
export async function deleteUserData(request: DeletionRequest): Promise<void> {
  await deleteMergedAccounts(request);
  await applyDeletionPolicies(request);
  // Unlike `deleteUser`, this succeeds for a user that is already deleted.
  const [failure] = (await auth.deleteUsers([request.userId])).errors;
  if (failure !== undefined) {
    throw new Error(`cannot delete Auth user ${request.userId}: ${failure.error.message}`);
  }
}
