import { getNotificationId, isSocialNotification, type Notification } from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { hasBlocked } from '../lib/blocks';
import { getCollection } from '../lib/documents';
import { findUser } from '../lib/users';

export interface NotificationInput
  extends
    Pick<Notification, 'userId' | 'type' | 'subjectId'>,
    Partial<Pick<Notification, 'actorId' | 'subjectTitle' | 'changedFields'>> {
  /**
   * Identifies the occurrence, such as a message id: a recipient gets one notification per `type`
   * and `sourceId`. Defaults to `subjectId`.
   */
  sourceId?: string;
}

/** Creates a notification unless the recipient is deleted, muted it or blocked the actor. */
export async function createNotification(input: NotificationInput): Promise<void> {
  const { userId, type, subjectId, sourceId = subjectId } = input;
  // A cancellation has no actor, so that no block can hide it.
  const actorId = type === 'event_cancelled' ? null : (input.actorId ?? null);
  if (actorId === userId) {
    return;
  }

  const reference = getCollection('notifications').doc(getNotificationId(userId, type, sourceId));
  await firestore.runTransaction(async (transaction) => {
    const recipient = await findUser(userId, transaction);
    if (recipient === null || (await transaction.get(reference)).exists) {
      return;
    }
    if (actorId !== null && (await hasBlocked(userId, actorId, transaction))) {
      return;
    }
    const actor = actorId === null ? null : await findUser(actorId, transaction);
    if (isSocialNotification(type) && (!recipient.notificationsEnabled || actor === null)) {
      return;
    }

    transaction.create(reference, {
      userId,
      type,
      actorId: actor?.id ?? null,
      actorHandle: actor?.handle ?? null,
      subjectId,
      subjectTitle: input.subjectTitle ?? null,
      changedFields: input.changedFields ?? [],
      createdAt: FieldValue.serverTimestamp(),
      readAt: null,
    });
  });
}
