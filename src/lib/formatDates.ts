import { HOUR_MS, MINUTE_MS } from '@inkgrove/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;

/** "18:02". */
export function formatTime(time: number | Date): string {
  return format(time, 'HH:mm');
}

/** "2 January", with the year when it is not the current one. */
export function formatDate(time: number | Date, now = Date.now()): string {
  return format(time, isSameYear(time, now) ? 'd MMMM' : 'd MMMM yyyy');
}

/** "Today", "Yesterday", "Tuesday", "2 January". */
export function formatDay(time: number, now = Date.now()): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return dayCount < DAYS_PER_WEEK ? format(time, 'EEEE') : formatDate(time, now);
}

function isRecent(time: number, now: number): boolean {
  return now - time < HOUR_MS || differenceInCalendarDays(now, time) === 0;
}

function formatDuration(durationMs: number): string {
  return durationMs < HOUR_MS
    ? `${Math.floor(durationMs / MINUTE_MS)} min`
    : `${Math.floor(durationMs / HOUR_MS)} h`;
}

/** "now", "2 min", "1 h", "Tue", "2 Jan": for the corner of a row. */
export function formatShortAge(time: number, now = Date.now()): string {
  if (now - time < MINUTE_MS) {
    return 'now';
  }
  if (isRecent(time, now)) {
    return formatDuration(now - time);
  }
  if (differenceInCalendarDays(now, time) < DAYS_PER_WEEK) {
    return format(time, 'EEE');
  }
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Just now", "20 min ago", "Yesterday", "2 January". */
export function formatTimeAgo(time: number, now = Date.now()): string {
  if (now - time < MINUTE_MS) {
    return 'Just now';
  }
  return isRecent(time, now) ? `${formatDuration(now - time)} ago` : formatDay(time, now);
}
