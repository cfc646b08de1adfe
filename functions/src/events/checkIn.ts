import {
  checkInAttendeeContract,
  type Event,
  isCheckInOpen,
  undoCheckInContract,
} from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { requireUser } from '../lib/users';
import { awardStars } from '../stars/awardStars';
import { applyStarRevocations, planStarRevocations } from '../stars/revokeStars';
import {
  createAttendanceNotFoundError,
  getParticipantReference,
  requireEvent,
  requireHost,
  requireNotCancelled,
} from './eventDocuments';

async function requireOpenCheckIn(eventId: string, hostId: string): Promise<Event> {
  await requireUser(hostId);
  const event = await requireEvent(eventId);
  requireHost(event, hostId);
  requireNotCancelled(event);
  if (!isCheckInOpen(event, Date.now())) {
    const message = `check-in for event ${eventId} is closed`;
    throw createError('failed-precondition', 'check_in_closed', message);
  }
  return event;
}

export const checkInAttendee = createCallable(checkInAttendeeContract, async (request, uid) => {
  const { eventId, userId } = request;
  const event = await requireOpenCheckIn(eventId, uid);
  const reference = getParticipantReference('attendances', eventId, userId);
  if (!(await reference.get()).exists) {
    throw createAttendanceNotFoundError(eventId, userId);
  }

  // The award comes first: after a failure between the two, the host can still tap Check in again.
  await awardStars({ userId, action: 'attend_event', targetId: eventId, targetTitle: event.title });
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      transaction.update(reference, { checkedIn: true });
    }
  });
  return {};
});

/** Reverses a mistaken check-in, with its stars. */
export const undoCheckIn = createCallable(undoCheckInContract, async ({ eventId, userId }, uid) => {
  await requireOpenCheckIn(eventId, uid);
  const reference = getParticipantReference('attendances', eventId, userId);

  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) {
      throw createAttendanceNotFoundError(eventId, userId);
    }
    const revocations = await planStarRevocations(transaction, [
      { userId, action: 'attend_event', targetId: eventId },
    ]);
    transaction.update(reference, { checkedIn: false });
    applyStarRevocations(transaction, revocations);
  });
  return {};
});
