import { type Event, type EventMode, eventSchema } from '@inkgrove/domain';
import {
  limit,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  Timestamp,
  where,
} from 'firebase/firestore';

import {
  fetchDocuments,
  fetchPage,
  type Page,
  type PageCursor,
} from '@/lib/firebase/fetchDocuments';
import { getCollection } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

export const EVENT_PAGE_SIZE = 20;
/** For the events of a book or a club, which are one section of a screen. */
const SECTION_PAGE_SIZE = 5;
const MAP_EVENT_PAGE_SIZE = 50;
/** Firestore's limit for the values of an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;
const MAX_CANCELLED_EVENT_COUNT = 100;

/** Narrows the scheduled events. `mode` and `nearbyCells` exclude each other. */
export interface EventScope {
  mode?: EventMode;
  /** From `listNearbyCells`. They extend past the radius, so the caller filters by distance. */
  nearbyCells?: string[];
  /** From `selectEventSearchKey`. */
  searchKey?: string | null;
}

/** The rules admit a query on events only when it excludes hidden ones, and names a club or host. */
export function queryVisibleEvents(session: Session, ...constraints: QueryConstraint[]): Query {
  return query(
    getCollection(session.firebase, 'events'),
    where('hidden', '==', false),
    ...constraints,
  );
}

/** Queries public events. */
function queryScheduledEvents(session: Session, ...filters: QueryConstraint[]): Query {
  return queryVisibleEvents(
    session,
    where('clubId', '==', null),
    where('status', '==', 'scheduled'),
    ...filters,
    orderBy('startsAt'),
  );
}

export function fetchScheduledEvents(
  session: Session,
  { mode, nearbyCells, searchKey }: EventScope,
  cursor: PageCursor,
): Promise<Page<Event>> {
  const filters: QueryConstraint[] = [];
  if (mode) filters.push(where('mode', '==', mode));
  if (nearbyCells) filters.push(where('geohash', 'in', nearbyCells));
  if (searchKey) filters.push(where('searchKeys', 'array-contains', searchKey));
  return fetchPage(queryScheduledEvents(session, ...filters), eventSchema, EVENT_PAGE_SIZE, cursor);
}

/** `viewportCells` comes from `listViewportCells`, and extends past the viewport. */
export function fetchEventsInViewport(
  session: Session,
  viewportCells: string[],
  cursor: PageCursor,
): Promise<Page<Event>> {
  const mapEvents = queryScheduledEvents(
    session,
    where('geohashes', 'array-contains-any', viewportCells),
  );
  return fetchPage(mapEvents, eventSchema, MAP_EVENT_PAGE_SIZE, cursor);
}

export function fetchBookEvents(
  session: Session,
  bookId: string,
  cursor: PageCursor,
): Promise<Page<Event>> {
  const bookEvents = queryScheduledEvents(session, where('bookId', '==', bookId));
  return fetchPage(bookEvents, eventSchema, SECTION_PAGE_SIZE, cursor);
}

export function fetchClubEvents(
  session: Session,
  clubId: string,
  cursor: PageCursor,
): Promise<Page<Event>> {
  const clubEvents = queryVisibleEvents(
    session,
    where('clubId', '==', clubId),
    where('status', '==', 'scheduled'),
    orderBy('startsAt'),
  );
  return fetchPage(clubEvents, eventSchema, SECTION_PAGE_SIZE, cursor);
}

/** Returns the user's last events by their end, whether they are past or planned. */
export function fetchLatestHostedEvents(session: Session): Promise<Event[]> {
  const hostedEvents = queryVisibleEvents(
    session,
    where('hostId', '==', session.uid),
    orderBy('endsAt', 'desc'),
    limit(EVENT_PAGE_SIZE),
  );
  return fetchDocuments(hostedEvents, eventSchema);
}

/**
 * Emits the public events that start at one of `startTimes` and were cancelled after `sinceTime`, in
 * several batches. That costs a read for every 30 start times. A query by id cannot be used: the
 * rules deny it when one of its events is hidden.
 */
export function subscribeToCancelledEvents(
  session: Session,
  { startTimes, sinceTime }: { startTimes: number[]; sinceTime: number },
  observer: Observer<Event[]>,
): Unsubscribe {
  const unsubscribes: Unsubscribe[] = [];
  for (let start = 0; start < startTimes.length; start += MAX_IN_VALUE_COUNT) {
    const batch = startTimes.slice(start, start + MAX_IN_VALUE_COUNT);
    const cancelledEvents = queryVisibleEvents(
      session,
      where('clubId', '==', null),
      where(
        'startsAt',
        'in',
        batch.map((time) => Timestamp.fromMillis(time)),
      ),
      where('cancelledAt', '>', Timestamp.fromMillis(sinceTime)),
      limit(MAX_CANCELLED_EVENT_COUNT),
    );
    unsubscribes.push(subscribeToQuery(cancelledEvents, eventSchema, observer));
  }
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
