import { ICalAlarmType, ICalCalendar } from 'ical-generator';

import { HOUR_MS, SECOND_MS } from '../durations';
import type { Coordinates } from '../geo';
import { maskSlurs } from '../moderation/slurs';
import type { AttendeeDetails, Event } from './event';
import { getEventPlace } from './eventFields';
import { formatEventLocation } from './eventSummary';

/** What the system's event editor and an .ics file both receive. */
export interface CalendarEntry {
  id: string;
  createdAt: number;
  title: string;
  notes: string;
  location: string;
  /** Null for an online event and for an approximate pin. */
  coordinates: Coordinates | null;
  startsAt: number;
  endsAt: number;
  alarmLeadMs: number;
}

/** `details` holds only what the user may read. */
export function createCalendarEntry(
  event: Event,
  details: AttendeeDetails,
  appUrl: string,
): CalendarEntry {
  const place = getEventPlace(event);
  const notes = [event.description, details.directions ?? ''].filter(Boolean).map(maskSlurs);
  return {
    id: `${event.id}@inkgrove`,
    createdAt: event.createdAt,
    title: event.title,
    notes: [...notes, appUrl].join('\n\n'),
    location: details.onlineUrl ?? formatEventLocation(event),
    coordinates: place === null || place.isApproximate ? null : { lat: place.lat, lng: place.lng },
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    alarmLeadMs: HOUR_MS,
  };
}

/** Returns the text of an .ics file. Times are in UTC, so it needs no time zone definition. */
export function formatCalendarFile(entry: CalendarEntry, now: number): string {
  const { location, coordinates } = entry;
  const calendar = new ICalCalendar({ prodId: '//Inkgrove//Meetups//EN' });
  calendar.createEvent({
    // The same id with a higher sequence replaces the entry from an earlier export.
    id: entry.id,
    sequence: Math.max(0, Math.floor((now - entry.createdAt) / SECOND_MS)),
    stamp: new Date(now),
    start: new Date(entry.startsAt),
    end: new Date(entry.endsAt),
    summary: entry.title,
    description: entry.notes,
    location:
      coordinates === null
        ? location
        : { title: location, geo: { lat: coordinates.lat, lon: coordinates.lng } },
    alarms: [{ type: ICalAlarmType.display, trigger: entry.alarmLeadMs / SECOND_MS }],
  });
  // RFC 5545 ends every line with CRLF; the library omits the last one.
  return `${calendar.toString()}\r\n`;
}
