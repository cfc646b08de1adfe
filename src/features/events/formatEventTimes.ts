import { type Event, toWallClock, NO_BREAK_SPACE } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDate, formatTime } from '@/lib/formatDates';

type TimedEvent = Pick<Event, 'mode' | 'startsAt' | 'endsAt' | 'timeZone'>;

/** An in-person time is the venue's; an online time is the reader's. */
export function toDisplayDate(event: TimedEvent, time: number): Date {
  return event.mode === 'in_person' ? toWallClock(time, event.timeZone) : new Date(time);
}

/** "Istanbul time" for Europe/Istanbul; "UTC" stays as it is. */
export function formatTimeZoneName(timeZone: string): string {
  const separatorIndex = timeZone.lastIndexOf('/');
  return separatorIndex < 0
    ? timeZone
    : `${timeZone.slice(separatorIndex + 1).replace(/_/g, ' ')} time`;
}

/** Returns null when the displayed time is also the reader's. */
export function formatTimeZoneLabel(event: TimedEvent): string | null {
  const isReaderTime = toDisplayDate(event, event.startsAt).getTime() === event.startsAt;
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
  const timeZoneLabel = formatTimeZoneLabel(event);
  return timeZoneLabel === null ? range : `${range} ${timeZoneLabel.replace(/ /g, NO_BREAK_SPACE)}`;
}
