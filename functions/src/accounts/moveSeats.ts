import { type Event, getEventRoomId, getRoomMemberId, type User } from '@inkgrove/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { findEvent, getParticipantReference } from '../events/eventDocuments';
import { canAttend } from '../events/participants';
import { deleteParticipant } from '../events/releaseSeat';
import { firestore } from '../lib/admin';
import { iteratePages, moveDocuments } from '../lib/batches';
import { getCollection } from '../lib/documents';

interface SeatMove {
  collectionId: 'attendances' | 'waitlistEntries';
  eventId: string;
  sourceId: string;
  target: User;
}

/** False when the target hosts the event, cannot join it, or has the same or a better position. */
async function canTakeOver(
  transaction: Transaction,
  event: Event,
  { collectionId, target }: SeatMove,
): Promise<boolean> {
  const conflicts = await transaction.getAll(
    getParticipantReference(collectionId, event.id, target.id),
    getParticipantReference('attendances', event.id, target.id),
    getParticipantReference('eventRemovals', event.id, target.id),
  );
  return (
    event.hostId !== target.id &&
    !conflicts.some(({ exists }) => exists) &&
    (await canAttend(event, target.id, transaction))
  );
}

async function moveSeat(transaction: Transaction, seatMove: SeatMove): Promise<void> {
  const { collectionId, eventId, sourceId, target } = seatMove;
  const getMemberReference = (userId: string): DocumentReference =>
    getCollection('roomMembers').doc(getRoomMemberId(getEventRoomId(eventId), userId));
  const event = await findEvent(eventId, transaction);
  const seat = await transaction.get(getParticipantReference(collectionId, eventId, sourceId));
  if (event === null || !seat.exists) {
    return;
  }
  if (!(await canTakeOver(transaction, event, seatMove))) {
    // A seat at an event that has started stays, since it counts toward the host's bonus.
    if (event.startsAt > Date.now()) {
      await deleteParticipant(transaction, event, sourceId);
    }
    return;
  }

  const membership = await transaction.get(getMemberReference(sourceId));
  // The seat replaces a waitlist entry of the target.
  await deleteParticipant(transaction, event, target.id);
  transaction.create(getParticipantReference(collectionId, eventId, target.id), {
    ...seat.data(),
    userId: target.id,
    handle: target.handle,
  });
  transaction.delete(seat.ref);
  if (membership.exists) {
    transaction.set(getMemberReference(target.id), { ...membership.data(), userId: target.id });
    transaction.delete(membership.ref);
  }
}

/** Gives the target the source's seats, waitlist positions and removals. Safe to repeat. */
export async function moveSeats(sourceId: string, target: User): Promise<void> {
  await moveDocuments(
    getCollection('eventRemovals').where('userId', '==', sourceId),
    (removal) => getParticipantReference('eventRemovals', removal.get('eventId'), target.id),
    { userId: target.id },
  );
  // Waitlist entries go first, so that one promoted meanwhile is found among the attendances.
  for (const collectionId of ['waitlistEntries', 'attendances'] as const) {
    const query = getCollection(collectionId).where('userId', '==', sourceId);
    for await (const documents of iteratePages(query)) {
      for (const document of documents) {
        const seatMove = { collectionId, eventId: document.get('eventId'), sourceId, target };
        await firestore.runTransaction((transaction) => moveSeat(transaction, seatMove));
      }
    }
  }
}
