import {
  type Event,
  formatTimeZoneName,
  getTimeZoneOffsetMs,
  isKnownTimeZone,
  MINUTE_MS,
  NO_BREAK_SPACE,
  toWallClock,
} from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDate, formatTime } from './formatDates';

export type TimedEvent = Pick<Event, 'mode' | 'startsAt' | 'endsAt' | 'timeZone'>;

/** An in-person time is the venue's; an online time is the reader's. */
export function toDisplayDate(event: TimedEvent, time: number): Date {
  return event.mode === 'in_person' ? toWallClock(time, event.timeZone) : new Date(time);
}

/** True when the device lacks the venue's time zone, so that `toDisplayDate` gives the reader's time. */
export function isVenueTimeUnknown({ mode, timeZone }: TimedEvent): boolean {
  return mode === 'in_person' && !isKnownTimeZone(timeZone);
}

/** Returns null when the displayed time is also the reader's. */
export function formatTimeZoneLabel(event: TimedEvent): string | null {
  const readerOffsetMs = -new Date(event.startsAt).getTimezoneOffset() * MINUTE_MS;
  const isReaderTime =
    event.mode === 'online' ||
    getTimeZoneOffsetMs(event.startsAt, event.timeZone) === readerOffsetMs;
  return isReaderTime ? null : formatTimeZoneName(event.timeZone);
}

/** "Saturday 16 January". */
export function formatEventDate(event: TimedEvent, now = Date.now()): string {
  const start = toDisplayDate(event, event.startsAt);
  return `${format(start, 'EEEE')} ${formatDate(start, now).replace(' ', NO_BREAK_SPACE)}`;
}

/** "15:00–17:00", "22:00 – 17 Jan 01:00" or "15:00–17:00 Istanbul time". */
export function formatEventTimeRange(event: TimedEvent): string {
  const start = toDisplayDate(event, event.startsAt);
  const end = toDisplayDate(event, event.endsAt);
  const range = isSameDay(start, end)
    ? `${formatTime(start)}–${formatTime(end)}`
    : `${formatTime(start)} – ${format(end, 'd MMM')} ${formatTime(end)}`;
  const timeZoneLabel = isVenueTimeUnknown(event) ? 'your time' : formatTimeZoneLabel(event);
  return timeZoneLabel === null ? range : `${range} ${timeZoneLabel.replace(/ /g, NO_BREAK_SPACE)}`;
}

/** "Sat 12:00 your time". Returns null when the displayed time is already the reader's. */
export function formatReaderTime(event: TimedEvent): string | null {
  return formatTimeZoneLabel(event) === null
    ? null
    : `${format(event.startsAt, 'EEE')} ${formatTime(event.startsAt)} your time`;
}
