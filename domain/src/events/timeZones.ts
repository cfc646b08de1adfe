import { UTCDate } from '@date-fns/utc';

import { DAY_MS, SECOND_MS } from '../durations';

/** Renamed zones. Hermes on iOS accepts only one name of each pair, usually the older, second one. */
const TIME_ZONE_ALIASES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
  ['UTC', 'GMT'],
];

const CLOCK_FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  hour12: false,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
};

const formattersByTimeZone = new Map<string | undefined, Intl.DateTimeFormat>();

/** `timeZone` is undefined for the device's zone. Throws a RangeError for an unknown name. */
function getClockFormatter(timeZone: string | undefined): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { ...CLOCK_FORMAT_OPTIONS, timeZone });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

function isAcceptedName(timeZone: string): boolean {
  try {
    getClockFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the name by which this runtime knows `timeZone`, or undefined when it has none. */
export function resolveTimeZone(timeZone: string): string | undefined {
  const aliases = TIME_ZONE_ALIASES.find((names) => names.includes(timeZone)) ?? [];
  return [timeZone, ...aliases].find(isAcceptedName);
}

export function isKnownTimeZone(timeZone: string): boolean {
  return resolveTimeZone(timeZone) !== undefined;
}

/** Returns how far the clock of `timeZone` is ahead of UTC. An unknown zone reads as the device's. */
export function getTimeZoneOffsetMs(time: number, timeZone: string): number {
  const clockText = getClockFormatter(resolveTimeZone(timeZone)).format(time);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0, second = 0] = clockText
    .split(/\D+/)
    .map(Number);
  // With `hour12: false`, some runtimes write midnight as 24.
  const clockTime = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return clockTime - Math.floor(time / SECOND_MS) * SECOND_MS;
}

/**
 * Returns a date whose fields are what a clock in `timeZone` shows at `time`. It is a UTCDate, since
 * a plain Date cannot hold a time that the device's own zone skips in spring.
 */
export function toWallClock(time: number, timeZone: string): Date {
  return new UTCDate(time + getTimeZoneOffsetMs(time, timeZone));
}

/** The inverse of `toWallClock`. A repeated time is its first instance; a skipped one moves later. */
export function fromWallClock(wallClock: Date, timeZone: string): number {
  const clockTime = Date.UTC(
    wallClock.getFullYear(),
    wallClock.getMonth(),
    wallClock.getDate(),
    wallClock.getHours(),
    wallClock.getMinutes(),
    wallClock.getSeconds(),
    wallClock.getMilliseconds(),
  );
  const timeByEarlierOffset = clockTime - getTimeZoneOffsetMs(clockTime - DAY_MS, timeZone);
  const timeByLaterOffset = clockTime - getTimeZoneOffsetMs(clockTime + DAY_MS, timeZone);
  const matchingTime = [timeByEarlierOffset, timeByLaterOffset].find(
    (time) => time + getTimeZoneOffsetMs(time, timeZone) === clockTime,
  );
  return matchingTime ?? timeByEarlierOffset;
}

/** "Istanbul time" for Europe/Istanbul; "UTC" stays as it is. */
export function formatTimeZoneName(timeZone: string): string {
  const separatorIndex = timeZone.lastIndexOf('/');
  return separatorIndex < 0
    ? timeZone
    : `${timeZone.slice(separatorIndex + 1).replace(/_/g, ' ')} time`;
}
