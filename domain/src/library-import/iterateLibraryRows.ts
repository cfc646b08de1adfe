import { MAX_LIST_ENTRIES } from '../reading-list/listEntry';
import { type Column, COLUMN_HEADERS, COLUMNS } from './columns';
import { LibraryFileError } from './importErrors';
import { iterateCsvRows } from './iterateCsvRows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 50;
const REQUIRED_COLUMNS: Column[] = ['title', 'author', 'shelf'];

export interface LibraryRow {
  /** The line of the file on which the row starts. */
  lineNumber: number;
  /** True when the row has text beyond the header's last column. */
  hasExtraCells: boolean;
  /** Returns an empty string for a column that the file lacks. */
  getCell: (column: Column) => string;
}

interface Header {
  delimiter: string;
  lineNumber: number;
  cells: string[];
  indexesByColumn: Map<Column, number>;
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
  for (const { lineNumber, cells } of iterateCsvRows(text, delimiter)) {
    if (lineNumber > MAX_HEADER_LINE_NUMBER) {
      break;
    }
    candidates.push({ delimiter, lineNumber, cells, indexesByColumn: mapColumns(cells) });
  }
  return candidates;
}

/** Returns the row, under any delimiter, that names the most columns. */
function findHeader(text: string): Header {
  const [header] = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(text, delimiter)).sort(
    (first, second) =>
      second.indexesByColumn.size - first.indexesByColumn.size ||
      first.lineNumber - second.lineNumber,
  );

  if (header === undefined || header.indexesByColumn.size === 0) {
    throw new LibraryFileError(
      'This file has no row of column names. Choose a CSV (UTF-8) export from Goodreads, StoryGraph or Inkgrove.',
    );
  }
  const missingColumn = REQUIRED_COLUMNS.find((column) => !header.indexesByColumn.has(column));
  if (missingColumn !== undefined) {
    const names = COLUMN_HEADERS[missingColumn].slice(0, 2).map((name) => `“${name}”`);
    throw new LibraryFileError(`This file has no ${names.join(' or ')} column.`);
  }
  return header;
}

function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

function requireImportableRowCount(rowCount: number): void {
  if (rowCount === 0) {
    throw new LibraryFileError('This file has column names but no books.');
  }
  if (rowCount > MAX_LIST_ENTRIES) {
    throw new LibraryFileError(
      `This file has ${rowCount.toLocaleString('en-US')} books. A list holds up to ${MAX_LIST_ENTRIES.toLocaleString('en-US')}.`,
    );
  }
}

/** Yields the rows below the header, without empty rows and repeats of the header. */
export function* iterateLibraryRows(fileText: string): Generator<LibraryRow> {
  const text = fileText.replace(/\uFEFF/g, '').replace(/\r\n?/g, '\n');
  if (text.trim() === '') {
    throw new LibraryFileError('This file is empty.');
  }
  const header = findHeader(text);
  let rowCount = 0;

  for (const { lineNumber, cells, hasQuoteError } of iterateCsvRows(text, header.delimiter)) {
    // A stray quote joins the rows after it into one cell, so none of them can be trusted.
    if (hasQuoteError) {
      throw new LibraryFileError(`Line ${lineNumber} has a quotation mark that isn’t closed.`);
    }
    const isHeader = cells.every((cell, index) => cell === header.cells[index]);
    if (lineNumber > header.lineNumber && !isHeader && hasText(cells)) {
      rowCount += 1;
      yield {
        lineNumber,
        hasExtraCells: hasText(cells.slice(header.cells.length)),
        getCell: (column) => cells[header.indexesByColumn.get(column) ?? -1] ?? '',
      };
    }
  }
  requireImportableRowCount(rowCount);
}
