import { ICalCalendar } from 'ical-generator';

import { SECOND_MS } from '../durations';
import { maskSlurs } from '../moderation/slurs';
import type { Event } from './event';
import { getEventPlace } from './eventFields';

interface CalendarFileOptions {
  /** The deep link to the event. */
  appUrl: string;
  /** Null unless the user may read the link. */
  onlineUrl: string | null;
  now: number;
}

/** Returns the text of an .ics file. Times are in UTC, so it needs no time zone definition. */
export function createCalendarFile(
  event: Event,
  { appUrl, onlineUrl, now }: CalendarFileOptions,
): string {
  const place = getEventPlace(event);
  const calendar = new ICalCalendar({ prodId: '//Inkgrove//Meetups//EN' });
  calendar.createEvent({
    // The same id with a higher sequence replaces the entry from an earlier export.
    id: `${event.id}@inkgrove`,
    sequence: Math.max(0, Math.floor((now - event.createdAt) / SECOND_MS)),
    stamp: new Date(now),
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: event.title,
    description: [maskSlurs(event.description), appUrl].filter(Boolean).join('\n\n'),
    location:
      place === null
        ? (onlineUrl ?? 'Online')
        : [place.name, place.area].filter(Boolean).join(', '),
  });
  return calendar.toString();
}
