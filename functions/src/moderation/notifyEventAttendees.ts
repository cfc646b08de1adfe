import { attendanceSchema, isEventOpen, type NotificationType } from '@inkgrove/domain';

import { findEvent, queryParticipants } from '../events/eventDocuments';
import { readDocuments } from '../lib/documents';
import { createNotification } from '../notifications/createNotification';

/** Tells the host and attendees of an upcoming event that a moderator hid or restored it. */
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
  const userIds = attendances.map(({ userId }) => userId).concat(event.hostId ?? []);
  const fields = { type, subjectId: eventId, subjectTitle: event.title, sourceId: actionId };
  await Promise.all(userIds.map((userId) => createNotification({ userId, ...fields })));
}
