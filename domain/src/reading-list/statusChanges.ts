import {
  type ListEntry,
  type ListEntryChanges,
  type ListStatus,
  MAX_PREVIOUS_READS,
} from './listEntry';

/** `today` is the reader's local date, as YYYY-MM-DD. */
export function changeStatus(
  entry: ListEntry,
  status: ListStatus,
  today: string,
): ListEntryChanges {
  const changes = { status, isAbandoned: false };
  if (status === entry.status) {
    return changes;
  }
  if (status === 'read') {
    // A start date set in a time zone further east can be after today.
    const finishedAt =
      entry.startedAt !== null && entry.startedAt > today ? entry.startedAt : today;
    return { ...changes, percent: 100, currentPage: entry.totalPages, finishedAt };
  }
  if (status === 'reading') {
    return { ...changes, startedAt: entry.startedAt ?? today, finishedAt: null };
  }
  if (entry.status === 'read') {
    return { ...changes, percent: 0, currentPage: null, startedAt: null, finishedAt: null };
  }
  // A book moved from Reading to Want to read keeps its page.
  return changes;
}

/** Starts a finished book from page 0 and moves its dates to `previousReads`. */
export function startReread(entry: ListEntry, today: string): ListEntryChanges {
  if (entry.status !== 'read') {
    return {};
  }
  const { startedAt, finishedAt } = entry;
  return {
    status: 'reading',
    percent: 0,
    currentPage: null,
    startedAt: today,
    finishedAt: null,
    previousReads: [...entry.previousReads, { startedAt, finishedAt }].slice(-MAX_PREVIOUS_READS),
  };
}

/** Marks a book in progress as not finished. It keeps its status and page. */
export function abandonReading(entry: ListEntry): ListEntryChanges {
  return entry.status === 'reading' ? { isAbandoned: true } : {};
}
