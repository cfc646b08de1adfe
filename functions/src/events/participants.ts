import { type Event, getEventRoomId, type WaitlistEntry } from '@inkgrove/domain';
import {
  type DocumentData,
  FieldValue,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { hasBlockBetween } from '../lib/blocks';
import { addPrivateRoomMember } from '../rooms/privateRooms';
import { isInAudience } from './eventAudience';
import { getParticipantReference } from './eventDocuments';

/** Returns the fields that a waitlist entry and an attendance share. */
export function createParticipantFields(
  event: Event,
  userId: string,
  handle: string,
): DocumentData {
  return {
    eventId: event.id,
    userId,
    handle,
    hostId: event.hostId,
    // Lets the rules admit a club member's query of who is going.
    clubId: event.clubId,
    eventEndsAt: Timestamp.fromMillis(event.endsAt),
    joinedAt: FieldValue.serverTimestamp(),
  };
}

/** Gives the user a seat, and with it the event's room. The caller updates `attendeeCount`. */
export function createAttendance(
  transaction: Transaction,
  event: Event,
  { userId, handle }: Pick<WaitlistEntry, 'userId' | 'handle'>,
): void {
  transaction.create(getParticipantReference('attendances', event.id, userId), {
    ...createParticipantFields(event, userId, handle),
    checkedIn: false,
  });
  if (!event.hidden) {
    addPrivateRoomMember(transaction, getEventRoomId(event.id), userId);
  }
}

/** False when the host is deleted, the user is outside the event's club, or either blocks the other. */
export async function canAttend(
  event: Event,
  userId: string,
  transaction?: Transaction,
): Promise<boolean> {
  return (
    event.hostId !== null &&
    (await isInAudience(event, userId, transaction)) &&
    !(await hasBlockBetween(event.hostId, userId, transaction))
  );
}

/** Updates each participant's copy of `event.endsAt`. */
export function writeParticipantEndTimes(
  transaction: Transaction,
  event: Event,
  attendances: WaitlistEntry[],
  waitlist: WaitlistEntry[],
): void {
  const fields = { eventEndsAt: Timestamp.fromMillis(event.endsAt) };
  for (const { userId } of attendances) {
    transaction.update(getParticipantReference('attendances', event.id, userId), fields);
  }
  for (const { userId } of waitlist) {
    transaction.update(getParticipantReference('waitlistEntries', event.id, userId), fields);
  }
}
