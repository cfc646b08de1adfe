import Papa from 'papaparse';

import type { Series } from '../books/book';
import { getBookTextKeys } from '../reading-list/getBookTextKeys';
import type { ListEntry, ReadingDates } from '../reading-list/listEntry';
import { listFinishedReads } from '../reading-list/reads';
import { getShelf, SHELF_LABELS } from '../reading-list/shelf';
import { sortListEntries } from '../reading-list/sortListEntries';
import { forEachInSlices, yieldToEventLoop } from '../search/forEachInSlices';
import { type Column, COLUMN_HEADERS, COLUMNS } from './columns';
import { UNKNOWN_DATE } from './splitDateRanges';
import { escapeSpreadsheetText } from './spreadsheetText';

/** The rows that are formatted and joined in one task. */
const PAGE_SIZE = 250;
const LINE_BREAK = '\r\n';

type ExportedColumn = Exclude<Column, 'isbn10'>;
const EXPORTED_COLUMNS = COLUMNS.filter((column) => column !== 'isbn10');

function formatFlag(isSet: boolean): string {
  return isSet ? 'true' : '';
}

function formatDateRange({ startedAt, finishedAt }: ReadingDates): string {
  return `${startedAt ?? UNKNOWN_DATE} to ${finishedAt ?? UNKNOWN_DATE}`;
}

function formatSeries({ name, number }: Series): string {
  return number === null ? name : `${name} #${number}`;
}

function formatCells(entry: ListEntry): Record<ExportedColumn, string | number | null> {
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
    genre: book.genre,
    bookId: book.id,
    bookSource: book.source,
    bookPages: book.totalPages,
    hasCover: formatFlag(book.hasCover),
  };
}

function formatLine(getCell: (column: ExportedColumn) => string | number | null): string {
  return Papa.unparse([EXPORTED_COLUMNS.map(getCell)], { quotes: true });
}

function formatEntryLine(entry: ListEntry): string {
  const cells = formatCells(entry);
  return formatLine((column) => cells[column]);
}

/** Returns a CSV, ordered by title, that `parseLibraryExport` reads back without loss. */
export async function formatLibraryExport(entries: readonly ListEntry[]): Promise<string> {
  // Caches the sort keys, which take longer to compute than to sort.
  await forEachInSlices(entries, ({ book }) => getBookTextKeys(book));
  await yieldToEventLoop();
  const sortedEntries = sortListEntries(entries, 'title');

  const pages = [formatLine((column) => COLUMN_HEADERS[column][0])];
  for (let startIndex = 0; startIndex < sortedEntries.length; startIndex += PAGE_SIZE) {
    await yieldToEventLoop();
    const pageEntries = sortedEntries.slice(startIndex, startIndex + PAGE_SIZE);
    pages.push(pageEntries.map(formatEntryLine).join(LINE_BREAK));
  }
  // Excel reads a file as UTF-8 only when it starts with the byte order mark.
  return Papa.BYTE_ORDER_MARK + pages.join(LINE_BREAK);
}
