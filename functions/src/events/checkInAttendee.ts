import { checkInAttendeeContract, isCheckInOpen } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { requireUser } from '../lib/users';
import { awardStars } from '../stars/awardStars';
import {
  createAttendanceNotFoundError,
  getParticipantReference,
  requireEvent,
  requireHost,
  requireNotCancelled,
} from './eventDocuments';

export const checkInAttendee = createCallable(checkInAttendeeContract, async (request, uid) => {
  const { eventId, userId } = request;
  await requireUser(uid);
  const event = await requireEvent(eventId);
  requireHost(event, uid);
  requireNotCancelled(event);
  if (!isCheckInOpen(event, Date.now())) {
    throw createError(
      'failed-precondition',
      'check_in_closed',
      `check-in for event ${eventId} is closed`,
    );
  }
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
