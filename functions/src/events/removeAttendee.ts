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
import { notifyParticipants } from './participants';
import { deleteParticipant } from './releaseSeat';
import { notifyPromotedUsers } from './waitlist';

/** Removes an attendee or a waitlisted user, and records the removal so that they cannot rejoin. */
export const removeAttendee = createCallable(removeAttendeeContract, async (request, uid) => {
  const { eventId, userId } = request;
  await requireUser(uid);

  const result = await firestore.runTransaction(async (transaction) => {
    const event = await requireEvent(eventId, transaction);
    requireHost(event, uid);
    requireOpen(event);
    const removal = await transaction.get(
      getParticipantReference('eventRemovals', eventId, userId),
    );
    const promotedEntries = removal.exists
      ? []
      : await deleteParticipant(transaction, event, userId);
    if (promotedEntries === null) {
      throw createAttendanceNotFoundError(eventId, userId);
    }
    transaction.set(removal.ref, { eventId, userId });
    return { event, promotedEntries };
  });

  await notifyParticipants(result.event, [{ userId }], { type: 'event_attendee_removed' });
  await notifyPromotedUsers(result.event, result.promotedEntries);
  return {};
});
