import { format } from 'date-fns/format';
import type { z } from 'zod';

import { eventSchema } from './event';
import { formatTimeZoneName, isKnownTimeZone, toWallClock } from './timeZones';

/** When and where an event is, as a notification embeds it. Any user may read these fields. */
export const eventSummarySchema = eventSchema.pick({
  mode: true,
  startsAt: true,
  endsAt: true,
  timeZone: true,
  venueName: true,
  venueArea: true,
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

/** "Ludlow Library, Ludlow" or "Online". */
export function formatEventLocation({ mode, venueName, venueArea }: EventSummary): string {
  return mode === 'online' ? 'Online' : [venueName, venueArea].filter(Boolean).join(', ');
}

/** "Tuesday 2 February, 19:00 London time", for a recipient whose own time zone is unknown. */
export function formatZonedEventStart(event: EventSummary): string {
  const timeZone = isKnownTimeZone(event.timeZone) ? event.timeZone : 'UTC';
  const start = format(toWallClock(event.startsAt, timeZone), 'EEEE d MMMM, HH:mm');
  return `${start} ${formatTimeZoneName(timeZone)}`;
}
