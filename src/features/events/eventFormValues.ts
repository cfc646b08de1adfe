import {
  type AttendeeDetails,
  calculateNextOccurrence,
  type Event,
  type EventInput,
  HOUR_MS,
  toEventInput,
} from '@inkgrove/domain';
import { addDays } from 'date-fns/addDays';

import { getDeviceTimeZone } from '@/lib/getDeviceTimeZone';

const DEFAULT_LEAD_DAY_COUNT = 7;
const DEFAULT_START_HOUR = 18;
const DEFAULT_DURATION_MS = 2 * HOUR_MS;
const DEFAULT_CAPACITY = 12;

export function createBlankValues(bookId: string | null, now: number): EventInput {
  const startsAt = addDays(now, DEFAULT_LEAD_DAY_COUNT).setHours(DEFAULT_START_HOUR, 0, 0, 0);
  return {
    title: '',
    description: '',
    bookId,
    genre: null,
    mode: 'in_person',
    place: null,
    onlineUrl: '',
    directions: '',
    recurrence: null,
    startsAt,
    endsAt: startsAt + DEFAULT_DURATION_MS,
    timeZone: getDeviceTimeZone(),
    capacity: DEFAULT_CAPACITY,
  };
}

/** The form shows an online event in the device's time zone, as every other screen does. */
export function createEditValues(event: Event, details: AttendeeDetails): EventInput {
  return { ...toEventInput(event, details), timeZone: getDeviceTimeZone() };
}

export function createNextValues(event: Event, details: AttendeeDetails, now: number): EventInput {
  return { ...createEditValues(event, details), ...calculateNextOccurrence(event, 'weekly', now) };
}
