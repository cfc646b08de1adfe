import { removeAttendeeContract } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { requireUser } from '../lib/users';
import {
  createAttendanceNotFoundError,
  getParticipantReference,
  requireEvent,
  requireHost,
  requireOpen,
} from './eventDocuments';
import { writeNotices } from './eventNotices';
import { deleteParticipant } from './releaseSeat';

/** Removes an attendee or a waitlisted user, and records the removal so that they cannot rejoin. */
export const removeAttendee = createCallable(removeAttendeeContract, async (request, uid) => {
  const { eventId, userId } = request;
  await requireUser(uid);

  await firestore.runTransaction(async (transaction) => {
    const event = await requireEvent(eventId, transaction);
    requireHost(event, uid);
    requireOpen(event);
    const removal = await transaction.get(
      getParticipantReference('eventRemovals', eventId, userId),
    );
    if (removal.exists) {
      return;
    }
    if (!(await deleteParticipant(transaction, event, userId))) {
      throw createAttendanceNotFoundError(eventId, userId);
    }
    transaction.set(removal.ref, { eventId, userId });
    writeNotices(transaction, event, 'event_attendee_removed', [{ userId }]);
  });
  return {};
});
