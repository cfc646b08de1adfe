import type { ListEntry } from '../reading-list/listEntry';
import { listFinishedReads } from '../reading-list/reads';
import { getShelf, SHELF_LABELS } from '../reading-list/shelf';
import type { BookAnnotations } from './planAnnotations';
import type { EntryUpdate } from './planLibraryImport';

function countDates(entry: ListEntry): number {
  return [entry, ...entry.previousReads]
    .flatMap(({ startedAt, finishedAt }) => [startedAt, finishedAt])
    .filter((date) => date !== null).length;
}

function listEntryAdditions({ storedEntry: before, mergedEntry: after }: EntryUpdate): string[] {
  const isMoved = getShelf(after) !== getShelf(before);
  const isFinishedByMove = isMoved && after.status === 'read';
  const readCount =
    listFinishedReads(after).length - listFinishedReads(before).length - Number(isFinishedByMove);
  return [
    readCount > 0 && (readCount === 1 ? '1 more read' : `${readCount} more reads`),
    countDates(after) > countDates(before) && 'dates',
    after.rating !== before.rating && 'rating',
    after.review !== before.review && 'review',
    after.totalPages !== before.totalPages && 'page count',
    !isMoved && after.percent !== before.percent && 'progress',
    after.book.series?.name !== before.book.series?.name && 'series',
    after.book.isbns.length > before.book.isbns.length && 'ISBN',
  ].filter((addition) => addition !== false);
}

function listAnnotationAdditions({
  addedTags,
  defaults,
  journalContents,
}: BookAnnotations): string[] {
  const { format, isOwned, ...otherMarks } = defaults;
  return [
    addedTags.length > 0 && `tags (${addedTags.join(', ')})`,
    format !== undefined && 'format',
    isOwned !== undefined && 'Owned',
    Object.keys(otherMarks).length > 0 && 'other marks',
    journalContents.length > 0 && 'journal entries',
  ].filter((addition) => addition !== false);
}

function listEntrySentences({ storedEntry, mergedEntry, duplicates }: EntryUpdate): string[] {
  const shelf = getShelf(mergedEntry);
  return [
    ...duplicates.map(({ title }) => `Is combined with “${title}”, the same book on your list.`),
    shelf !== getShelf(storedEntry) && `Moves to ${SHELF_LABELS[shelf]}.`,
    mergedEntry.isPrivate !== storedEntry.isPrivate && 'Becomes private.',
  ].filter((sentence) => sentence !== false);
}

/** Returns what a listed book gains, in the reader's words: "Moves to Read. Adds dates, rating." */
export function describeBookChange(update?: EntryUpdate, annotations?: BookAnnotations): string {
  const sentences = update ? listEntrySentences(update) : [];
  const additions = [
    ...(update ? listEntryAdditions(update) : []),
    ...(annotations ? listAnnotationAdditions(annotations) : []),
  ];
  if (additions.length > 0) {
    sentences.push(`Adds ${additions.join(', ')}.`);
  }
  return sentences.join(' ') || 'Adds a detail of an earlier read.';
}
