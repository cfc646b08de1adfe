import {
  type Attendance,
  attendanceSchema,
  emptyObjectSchema,
  getAttendanceId,
  MAX_EVENT_CAPACITY,
  MAX_WAITLIST_LENGTH,
  type Schema,
  type WaitlistEntry,
  waitlistEntrySchema,
} from '@inkgrove/domain';
import { limit, orderBy, type Query, query, type QueryConstraint, where } from 'firebase/firestore';

import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import {
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

export const MAX_UPCOMING_COUNT = 100;

/** A collection with one document per event and user. */
export interface ParticipantCollection<Participant extends WaitlistEntry = WaitlistEntry> {
  id: 'attendances' | 'waitlistEntries';
  schema: Schema<Participant>;
  maxCountPerEvent: number;
}

export const ATTENDANCES: ParticipantCollection<Attendance> = {
  id: 'attendances',
  schema: attendanceSchema,
  maxCountPerEvent: MAX_EVENT_CAPACITY,
};

export const WAITLIST_ENTRIES: ParticipantCollection = {
  id: 'waitlistEntries',
  schema: waitlistEntrySchema,
  maxCountPerEvent: MAX_WAITLIST_LENGTH,
};

export function queryOwnParticipations(
  session: Session,
  collection: ParticipantCollection,
  ...constraints: QueryConstraint[]
): Query {
  return query(
    getCollection(session.firebase, collection.id),
    where('userId', '==', session.uid),
    ...constraints,
  );
}

export function queryUpcomingParticipations(
  session: Session,
  collection: ParticipantCollection,
): Query {
  const isUpcoming = where('eventEndsAt', '>', new Date(session.clock.getTime()));
  return queryOwnParticipations(session, collection, isUpcoming, orderBy('eventEndsAt'));
}

export function subscribeToParticipatedEventIds(
  session: Session,
  collection: ParticipantCollection,
  observer: Observer<string[]>,
): Unsubscribe {
  const limitedQuery = query(
    queryUpcomingParticipations(session, collection),
    limit(MAX_UPCOMING_COUNT),
  );
  const eventIdSchema = waitlistEntrySchema.transform(({ eventId }) => eventId);
  return subscribeToQuery(limitedQuery, eventIdSchema, observer);
}

/** Emits whether the host has removed the user from the event. */
export function subscribeToOwnRemoval(
  session: Session,
  eventId: string,
  { onData, onError }: Observer<boolean>,
): Unsubscribe {
  const removalId = getAttendanceId(eventId, session.uid);
  const reference = getDocumentReference(session.firebase, 'eventRemovals', removalId);
  return subscribeToDocument(reference, emptyObjectSchema, {
    onData: (removal) => onData(removal !== null),
    onError,
  });
}

export function subscribeToOwnParticipation<Participant extends WaitlistEntry>(
  session: Session,
  collection: ParticipantCollection<Participant>,
  eventId: string,
  { onData, onError }: Observer<Participant | null>,
): Unsubscribe {
  const ownDocument = queryOwnParticipations(
    session,
    collection,
    where('eventId', '==', eventId),
    limit(1),
  );
  return subscribeToQuery(ownDocument, collection.schema, {
    onData: ([participant]) => onData(participant ?? null),
    onError,
  });
}

/** Emits an event's participants in joining order. The list is empty for anyone but the host. */
export function subscribeToParticipants<Participant extends WaitlistEntry>(
  session: Session,
  collection: ParticipantCollection<Participant>,
  eventId: string,
  observer: Observer<Participant[]>,
): Unsubscribe {
  const participants = query(
    getCollection(session.firebase, collection.id),
    where('hostId', '==', session.uid),
    where('eventId', '==', eventId),
    orderBy('joinedAt'),
    limit(collection.maxCountPerEvent),
  );
  return subscribeToQuery(participants, collection.schema, observer);
}

/** Emits who is going to a club's event. The rules admit the club's members. */
export function subscribeToClubAttendances(
  session: Session,
  clubId: string,
  eventId: string,
  observer: Observer<Attendance[]>,
): Unsubscribe {
  const attendances = query(
    getCollection(session.firebase, 'attendances'),
    where('clubId', '==', clubId),
    where('eventId', '==', eventId),
    limit(MAX_EVENT_CAPACITY),
  );
  return subscribeToQuery(attendances, attendanceSchema, observer);
}
