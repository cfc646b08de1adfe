import {
  type AttendeeDetails,
  attendeeDetailsSchema,
  type Event,
  type EventMode,
  eventSchema,
  isEventOpen,
} from '@inkgrove/domain';
import { z } from 'zod';

import type { Observer, Unsubscribe } from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import {
  NO_ATTENDEE_DETAILS,
  subscribeToAttendeeDetails,
  subscribeToEvent,
} from '../api/eventDocuments';
import { subscribeToHostedEventIds } from '../api/ownEvents';
import {
  ATTENDANCES,
  subscribeToParticipatedEventIds,
  WAITLIST_ENTRIES,
} from '../api/participants';

const plannedEventSchema = z.object({
  event: eventSchema,
  role: z.enum(['host', 'attendee', 'waitlisted']),
  details: attendeeDetailsSchema,
});
export type PlannedEvent = z.infer<typeof plannedEventSchema>;
type PlannedRole = PlannedEvent['role'];

/** The upcoming events that the user hosts, attends or waits for, by id. Readable offline. */
export const getPlannedEventStore = memoizePerSession((session) =>
  createPersistedStore(session.storage.cache, 'events/planned', z.record(plannedEventSchema), {}),
);

function createObserver<Value>(onData: (value: Value) => void): Observer<Value> {
  // The listener restarts by itself, and the device's copy stays meanwhile.
  return { onData, onError: (error) => reportError('plannedEventStore', error) };
}

/** Keeps the device's copy of one event current, with the details that `role` may read. */
function watchEvent(session: Session, eventId: string, role: PlannedRole): Unsubscribe {
  const { updateValue } = getPlannedEventStore(session).getState();
  /** The `mode` for which the details are watched, or null while they are unreadable. */
  let watchedMode: EventMode | null = null;
  let stopDetailsListener: Unsubscribe | null = null;

  function saveDetails(details: AttendeeDetails): void {
    updateValue((plannedEvents) => {
      const plannedEvent = plannedEvents[eventId];
      return plannedEvent
        ? { ...plannedEvents, [eventId]: { ...plannedEvent, details } }
        : plannedEvents;
    });
  }

  function saveEvent(event: Event | null): void {
    const canReadDetails =
      role !== 'waitlisted' && event !== null && isEventOpen(event, session.clock.getTime());
    updateValue(({ [eventId]: previous, ...otherEvents }) => {
      const details = (canReadDetails && previous?.details) || NO_ATTENDEE_DETAILS;
      return event === null ? otherEvents : { ...otherEvents, [eventId]: { event, role, details } };
    });
    const mode = canReadDetails ? event.mode : null;
    if (mode !== watchedMode) {
      watchedMode = mode;
      stopDetailsListener?.();
      stopDetailsListener =
        mode &&
        subscribeToAttendeeDetails(session, { id: eventId, mode }, createObserver(saveDetails));
    }
  }

  const stopEventListener = subscribeToEvent(session, eventId, createObserver(saveEvent));
  return () => {
    stopEventListener();
    stopDetailsListener?.();
  };
}

/** Returns an observer that watches each event of a list, and removes those that leave it. */
function observeEventIds(session: Session, role: PlannedRole): Observer<string[]> {
  const { updateValue } = getPlannedEventStore(session).getState();
  const unsubscribesById = new Map<string, Unsubscribe>();
  session.onDispose(() => unsubscribesById.forEach((unsubscribe) => unsubscribe()));

  return createObserver((eventIds) => {
    for (const [eventId, unsubscribe] of unsubscribesById) {
      if (!eventIds.includes(eventId)) {
        unsubscribe();
        unsubscribesById.delete(eventId);
      }
    }
    for (const eventId of eventIds.filter((id) => !unsubscribesById.has(id))) {
      unsubscribesById.set(eventId, watchEvent(session, eventId, role));
    }
    updateValue((plannedEvents) => {
      const entries = Object.entries(plannedEvents);
      const keptEntries = entries.filter(
        ([eventId, plannedEvent]) => plannedEvent.role !== role || eventIds.includes(eventId),
      );
      return keptEntries.length < entries.length ? Object.fromEntries(keptEntries) : plannedEvents;
    });
  });
}

const getListeners = memoizePerSession((session) => {
  const unsubscribes = [
    subscribeToHostedEventIds(session, observeEventIds(session, 'host')),
    subscribeToParticipatedEventIds(session, ATTENDANCES, observeEventIds(session, 'attendee')),
    subscribeToParticipatedEventIds(
      session,
      WAITLIST_ENTRIES,
      observeEventIds(session, 'waitlisted'),
    ),
  ];
  unsubscribes.forEach(session.onDispose);
  return unsubscribes;
});

/** Keeps the store current until the session ends. Later calls do nothing. */
export function startPlannedEventSync(session: Session): void {
  getListeners(session);
}
