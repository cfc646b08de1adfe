import Papa from 'papaparse';

import { LibraryFileError } from './importErrors';

/** The rows that one call of the CSV parser reads, so that a caller can yield between calls. */
const PAGE_SIZE = 200;
/** Ten times the longest review. The parser never sees more text at once, which bounds its memory. */
export const MAX_ROW_LENGTH = 200_000;
const CONTENT_CHARACTER = /[^\s,;|]/;

interface CsvSyntax {
  delimiter: string;
  isQuoted: boolean;
}

interface CsvRow {
  /** The line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

interface ParsedRow extends Omit<CsvRow, 'lineNumber'> {
  endOffset: number;
}

function countLineBreaks(text: string, startOffset: number, endOffset: number): number {
  let count = 0;
  let offset = text.indexOf('\n', startOffset);
  while (offset !== -1 && offset < endOffset) {
    count += 1;
    offset = text.indexOf('\n', offset + 1);
  }
  return count;
}

/** Returns the start of the next line that has more than separators, or null when there is none. */
function skipEmptyLines(text: string, offset: number): number | null {
  const contentIndex = text.slice(offset).search(CONTENT_CHARACTER);
  return contentIndex === -1 ? null : text.lastIndexOf('\n', offset + contentIndex) + 1;
}

/** Parses whole rows from `offset`. It stops at an empty one, since skipping those is much faster. */
function parsePage(text: string, offset: number, syntax: CsvSyntax): ParsedRow[] {
  const pageText = text.slice(offset, offset + MAX_ROW_LENGTH);
  const isLastPage = offset + pageText.length === text.length;
  const rows: ParsedRow[] = [];
  let rowStart = 0;
  Papa.parse<string[]>(pageText, {
    delimiter: syntax.delimiter,
    // A byte order mark never occurs in the text, so it turns quoting off.
    quoteChar: syntax.isQuoted ? '"' : Papa.BYTE_ORDER_MARK,
    newline: '\n',
    // Fast mode splits the whole text into lines on each call.
    fastMode: false,
    step: ({ data, errors, meta }, parser) => {
      const isTruncated = meta.cursor === pageText.length && !isLastPage;
      const isEmpty = !CONTENT_CHARACTER.test(pageText.slice(rowStart, meta.cursor));
      if (isTruncated || isEmpty || rows.length === PAGE_SIZE) {
        parser.abort();
        return;
      }
      const hasQuoteError = errors.some(({ type }) => type === 'Quotes');
      rows.push({ cells: data, hasQuoteError, endOffset: offset + meta.cursor });
      rowStart = meta.cursor;
    },
  });
  return rows;
}

/**
 * Parses `text` lazily, without its empty lines. Its line breaks must be LF, and it must hold no
 * byte order mark. Throws LibraryFileError for a row longer than `MAX_ROW_LENGTH`.
 */
export function* iterateCsvRows(text: string, syntax: CsvSyntax): Generator<CsvRow> {
  let lineNumber = 1;
  let offset = 0;
  for (let start = skipEmptyLines(text, 0); start !== null; start = skipEmptyLines(text, offset)) {
    lineNumber += countLineBreaks(text, offset, start);
    offset = start;
    const rows = parsePage(text, offset, syntax);
    if (rows.length === 0) {
      throw new LibraryFileError(
        `Line ${lineNumber} is longer than ${MAX_ROW_LENGTH.toLocaleString('en-US')} characters, or has a quotation mark that isn’t closed.`,
      );
    }
    for (const { cells, hasQuoteError, endOffset } of rows) {
      yield { lineNumber, cells, hasQuoteError };
      lineNumber += countLineBreaks(text, offset, endOffset);
      offset = endOffset;
    }
  }
}
