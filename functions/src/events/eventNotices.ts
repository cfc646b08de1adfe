import {
  type Event,
  eventSummarySchema,
  type Notification,
  notificationSchema,
  type NotificationType,
} from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseSnapshot } from '../lib/documents';
import { getNotificationReference, writeNotification } from '../notifications/createNotification';

// A notice is written in the transaction that causes it, so neither can exist without the other.
// A recipient has one notification of each type for an event; a later one replaces it.

export interface UpdateNotice {
  userId: string;
  changedFields: Notification['changedFields'];
  /** Makes `mailEventNotices` mail the notice too. */
  isMailPending: boolean;
}

const storedNoticeSchema = notificationSchema
  .pick({ changedFields: true, readAt: true })
  .extend({ isMailPending: z.boolean().default(false) });

export function writeNotices(
  transaction: Transaction,
  event: Event,
  type: NotificationType,
  recipients: (Partial<UpdateNotice> & { userId: string })[],
): void {
  const { id: subjectId, title: subjectTitle, hostId, hostHandle } = event;
  const subject = { type, subjectId, subjectTitle, eventSummary: eventSummarySchema.parse(event) };
  // A cancellation has no actor, so that no block can hide it.
  const actor =
    hostId === null || type === 'event_cancelled' ? null : { id: hostId, handle: hostHandle };
  for (const { userId, changedFields, isMailPending } of recipients) {
    writeNotification(transaction, { ...subject, userId, changedFields, isMailPending }, actor);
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
    ...notices.map(({ userId }) =>
      getNotificationReference({ userId, type: 'event_updated', subjectId: eventId }),
    ),
  );
  return notices.map((notice, index) => {
    const snapshot = snapshots[index];
    if (!snapshot?.exists) {
      return notice;
    }
    const earlier = parseSnapshot(snapshot, storedNoticeSchema);
    const earlierFields =
      earlier.readAt === null || earlier.isMailPending ? earlier.changedFields : [];
    return {
      userId: notice.userId,
      changedFields: [...new Set([...earlierFields, ...notice.changedFields])],
      isMailPending: notice.isMailPending || earlier.isMailPending,
    };
  });
}
