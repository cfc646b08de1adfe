import {
  countFreeSeats,
  type Event,
  isEventOpen,
  isSuspended,
  MAX_WAITLIST_LENGTH,
  type WaitlistEntry,
  waitlistEntrySchema,
} from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../lib/documents';
import { findUser } from '../lib/users';
import { getEventReference, getParticipantReference, queryParticipants } from './eventDocuments';
import { writeNotices } from './eventNotices';
import { canAttend, createAttendance } from './participants';

interface PromotionPlan {
  promotedEntries: WaitlistEntry[];
  /** The promoted entries, and those ahead of them whose user cannot attend. */
  dequeuedEntries: WaitlistEntry[];
}

/** Selects who fills the free seats, in order. Pass `event` with its new capacity or attendeeCount. */
export async function planPromotions(
  transaction: Transaction,
  event: Event,
): Promise<PromotionPlan> {
  const plan: PromotionPlan = { promotedEntries: [], dequeuedEntries: [] };
  const freeSeatCount = isEventOpen(event, Date.now()) ? countFreeSeats(event) : 0;
  if (freeSeatCount === 0 || event.waitlistCount === 0) {
    return plan;
  }
  const query = queryParticipants('waitlistEntries', event.id).orderBy('joinedAt');
  const entries = await readDocuments(
    query.limit(MAX_WAITLIST_LENGTH),
    waitlistEntrySchema,
    transaction,
  );
  for (const entry of entries) {
    if (plan.promotedEntries.length === freeSeatCount) {
      break;
    }
    const user = await findUser(entry.userId, transaction);
    // A suspended user keeps their position for a later seat.
    if (user !== null && isSuspended(user, Date.now())) {
      continue;
    }
    plan.dequeuedEntries.push(entry);
    if (user !== null && (await canAttend(event, user.id, transaction))) {
      plan.promotedEntries.push(entry);
    }
  }
  return plan;
}

/** Writes the plan, its notices and both counts of `event`. */
export function applyPromotions(
  transaction: Transaction,
  event: Event,
  { promotedEntries, dequeuedEntries }: PromotionPlan,
): void {
  for (const { userId } of dequeuedEntries) {
    transaction.delete(getParticipantReference('waitlistEntries', event.id, userId));
  }
  promotedEntries.forEach((entry) => createAttendance(transaction, event, entry));
  writeNotices(transaction, event, 'event_waitlist_promoted', promotedEntries);
  transaction.update(getEventReference(event.id), {
    attendeeCount: event.attendeeCount + promotedEntries.length,
    waitlistCount: event.waitlistCount - dequeuedEntries.length,
  });
}
