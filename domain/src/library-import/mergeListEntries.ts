import { DAY_MS } from '../durations';
import {
  type FinishedRead,
  type ListEntry,
  type ListEntryChanges,
  MAX_PREVIOUS_READS,
  type ReadingDates,
} from '../reading-list/listEntry';
import { formatLocalDate } from '../reading-list/localDates';
import { deriveProgress } from '../reading-list/progress';
import { archiveCurrentRead, listFinishedReads } from '../reading-list/reads';
import { mergeReads } from './mergeReads';

const UNDATED_READ: ReadingDates = { startedAt: null, finishedAt: null };

function hasProgress({ currentPage, percent }: ListEntry): boolean {
  return percent > 0 || (currentPage ?? 0) > 0;
}

function isProgressUnchangedSince(entry: ListEntry, date: string | null): boolean {
  const editTime = entry.editedAt.progress ?? entry.updatedAt;
  // An import writes the time 0, and each merge adds 1 ms.
  const isNeverEdited = editTime < DAY_MS;
  return isNeverEdited || (date !== null && formatLocalDate(editTime) <= date);
}

/** Returns whether the status of `source` is a later step than that of `entry`, and undoes no edit. */
function isSourceAhead(entry: ListEntry, source: ListEntry): boolean {
  if (entry.status === 'want') {
    const wasMovedFromRead = entry.isImportedAsRead || entry.previousReads.length > 0;
    return source.status !== 'want' && !wasMovedFromRead && !hasProgress(entry);
  }
  const reads = mergeReads(listFinishedReads(entry), listFinishedReads(source));
  if (entry.status === 'read') {
    const latestFinish = reads.at(-1)?.finishedAt ?? null;
    const isReread = latestFinish !== null && (source.startedAt ?? '') > latestFinish;
    return (
      source.status === 'reading' && isReread && isProgressUnchangedSince(entry, source.startedAt)
    );
  }
  const isNewFinish =
    source.status === 'read' &&
    reads.length > entry.previousReads.length &&
    (source.finishedAt ?? '') >= (entry.startedAt ?? '');
  return isNewFinish && isProgressUnchangedSince(entry, source.finishedAt);
}

/** Takes the position of `source`. Its page applies only to an edition of the same length. */
function copyProgress(source: ListEntry, totalPages: number | null): ListEntryChanges {
  const isSameEdition = source.totalPages === null || source.totalPages === totalPages;
  const currentPage = isSameEdition ? source.currentPage : null;
  return deriveProgress({ ...source, currentPage, totalPages });
}

/** True during a reread that the reader has not rated: `rating` is that of the read before. */
function isRatingInherited({ status, previousReads, rating }: ListEntry): boolean {
  const latestRead = previousReads.at(-1);
  return status !== 'read' && latestRead !== undefined && (latestRead.rating ?? rating) === rating;
}

/**
 * Returns the merged entry's finished reads and its rating. When the two ratings differ and were
 * given for different reads, the latest read's becomes the entry's, and the other stays on its read.
 */
function mergeRatedReads(
  entry: ListEntry,
  entryReads: FinishedRead[],
  source: ListEntry,
  mergedStatus: ListEntry['status'],
): { reads: FinishedRead[]; rating: number | null } {
  const { rating } = entry;
  if (source.status !== 'read' || rating === null || [null, rating].includes(source.rating)) {
    const reads = mergeReads(entryReads, listFinishedReads(source));
    return { reads, rating: rating ?? source.rating };
  }
  const sourceReads = archiveCurrentRead(source);
  const reads = mergeReads(entryReads, sourceReads);
  // `mergeReads` returns a read without a counterpart as the same object.
  const addsLatestRead = entryReads.length > 0 && reads.at(-1) === sourceReads.at(-1);
  if (mergedStatus !== 'read' || !(addsLatestRead || isRatingInherited(entry))) {
    return { reads, rating };
  }
  const ratedReads = entryReads.map((read) => ({ rating, ...read }));
  return { reads: mergeReads(ratedReads, sourceReads), rating: source.rating };
}

function mergeReading(entry: ListEntry, source: ListEntry): ListEntryChanges {
  const totalPages = entry.totalPages ?? source.totalPages;
  const isAhead = isSourceAhead(entry, source);
  const { status, isAbandoned } = isAhead ? source : entry;
  const finishesCurrentRead = isAhead && entry.status === 'reading';
  const entryReads = finishesCurrentRead
    ? [...entry.previousReads, { startedAt: entry.startedAt, finishedAt: source.finishedAt }]
    : listFinishedReads(entry);
  const { reads, rating } = mergeRatedReads(entry, entryReads, source, status);

  if (status === 'read') {
    return {
      status,
      isAbandoned,
      totalPages,
      currentPage: totalPages === entry.totalPages && !isAhead ? entry.currentPage : totalPages,
      percent: 100,
      ...(reads.at(-1) ?? UNDATED_READ),
      rating,
      previousReads: reads.slice(0, -1).slice(-MAX_PREVIOUS_READS),
    };
  }
  const fields = {
    status,
    isAbandoned,
    totalPages,
    rating,
    ...(totalPages !== entry.totalPages && deriveProgress({ ...entry, totalPages })),
    previousReads: reads.slice(-MAX_PREVIOUS_READS),
  };
  if (isAhead) {
    const { startedAt, finishedAt } = source;
    return { ...fields, startedAt, finishedAt, ...copyProgress(source, totalPages) };
  }
  // A start date before the latest finish belongs to a read that is already recorded.
  const isSameRead =
    status === 'reading' &&
    source.status === 'reading' &&
    (source.startedAt === null || source.startedAt >= (reads.at(-1)?.finishedAt ?? ''));
  if (!isSameRead) {
    return fields;
  }
  return {
    ...fields,
    startedAt: entry.startedAt ?? source.startedAt,
    ...(!hasProgress(entry) && hasProgress(source) && copyProgress(source, totalPages)),
  };
}

/**
 * Returns the fields of `entry` that change when `source`, another entry for the same book, is
 * merged into it: empty fields are filled and missing reads are added, but no value is lost.
 * The result is empty when `source` adds nothing, so a repeated merge changes nothing.
 */
export function mergeListEntries(entry: ListEntry, source: ListEntry): ListEntryChanges {
  const { review, hasSpoilers } = entry.review === null && source.review !== null ? source : entry;
  const mergedFields: ListEntryChanges = {
    ...mergeReading(entry, source),
    review,
    hasSpoilers,
    isPrivate: entry.isPrivate || source.isPrivate,
  };
  const currentValues: Record<string, unknown> = entry;
  return Object.fromEntries(
    Object.entries(mergedFields).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(currentValues[field]),
    ),
  );
}
