import { isPublicVenue, type MeetingPlace } from '../geo';
import type { Notification } from '../notifications';
import type { Event } from './event';
import { type EventInput, getEventTimeZone } from './eventInput';
import { getGeohashCell } from './geohashCells';

type VenueFields = Pick<
  Event,
  'venueName' | 'venueType' | 'venueArea' | 'venueLat' | 'venueLng' | 'geohash'
>;
type EditableEventFields = Omit<EventInput, 'place' | 'onlineUrl'> & VenueFields;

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
    geohash: place === null ? null : getGeohashCell(place),
  };
}

/** Returns the fields of `events/{id}` that a host sets. They never include the online link. */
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
  const venue = { name, type, lat, lng, timeZone, area: event.venueArea ?? '' };
  return isPublicVenue(venue) ? venue : null;
}

export function toEventInput(event: Event, onlineUrl: string | null): EventInput {
  const { title, description, bookId, genre, mode, startsAt, endsAt, timeZone, capacity } = event;
  const sharedFields = { title, description, bookId, genre, mode, startsAt, endsAt, timeZone };
  return { ...sharedFields, capacity, place: getEventPlace(event), onlineUrl: onlineUrl ?? '' };
}

function isSamePlace(first: MeetingPlace | null, second: MeetingPlace | null): boolean {
  return first?.name === second?.name && first?.lat === second?.lat && first?.lng === second?.lng;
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
  return changedFields;
}
