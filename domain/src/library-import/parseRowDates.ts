import { MAX_PREVIOUS_READS, type ReadingDates } from '../reading-list/listEntry';
import type { Shelf } from '../reading-list/shelf';
import type { ImportedEntry } from './importedEntry';
import { LibraryRowError } from './importErrors';
import type { LibraryRow } from './iterateLibraryRows';
import { parseIntegerCell, quoteCell } from './parseCells';
import { type DateOrder, parseDateText } from './parseDateText';
import { splitDateRanges } from './splitDateRanges';

const ISO_INSTANT = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

const MAX_READ_COUNT_CELL = 999_999;

type RowReads = Pick<ImportedEntry, 'startedAt' | 'finishedAt' | 'previousReads'>;

/** What the file as a whole, and the reader, settle for a row. */
export interface RowContext {
  shelf: Shelf;
  dateOrder: DateOrder | null;
  today: string;
}

interface RowDates {
  dates: RowReads & Pick<ImportedEntry, 'addedAt'>;
  /** The values that are not imported as written, in the reader's words. */
  adjustments: string[];
}

export function listDateTexts({ getCell }: LibraryRow): string[] {
  const rangeTexts = splitDateRanges(getCell('readRanges')).flatMap(({ start, end }) => [
    start,
    end,
  ]);
  return [getCell('finishedAt'), getCell('startedAt'), getCell('addedAt'), ...rangeTexts].filter(
    (text) => text !== '',
  );
}

/** Returns null for an empty cell, and for an ambiguous date while `dateOrder` is null. */
function parseDateCell(cell: string, dateOrder: DateOrder | null): string | null {
  if (cell.trim() === '') {
    return null;
  }
  const candidates = parseDateText(cell);
  const [date, otherDate] = new Set(
    Object.values(candidates).filter((candidate) => candidate !== null),
  );
  if (date === undefined) {
    throw new LibraryRowError(`${quoteCell(cell)} is not a date`);
  }
  if (otherDate === undefined) {
    return date;
  }
  return dateOrder && candidates[dateOrder];
}

function parseAddedAt(cell: string, dateOrder: DateOrder | null): number | null {
  const date = parseDateCell(cell, dateOrder);
  if (date === null) {
    return null;
  }
  const instant = ISO_INSTANT.test(cell) ? Date.parse(cell) : NaN;
  // Noon in UTC is the same calendar date almost everywhere.
  return Number.isNaN(instant) ? Date.parse(`${date}T12:00:00Z`) : instant;
}

function getLatestDate({ startedAt, finishedAt }: ReadingDates): string {
  return finishedAt ?? startedAt ?? '';
}

/** Separates the current read from the earlier ones, which other apps list together. */
function selectCurrentRead(
  cellDates: ReadingDates,
  ranges: ReadingDates[],
  shelf: Shelf,
): RowReads {
  const isListedInRanges = ranges.some(({ finishedAt }) => finishedAt === cellDates.finishedAt);
  const reads = (isListedInRanges ? ranges : [...ranges, cellDates])
    .filter((read) => getLatestDate(read) !== '')
    .sort((first, second) => getLatestDate(first).localeCompare(getLatestDate(second)));
  const latestRead = reads.at(-1);
  if (latestRead !== undefined && (shelf === 'read' || latestRead.finishedAt === null)) {
    return { ...latestRead, previousReads: reads.slice(0, -1) };
  }
  // The last date of an abandoned book is when the reader stopped, not a finish.
  if (latestRead !== undefined && shelf === 'abandoned') {
    return { startedAt: latestRead.startedAt, finishedAt: null, previousReads: reads.slice(0, -1) };
  }
  return { startedAt: null, finishedAt: null, previousReads: reads };
}

/** Returns how many reads before the current one the row's Read Count stands for. */
function countEarlierReads(row: LibraryRow, shelf: Shelf): number {
  const readCount = parseIntegerCell(
    row.getCell('readCount'),
    'read count',
    0,
    MAX_READ_COUNT_CELL,
  );
  const includesCurrentRead = shelf === 'read' || row.countsUnfinishedRead;
  return (readCount ?? 0) - (includesCurrentRead ? 1 : 0);
}

/** Puts undated reads before `previousReads`, until there are `readCount`. */
function padReads(previousReads: ReadingDates[], readCount: number): ReadingDates[] {
  const length = Math.min(readCount, MAX_PREVIOUS_READS) - previousReads.length;
  return [
    ...Array.from({ length }, () => ({ startedAt: null, finishedAt: null })),
    ...previousReads,
  ];
}

export function parseRowDates(
  row: LibraryRow,
  { shelf, dateOrder, today }: RowContext,
  isOwnExport: boolean,
): RowDates {
  const adjustments = new Set<string>();
  const parseDates = (start: string, end: string): ReadingDates => ({
    startedAt: parseDateCell(start, dateOrder),
    finishedAt: parseDateCell(end, dateOrder),
  });

  function dropFutureDate(date: string | null, name: string): string | null {
    if (date === null || date <= today) {
      return date;
    }
    adjustments.add(`the ${name} date ${date} is in the future, so it is left empty`);
    return null;
  }

  const dropFutureDates = ({ startedAt, finishedAt }: ReadingDates): ReadingDates => ({
    startedAt: dropFutureDate(startedAt, 'start'),
    finishedAt: dropFutureDate(finishedAt, 'finish'),
  });

  const cellDates = parseDates(row.getCell('startedAt'), row.getCell('finishedAt'));
  const ranges = splitDateRanges(row.getCell('readRanges')).map(({ start, end }) =>
    parseDates(start, end),
  );
  const reads = isOwnExport
    ? { ...cellDates, previousReads: ranges }
    : selectCurrentRead(cellDates, ranges, shelf);
  if (reads.previousReads.length > MAX_PREVIOUS_READS) {
    throw new LibraryRowError(`more than ${MAX_PREVIOUS_READS} earlier reads`);
  }
  const earlierReadCount = isOwnExport ? 0 : countEarlierReads(row, shelf);
  if (earlierReadCount > MAX_PREVIOUS_READS) {
    adjustments.add(`only ${MAX_PREVIOUS_READS} earlier reads are kept`);
  }
  const dates = {
    ...dropFutureDates(reads),
    previousReads: padReads(reads.previousReads.map(dropFutureDates), earlierReadCount),
    addedAt: parseAddedAt(row.getCell('addedAt'), dateOrder),
  };
  return { dates, adjustments: [...adjustments] };
}
