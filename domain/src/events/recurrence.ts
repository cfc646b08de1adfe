import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Event, Recurrence } from './event';
import type { EventTimes } from './eventSchedule';
import { fromWallClock, toWallClock } from './timeZones';

const DAYS_PER_WEEK = 7;
const WEEK_OF_MONTH_LABELS = ['First', 'Second', 'Third', 'Fourth', 'Last'];

type ZonedEventTimes = EventTimes & Pick<Event, 'timeZone'>;

/** Returns 1 for the first such weekday of the month, and at most 5. */
function getWeekOfMonth(date: Date): number {
  return Math.ceil(date.getDate() / DAYS_PER_WEEK);
}

/** True when both are the nth such weekday of their month. A fifth is repeated as the last. */
function isSameWeekOfMonth(first: Date, candidate: Date): boolean {
  return getWeekOfMonth(first) === 5
    ? candidate.getDate() + DAYS_PER_WEEK > getDaysInMonth(candidate)
    : getWeekOfMonth(candidate) === getWeekOfMonth(first);
}

/** Returns the first repeat that starts after `time`, with the same weekday, local time and length. */
export function calculateNextOccurrence(
  { startsAt, endsAt, timeZone }: ZonedEventTimes,
  recurrence: Recurrence,
  time: number,
): EventTimes {
  const firstStart = toWallClock(startsAt, timeZone);
  const weekStep = recurrence === 'fortnightly' ? 2 : 1;
  for (let weekCount = weekStep; ; weekCount += weekStep) {
    const candidate = addWeeks(firstStart, weekCount);
    const nextStartsAt = fromWallClock(candidate, timeZone);
    const isOnSchedule = recurrence !== 'monthly' || isSameWeekOfMonth(firstStart, candidate);
    if (isOnSchedule && nextStartsAt > time) {
      return { startsAt: nextStartsAt, endsAt: nextStartsAt + endsAt - startsAt };
    }
  }
}

/** Returns the next two weekly occurrences, and the next monthly one unless it is among them. */
export function listNextOccurrences(event: ZonedEventTimes, now: number): EventTimes[] {
  const first = calculateNextOccurrence(event, 'weekly', now);
  const second = calculateNextOccurrence(event, 'weekly', first.startsAt);
  const monthly = calculateNextOccurrence(event, 'monthly', now);
  return monthly.startsAt > second.startsAt ? [first, second, monthly] : [first, second];
}

/** "Every Tuesday", "Every other Tuesday" or "First Tuesday monthly". */
export function describeRecurrence(
  recurrence: Recurrence,
  startsAt: number,
  timeZone: string,
): string {
  const start = toWallClock(startsAt, timeZone);
  const weekday = format(start, 'EEEE');
  switch (recurrence) {
    case 'weekly':
      return `Every ${weekday}`;
    case 'fortnightly':
      return `Every other ${weekday}`;
    case 'monthly':
      return `${WEEK_OF_MONTH_LABELS[getWeekOfMonth(start) - 1]} ${weekday} monthly`;
  }
}
