import { AppError } from '../errors';
import { createInitialFields } from './createListEntry';
import {
  type ListEntry,
  type ListEntryChanges,
  type ListStatus,
  MAX_PREVIOUS_READS,
} from './listEntry';
import { archiveCurrentRead, hasFinishedBook, isReread } from './reads';

const NO_PROGRESS = { isAbandoned: false, percent: 0, currentPage: null, finishedAt: null };

function getFinishedProgress({ totalPages }: ListEntry): ListEntryChanges {
  return { status: 'read', isAbandoned: false, percent: 100, currentPage: totalPages };
}

/** Completes the current read. `finishedAt` is null when the reader does not remember it. */
export function finishRead(entry: ListEntry, finishedAt: string | null): ListEntryChanges {
  const { startedAt } = entry;
  const isStartedLater = startedAt !== null && finishedAt !== null && startedAt > finishedAt;
  return {
    ...getFinishedProgress(entry),
    startedAt: isStartedLater ? null : startedAt,
    finishedAt,
  };
}

/** `today` is the reader's local date, as YYYY-MM-DD. */
export function finishReadToday(entry: ListEntry, today: string): ListEntryChanges {
  if (entry.status === 'read') {
    return {};
  }
  // A start date set in a time zone further east can be after today.
  return finishRead(
    entry,
    entry.startedAt !== null && entry.startedAt > today ? entry.startedAt : today,
  );
}

/** Starts a finished book from page 0 and moves its dates to `previousReads`. */
export function startReread(entry: ListEntry, today: string): ListEntryChanges {
  if (entry.status !== 'read') {
    return {};
  }
  if (entry.previousReads.length >= MAX_PREVIOUS_READS) {
    throw new AppError('read_limit', `previousReads holds its maximum of ${MAX_PREVIOUS_READS}`);
  }
  return {
    ...NO_PROGRESS,
    status: 'reading',
    startedAt: today,
    previousReads: archiveCurrentRead(entry),
    rereadCount: entry.rereadCount + 1,
  };
}

/** Discards the current read, finished or not. The latest earlier read becomes the current one. */
export function cancelReread(entry: ListEntry): ListEntryChanges {
  const latestRead = entry.previousReads.at(-1);
  if (latestRead === undefined) {
    return {};
  }
  return {
    ...getFinishedProgress(entry),
    startedAt: latestRead.startedAt,
    finishedAt: latestRead.finishedAt,
    previousReads: entry.previousReads.slice(0, -1),
    rereadCount: Math.max(0, entry.rereadCount - 1),
  };
}

/** Deletes a finished current read. Without an earlier one, the book returns to Want to read. */
export function deleteCurrentRead(entry: ListEntry): ListEntryChanges {
  return entry.previousReads.length > 0
    ? { ...cancelReread(entry), rating: entry.previousReads.at(-1)?.rating ?? entry.rating }
    : { ...NO_PROGRESS, status: 'want', startedAt: null };
}

/** A finish of an earlier day stays as an earlier read. One of today is taken as a wrong tap. */
function leaveRead(entry: ListEntry, status: ListStatus, today: string): ListEntryChanges {
  if (entry.finishedAt !== today) {
    return { ...startReread(entry, today), status, startedAt: status === 'want' ? null : today };
  }
  return status === 'want'
    ? { ...NO_PROGRESS, status }
    : { status, startedAt: entry.startedAt ?? today, finishedAt: null };
}

/** Never discards an earlier day's finish, and never counts a second read: `finishRead` does that. */
export function changeStatus(
  entry: ListEntry,
  status: ListStatus,
  today: string,
): ListEntryChanges {
  const changes = { status, isAbandoned: false };
  if (status === entry.status) {
    return changes;
  }
  if (entry.status === 'read') {
    return leaveRead(entry, status, today);
  }
  if (status === 'read') {
    return isReread(entry) ? cancelReread(entry) : finishReadToday(entry, today);
  }
  // A book moved from Reading to Want to read keeps its page.
  return status === 'reading' ? { ...changes, startedAt: entry.startedAt ?? today } : changes;
}

/** The status of a book that is being added. A removed book that was finished stays under Read. */
export function changeAddedStatus(
  entry: ListEntry,
  status: ListStatus,
  today: string,
): ListEntryChanges {
  return status === 'want' && hasFinishedBook(entry) ? {} : changeStatus(entry, status, today);
}

/** Marks a book in progress as not finished. It keeps its status and page. */
export function abandonReading(entry: ListEntry): ListEntryChanges {
  return entry.status === 'reading' ? { isAbandoned: true } : {};
}

/** True when the entry holds anything that the reader would have to enter again. */
export function hasHistory(entry: ListEntry): boolean {
  const { rating, review, startedAt, percent, ownCoverId } = entry;
  return (
    [rating, review, startedAt, ownCoverId].some((value) => value !== null) ||
    percent > 0 ||
    hasFinishedBook(entry)
  );
}

/** Removes and empties an entry. A private one stays private, should the book be added again. */
export function eraseHistory(entry: ListEntry, now: number): ListEntryChanges {
  const { book, addedAt, deletedAt, isPrivate } = entry;
  return { ...createInitialFields(book, addedAt), deletedAt: deletedAt ?? now, isPrivate };
}
