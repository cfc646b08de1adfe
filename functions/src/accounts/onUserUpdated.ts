import { onDocumentUpdated } from 'firebase-functions/firestore';

import { firestore } from '../lib/admin';
import { getCollection } from '../lib/documents';
import { findUser } from '../lib/users';
import { syncPublicList } from '../reviews/publicEntries';
import { syncAllFollowerFeeds } from '../social/feeds';
import { forwardSuspension } from './suspensionRecords';
import { syncHandleCopies } from './syncHandleCopies';

function syncListVisibility(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const user = await findUser(userId, transaction);
    if (user !== null && !user.isAnonymous) {
      const { listVisibility } = user;
      transaction.update(getCollection('publicProfiles').doc(userId), { listVisibility });
    }
  });
}

export const onUserUpdated = onDocumentUpdated(
  { document: 'users/{userId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params }) => {
    const hasChanged = (field: string): boolean =>
      data?.before.get(field) !== data?.after.get(field);
    if (hasChanged('listVisibility')) {
      await syncListVisibility(params.userId);
      if ([data?.before, data?.after].some((user) => user?.get('listVisibility') === 'private')) {
        await syncAllFollowerFeeds(params.userId);
      }
    }
    if (hasChanged('listVisibility') || hasChanged('isAnonymous')) {
      await syncPublicList(params.userId);
    }
    if (data?.before.get('mergedIntoId')) {
      await forwardSuspension(params.userId);
    }
    if (hasChanged('handle')) {
      await syncHandleCopies(params.userId);
    }
  },
);
