import { MAX_MESSAGES_PER_MINUTE, MINUTE_MS } from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { countDocuments, getCollection } from '../lib/documents';
import { findUser } from '../lib/users';

/** Pauses the author for a minute when the minute that ends at `sentAt` is used up, in any rooms. */
export async function applyMessageRateLimit(authorId: string, sentAt: number): Promise<void> {
  const messageCount = await countDocuments(
    firestore
      .collectionGroup('messages')
      .where('authorId', '==', authorId)
      .where('sentAt', '>', Timestamp.fromMillis(sentAt - MINUTE_MS))
      .where('sentAt', '<=', Timestamp.fromMillis(sentAt))
      .limit(MAX_MESSAGES_PER_MINUTE),
  );
  if (messageCount < MAX_MESSAGES_PER_MINUTE) {
    return;
  }

  const rateLimitedUntil = sentAt + MINUTE_MS;
  await firestore.runTransaction(async (transaction) => {
    const user = await findUser(authorId, transaction);
    if (user !== null && (user.rateLimitedUntil ?? 0) < rateLimitedUntil) {
      transaction.update(getCollection('users').doc(authorId), {
        rateLimitedUntil: Timestamp.fromMillis(rateLimitedUntil),
      });
    }
  });
}
