import {
  type AttendeeDetails,
  type Book,
  createEventQueryFields,
  type Event,
  eventDirectionsSchema,
  type EventInput,
  eventOnlineUrlSchema,
  findEventViolations,
  getEventTimeZone,
  isKnownTimeZone,
  toEditableEventFields,
  type User,
} from '@inkgrove/domain';
import { type DocumentData, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { createError } from '../lib/createError';
import { getCollection, readDocument } from '../lib/documents';
import { requireLinkedAccount, requireNotSuspended, requireUser } from '../lib/users';
import { getEventReference } from './eventDocuments';
import { createEventRoom } from './eventRoom';

export async function requireEligibleHost(uid: string, transaction?: Transaction): Promise<User> {
  const user = await requireUser(uid, transaction);
  requireLinkedAccount(user);
  requireNotSuspended(user);
  return user;
}

/** `storedEvent` is null for a new event. */
export function requireValidInput(input: EventInput, storedEvent: Event | null): void {
  const [violation] = findEventViolations(input, storedEvent, Date.now());
  if (violation !== undefined) {
    const { field, reason } = violation;
    throw createError('invalid-argument', reason, `input.${field} violates ${reason}`);
  }
  const timeZone = getEventTimeZone(input);
  if (!isKnownTimeZone(timeZone)) {
    const message = `timeZone must be an IANA name, got "${timeZone}"`;
    throw createError('invalid-argument', 'invalid_request', message);
  }
}

/** Returns an event that nobody has joined. `book` replaces `input.bookId`. */
export function buildNewEvent(id: string, input: EventInput, host: User, book: Book | null): Event {
  return {
    ...toEditableEventFields(input),
    id,
    bookId: book?.id ?? null,
    book,
    hostId: host.id,
    hostHandle: host.handle,
    hostLevel: host.level,
    clubId: null,
    series: null,
    nextEventId: null,
    attendeeCount: 0,
    waitlistCount: 0,
    status: 'scheduled',
    hidden: false,
    createdAt: Date.now(),
  };
}

export function toStoredEvent(event: Event): DocumentData {
  const { id, startsAt, endsAt, createdAt, ...fields } = event;
  return {
    ...fields,
    ...createEventQueryFields(event),
    startsAt: Timestamp.fromMillis(startsAt),
    endsAt: Timestamp.fromMillis(endsAt),
    createdAt: Timestamp.fromMillis(createdAt),
  };
}

export async function readAttendeeDetails(
  eventId: string,
  transaction?: Transaction,
): Promise<AttendeeDetails> {
  const urlReference = getCollection('eventOnlineUrls').doc(eventId);
  const directionsReference = getCollection('eventDirections').doc(eventId);
  const link = await readDocument(urlReference, eventOnlineUrlSchema, transaction);
  const directions = await readDocument(directionsReference, eventDirectionsSchema, transaction);
  return { onlineUrl: link?.url ?? null, directions: directions?.text ?? null };
}

export function writeAttendeeDetails(
  transaction: Transaction,
  eventId: string,
  { mode, onlineUrl, directions }: EventInput,
): void {
  const urlReference = getCollection('eventOnlineUrls').doc(eventId);
  if (mode === 'online') {
    transaction.set(urlReference, { url: onlineUrl });
  } else {
    transaction.delete(urlReference);
  }
  const directionsReference = getCollection('eventDirections').doc(eventId);
  if (directions === '') {
    transaction.delete(directionsReference);
  } else {
    transaction.set(directionsReference, { text: directions });
  }
}

export async function deleteAttendeeDetails(eventId: string): Promise<void> {
  await getCollection('eventOnlineUrls').doc(eventId).delete();
  await getCollection('eventDirections').doc(eventId).delete();
}

export function writeNewEvent(transaction: Transaction, event: Event, input: EventInput): void {
  transaction.create(getEventReference(event.id), toStoredEvent(event));
  writeAttendeeDetails(transaction, event.id, input);
  createEventRoom(transaction, event);
}
