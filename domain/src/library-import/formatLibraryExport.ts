import Papa from 'papaparse';

import type { Series } from '../books/book';
import { type JournalEntry, journalContentSchema } from '../journal/journalEntry';
import { type BookMarks, NO_BOOK_MARKS } from '../reading-list/bookMarks';
import { getBookTextKeys } from '../reading-list/getBookTextKeys';
import type { ListEntry, ReadingDates } from '../reading-list/listEntry';
import { listFinishedReads } from '../reading-list/reads';
import { getShelf, SHELF_LABELS } from '../reading-list/shelf';
import { sortListEntries } from '../reading-list/sortListEntries';
import { forEachInSlices, yieldToEventLoop } from '../search/forEachInSlices';
import { type Column, COLUMN_HEADERS, COLUMNS } from './columns';
import { MAX_IMPORT_FILE_BYTES } from './importedEntry';
import type { ExportDetails } from './parseRowMarks';
import { UNKNOWN_DATE } from './splitDateRanges';
import { escapeSpreadsheetText } from './spreadsheetText';

const LINE_BREAK = '\r\n';

/** Only other apps write these. */
const FOREIGN_COLUMNS = [
  'isbn10',
  'reviewTitle',
  'collections',
  'notes',
  'comment',
  'isDeleted',
] as const;
type ExportedColumn = Exclude<Column, (typeof FOREIGN_COLUMNS)[number]>;
const EXPORTED_COLUMNS = COLUMNS.filter(
  (column): column is ExportedColumn =>
    !FOREIGN_COLUMNS.some((foreignColumn) => foreignColumn === column),
);

function formatFlag(isSet: boolean): string {
  return isSet ? 'true' : '';
}

function formatDateRange({ startedAt, finishedAt }: ReadingDates): string {
  return `${startedAt ?? UNKNOWN_DATE} to ${finishedAt ?? UNKNOWN_DATE}`;
}

function formatSeries({ name, number }: Series): string {
  return number === null ? name : `${name} #${number}`;
}

function formatDetails(entry: ListEntry, marks: BookMarks): string {
  const { totalMinutes, listenedMinutes, isPaused, upNextRank } = marks;
  const details: ExportDetails = {
    marks: { totalMinutes, listenedMinutes, isPaused, upNextRank },
    rereadCount: entry.rereadCount,
    readRatings: entry.previousReads.map(({ rating }) => rating ?? null),
  };
  return JSON.stringify(details);
}

function formatCells(
  entry: ListEntry,
  marks: BookMarks,
): Record<ExportedColumn, string | number | null> {
  const { book } = entry;
  return {
    title: escapeSpreadsheetText(book.title),
    author: escapeSpreadsheetText(book.author),
    shelf: SHELF_LABELS[getShelf(entry)],
    rating: entry.rating,
    review: escapeSpreadsheetText(entry.review ?? ''),
    hasSpoilers: formatFlag(entry.hasSpoilers),
    finishedAt: entry.finishedAt,
    startedAt: entry.startedAt,
    readRanges: entry.previousReads.map(formatDateRange).join(', '),
    readCount: listFinishedReads(entry).length,
    totalPages: entry.totalPages,
    currentPage: entry.currentPage,
    percent: entry.percent,
    year: book.year,
    series: book.series && escapeSpreadsheetText(formatSeries(book.series)),
    isbn13: escapeSpreadsheetText(book.isbns.join(', ')),
    addedAt: new Date(entry.addedAt).toISOString(),
    isPrivate: formatFlag(entry.isPrivate),
    tags: escapeSpreadsheetText(Papa.unparse([marks.tags])),
    format: marks.format,
    isOwned: formatFlag(marks.isOwned),
    genre: book.genre,
    bookId: book.id,
    bookSource: book.source,
    bookPages: book.totalPages,
    hasCover: formatFlag(book.hasCover),
    details: formatDetails(entry, marks),
    journalEntry: null,
  };
}

