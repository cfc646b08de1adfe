import {
  type Event,
  eventSchema,
  getAttendanceId,
  getEventPhase,
  type WaitlistEntry,
  waitlistEntrySchema,
} from '@inkgrove/domain';
import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import { createError } from '../lib/createError';
import { getCollection, readDocument, readDocuments } from '../lib/documents';

/** The collections with one document per event and user. */
type ParticipantCollectionId = 'attendances' | 'waitlistEntries' | 'eventRemovals';

export function getEventReference(eventId: string): DocumentReference {
  return getCollection('events').doc(eventId);
}

export function getParticipantReference(
  collectionId: ParticipantCollectionId,
  eventId: string,
  userId: string,
): DocumentReference {
  return getCollection(collectionId).doc(getAttendanceId(eventId, userId));
}

export function queryParticipants(collectionId: ParticipantCollectionId, eventId: string): Query {
  return getCollection(collectionId).where('eventId', '==', eventId);
}

/** Returns the fields that attendances and waitlist entries share. */
export function readParticipants(
  transaction: Transaction,
  collectionId: 'attendances' | 'waitlistEntries',
  eventId: string,
): Promise<WaitlistEntry[]> {
  return readDocuments(queryParticipants(collectionId, eventId), waitlistEntrySchema, transaction);
}

export function findEvent(eventId: string, transaction?: Transaction): Promise<Event | null> {
  return readDocument(getEventReference(eventId), eventSchema, transaction);
}

/** A missing event, a hidden event and a block all produce this error, so none can be told apart. */
export function createEventNotFoundError(eventId: string): Error {
  return createError('not-found', 'event_not_found', `eventId ${eventId} matches no visible event`);
}

export async function requireEvent(eventId: string, transaction?: Transaction): Promise<Event> {
  const event = await findEvent(eventId, transaction);
  if (event === null || event.hidden) {
    throw createEventNotFoundError(eventId);
  }
  return event;
}

export function requireHost(event: Event, uid: string): void {
  if (event.hostId !== uid) {
    const message = `user ${uid} is not the host of event ${event.id}`;
    throw createError('permission-denied', 'not_event_host', message);
  }
}

export function requireNotCancelled(event: Event): void {
  if (event.status === 'cancelled') {
    throw createError('failed-precondition', 'event_cancelled', `event ${event.id} is cancelled`);
  }
}

export function requireNotEnded(event: Event): void {
  if (getEventPhase(event, Date.now()) === 'ended') {
    throw createError('failed-precondition', 'event_ended', `event ${event.id} has ended`);
  }
}

export function requireOpen(event: Event): void {
  requireNotCancelled(event);
  requireNotEnded(event);
}

export function createAttendanceNotFoundError(eventId: string, userId: string): Error {
  return createError(
    'not-found',
    'attendance_not_found',
    `user ${userId} has not joined event ${eventId}`,
  );
}
