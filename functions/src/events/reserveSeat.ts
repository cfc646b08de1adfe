import {
  countFreeSeats,
  type Event,
  joinEventContract,
  MAX_WAITLIST_LENGTH,
} from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { requireNotSuspended, requireUser } from '../lib/users';
import {
  createEventNotFoundError,
  getEventReference,
  getParticipantReference,
  requireEvent,
  requireOpen,
} from './eventDocuments';
import { canAttend, createAttendance, createParticipantFields } from './participants';

// Joins of one event contend for its document; the SDK's default is 5 attempts.
const MAX_ATTEMPT_COUNT = 10;

interface SeatRequest {
  eventId: string;
  userId: string;
  allowWaitlist?: boolean;
}

async function requireJoinableEvent(
  transaction: Transaction,
  { eventId, userId }: SeatRequest,
): Promise<Event> {
  const removal = await transaction.get(getParticipantReference('eventRemovals', eventId, userId));
  const event = await requireEvent(eventId, transaction);
  if (!(await canAttend(event, userId, transaction))) {
    throw createEventNotFoundError(eventId);
  }
  requireOpen(event);
  if (event.hostId === userId) {
    throw createError(
      'failed-precondition',
      'host_cannot_join',
      `user ${userId} hosts event ${eventId}`,
    );
  }
  if (removal.exists) {
    const message = `user ${userId} was removed from event ${eventId}`;
    throw createError('permission-denied', 'attendee_removed', message);
  }
  return event;
}

function requireWaitlistSpace(event: Event, { allowWaitlist = false }: SeatRequest): void {
  if (!allowWaitlist) {
    const message = `event ${event.id} is at its capacity of ${event.capacity}`;
    throw createError('failed-precondition', 'event_full', message);
  }
  if (event.waitlistCount >= MAX_WAITLIST_LENGTH) {
    const message = `the waitlist of event ${event.id} has ${MAX_WAITLIST_LENGTH} entries`;
    throw createError('failed-precondition', 'waitlist_full', message);
  }
}

/** Creates an attendance, or a waitlist entry at capacity. Does nothing when either exists. */
function reserveSeat(request: SeatRequest): Promise<void> {
  const { eventId, userId } = request;
  const attendanceReference = getParticipantReference('attendances', eventId, userId);
  const entryReference = getParticipantReference('waitlistEntries', eventId, userId);

  return firestore.runTransaction(
    async (transaction) => {
      const user = await requireUser(userId, transaction);
      requireNotSuspended(user);
      const existingDocuments = await transaction.getAll(attendanceReference, entryReference);
      // The event is read last, so that its lock is held for the shortest time.
      const event = await requireJoinableEvent(transaction, request);
      if (existingDocuments.some(({ exists }) => exists)) {
        return;
      }

      if (countFreeSeats(event) > 0) {
        createAttendance(transaction, event, { userId, handle: user.handle });
        transaction.update(getEventReference(eventId), { attendeeCount: event.attendeeCount + 1 });
        return;
      }
      requireWaitlistSpace(event, request);
      transaction.create(entryReference, createParticipantFields(event, userId, user.handle));
      transaction.update(getEventReference(eventId), { waitlistCount: event.waitlistCount + 1 });
    },
    { maxAttempts: MAX_ATTEMPT_COUNT },
  );
}

export const joinEvent = createCallable(joinEventContract, async (request, uid) => {
  await reserveSeat({ ...request, userId: uid });
  return {};
});
