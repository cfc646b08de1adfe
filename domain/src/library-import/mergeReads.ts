import { DAY_MS } from '../durations';
import type { FinishedRead, ReadingDates } from '../reading-list/listEntry';

/** Two apps, or a reader's correction, can date one finish some days apart. */
const SAME_READ_TOLERANCE_MS = 14 * DAY_MS;

function isDated({ startedAt, finishedAt }: ReadingDates): boolean {
  return startedAt !== null || finishedAt !== null;
}

function startsAfter(read: ReadingDates, other: ReadingDates): boolean {
  return read.startedAt !== null && other.finishedAt !== null && read.startedAt > other.finishedAt;
}

function hasEqualDates(first: ReadingDates, second: ReadingDates): boolean {
  return (
    isDated(first) && first.startedAt === second.startedAt && first.finishedAt === second.finishedAt
  );
}

function hasEqualFinish(first: ReadingDates, second: ReadingDates): boolean {
  return first.finishedAt !== null && first.finishedAt === second.finishedAt;
}

function hasEqualStart(first: ReadingDates, second: ReadingDates): boolean {
  return first.startedAt !== null && first.startedAt === second.startedAt;
}

function hasNearbyDates(first: ReadingDates, second: ReadingDates): boolean {
  if (first.finishedAt === null || second.finishedAt === null) {
    return false;
  }
  const [earlier, later] = first.finishedAt < second.finishedAt ? [first, second] : [second, first];
  if (later.startedAt !== null) {
    return !startsAfter(later, earlier);
  }
  const distance = Math.abs(Date.parse(first.finishedAt) - Date.parse(second.finishedAt));
  return distance <= SAME_READ_TOLERANCE_MS;
}

function canBeSameRead(first: ReadingDates, second: ReadingDates): boolean {
  const hasUnknownFinish = first.finishedAt === null || second.finishedAt === null;
  return hasUnknownFinish && !startsAfter(first, second) && !startsAfter(second, first);
}

/** From the most certain to the least. */
const PAIRING_RULES = [hasEqualDates, hasEqualFinish, hasEqualStart, hasNearbyDates, canBeSameRead];

function fillRead(read: FinishedRead, other: FinishedRead): FinishedRead {
  const filledRead = {
    startedAt: read.startedAt ?? other.startedAt,
    finishedAt: read.finishedAt ?? other.finishedAt,
  };
  return startsAfter(filledRead, filledRead) ? read : { ...other, ...read, ...filledRead };
}

function getSortDate({ startedAt, finishedAt }: ReadingDates): string {
  return finishedAt ?? startedAt ?? '';
}

/** Returns the completed reads of both lists, each once. A date in `reads` is never replaced. */
export function mergeReads(reads: FinishedRead[], otherReads: FinishedRead[]): FinishedRead[] {
  const counterpartsByIndex = new Map<number, FinishedRead>();
  // Dated reads pair first, so that an undated one does not take their counterpart. Undated reads
  // pair from the latest backwards, as the current read is the one with a rating.
  let missingReads = [
    ...otherReads.filter(isDated),
    ...otherReads.filter((read) => !isDated(read)).reverse(),
  ];
  for (const isSameRead of PAIRING_RULES) {
    missingReads = missingReads.filter((otherRead) => {
      const readIndex = reads.findLastIndex(
        (read, index) => !counterpartsByIndex.has(index) && isSameRead(read, otherRead),
      );
      if (readIndex !== -1) {
        counterpartsByIndex.set(readIndex, otherRead);
      }
      return readIndex === -1;
    });
  }
  const filledReads = reads.map((read, index) => {
    const counterpart = counterpartsByIndex.get(index) ?? read;
    // An undated read can pair differently in a repeated merge, which must not copy its rating again.
    const addsNothing =
      !isDated(counterpart) && reads.some(({ rating }) => rating === counterpart.rating);
    return fillRead(read, addsNothing ? read : counterpart);
  });
  if (missingReads.length === 0) {
    return filledReads;
  }
  const addedReads = otherReads.filter((read) => missingReads.includes(read));
  return [...addedReads, ...filledReads].sort((first, second) =>
    getSortDate(first).localeCompare(getSortDate(second)),
  );
}
