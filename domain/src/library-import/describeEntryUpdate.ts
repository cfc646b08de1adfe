import type { ListEntry } from '../reading-list/listEntry';
import { listFinishedReads } from '../reading-list/reads';
import { getShelf, SHELF_LABELS } from '../reading-list/shelf';
import type { BookAnnotations } from './planAnnotations';

function countDates(entry: ListEntry): number {
  return [entry, ...entry.previousReads]
    .flatMap(({ startedAt, finishedAt }) => [startedAt, finishedAt])
    .filter((date) => date !== null).length;
}

/** Returns what a merge changes, in the reader's words: "Moves to Read. Adds dates, rating." */
export function describeEntryUpdate(before: ListEntry, after: ListEntry): string {
  const isMoved = getShelf(after) !== getShelf(before);
  const isFinishedByMove = isMoved && after.status === 'read';
  const readCount =
    listFinishedReads(after).length - listFinishedReads(before).length - Number(isFinishedByMove);
  const additions = [
    readCount > 0 && (readCount === 1 ? '1 more read' : `${readCount} more reads`),
    countDates(after) > countDates(before) && 'dates',
    after.rating !== before.rating && 'rating',
    after.review !== before.review && 'review',
    after.totalPages !== before.totalPages && 'page count',
    !isMoved && after.percent !== before.percent && 'progress',
    after.book.series?.name !== before.book.series?.name && 'series',
    after.book.isbns.length > before.book.isbns.length && 'ISBN',
  ].filter((addition) => addition !== false);
  return [
    isMoved && `Moves to ${SHELF_LABELS[getShelf(after)]}.`,
    after.isPrivate !== before.isPrivate && 'Becomes private.',
    additions.length > 0 && `Adds ${additions.join(', ')}.`,
  ]
    .filter((sentence) => sentence !== false)
    .join(' ');
}

/** Returns "Adds tags, format." */
export function describeAnnotations({
  addedTags,
  defaults,
  journalContents,
}: BookAnnotations): string {
  const { format, isOwned, ...otherMarks } = defaults;
  const additions = [
    addedTags.length > 0 && `tags (${addedTags.join(', ')})`,
    format !== undefined && 'format',
    isOwned !== undefined && 'Owned',
    Object.keys(otherMarks).length > 0 && 'other marks',
    journalContents.length > 0 && 'journal entries',
  ].filter((addition) => addition !== false);
  return `Adds ${additions.join(', ')}.`;
}
