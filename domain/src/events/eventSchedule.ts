import { addWeeks } from 'date-fns/addWeeks';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { DAY_MS, MINUTE_MS } from '../durations';
import type { Event } from './event';
import { fromWallClock, toWallClock } from './timeZones';

const CHECK_IN_LEAD_MS = 30 * MINUTE_MS;
const CHECK_IN_GRACE_MS = DAY_MS;
const DAYS_PER_WEEK = 7;

export type EventTimes = Pick<Event, 'startsAt' | 'endsAt'>;
type EventSchedule = EventTimes & Pick<Event, 'status'>;
type ZonedEventTimes = EventTimes & Pick<Event, 'timeZone'>;
export type EventPhase = 'upcoming' | 'started' | 'ended' | 'cancelled';

/** Goes by `endsAt`, since the job that sets `status` to ended can be late. */
export function getEventPhase(event: EventSchedule, now: number): EventPhase {
  if (event.status !== 'scheduled') {
    return event.status;
  }
  if (now >= event.endsAt) {
    return 'ended';
  }
  return now >= event.startsAt ? 'started' : 'upcoming';
}

/** An open event can be joined, left, edited and cancelled. */
export function isEventOpen(event: EventSchedule, now: number): boolean {
  return event.status === 'scheduled' && now < event.endsAt;
}

export function isCheckInOpen({ startsAt, endsAt, status }: EventSchedule, now: number): boolean {
  return (
    status !== 'cancelled' &&
    now >= startsAt - CHECK_IN_LEAD_MS &&
    now <= endsAt + CHECK_IN_GRACE_MS
  );
}

/** Returns the first later week, after `now`, with the same weekday, local time and duration. */
export function calculateNextOccurrence(
  { startsAt, endsAt, timeZone }: ZonedEventTimes,
  now: number,
): EventTimes {
  const wallClock = toWallClock(startsAt, timeZone);
  for (let weekCount = 1; ; weekCount += 1) {
    const nextStartsAt = fromWallClock(addWeeks(wallClock, weekCount), timeZone);
    if (nextStartsAt > now) {
      return { startsAt: nextStartsAt, endsAt: nextStartsAt + endsAt - startsAt };
    }
  }
}

/** True when both are the nth such weekday of their month. A fifth is repeated as the last. */
function isSameWeekOfMonth(previous: Date, next: Date): boolean {
  const weekNumber = Math.ceil(previous.getDate() / DAYS_PER_WEEK);
  return weekNumber === 5
    ? next.getDate() + DAYS_PER_WEEK > getDaysInMonth(next)
    : Math.ceil(next.getDate() / DAYS_PER_WEEK) === weekNumber;
}

/** Returns the next two weekly occurrences, and the next monthly one unless it is among them. */
export function listNextOccurrences(event: ZonedEventTimes, now: number): EventTimes[] {
  const toDate = ({ startsAt }: EventTimes): Date => toWallClock(startsAt, event.timeZone);
  const first = calculateNextOccurrence(event, now);
  const second = calculateNextOccurrence(event, first.startsAt);
  let monthly = first;
  while (!isSameWeekOfMonth(toDate(event), toDate(monthly))) {
    monthly = calculateNextOccurrence(event, monthly.startsAt);
  }
  return monthly.startsAt > second.startsAt ? [first, second, monthly] : [first, second];
}
