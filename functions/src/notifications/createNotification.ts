import {
  getNotificationId,
  isSocialNotification,
  type Notification,
  type User,
} from '@inkgrove/domain';
import { type DocumentReference, FieldValue, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { hasBlocked } from '../lib/blocks';
import { getCollection } from '../lib/documents';
import { findUser } from '../lib/users';

export interface NotificationInput
  extends
    Pick<Notification, 'userId' | 'type' | 'subjectId'>,
    Partial<
      Pick<
        Notification,
        'actorId' | 'subjectTitle' | 'changedFields' | 'eventSummary' | 'moderationNotice'
      >
    > {
  /**
   * Identifies the occurrence, such as a message id: a recipient gets one notification per `type`
   * and `sourceId`. Defaults to `subjectId`.
   */
  sourceId?: string;
  /** Makes `mailEventNotices` mail the notification. */
  isMailPending?: boolean;
}

export function getNotificationReference(input: NotificationInput): DocumentReference {
  const { userId, type, subjectId, sourceId = subjectId } = input;
  return getCollection('notifications').doc(getNotificationId(userId, type, sourceId));
}

/** Records a notice that must arrive in the transaction that causes it. It checks nothing. */
export function writeNotification(
  transaction: Transaction,
  input: NotificationInput,
  actor: Pick<User, 'id' | 'handle'> | null = null,
): void {
  transaction.set(getNotificationReference(input), {
    userId: input.userId,
    type: input.type,
    actorId: actor?.id ?? null,
    actorHandle: actor?.handle ?? null,
    subjectId: input.subjectId,
    subjectTitle: input.subjectTitle ?? null,
    changedFields: input.changedFields ?? [],
    moderationNotice: input.moderationNotice ?? null,
    eventSummary: input.eventSummary ?? null,
    isMailPending: input.isMailPending ?? false,
    createdAt: FieldValue.serverTimestamp(),
    readAt: null,
  });
}

/** Creates a notification unless the recipient is deleted, muted it or blocked the actor. */
export async function createNotification(input: NotificationInput): Promise<void> {
  const { userId, type, actorId = null } = input;
  if (actorId === userId) {
    return;
  }

  const reference = getNotificationReference(input);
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

    writeNotification(transaction, input, actor);
  });
}
