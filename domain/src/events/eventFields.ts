import { isPublicVenue, type MeetingPlace } from '../geo';
import type { Notification } from '../notifications';
import type { AttendeeDetails, Event } from './event';
import { type EventInput, getEventTimeZone } from './eventInput';
import { getGeohashCell } from './geohashCells';

type VenueFields = Pick<
  Event,
  | 'venueName'
  | 'venueType'
  | 'venueArea'
  | 'venueLat'
  | 'venueLng'
  | 'isVenueApproximate'
  | 'geohash'
>;
type EditableEventFields = Omit<EventInput, 'place' | 'onlineUrl' | 'directions' | 'recurrence'> &
  VenueFields;

export function countFreeSeats(event: Pick<Event, 'capacity' | 'attendeeCount'>): number {
  return Math.max(0, event.capacity - event.attendeeCount);
}

export function toVenueFields(place: MeetingPlace | null): VenueFields {
  return {
    venueName: place?.name ?? null,
    venueType: place?.type ?? null,
    venueArea: place?.area ?? null,
    venueLat: place?.lat ?? null,
    venueLng: place?.lng ?? null,
    isVenueApproximate: place?.isApproximate ?? false,
    geohash: place === null ? null : getGeohashCell(place),
  };
}

/** Returns the fields of `events/{id}` that a host sets. They never include the attendee details. */
export function toEditableEventFields(input: EventInput): EditableEventFields {
  const { title, description, bookId, genre, mode, startsAt, endsAt, capacity } = input;
  return {
    title,
    description,
    bookId,
    genre,
    mode,
    startsAt,
    endsAt,
    capacity,
    timeZone: getEventTimeZone(input),
    ...toVenueFields(mode === 'in_person' ? input.place : null),
  };
}

/** Returns null for an online event. */
export function getEventPlace(event: Event): MeetingPlace | null {
  const { venueName: name, venueType: type, venueLat: lat, venueLng: lng, timeZone } = event;
  if (name === null || type === null || lat === null || lng === null) {
    return null;
  }
  const isApproximate = event.isVenueApproximate ?? type === 'other';
  const venue = { name, type, lat, lng, timeZone, isApproximate, area: event.venueArea ?? '' };
  return isPublicVenue(venue) ? venue : null;
}

export function toEventInput(event: Event, details: AttendeeDetails): EventInput {
  const { title, description, bookId, genre, mode, startsAt, endsAt, timeZone, capacity } = event;
  const sharedFields = { title, description, bookId, genre, mode, startsAt, endsAt, timeZone };
  return {
    ...sharedFields,
    capacity,
    place: getEventPlace(event),
    onlineUrl: details.onlineUrl ?? '',
    directions: details.directions ?? '',
    recurrence: event.series?.recurrence ?? null,
  };
}

function isSamePlace(first: MeetingPlace | null, second: MeetingPlace | null): boolean {
  return (
    first?.name === second?.name &&
    first?.lat === second?.lat &&
    first?.lng === second?.lng &&
    Boolean(first?.isApproximate) === Boolean(second?.isApproximate)
  );
}

/** Lists the changes that attendees are notified of. */
export function listNotifiableChanges(
  before: EventInput,
  after: EventInput,
): Notification['changedFields'] {
  const changedFields: Notification['changedFields'] = [];
  if (before.startsAt !== after.startsAt || before.endsAt !== after.endsAt) {
    changedFields.push('time');
  }
  const isOnline = after.mode === 'online';
  if (before.mode !== after.mode || (!isOnline && !isSamePlace(before.place, after.place))) {
    changedFields.push('venue');
  }
  if (isOnline && before.onlineUrl !== after.onlineUrl) {
    changedFields.push('link');
  }
  if (before.directions !== after.directions) {
    changedFields.push('directions');
  }
  return changedFields;
}
