import {
  type AttendeeDetails,
  attendeeDetailsSchema,
  type Event,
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

type PlannedEventStore = ReturnType<typeof createPersistedStore<Record<string, PlannedEvent>>>;

function createObserver<Value>(onData: (value: Value) => void): Observer<Value> {
  // The listener restarts by itself, and the device's copy stays meanwhile.
  return { onData, onError: (error) => reportError('plannedEventStore', error) };
}

/** Keeps the device's copy of one event current, with the details that `role` may read. */
function watchEvent(
  session: Session,
  store: PlannedEventStore,
  eventId: string,
  role: PlannedRole,
): Unsubscribe {
  const { updateValue } = store.getState();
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
    if (canReadDetails) {
      stopDetailsListener ??= subscribeToAttendeeDetails(
        session,
        eventId,
        createObserver(saveDetails),
      );
    } else {
      stopDetailsListener?.();
      stopDetailsListener = null;
    }
  }

  const stopEventListener = subscribeToEvent(session, eventId, createObserver(saveEvent));
  return () => {
    stopEventListener();
    stopDetailsListener?.();
  };
}

function createPlannedEventStore(session: Session): PlannedEventStore {
  const store = createPersistedStore(
    session.storage.cache,
    'events/planned',
    z.record(plannedEventSchema),
    {},
  );

  /** Returns an observer that watches each event of the list, and forgets those that leave it. */
  function observeEventIds(role: PlannedRole): Observer<string[]> {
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
        unsubscribesById.set(eventId, watchEvent(session, store, eventId, role));
      }
      store.getState().updateValue((plannedEvents) => {
        const entries = Object.entries(plannedEvents);
        const keptEntries = entries.filter(
          ([eventId, plannedEvent]) => plannedEvent.role !== role || eventIds.includes(eventId),
        );
        return keptEntries.length < entries.length
          ? Object.fromEntries(keptEntries)
          : plannedEvents;
      });
    });
  }

  session.onDispose(subscribeToHostedEventIds(session, observeEventIds('host')));
  session.onDispose(
    subscribeToParticipatedEventIds(session, ATTENDANCES, observeEventIds('attendee')),
  );
  session.onDispose(
    subscribeToParticipatedEventIds(session, WAITLIST_ENTRIES, observeEventIds('waitlisted')),
  );
  return store;
}

/** The upcoming events that the user hosts, attends or waits for, by id. Readable offline. */
export const getPlannedEventStore = memoizePerSession(createPlannedEventStore);
