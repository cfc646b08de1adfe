import {
  BOOK_FORMAT_LABELS,
  BOOK_FORMATS,
  type BookMarks,
  getReadingPosition,
  isPausedEntry,
  type ListEntry,
  MINUTES_PER_HOUR,
  parseLocalDate,
  type ReadingDates,
} from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

import { formatCount, formatNumber } from '@/lib/formatNumbers';

export const FORMAT_OPTIONS = BOOK_FORMATS.map((value) => ({
  value,
  label: BOOK_FORMAT_LABELS[value],
}));

function formatReadingDate(localDate: string): string {
  const date = parseLocalDate(localDate);
  return format(date, isThisYear(date) ? 'd MMMM' : 'd MMM yyyy');
}

/** "Started 2 January". */
export function describeStart({ startedAt, status, isAbandoned }: ListEntry): string {
  if (startedAt !== null) {
    return `Started ${formatReadingDate(startedAt)}`;
  }
  if (isAbandoned) {
    return 'Stopped';
  }
  return status === 'want' ? 'Not started' : 'In progress';
}

/** "2 January – 9 January", or as much of it as is known. */
export function describeReadingDates({ startedAt, finishedAt }: ReadingDates): string {
  if (finishedAt === null) {
    return startedAt === null ? 'No dates' : `Started ${formatReadingDate(startedAt)}`;
  }
  return startedAt === null
    ? `Finished ${formatReadingDate(finishedAt)}`
    : `${formatReadingDate(startedAt)} – ${formatReadingDate(finishedAt)}`;
}

/** The line above a row's progress bar: "Page 118 of 280". */
export function describeProgress(entry: ListEntry): string {
  const { status, currentPage, totalPages, finishedAt, isAbandoned } = entry;
  if (status === 'read') {
    return finishedAt === null ? 'Finished' : formatReadingDate(finishedAt);
  }
  if (isAbandoned) {
    return currentPage === null ? 'Stopped' : `Stopped at page ${formatNumber(currentPage)}`;
  }
  if (totalPages === null) {
    return currentPage === null ? describeStart(entry) : `Page ${formatNumber(currentPage)}`;
  }
  return currentPage === null
    ? formatCount(totalPages, 'page')
    : `Page ${formatNumber(currentPage)} of ${formatNumber(totalPages)}`;
}

/** "9 h 40", or "45 min", with no-break spaces. */
function formatListeningTime(minutes: number): string {
  const minuteText = String(minutes % MINUTES_PER_HOUR).padStart(2, '0');
  return minutes < MINUTES_PER_HOUR
    ? `${minutes}\u00a0min`
    : `${Math.floor(minutes / MINUTES_PER_HOUR)}\u00a0h\u00a0${minuteText}`;
}

/** `describeProgress` for the entry's owner: "Paused · Audio · 9 h 40 of 21 h 02". */
export function describeOwnProgress(entry: ListEntry, marks: BookMarks): string {
  const pausePrefix = isPausedEntry(entry, marks) ? 'Paused · ' : '';
  if (marks.format !== 'audio' || entry.status === 'read') {
    return pausePrefix + describeProgress(entry);
  }
  const { unit, value, total } = getReadingPosition(entry, marks);
  const position =
    unit === 'minutes'
      ? `${formatListeningTime(value)} of ${formatListeningTime(total)}`
      : describeStart(entry);
  return `${pausePrefix}Audio · ${position}`;
}
