import {
  attendanceSchema,
  findMainViolation,
  isEventOpen,
  type ModerationCase,
  type NotificationType,
} from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { findEvent, queryParticipants } from '../events/eventDocuments';
import { readDocuments } from '../lib/documents';
import { createNotification, writeNotification } from '../notifications/createNotification';

/** Records the notice with the change that it reports. The caller checks that the author exists. */
export function notifyAuthor(
  transaction: Transaction,
  moderationCase: ModerationCase,
  type: 'content_under_review' | 'content_hidden' | 'content_restored',
  sourceId: string,
): void {
  const { target, content } = moderationCase;
  if (content.authorId !== null) {
    writeNotification(transaction, {
      userId: content.authorId,
      type,
      sourceId,
      subjectId: target.id,
      subjectTitle: content.title,
      moderationNotice: { targetType: target.type, violation: findMainViolation(moderationCase) },
    });
  }
}

/** Tells the attendees of an upcoming event that a moderator hid or restored it. */
export async function notifyEventAttendees(
  eventId: string,
  type: NotificationType,
  actionId: string,
): Promise<void> {
  const event = await findEvent(eventId);
  if (event === null || !isEventOpen(event, Date.now())) {
    return;
  }
  const attendances = await readDocuments(
    queryParticipants('attendances', eventId),
    attendanceSchema,
  );
  const fields = { type, subjectId: eventId, subjectTitle: event.title, sourceId: actionId };
  await Promise.all(attendances.map(({ userId }) => createNotification({ userId, ...fields })));
}
