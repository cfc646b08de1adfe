import type { Event } from '@inkgrove/domain';
import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';

import { deleteDocuments } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { awardStars } from '../stars/awardStars';
import { findEvent, getEventReference, queryParticipants } from './eventDocuments';
import { createRoomExpiryFields } from './eventRoom';
import { continueSeries } from './eventSeries';

const MIN_ATTENDEE_COUNT_FOR_HOST_BONUS = 2;

/** The flag is written with the status, so the job completes a finalization that was interrupted. */
export function setFinalStatus(
  transaction: Transaction,
  eventId: string,
  status: 'cancelled' | 'ended',
): void {
  transaction.update(getEventReference(eventId), {
    status,
    isFinalizationPending: true,
    // Open lists listen for this field, so they read no earlier cancellation.
    ...(status === 'cancelled' && { cancelledAt: FieldValue.serverTimestamp() }),
  });
}

export function queryPendingFinalizations(): Query {
  return getCollection('events').where('isFinalizationPending', '==', true);
}

async function awardHostBonus({ id, hostId, title, hidden, attendeeCount }: Event): Promise<void> {
  if (hostId !== null && !hidden && attendeeCount >= MIN_ATTENDEE_COUNT_FOR_HOST_BONUS) {
    await awardStars({ userId: hostId, action: 'host_event', targetId: id, targetTitle: title });
  }
}

/** Applies the effects of an ended or cancelled status. Safe to repeat and to run concurrently. */
export async function finalizeEvent(eventId: string, now: number): Promise<void> {
  const event = await findEvent(eventId);
  if (event === null || event.status === 'scheduled') {
    return;
  }
  if (event.status === 'ended') {
    await awardHostBonus(event);
  }
  if (event.series !== null) {
    await continueSeries(eventId, now);
  }
  await deleteDocuments(queryParticipants('waitlistEntries', eventId));
  await deleteDocuments(queryParticipants('eventRemovals', eventId));
  await getEventReference(eventId).update({
    ...createRoomExpiryFields(now),
    waitlistCount: 0,
    isFinalizationPending: FieldValue.delete(),
  });
}
