import { randomInt, randomUUID } from 'node:crypto';

import {
  type Attendance,
  type Coordinates,
  DAY_MS,
  type Event,
  type EventInput,
  getAttendanceId,
  HOUR_MS,
  type MeetingPlace,
  toEditableEventFields,
  toVenueFields,
  type WaitlistEntry,
} from '@inkgrove/domain';

import { createUniqueId } from './ids';

export const TEST_ONLINE_URL = 'https://meet.example.com/readers';

export const TEST_PLACE: MeetingPlace = {
  name: 'Beyazıt Devlet Kütüphanesi',
  type: 'library',
  area: 'Fatih, Istanbul',
  lat: 41.0107,
  lng: 28.9662,
  timeZone: 'Europe/Istanbul',
};

export function buildEventInput(overrides: Partial<EventInput> = {}): EventInput {
  const startsAt = overrides.startsAt ?? Date.now() + 90 * DAY_MS;
  return {
    title: 'Monsters and makers',
    description: 'We talk through volumes one and two.',
    bookId: null,
    genre: null,
    mode: 'in_person',
    place: TEST_PLACE,
    onlineUrl: TEST_ONLINE_URL,
    directions: '',
    recurrence: null,
    startsAt,
    endsAt: startsAt + 2 * HOUR_MS,
    timeZone: 'UTC',
    capacity: 12,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<Event> = {}): Event {
  return {
    ...toEditableEventFields(buildEventInput(overrides)),
    id: randomUUID(),
    hostId: createUniqueId('user'),
    hostHandle: 'elif.reads',
    hostLevel: 1,
    book: null,
    clubId: null,
    series: null,
    nextEventId: null,
    attendeeCount: 0,
    waitlistCount: 0,
    status: 'scheduled',
    hidden: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildWaitlistEntry(
  event: Event,
  userId: string,
  handle = 'Reader-4821',
): WaitlistEntry {
  return {
    id: getAttendanceId(event.id, userId),
    eventId: event.id,
    userId,
    handle,
    hostId: event.hostId,
    eventEndsAt: event.endsAt,
    joinedAt: Date.now(),
  };
}

export function buildAttendance(event: Event, userId: string, handle?: string): Attendance {
  return { ...buildWaitlistEntry(event, userId, handle), checkedIn: false };
}

export function buildVenueFields(coordinates: Coordinates) {
  return toVenueFields({ ...TEST_PLACE, ...coordinates });
}

/** Each Nearby test takes its own `lat` in the Southern Ocean, and each run its own longitude. */
export function createIsolatedPosition(lat: number): Coordinates {
  return { lat, lng: 2 * randomInt(-89, 89) };
}
