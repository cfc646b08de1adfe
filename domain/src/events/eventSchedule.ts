import { DAY_MS, MINUTE_MS } from '../durations';
import type { Event } from './event';

const CHECK_IN_LEAD_MS = 30 * MINUTE_MS;
const CHECK_IN_GRACE_MS = DAY_MS;

export type EventTimes = Pick<Event, 'startsAt' | 'endsAt'>;
type EventSchedule = EventTimes & Pick<Event, 'status'>;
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
