import { type Event, waitlistEntrySchema } from '@inkgrove/domain';
import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';

import { deleteDocuments } from '../lib/batches';
import { getCollection, readDocuments } from '../lib/documents';
import { awardStars } from '../stars/awardStars';
import { findEvent, getEventReference, queryParticipants } from './eventDocuments';
import { notifyParticipants } from './participants';

const MIN_ATTENDEE_COUNT_FOR_HOST_BONUS = 2;

/** The flag is written with the status, so the job completes a finalization that was interrupted. */
export function setFinalStatus(
  transaction: Transaction,
  eventId: string,
  status: 'cancelled' | 'ended',
): void {
  transaction.update(getEventReference(eventId), { status, isFinalizationPending: true });
}

export function queryPendingFinalizations(): Query {
  return getCollection('events').where('isFinalizationPending', '==', true);
}

async function awardHostBonus({ id, hostId, title, hidden, attendeeCount }: Event): Promise<void> {
  if (hostId !== null && !hidden && attendeeCount >= MIN_ATTENDEE_COUNT_FOR_HOST_BONUS) {
    await awardStars({ userId: hostId, action: 'host_event', targetId: id, targetTitle: title });
  }
}

async function notifyOfCancellation(event: Event): Promise<void> {
  for (const collectionId of ['attendances', 'waitlistEntries'] as const) {
    const participants = await readDocuments(
      queryParticipants(collectionId, event.id),
      waitlistEntrySchema,
    );
    await notifyParticipants(event, participants, { type: 'event_cancelled' });
  }
}

/** Applies the effects of an ended or cancelled status. Safe to repeat and to run concurrently. */
export async function finalizeEvent(eventId: string): Promise<void> {
  const event = await findEvent(eventId);
  if (event === null || event.status === 'scheduled') {
    return;
  }
  await (event.status === 'ended' ? awardHostBonus(event) : notifyOfCancellation(event));
  await deleteDocuments(queryParticipants('waitlistEntries', eventId));
  await deleteDocuments(queryParticipants('eventRemovals', eventId));
  await getEventReference(eventId).update({
    waitlistCount: 0,
    isFinalizationPending: FieldValue.delete(),
  });
}
