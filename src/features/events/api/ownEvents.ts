import { type Event, eventSchema, getAttendanceId, timestampSchema } from '@inkgrove/domain';
import {
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  type QueryConstraint,
  startAfter,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import { fetchPage, type Page, type PageCursor } from '@/lib/firebase/fetchDocuments';
import { parseSnapshot } from '@/lib/firebase/parseSnapshot';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

import { fetchEvent } from './eventDocuments';
import { EVENT_PAGE_SIZE, queryVisibleEvents } from './eventLists';
import {
  ATTENDANCES,
  MAX_UPCOMING_COUNT,
  type ParticipantCollection,
  queryOwnParticipations,
  queryUpcomingParticipations,
  WAITLIST_ENTRIES,
} from './participants';

// A count is billed as one read per 1,000 index entries.
const MAX_COUNT = 1000;

/** Parses the sort key of the past list from an attendance or from an event. */
const sortKeySchema = z.union([
  z.object({ eventId: z.string(), eventEndsAt: timestampSchema }),
  z
    .object({ id: z.string(), endsAt: timestampSchema })
    .transform(({ id, endsAt }) => ({ eventId: id, eventEndsAt: endsAt })),
]);

/** One request per event: the rules deny a whole query by id when one of its events is hidden. */
async function fetchEventsByIds(session: Session, keys: { eventId: string }[]): Promise<Event[]> {
  const events = await Promise.all(keys.map(({ eventId }) => fetchEvent(session, eventId)));
  return events.filter((event) => event !== null);
}

function queryUpcomingHostedEvents(session: Session, ...constraints: QueryConstraint[]): Query {
  return queryVisibleEvents(
    session,
    where('hostId', '==', session.uid),
    where('endsAt', '>', new Date(session.clock.getTime())),
    orderBy('endsAt'),
    ...constraints,
  );
}

export function fetchHostedEvents(session: Session, cursor: PageCursor): Promise<Page<Event>> {
  return fetchPage(queryUpcomingHostedEvents(session), eventSchema, EVENT_PAGE_SIZE, cursor);
}

export function subscribeToHostedEventIds(
  session: Session,
  observer: Observer<string[]>,
): Unsubscribe {
  const limitedQuery = queryUpcomingHostedEvents(session, limit(MAX_UPCOMING_COUNT));
  const eventIdSchema = eventSchema.transform(({ id }) => id);
  return subscribeToQuery(limitedQuery, eventIdSchema, observer);
}

async function fetchParticipatedEvents(
  session: Session,
  collection: ParticipantCollection,
  cursor: PageCursor,
): Promise<Page<Event>> {
  const participations = queryUpcomingParticipations(session, collection);
  const page = await fetchPage(participations, sortKeySchema, EVENT_PAGE_SIZE, cursor);
  return { ...page, items: await fetchEventsByIds(session, page.items) };
}

/** Pages through the joined events. The first page adds the next waitlisted and hosted ones. */
export async function fetchPlannedEvents(
  session: Session,
  cursor: PageCursor,
): Promise<Page<Event>> {
  if (cursor !== null) {
    return fetchParticipatedEvents(session, ATTENDANCES, cursor);
  }
  const [joined, waitlisted, hosted] = await Promise.all([
    fetchParticipatedEvents(session, ATTENDANCES, null),
    fetchParticipatedEvents(session, WAITLIST_ENTRIES, null),
    fetchHostedEvents(session, null),
  ]);
  return { ...joined, items: [...joined.items, ...waitlisted.items, ...hosted.items] };
}

/** Merges the hosted and the joined events that have ended, latest first. */
export async function fetchPastEvents(session: Session, cursor: PageCursor): Promise<Page<Event>> {
  const cursorKey = cursor && parseSnapshot(cursor, sortKeySchema);
  const listConstraints = (
    endField: string,
    toDocumentId: (eventId: string) => string,
  ): QueryConstraint[] => [
    where(endField, '<=', new Date(session.clock.getTime())),
    orderBy(endField, 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursorKey
      ? [startAfter(new Date(cursorKey.eventEndsAt), toDocumentId(cursorKey.eventId))]
      : []),
    limit(EVENT_PAGE_SIZE),
  ];
  const hostedEvents = queryVisibleEvents(
    session,
    where('hostId', '==', session.uid),
    ...listConstraints('endsAt', (eventId) => eventId),
  );
  const attendances = queryOwnParticipations(
    session,
    ATTENDANCES,
    ...listConstraints('eventEndsAt', (eventId) => getAttendanceId(eventId, session.uid)),
  );

  const results = await Promise.all([
    getDocsFromServer(hostedEvents),
    getDocsFromServer(attendances),
  ]);
  const keys = results
    .flatMap(({ docs }) => docs)
    .map((snapshot) => ({ snapshot, ...parseSnapshot(snapshot, sortKeySchema) }))
    .sort(
      (first, second) =>
        second.eventEndsAt - first.eventEndsAt || (first.eventId < second.eventId ? 1 : -1),
    )
    .slice(0, EVENT_PAGE_SIZE);
  return {
    items: await fetchEventsByIds(session, keys),
    nextCursor: keys[EVENT_PAGE_SIZE - 1]?.snapshot ?? null,
  };
}

/** Counts the events that the user has joined or hosted. */
export async function fetchOwnEventCount(session: Session): Promise<number> {
  const [joined, hosted] = await Promise.all([
    getCountFromServer(queryOwnParticipations(session, ATTENDANCES, limit(MAX_COUNT))),
    getCountFromServer(
      queryVisibleEvents(session, where('hostId', '==', session.uid), limit(MAX_COUNT)),
    ),
  ]);
  return joined.data().count + hosted.data().count;
}
