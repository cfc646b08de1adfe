import Papa from 'papaparse';

import type { ListEntry, ReadingDates } from '../reading-list/listEntry';
import { forEachInSlices } from '../search/forEachInSlices';
import { type Column, COLUMN_HEADERS, COLUMNS } from './columns';
import { getShelf, SHELF_LABELS } from './importedEntry';
import { UNKNOWN_DATE } from './splitDateRanges';
import { escapeSpreadsheetText } from './spreadsheetText';

function formatFlag(isSet: boolean): string {
  return isSet ? 'true' : '';
}

function formatDateRange({ startedAt, finishedAt }: ReadingDates): string {
  return `${startedAt ?? UNKNOWN_DATE} to ${finishedAt ?? UNKNOWN_DATE}`;
}

function formatCells(entry: ListEntry): Record<Column, string | number | null> {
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
    totalPages: entry.totalPages,
    currentPage: entry.currentPage,
    percent: entry.percent,
    year: book.year,
    addedAt: new Date(entry.addedAt).toISOString(),
    genre: book.genre,
    bookId: book.id,
    bookSource: book.source,
    bookPages: book.totalPages,
    hasCover: formatFlag(book.hasCover),
  };
}

function formatLine(getCell: (column: Column) => string | number | null): string {
  return Papa.unparse([COLUMNS.map(getCell)], { quotes: true });
}

function formatEntryLine(entry: ListEntry): string {
  const cells = formatCells(entry);
  return formatLine((column) => cells[column]);
}

function joinEntryLines(entryLines: string[]): string {
  const headerLine = formatLine((column) => COLUMN_HEADERS[column][0]);
  // Excel reads a file as UTF-8 only when it starts with the byte order mark.
  return Papa.BYTE_ORDER_MARK + [headerLine, ...entryLines].join('\r\n');
}

/** Returns a CSV that `parseLibraryExport` reads back without loss. */
export function formatLibraryExport(entries: readonly ListEntry[]): string {
  return joinEntryLines(entries.map(formatEntryLine));
}

/** `formatLibraryExport` for a screen: it yields to the event loop between rows. */
export async function formatLibraryExportInSlices(entries: readonly ListEntry[]): Promise<string> {
  const entryLines: string[] = [];
  await forEachInSlices(entries, (entry) => entryLines.push(formatEntryLine(entry)));
  return joinEntryLines(entryLines);
}
