import type { ListEntry, ListEntryChanges, ReadingDates } from './listEntry';

type ReadFields = Pick<ListEntry, 'status' | 'startedAt' | 'finishedAt' | 'previousReads'>;

/** Returns every completed read, oldest first; the last is the current one of a Read entry. */
export function listFinishedReads(entry: ReadFields): ReadingDates[] {
  const { status, startedAt, finishedAt, previousReads } = entry;
  return status === 'read' ? [...previousReads, { startedAt, finishedAt }] : previousReads;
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
  dates: ReadingDates,
): ListEntryChanges {
  return {
    previousReads: previousReads.map((read, index) => (index === readIndex ? dates : read)),
  };
}

export function deletePreviousRead(
  { previousReads }: ListEntry,
  readIndex: number,
): ListEntryChanges {
  return { previousReads: previousReads.filter((_, index) => index !== readIndex) };
}
