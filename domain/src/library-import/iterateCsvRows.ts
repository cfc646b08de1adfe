import Papa from 'papaparse';

/** The rows that one call of the CSV parser reads, so that a caller can yield between calls. */
const PAGE_SIZE = 200;

interface CsvRow {
  /** The line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

/** Parses `text` lazily. Its line breaks must be LF, and it must hold no byte order mark. */
export function* iterateCsvRows(text: string, delimiter: string): Generator<CsvRow> {
  let lineNumber = 1;
  let offset = 0;
  while (offset < text.length) {
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset), {
      delimiter,
      newline: '\n',
      preview: PAGE_SIZE,
      // Fast mode splits the whole text into lines on each call.
      fastMode: false,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const hasQuoteError = errors.some(({ type, row }) => type === 'Quotes' && row === rowIndex);
      yield { lineNumber, cells, hasQuoteError };
      lineNumber += cells.join('').split('\n').length;
    }
    offset += meta.cursor;
  }
}
