import { type Event, toWallClock } from '@inkgrove/domain';
import { format } from 'date-fns/format';

import { formatTimeZoneName } from './formatEventTimes';

/** The recipient's time zone is unknown, so the text names the event's. It never holds the link. */
export function formatShareText(event: Event, appUrl: string): string {
  const start = format(toWallClock(event.startsAt, event.timeZone), 'EEEE d MMMM, HH:mm');
  const location =
    event.mode === 'online'
      ? 'Online'
      : [event.venueName, event.venueArea].filter(Boolean).join(', ');
  return [
    `${event.title}, a meetup on Inkgrove`,
    `${start} ${formatTimeZoneName(event.timeZone)}`,
    location,
    appUrl,
  ].join('\n');
}
