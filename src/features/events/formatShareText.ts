import { type Event, isKnownTimeZone, toWallClock } from '@inkgrove/domain';
import { format } from 'date-fns/format';

import { getDeviceTimeZone } from '@/lib/getDeviceTimeZone';

import { formatTimeZoneName } from './formatEventTimes';

/** The recipient's time zone is unknown, so the text names the event's. It never holds the link. */
export function formatShareText(event: Event, appUrl: string): string {
  const timeZone = isKnownTimeZone(event.timeZone) ? event.timeZone : getDeviceTimeZone();
  const start = format(toWallClock(event.startsAt, timeZone), 'EEEE d MMMM, HH:mm');
  const location =
    event.mode === 'online'
      ? 'Online'
      : [event.venueName, event.venueArea].filter(Boolean).join(', ');
  return [
    `${event.title}, a meetup on Inkgrove`,
    `${start} ${formatTimeZoneName(timeZone)}`,
    location,
    appUrl,
  ].join('\n');
}
