import {
  type CollectionId,
  DELETED_READER_HANDLE,
  type DeletionRequest,
  MESSAGE_TOMBSTONE_FIELDS,
} from '@inkgrove/domain';
import type { Query } from 'firebase-admin/firestore';

import { cancelEventWithNotices } from '../events/cancelEventWithNotices';
import { releaseAllSeats } from '../events/releaseUserSeats';
import { auth, firestore } from '../lib/admin';
import { deleteDocuments, iteratePages, updateDocuments } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { startDeletion } from './startDeletion';

/** Documents to delete, by the field that holds the uid. Their triggers correct the counts. */
const USER_ID_FIELDS: [CollectionId, string][] = [
  ['feedItems', 'actorId'],
  ['feedItems', 'userId'],
  ['activities', 'actorId'],
  ['follows', 'followerId'],
  ['follows', 'followeeId'],
  ['blocks', 'blockerId'],
  ['blocks', 'blockedId'],
  ['roomMembers', 'userId'],
  ['reactions', 'userId'],
  ['listEntries', 'userId'],
  ['eventRemovals', 'userId'],
  ['starEvents', 'userId'],
  ['notifications', 'userId'],
  ['notifications', 'actorId'],
  ['rateLimits', 'subjectId'],
];

function queryByUser(collectionId: CollectionId, field: string, userId: string): Query {
  return getCollection(collectionId).where(field, '==', userId);
}

async function detachHostedEvents(userId: string): Promise<void> {
  for await (const documents of iteratePages(queryByUser('events', 'hostId', userId))) {
    for (const { id, ref } of documents) {
      await cancelEventWithNotices(id);
      await getCollection('eventOnlineUrls').doc(id).delete();
      // Last, so that an interrupted run finds the event again.
      await ref.update({
        hostId: null,
        hostLevel: null,
        hostHandle: DELETED_READER_HANDLE,
        description: '',
      });
    }
  }
  await updateDocuments(queryByUser('attendances', 'hostId', userId), { hostId: null });
  await updateDocuments(queryByUser('waitlistEntries', 'hostId', userId), { hostId: null });
}

function detachMessages({ userId, shouldEraseMessages }: DeletionRequest): Promise<void> {
  return updateDocuments(firestore.collectionGroup('messages').where('authorId', '==', userId), {
    authorId: null,
    authorLevel: null,
    authorHandle: DELETED_READER_HANDLE,
    ...(shouldEraseMessages && MESSAGE_TOMBSTONE_FIELDS),
  });
}

/** An anonymous account that was merged into this one holds the same person's data. */
async function deleteMergedAccounts({
  userId,
  shouldEraseMessages,
}: DeletionRequest): Promise<void> {
  for await (const documents of iteratePages(queryByUser('users', 'mergedIntoId', userId))) {
    await Promise.all(documents.map(({ id }) => startDeletion(id, shouldEraseMessages)));
  }
}

/** Each step removes the uid that its query matches, so a repeated run continues where one stopped. */
export async function deleteUserData(request: DeletionRequest): Promise<void> {
  const { userId } = request;
  await deleteMergedAccounts(request);
  await detachHostedEvents(userId);
  await releaseAllSeats(userId);
  await detachMessages(request);
  await updateDocuments(queryByUser('books', 'createdBy', userId), { createdBy: null });
  for (const [collectionId, field] of USER_ID_FIELDS) {
    await deleteDocuments(queryByUser(collectionId, field, userId));
  }
  // Unlike `deleteUser`, this succeeds for a user that is already deleted.
  const [failure] = (await auth.deleteUsers([userId])).errors;
  if (failure !== undefined) {
    throw new Error(`cannot delete Auth user ${userId}: ${failure.error.message}`);
  }
}
