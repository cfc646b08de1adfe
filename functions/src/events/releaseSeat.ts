import type { Event, WaitlistEntry } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { findEvent, getEventReference, getParticipantReference } from './eventDocuments';
import { applyPromotions, notifyPromotedUsers, planPromotions } from './waitlist';

/** Returns the entries promoted into the freed seat, or null when the user had no seat or entry. */
export async function deleteParticipant(
  transaction: Transaction,
  event: Event,
  userId: string,
): Promise<WaitlistEntry[] | null> {
  const attendance = await transaction.get(
    getParticipantReference('attendances', event.id, userId),
  );
  if (attendance.exists) {
    const updatedEvent = { ...event, attendeeCount: Math.max(0, event.attendeeCount - 1) };
    const plan = await planPromotions(transaction, updatedEvent);
    transaction.delete(attendance.ref);
    applyPromotions(transaction, updatedEvent, plan);
    return plan.promotedEntries;
  }

  const entry = await transaction.get(getParticipantReference('waitlistEntries', event.id, userId));
  if (!entry.exists) {
    return null;
  }
  transaction.delete(entry.ref);
  transaction.update(getEventReference(event.id), {
    waitlistCount: Math.max(0, event.waitlistCount - 1),
  });
  return [];
}

/**
 * Deletes the user's attendance or waitlist entry without notifying them, corrects the counts and,
 * while the event is open, promotes from the waitlist. Safe to repeat.
 */
export async function releaseSeat(eventId: string, userId: string): Promise<void> {
  const { event, promotedEntries } = await firestore.runTransaction(async (transaction) => {
    const storedEvent = await findEvent(eventId, transaction);
    return {
      event: storedEvent,
      promotedEntries: storedEvent && (await deleteParticipant(transaction, storedEvent, userId)),
    };
  });
  if (event !== null && promotedEntries !== null) {
    await notifyPromotedUsers(event, promotedEntries);
  }
}
