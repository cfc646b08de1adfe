import { type Coordinates, type Event, eventSchema, listNearbyCells } from '@inkgrove/domain';
import { orderBy, type Query, query, type QueryConstraint, where } from 'firebase/firestore';

import { fetchPage, type Page, type PageCursor } from '@/lib/firebase/fetchDocuments';
import { getCollection } from '@/lib/firebase/references';
import type { Session } from '@/lib/session/Session';

export const EVENT_PAGE_SIZE = 20;
const BOOK_EVENT_PAGE_SIZE = 5;

/** The rules admit a query on events only when it excludes hidden ones. */
export function queryVisibleEvents(session: Session, ...constraints: QueryConstraint[]): Query {
  return query(
    getCollection(session.firebase, 'events'),
    where('hidden', '==', false),
    ...constraints,
  );
}

function queryScheduledEvents(session: Session, ...filters: QueryConstraint[]): Query {
  return queryVisibleEvents(
    session,
    where('status', '==', 'scheduled'),
    ...filters,
    orderBy('startsAt'),
  );
}

export function fetchScheduledEvents(session: Session, cursor: PageCursor): Promise<Page<Event>> {
  return fetchPage(queryScheduledEvents(session), eventSchema, EVENT_PAGE_SIZE, cursor);
}

export function fetchOnlineEvents(session: Session, cursor: PageCursor): Promise<Page<Event>> {
  const onlineEvents = queryScheduledEvents(session, where('mode', '==', 'online'));
  return fetchPage(onlineEvents, eventSchema, EVENT_PAGE_SIZE, cursor);
}

/** The cells extend past the Nearby radius, so the caller still filters by distance. */
export function fetchEventsInNearbyCells(
  session: Session,
  origin: Coordinates,
  cursor: PageCursor,
): Promise<Page<Event>> {
  const nearbyEvents = queryScheduledEvents(
    session,
    where('geohash', 'in', listNearbyCells(origin)),
  );
  return fetchPage(nearbyEvents, eventSchema, EVENT_PAGE_SIZE, cursor);
}

export function fetchBookEvents(
  session: Session,
  bookId: string,
  cursor: PageCursor,
): Promise<Page<Event>> {
  const bookEvents = queryScheduledEvents(session, where('bookId', '==', bookId));
  return fetchPage(bookEvents, eventSchema, BOOK_EVENT_PAGE_SIZE, cursor);
}
