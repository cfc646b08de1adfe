import Papa from 'papaparse';

import type { ListEntry, ReadingDates } from '../reading-list/listEntry';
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

/** Returns a CSV that `parseLibraryExport` reads back without loss. */
export function formatLibraryExport(entries: readonly ListEntry[]): string {
  const fields = COLUMNS.map((column) => COLUMN_HEADERS[column][0]);
  const data = entries.map(formatCells).map((cells) => COLUMNS.map((column) => cells[column]));
  // Excel reads a file as UTF-8 only when it starts with the byte order mark.
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { quotes: true });
}
