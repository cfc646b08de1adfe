import { attendanceSchema, type Event, isEventOpen } from '@inkgrove/domain';

import { findEvent, queryParticipants } from '../events/eventDocuments';
import { syncEventRoom } from '../events/eventRoom';
import { updateDocuments } from '../lib/batches';
import { getCollection, readDocuments } from '../lib/documents';
import { createNotification } from '../notifications/createNotification';

const HIDDEN_EVENT_TITLE = 'Hidden meetup';

async function notifyAttendees(event: Event, actionId: string): Promise<void> {
  const attendances = await readDocuments(
    queryParticipants('attendances', event.id),
    attendanceSchema,
  );
  const fields = {
    type: event.hidden ? 'event_hidden' : 'event_restored',
    subjectId: event.id,
    subjectTitle: event.title,
    sourceId: actionId,
  } as const;
  await Promise.all(attendances.map(({ userId }) => createNotification({ userId, ...fields })));
}

/** Applies a hide or its undo to the event's room and star events, and tells who was going. */
export async function syncModeratedEvent(eventId: string, actionId: string): Promise<void> {
  const event = await findEvent(eventId);
  if (event === null) {
    return;
  }
  await syncEventRoom(eventId);
  await updateDocuments(getCollection('starEvents').where('targetId', '==', eventId), {
    targetTitle: event.hidden ? HIDDEN_EVENT_TITLE : event.title,
  });
  if (isEventOpen(event, Date.now())) {
    await notifyAttendees(event, actionId);
  }
}
