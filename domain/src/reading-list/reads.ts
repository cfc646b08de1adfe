import type { FinishedRead, ListEntry, ListEntryChanges } from './listEntry';

type ReadFields = Pick<ListEntry, 'status' | 'startedAt' | 'finishedAt' | 'previousReads'>;

/** Returns every completed read, oldest first; the last is the current one of a Read entry. */
export function listFinishedReads(entry: ReadFields): FinishedRead[] {
  const { status, startedAt, finishedAt, previousReads } = entry;
  return status === 'read' ? [...previousReads, { startedAt, finishedAt }] : previousReads;
}

/** Returns `previousReads` with the finished current read, which keeps the rating that it had. */
export function archiveCurrentRead(entry: ListEntry): FinishedRead[] {
  const { startedAt, finishedAt, rating } = entry;
  return [...entry.previousReads, { startedAt, finishedAt, ...(rating !== null && { rating }) }];
}

export function hasFinishedBook({ status, previousReads }: ReadFields): boolean {
  return status === 'read' || previousReads.length > 0;
}

/** True for a once-finished book that is being read again, or waits to be. */
export function isReread(entry: ReadFields): boolean {
  return entry.status !== 'read' && hasFinishedBook(entry);
}

export function changePreviousRead(
  { previousReads }: ListEntry,
  readIndex: number,
  changedRead: FinishedRead,
): ListEntryChanges {
  return {
    previousReads: previousReads.map((read, index) => (index === readIndex ? changedRead : read)),
  };
}

export function deletePreviousRead(
  { previousReads }: ListEntry,
  readIndex: number,
): ListEntryChanges {
  return { previousReads: previousReads.filter((_, index) => index !== readIndex) };
}
