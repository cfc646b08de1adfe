import { format } from 'date-fns/format';

/** Returns the calendar date of `time` in the reader's time zone, as YYYY-MM-DD. */
export function formatLocalDate(time: number | Date): string {
  return format(time, 'yyyy-MM-dd');
}

/** Returns local noon of `localDate`. Without a time, `Date` would parse it as midnight in UTC. */
export function parseLocalDate(localDate: string): Date {
  return new Date(`${localDate}T12:00:00`);
}
