import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** Returns a Date whose local fields are what a clock in `timeZone` shows at `time`. */
export function toWallClock(time: number, timeZone: string): Date {
  return toZonedTime(time, timeZone);
}

/** The inverse of `toWallClock`. */
export function fromWallClock(wallClock: Date, timeZone: string): number {
  return fromZonedTime(wallClock, timeZone).getTime();
}
