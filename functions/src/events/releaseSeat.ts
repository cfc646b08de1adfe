import { type Event, getEventRoomId } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { removePrivateRoomMember } from '../rooms/privateRooms';
import { findEvent, getEventReference, getParticipantReference } from './eventDocuments';
import { applyPromotions, planPromotions } from './waitlist';

/** Fills a freed seat from the waitlist. Returns false when the user had no seat or entry. */
export async function deleteParticipant(
  transaction: Transaction,
  event: Event,
  userId: string,
): Promise<boolean> {
  const attendance = await transaction.get(
    getParticipantReference('attendances', event.id, userId),
  );
  if (attendance.exists) {
    const updatedEvent = { ...event, attendeeCount: Math.max(0, event.attendeeCount - 1) };
    const plan = await planPromotions(transaction, updatedEvent);
    transaction.delete(attendance.ref);
    removePrivateRoomMember(transaction, getEventRoomId(event.id), userId);
    applyPromotions(transaction, updatedEvent, plan);
    return true;
  }

  const entry = await transaction.get(getParticipantReference('waitlistEntries', event.id, userId));
  if (!entry.exists) {
    return false;
  }
  transaction.delete(entry.ref);
  transaction.update(getEventReference(event.id), {
    waitlistCount: Math.max(0, event.waitlistCount - 1),
  });
  return true;
}

/**
 * Deletes the user's attendance or waitlist entry without notifying them, corrects the counts and,
 * while the event is open, promotes from the waitlist. Safe to repeat.
 */
export function releaseSeat(eventId: string, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const event = await findEvent(eventId, transaction);
    if (event !== null) {
      await deleteParticipant(transaction, event, userId);
    }
  });
}
