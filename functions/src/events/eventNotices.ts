import {
  type Event,
  eventSummarySchema,
  getNotificationId,
  type Notification,
  notificationSchema,
  type NotificationType,
} from '@inkgrove/domain';
import {
  type DocumentData,
  type DocumentReference,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';

import { getCollection, parseSnapshot } from '../lib/documents';

// A notice is written in the transaction that causes it, so neither can exist without the other.
// A recipient has one notification of each type for an event; a later one replaces it.

type ChangedFields = Notification['changedFields'];

export interface UpdateNotice {
  userId: string;
  changedFields: ChangedFields;
  isMailPending: boolean;
}

const pendingNoticeSchema = notificationSchema
  .pick({ changedFields: true, readAt: true })
  .passthrough();

function getNoticeReference(
  userId: string,
  type: NotificationType,
  eventId: string,
): DocumentReference {
  return getCollection('notifications').doc(getNotificationId(userId, type, eventId));
}

function createNoticeFields(event: Event, userId: string, type: NotificationType): DocumentData {
  // A cancellation has no actor, so that no block can hide it.
  const hasActor = type !== 'event_cancelled';
  return {
    userId,
    type,
    actorId: hasActor ? event.hostId : null,
    actorHandle: hasActor ? event.hostHandle : null,
    subjectId: event.id,
    subjectTitle: event.title,
    changedFields: [],
    eventSummary: eventSummarySchema.parse(event),
    createdAt: FieldValue.serverTimestamp(),
    readAt: null,
  };
}

/** With `isMailPending`, `mailEventNotices` also mails the notice. */
export function writeNotices(
  transaction: Transaction,
  event: Event,
  type: NotificationType,
  recipients: { userId: string; isMailPending?: boolean }[],
): void {
  for (const { userId, isMailPending = false } of recipients) {
    transaction.set(getNoticeReference(userId, type, event.id), {
      ...createNoticeFields(event, userId, type),
      isMailPending,
    });
  }
}

/** Adds the changes of the user's earlier notice, if that has not been both read and mailed. */
export async function planUpdateNotices(
  transaction: Transaction,
  eventId: string,
  notices: UpdateNotice[],
): Promise<UpdateNotice[]> {
  if (notices.length === 0) {
    return [];
  }
  const snapshots = await transaction.getAll(
    ...notices.map(({ userId }) => getNoticeReference(userId, 'event_updated', eventId)),
  );
  return notices.map((notice, index) => {
    const snapshot = snapshots[index];
    if (!snapshot?.exists) {
      return notice;
    }
    const earlier = parseSnapshot(snapshot, pendingNoticeSchema);
    const isEarlierMailPending = earlier.isMailPending === true;
    const earlierFields =
      earlier.readAt === null || isEarlierMailPending ? earlier.changedFields : [];
    return {
      userId: notice.userId,
      changedFields: [...new Set([...earlierFields, ...notice.changedFields])],
      isMailPending: notice.isMailPending || isEarlierMailPending,
    };
  });
}

export function writeUpdateNotices(
  transaction: Transaction,
  event: Event,
  notices: UpdateNotice[],
): void {
  for (const notice of notices) {
    transaction.set(getNoticeReference(notice.userId, 'event_updated', event.id), {
      ...createNoticeFields(event, notice.userId, 'event_updated'),
      ...notice,
    });
  }
}
