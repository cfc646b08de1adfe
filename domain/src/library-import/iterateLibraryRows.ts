import { MAX_JOURNAL_ENTRIES } from '../journal/journalEntry';
import { MAX_LIST_ENTRIES } from '../reading-list/listEntry';
import { type Column, COLUMN_HEADERS, COLUMNS, type RowCells } from './columns';
import { type FileDialect, findFileDialect } from './fileDialects';
import { LibraryFileError } from './importErrors';
import { iterateCsvRows, MAX_ROW_LENGTH } from './iterateCsvRows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 50;
/** Includes journal entries, repeats of the header, and rows of empty quoted cells. */
const MAX_PARSED_ROW_COUNT = MAX_JOURNAL_ENTRIES + 2 * MAX_LIST_ENTRIES;
/** The width of an Excel sheet. */
const MAX_COLUMN_COUNT = 16_384;
const MAX_IGNORED_COLUMN_COUNT = 60;
const EMPTY_CELL = /^\s*$/;
const TEXT_CHUNK = /[^]{1,65536}\n?/g;

export interface LibraryRow {
  /** The line of the file on which the row starts. */
  lineNumber: number;
  /** True when the row has text beyond the header's last column. */
  hasExtraCells: boolean;
  /** True in a Goodreads file, whose Read Count includes the read in progress. */
  countsUnfinishedRead: boolean;
  /** The headers of the row's other cells that hold text. */
  ignoredColumns: string[];
  /** Returns an empty string for a column that the file lacks. */
  getCell: (column: Column) => string;
}

interface Header {
  delimiter: string;
  lineNumber: number;
  cells: string[];
  indexesByColumn: Map<Column, number>;
  dialect: FileDialect;
}

function normalizeHeader(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function mapColumns(cells: string[]): Map<Column, number> {
  const names = cells.map(normalizeHeader);
  return new Map(
    COLUMNS.flatMap((column) => {
      const name = COLUMN_HEADERS[column]
        .map(normalizeHeader)
        .find((header) => names.includes(header));
      return name === undefined ? [] : [[column, names.indexOf(name)] as const];
    }),
  );
}

function listHeaderCandidates(text: string, delimiter: string): Header[] {
  const candidates: Header[] = [];
  for (const { lineNumber, cells } of iterateCsvRows(text, { delimiter, isQuoted: true })) {
    if (lineNumber > MAX_HEADER_LINE_NUMBER) {
      break;
    }
    const dialect = findFileDialect(cells.map(normalizeHeader));
    candidates.push({ delimiter, lineNumber, cells, indexesByColumn: mapColumns(cells), dialect });
  }
  return candidates;
}

/** Returns the row, under any delimiter, that names the most columns. */
function findHeader(text: string): Header {
  const start = text.slice(0, MAX_ROW_LENGTH);
  const [header] = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(start, delimiter)).sort(
    (first, second) =>
      second.indexesByColumn.size - first.indexesByColumn.size ||
      first.lineNumber - second.lineNumber,
  );

  if (header === undefined || header.indexesByColumn.size === 0) {
    throw new LibraryFileError(
      'This file has no row of column names. Choose a CSV (UTF-8) export from Goodreads, StoryGraph, Openreads, BookWyrm, LibraryThing or Inkgrove.',
    );
  }
  const requiredColumns: Column[] = header.dialect.requiresShelf
    ? ['title', 'author', 'shelf']
    : ['title', 'author'];
  const missingColumn = requiredColumns.find((column) => !header.indexesByColumn.has(column));
  if (missingColumn !== undefined) {
    const names = COLUMN_HEADERS[missingColumn].slice(0, 2).map((name) => `“${name}”`);
    throw new LibraryFileError(`This file has no ${names.join(' or ')} column.`);
  }
  return header;
}

function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** Works chunk by chunk: one replacement holds all its matches in memory, and there can be millions. */
function normalizeText(fileText: string): string {
  return fileText.replace(TEXT_CHUNK, (chunk) =>
    chunk.split('\uFEFF').join('').split(/\r\n?/).join('\n'),
  );
}

/** Keeps only the known columns, so that the memory of a row does not grow with its cell count. */
function createLibraryRow(lineNumber: number, cells: string[], header: Header): LibraryRow {
  const knownCells: RowCells = {};
  const otherCells = cells.slice(0, header.cells.length);
  for (const [column, index] of header.indexesByColumn) {
    knownCells[column] = cells[index]?.trim();
    otherCells[index] = '';
  }
  const ignoredColumns: string[] = [];
  for (const [index, cell] of otherCells.entries()) {
    if (!EMPTY_CELL.test(cell) && ignoredColumns.length < MAX_IGNORED_COLUMN_COUNT) {
      ignoredColumns.push(header.cells[index] ?? '');
    }
  }
  const cellsByColumn = header.dialect.convertCells(knownCells);
  return {
    lineNumber,
    hasExtraCells: hasText(cells.slice(header.cells.length)),
    countsUnfinishedRead: header.dialect.countsUnfinishedRead,
    ignoredColumns,
    getCell: (column) => cellsByColumn[column] ?? '',
  };
}

/** Yields the rows below the header, without empty rows and repeats of the header. */
export function* iterateLibraryRows(fileText: string): Generator<LibraryRow> {
  if (!/\S/.test(fileText)) {
    throw new LibraryFileError('This file is empty.');
  }
  const text = normalizeText(fileText);
  const header = findHeader(text);
  const { delimiter, dialect } = header;
  const isQuoted = delimiter !== '\t' || dialect.quotesTabbedCells;
  let parsedRowCount = 0;
  let bookCount = 0;
  let hasRows = false;

  for (const { lineNumber, cells, hasQuoteError } of iterateCsvRows(text, {
    delimiter,
    isQuoted,
  })) {
    // A stray quote joins the rows after it into one cell, so none of them can be trusted.
    if (hasQuoteError) {
      throw new LibraryFileError(`Line ${lineNumber} has a quotation mark that isn’t closed.`);
    }
    if (cells.length > MAX_COLUMN_COUNT) {
      throw new LibraryFileError(
        `Line ${lineNumber} has more than ${MAX_COLUMN_COUNT.toLocaleString('en-US')} columns.`,
      );
    }
    const isHeader = cells.every((cell, index) => cell === header.cells[index]);
    const row =
      lineNumber > header.lineNumber && !isHeader && hasText(cells)
        ? createLibraryRow(lineNumber, cells, header)
        : null;
    parsedRowCount += 1;
    bookCount += row?.getCell('journalEntry') === '' ? 1 : 0;
    if (bookCount > MAX_LIST_ENTRIES || parsedRowCount > MAX_PARSED_ROW_COUNT) {
      throw new LibraryFileError(
        `This file has more than ${MAX_LIST_ENTRIES.toLocaleString('en-US')} rows, the most books that a list holds.`,
      );
    }
    if (row !== null) {
      hasRows = true;
      yield row;
    }
  }
  if (!hasRows) {
    throw new LibraryFileError('This file has column names but no books.');
  }
}
