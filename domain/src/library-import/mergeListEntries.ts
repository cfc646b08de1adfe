import { DAY_MS } from '../durations';
import {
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

function mergeReading(entry: ListEntry, source: ListEntry): ListEntryChanges {
  const totalPages = entry.totalPages ?? source.totalPages;
  const isAhead = isSourceAhead(entry, source);
  const { status, isAbandoned } = isAhead ? source : entry;
  const finishesCurrentRead = isAhead && entry.status === 'reading';
  // `entry` keeps its rating, so a different one can survive only on the read that it was given for.
  const hasOwnRating =
    source.status === 'read' && entry.rating !== null && entry.rating !== source.rating;
  const reads = mergeReads(
    finishesCurrentRead
      ? [...entry.previousReads, { startedAt: entry.startedAt, finishedAt: source.finishedAt }]
      : listFinishedReads(entry),
    hasOwnRating ? archiveCurrentRead(source) : listFinishedReads(source),
  );

  if (status === 'read') {
    return {
      status,
      isAbandoned,
      totalPages,
      currentPage: totalPages === entry.totalPages && !isAhead ? entry.currentPage : totalPages,
      percent: 100,
      ...(reads.at(-1) ?? UNDATED_READ),
      previousReads: reads.slice(0, -1).slice(-MAX_PREVIOUS_READS),
    };
  }
  const fields = {
    status,
    isAbandoned,
    totalPages,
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
 * merged into it: empty fields are filled and missing reads are added, but no value is replaced.
 * The result is empty when `source` adds nothing, so a repeated merge changes nothing.
 */
export function mergeListEntries(entry: ListEntry, source: ListEntry): ListEntryChanges {
  const { review, hasSpoilers } = entry.review === null && source.review !== null ? source : entry;
  const mergedFields: ListEntryChanges = {
    ...mergeReading(entry, source),
    rating: entry.rating ?? source.rating,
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