function formatLine(getCell: (column: ExportedColumn) => string | number | null): string {
  return Papa.unparse([EXPORTED_COLUMNS.map(getCell)], { quotes: true });
}

/** A journal entry has a row of its own, without a title, so that other apps skip it. */
function formatJournalLine(entry: JournalEntry): string {
  const json = JSON.stringify(journalContentSchema.parse(entry));
  return formatLine((column) => (column === 'journalEntry' ? json : null));
}

/** The rows of one book. A removed book has only journal entries. */
interface BookLines {
  entryLine: string | null;
  journalLines: string[];
}

/** Returns the books in the order of their titles, and then the removed ones. */
async function formatBooks(
  entries: readonly ListEntry[],
  marksByBookId: ReadonlyMap<string, BookMarks>,
  journalEntries: readonly JournalEntry[],
): Promise<Iterable<BookLines>> {
  // Caches the sort keys, which take longer to compute than to sort.
  await forEachInSlices(entries, ({ book }) => getBookTextKeys(book));
  await yieldToEventLoop();
  const linesByBookId = new Map<string, BookLines>();
  await forEachInSlices(sortListEntries(entries, 'title'), (entry) => {
    const cells = formatCells(entry, marksByBookId.get(entry.bookId) ?? NO_BOOK_MARKS);
    const entryLine = formatLine((column) => cells[column]);
    linesByBookId.set(entry.bookId, { entryLine, journalLines: [] });
  });
  await forEachInSlices(journalEntries, (entry) => {
    const lines = linesByBookId.get(entry.bookId) ?? { entryLine: null, journalLines: [] };
    lines.journalLines.push(formatJournalLine(entry));
    linesByBookId.set(entry.bookId, lines);
  });
  return linesByBookId.values();
}

interface FileLines {
  entryLines: string[];
  journalLines: string[];
  byteCount: number;
}

const textEncoder = new TextEncoder();

/** Includes the line break. */
function countBytes(line: string): number {
  return textEncoder.encode(line).length + LINE_BREAK.length;
}

/**
 * Returns CSV files, ordered by title, that `parseLibraryExport` reads back without loss. There is
 * more than one only when the rows exceed `maxFileBytes`.
 */
export async function formatLibraryExport(
  entries: readonly ListEntry[],
  marksByBookId: ReadonlyMap<string, BookMarks> = new Map(),
  journalEntries: readonly JournalEntry[] = [],
  maxFileBytes = MAX_IMPORT_FILE_BYTES,
): Promise<string[]> {
  // Excel reads a file as UTF-8 only when it starts with the byte order mark.
  const header = Papa.BYTE_ORDER_MARK + formatLine((column) => COLUMN_HEADERS[column][0]);
  const createFile = (): FileLines => ({
    entryLines: [],
    journalLines: [],
    byteCount: countBytes(header),
  });
  let file = createFile();
  const files = [file];

  function addLine(
    line: string,
    section: 'entryLines' | 'journalLines',
    entryLine: string | null,
  ): void {
    const byteCount = countBytes(line);
    if (file.byteCount + byteCount > maxFileBytes) {
      file = createFile();
      files.push(file);
      // An import matches a journal entry to a book by that book's row in the same file.
      if (entryLine !== null) {
        addLine(entryLine, 'entryLines', null);
      }
    }
    file[section].push(line);
    file.byteCount += byteCount;
  }

  const books = await formatBooks(entries, marksByBookId, journalEntries);
  await forEachInSlices(books, ({ entryLine, journalLines }) => {
    if (entryLine !== null) {
      addLine(entryLine, 'entryLines', null);
    }
    journalLines.forEach((line) => addLine(line, 'journalLines', entryLine));
  });
  return files.map(({ entryLines, journalLines }) =>
    [header, ...entryLines, ...journalLines].join(LINE_BREAK),
  );
}
