import { type Reaction, reactionSchema } from '@inkgrove/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';

import {
  countDocuments,
  getCollection,
  getMessageCollection,
  parseSnapshot,
} from '../lib/documents';
import { reconcileField } from '../lib/reconcileField';
import { MESSAGE_EDIT_FIELDS } from './messageEdits';

export function updateReactionCount({
  roomId,
  messageId,
  type,
}: Pick<Reaction, 'roomId' | 'messageId' | 'type'>): Promise<void> {
  const query = getCollection('reactions')
    .where('roomId', '==', roomId)
    .where('messageId', '==', messageId)
    .where('type', '==', type);
  return reconcileField(
    getMessageCollection(roomId).doc(messageId),
    `reactionCounts.${type}`,
    () => countDocuments(query),
    MESSAGE_EDIT_FIELDS,
  );
}

export const onReactionWritten = onDocumentWritten(
  { document: 'reactions/{reactionId}', retry: true },
  async ({ data }) => {
    // A changed reaction affects the counts of its old and its new type.
    for (const snapshot of [data?.before, data?.after]) {
      if (snapshot?.exists) {
        await updateReactionCount(parseSnapshot(snapshot, reactionSchema));
      }
    }
  },
);
