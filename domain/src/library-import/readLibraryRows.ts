import Papa from 'papaparse';

import { MAX_LIST_ENTRIES } from '../reading-list/listEntry';
import { type Column, COLUMN_HEADERS, COLUMNS } from './columns';
import { LibraryFileError } from './importErrors';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_BEFORE_HEADER = 50;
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
  rowIndex: number;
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

/** Returns the row, under any delimiter, that names the most columns. */
function findHeader(text: string): Header {
  const [header] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_ROWS_BEFORE_HEADER }).data.map(
      (cells, rowIndex): Header => ({
        delimiter,
        rowIndex,
        cells,
        indexesByColumn: mapColumns(cells),
      }),
    ),
  ).sort(
    (first, second) =>
      second.indexesByColumn.size - first.indexesByColumn.size || first.rowIndex - second.rowIndex,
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

function calculateLineNumbers(rows: string[][]): number[] {
  let nextLineNumber = 1;
  return rows.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    return lineNumber;
  });
}

function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** Returns the rows below the header, without empty rows and repeats of the header. */
export function readLibraryRows(fileText: string): LibraryRow[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') {
    throw new LibraryFileError('This file is empty.');
  }
  const header = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  const lineNumbers = calculateLineNumbers(data);

  // A stray quote joins the rows after it into one cell, so none of them can be trusted.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError !== undefined) {
    throw new LibraryFileError(
      `Line ${lineNumbers[quoteError.row ?? 0] ?? 1} has a quotation mark that isn’t closed.`,
    );
  }

  const rows = data.flatMap((cells, rowIndex): LibraryRow[] => {
    const isHeader = cells.every((cell, index) => cell === header.cells[index]);
    if (rowIndex < header.rowIndex || isHeader || !hasText(cells)) {
      return [];
    }
    return [
      {
        lineNumber: lineNumbers[rowIndex] ?? 1,
        hasExtraCells: hasText(cells.slice(header.cells.length)),
        getCell: (column) => cells[header.indexesByColumn.get(column) ?? -1] ?? '',
      },
    ];
  });
  if (rows.length === 0) {
    throw new LibraryFileError('This file has column names but no books.');
  }
  if (rows.length > MAX_LIST_ENTRIES) {
    throw new LibraryFileError(
      `This file has ${rows.length.toLocaleString('en-US')} books. A list holds up to ${MAX_LIST_ENTRIES.toLocaleString('en-US')}.`,
    );
  }
  return rows;
}
