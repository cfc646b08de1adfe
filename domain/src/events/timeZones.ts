import { isValid } from 'date-fns/isValid';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns a Date whose local fields are what a clock in `timeZone` shows at `time`. An older phone
 * lacks newer zone names, such as Europe/Kyiv; its own time zone then applies.
 */
export function toWallClock(time: number, timeZone: string): Date {
  const wallClock = toZonedTime(time, timeZone);
  return isValid(wallClock) ? wallClock : new Date(time);
}

/** The inverse of `toWallClock`. */
export function fromWallClock(wallClock: Date, timeZone: string): number {
  const date = fromZonedTime(wallClock, timeZone);
  return (isValid(date) ? date : wallClock).getTime();
}
