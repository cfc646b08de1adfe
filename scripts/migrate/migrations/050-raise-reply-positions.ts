import { getSafePercent, type Message, messageSchema } from '@inkgrove/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from '../../../functions/src/lib/admin';
import { parseSnapshot } from '../../../functions/src/lib/documents';
import { findMessage } from '../../../functions/src/rooms/roomDocuments';
import type { Migration } from '../Migration';

/** Follows the whole chain of replies, so that the result does not depend on the order of documents. */
async function findHighestPercent(message: Message): Promise<number> {
  const { roomId, replyToId, sentAt } = message;
  const quotedMessage = replyToId === null ? null : await findMessage(roomId, replyToId);
  // Only an earlier message can have been answered, which also rules out a cycle.
  const quotedPercent =
    quotedMessage && quotedMessage.sentAt < sentAt ? await findHighestPercent(quotedMessage) : 0;
  return Math.max(getSafePercent(message) ?? 0, quotedPercent);
}

async function isOutdated(document: DocumentSnapshot): Promise<boolean> {
  const message = parseSnapshot(document, messageSchema);
  const percent = getSafePercent(message);
  return percent !== null && percent < (await findHighestPercent(message));
}

export const migration: Migration = {
  description: 'Raise each reply to the position of the message it answers',
  query: firestore.collectionGroup('messages'),
  isOutdated,
  migrateDocument: async (document, transaction) =>
    transaction.update(document.ref, {
      progressPercent: await findHighestPercent(parseSnapshot(document, messageSchema)),
    }),
};
