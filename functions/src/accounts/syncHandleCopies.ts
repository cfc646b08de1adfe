import type { DocumentData, Query } from 'firebase-admin/firestore';

import { syncMemberHandle } from '../clubs/membership';
import { MESSAGE_EDIT_FIELDS } from '../chat/messageEdits';
import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { findUser } from '../lib/users';

interface HandleCopy {
  collection: Query;
  userIdField: string;
  handleField: string;
  /** Written with a changed handle. */
  extraFields?: DocumentData;
}

const HANDLE_COPIES: HandleCopy[] = [
  {
    collection: firestore.collectionGroup('messages'),
    userIdField: 'authorId',
    handleField: 'authorHandle',
    extraFields: MESSAGE_EDIT_FIELDS,
  },
  { collection: getCollection('events'), userIdField: 'hostId', handleField: 'hostHandle' },
  { collection: getCollection('attendances'), userIdField: 'userId', handleField: 'handle' },
  { collection: getCollection('waitlistEntries'), userIdField: 'userId', handleField: 'handle' },
  { collection: getCollection('clubJoinRequests'), userIdField: 'userId', handleField: 'handle' },
  { collection: getCollection('blocks'), userIdField: 'blockedId', handleField: 'blockedHandle' },
  { collection: getCollection('feedItems'), userIdField: 'actorId', handleField: 'actorHandle' },
  {
    collection: getCollection('notifications'),
    userIdField: 'actorId',
    handleField: 'actorHandle',
  },
];

async function syncCollection(
  userId: string,
  { collection, userIdField, handleField, extraFields }: HandleCopy,
): Promise<void> {
  for await (const documents of iteratePages(collection.where(userIdField, '==', userId))) {
    // Each page re-reads the user, so a slow run cannot overwrite a later rename or a deletion.
    await firestore.runTransaction(async (transaction) => {
      const user = await findUser(userId, transaction);
      if (user === null) {
        return;
      }
      documents
        .filter((document) => document.get(handleField) !== user.handle)
        .forEach(({ ref }) =>
          transaction.update(ref, { ...extraFields, [handleField]: user.handle }),
        );
    });
  }
}

/** Writes the user's current handle to every document that embeds it. Safe to repeat. */
export async function syncHandleCopies(userId: string): Promise<void> {
  for (const handleCopy of HANDLE_COPIES) {
    await syncCollection(userId, handleCopy);
  }
  await syncMemberHandle(userId);
}
