import {
  calculateDistanceKm,
  type Coordinates,
  type Event,
  getEventPlace,
  NEARBY_RADIUS_KM,
} from '@inkgrove/domain';

export type OwnEventFilter = 'going' | 'hosting' | 'past';
export type EventFilter = 'all' | 'nearby' | 'town' | 'online' | OwnEventFilter;

export function isOwnEventFilter(filter: EventFilter): filter is OwnEventFilter {
  return filter === 'going' || filter === 'hosting' || filter === 'past';
}

/** The list opens on the chosen town, and shows all events when a filter has lost its centre. */
export function resolveEventFilter(
  selectedFilter: EventFilter | null,
  { position, town }: { position: Coordinates | null; town: Coordinates | null },
): { filter: EventFilter; areaCenter: Coordinates | null } {
  const filter = selectedFilter ?? 'town';
  if (filter !== 'nearby' && filter !== 'town') return { filter, areaCenter: null };
  const areaCenter = filter === 'nearby' ? position : town;
  return { filter: areaCenter ? filter : 'all', areaCenter };
}

/** Returns null for an online event, or without a `position`. */
export function calculateEventDistanceKm(
  event: Event,
  position: Coordinates | null,
): number | null {
  const place = getEventPlace(event);
  return place && position && calculateDistanceKm(position, place);
}

export interface EventSelection {
  filter: EventFilter;
  /** Keeps only the events within the Nearby radius of this point. */
  areaCenter: Coordinates | null;
  blockedUserIds: ReadonlySet<string>;
  now: number;
}

export function isHostBlocked({ hostId }: Event, blockedUserIds: ReadonlySet<string>): boolean {
  return hostId !== null && blockedUserIds.has(hostId);
}

/** Applies the conditions that a query cannot express, and returns the events in display order. */
export function selectVisibleEvents(
  events: Event[],
  { filter, areaCenter, blockedUserIds, now }: EventSelection,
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
        areaCenter === null ||
        (calculateEventDistanceKm(event, areaCenter) ?? Infinity) <= NEARBY_RADIUS_KM,
    )
    .sort((first, second) => first.startsAt - second.startsAt);
}
