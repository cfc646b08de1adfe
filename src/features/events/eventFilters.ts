import {
  calculateDistanceKm,
  type Coordinates,
  type Event,
  getEventPlace,
  NEARBY_RADIUS_KM,
} from '@inkgrove/domain';

export type OwnEventFilter = 'going' | 'hosting' | 'past';
export type EventFilter = 'all' | 'nearby' | 'online' | OwnEventFilter;

export function isOwnEventFilter(filter: EventFilter): filter is OwnEventFilter {
  return filter === 'going' || filter === 'hosting' || filter === 'past';
}

/** Returns null for an online event, or when location sharing is off. */
export function calculateEventDistanceKm(
  event: Event,
  position: Coordinates | null,
): number | null {
  const place = getEventPlace(event);
  return place && position && calculateDistanceKm(position, place);
}

export interface EventSelection {
  filter: EventFilter;
  position: Coordinates | null;
  blockedUserIds: ReadonlySet<string>;
  now: number;
}

export function isHostBlocked({ hostId }: Event, blockedUserIds: ReadonlySet<string>): boolean {
  return hostId !== null && blockedUserIds.has(hostId);
}

/** Applies the conditions that a query cannot express, and returns the events in display order. */
export function selectVisibleEvents(
  events: Event[],
  { filter, position, blockedUserIds, now }: EventSelection,
): Event[] {
  // An event that is rescheduled between two page requests arrives in both pages.
  const uniqueEvents = [...new Map(events.map((event) => [event.id, event])).values()];
  const allowedEvents = uniqueEvents.filter((event) => !isHostBlocked(event, blockedUserIds));
  if (filter === 'past') {
    return allowedEvents;
  }
  return allowedEvents
    .filter((event) => event.endsAt > now)
    .filter(
      (event) =>
        filter !== 'nearby' ||
        (calculateEventDistanceKm(event, position) ?? Infinity) <= NEARBY_RADIUS_KM,
    )
    .sort((first, second) => first.startsAt - second.startsAt);
}
