import { z } from 'zod';

import type { ProgressUpdate } from '../journal/journalEntry';
import { type BookMarks, MAX_TOTAL_MINUTES } from './bookMarks';
import type { ListEntry } from './listEntry';
import { calculateProgressPercent, getProgressValue } from './progress';

export const MINUTES_PER_HOUR = 60;

export interface ReadingPosition {
  unit: ProgressUpdate['unit'];
  value: number;
  total: number;
}

/** The entry's percent is the source of truth, so switching the format keeps it. */
export function getReadingPosition(entry: ListEntry, marks: BookMarks): ReadingPosition {
  const { percent, totalPages } = entry;
  const { format, totalMinutes, listenedMinutes } = marks;
  if (format === 'audio' && totalMinutes !== null) {
    const isExact =
      listenedMinutes !== null &&
      entry.status === 'reading' &&
      calculateProgressPercent(listenedMinutes, totalMinutes) === percent;
    const value = isExact ? listenedMinutes : Math.round((percent * totalMinutes) / 100);
    return { unit: 'minutes', value, total: totalMinutes };
  }
  return format === 'audio' || totalPages === null
    ? { unit: 'percent', value: percent, total: 100 }
    : { unit: 'pages', value: getProgressValue(entry, 'pages'), total: totalPages };
}

/** Returns the reading that an edit from `before` to `after` stands for, or null when it is none. */
export function findProgressUpdate(
  before: ListEntry,
  after: ListEntry,
  marks: BookMarks,
  today: string,
): ProgressUpdate | null {
  const isSameRead = after.deletedAt === null && before.rereadCount === after.rereadCount;
  const isUntrackedFinish =
    after.status === 'read' && (before.percent === 0 || after.finishedAt !== today);
  const wasFinishedBefore =
    before.status === 'read' && (after.status === 'read' || before.finishedAt !== today);
  if (!isSameRead || isUntrackedFinish || wasFinishedBefore) {
    return null;
  }
  const { value: start } = getReadingPosition({ ...before, totalPages: after.totalPages }, marks);
  const { unit, value: end } = getReadingPosition(after, marks);
  return start === end
    ? null
    : { bookId: after.bookId, readNumber: after.rereadCount, unit, start, end };
}

const hoursTextSchema = z
  .string()
  .trim()
  .regex(/^\d{0,3}$/, 'Enter whole hours')
  .transform(Number);
const minutesTextSchema = z
  .string()
  .trim()
  .regex(/^[0-5]?\d?$/, 'Enter 0 to 59')
  .transform(Number);

/** Parses the time that a player shows, elapsed or remaining, and the audiobook's length. */
export const listeningFormSchema = z
  .object({
    mode: z.enum(['elapsed', 'remaining']),
    hours: hoursTextSchema,
    minutes: minutesTextSchema,
    lengthHours: hoursTextSchema,
    lengthMinutes: minutesTextSchema,
  })
  .transform((form, context) => {
    const typedMinutes = form.hours * MINUTES_PER_HOUR + form.minutes;
    const totalMinutes = form.lengthHours * MINUTES_PER_HOUR + form.lengthMinutes;
    if (totalMinutes === 0 || totalMinutes > MAX_TOTAL_MINUTES) {
      context.addIssue({ code: 'custom', path: ['lengthHours'], message: 'Enter the length' });
    } else if (typedMinutes > totalMinutes) {
      context.addIssue({ code: 'custom', path: ['hours'], message: 'Longer than the book' });
    }
    const listenedMinutes = form.mode === 'elapsed' ? typedMinutes : totalMinutes - typedMinutes;
    return { listenedMinutes, totalMinutes };
  });
