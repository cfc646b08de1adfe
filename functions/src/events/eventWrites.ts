import {
  type Book,
  type Event,
  type EventInput,
  findEventViolations,
  isKnownTimeZone,
  toEditableEventFields,
  type User,
} from '@inkgrove/domain';
import { type DocumentData, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { requireBook } from '../books/requireBook';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { requireLinkedAccount, requireNotSuspended, requireUser } from '../lib/users';

export async function requireEligibleHost(uid: string, transaction: Transaction): Promise<User> {
  const user = await requireUser(uid, transaction);
  requireLinkedAccount(user);
  requireNotSuspended(user);
  return user;
}

async function resolveBook(bookId: string | null, storedEvent: Event | null): Promise<Book | null> {
  if (bookId === null) {
    return null;
  }
  // An unchanged book is kept, so that an event stays editable after its custom book is deleted.
  return bookId === storedEvent?.bookId ? storedEvent.book : requireBook(bookId);
}

/** Validates `input` and returns the fields to store. `storedEvent` is null for a new event. */
export async function createEventFields(
  input: EventInput,
  host: User,
  storedEvent: Event | null,
): Promise<DocumentData> {
  const [violation] = findEventViolations(input, storedEvent, Date.now());
  if (violation !== undefined) {
    const { field, reason } = violation;
    throw createError('invalid-argument', reason, `input.${field} violates ${reason}`);
  }
  const fields = toEditableEventFields(input);
  if (!isKnownTimeZone(fields.timeZone)) {
    const message = `timeZone must be an IANA name, got "${fields.timeZone}"`;
    throw createError('invalid-argument', 'invalid_request', message);
  }
  return {
    ...fields,
    startsAt: Timestamp.fromMillis(input.startsAt),
    endsAt: Timestamp.fromMillis(input.endsAt),
    book: await resolveBook(input.bookId, storedEvent),
    hostId: host.id,
    hostHandle: host.handle,
    hostLevel: host.level,
  };
}

export function writeOnlineUrl(transaction: Transaction, eventId: string, input: EventInput): void {
  const reference = getCollection('eventOnlineUrls').doc(eventId);
  if (input.mode === 'online') {
    transaction.set(reference, { url: input.onlineUrl });
  } else {
    transaction.delete(reference);
  }
}
