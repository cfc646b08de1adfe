import {
  bookSchema,
  type CatalogRecord,
  createBookId,
  type Genre,
  GENRES,
  MAX_BOOK_ISBNS,
  normalizeSearchText,
  parseIsbn,
  parseSeriesText,
  type Series,
} from '@inkgrove/domain';

import { type CsvRow, readCsvFile } from '../lib/readCsvFile';

const AUTHOR_COLUMNS = ['author', 'authors'];
const PAGE_COLUMNS = ['pages', 'page_count', 'number_of_pages'];
const ISBN_COLUMNS = ['isbn', 'isbns', 'isbn10', 'isbn13'];
const GENRE_COLUMNS = ['genre', 'genres'];
// A spreadsheet writes 1463 as "1,463", "1.463", "1 463" or "1463.0".
const INTEGER_CELL = /^(-?\d+(?:[., ]\d{3})?)(?:[.,]00?)?$/;

interface BookListRow {
  rowNumber: number;
  /** The `id` cell; `record.book.id` is always derived from the title and author. */
  storedId: string;
  record: CatalogRecord;
}

interface BookList {
  rows: BookListRow[];
  /** One message for each rejected row. */
  rejections: string[];
}

function getCell({ cells }: CsvRow, ...columnNames: string[]): string {
  const value = columnNames.map((name) => cells[name]).find(Boolean) ?? '';
  return value
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function splitList(cell: string): string[] {
  return cell
    .split('|')
    .map((value) => value.trim())
    .filter(Boolean);
}

/** Returns an invalid cell unchanged, so that the schema rejects it. */
function parseInteger(cell: string): number | string | null {
  if (cell === '') return null;
  const digits = INTEGER_CELL.exec(cell)?.[1];
  return digits === undefined ? cell : Number(digits.replace(/[., ]/, ''));
}

function parseSeries(row: CsvRow): Series | null {
  const [name, number] = [
    getCell(row, 'series').replace(', #', ' #'),
    getCell(row, 'series_number'),
  ];
  return parseSeriesText(/^[\d.]+$/.test(number) ? `${name} #${number}` : name);
}

function listIsbns(row: CsvRow): string[] {
  const isbns = ISBN_COLUMNS.flatMap((column) => splitList(getCell(row, column))).flatMap(
    (text) => parseIsbn(text) ?? [],
  );
  return [...new Set(isbns)].slice(0, MAX_BOOK_ISBNS);
}

function listGenreNames(row: CsvRow): string[] {
  return splitList(getCell(row, ...GENRE_COLUMNS)).map((name) =>
    normalizeSearchText(name).replace(/ /g, '-'),
  );
}

function findGenre(row: CsvRow): Genre | null {
  return listGenreNames(row).flatMap((name) => GENRES.filter((genre) => genre === name))[0] ?? null;
}

function isErotica(row: CsvRow): boolean {
  return (
    /^(1|true|yes)\b/i.test(getCell(row, 'is_erotica')) || listGenreNames(row).includes('erotica')
  );
}

/** `sourceName` starts each rejection message. */
export function parseBookRows(rows: CsvRow[], sourceName: string): BookList {
  const bookList: BookList = { rows: [], rejections: [] };
  for (const row of rows) {
    const location = `${sourceName}: row ${row.rowNumber}`;
    const title = getCell(row, 'title');
    // Later names in a "|" list are mostly translators and illustrators.
    const [author = ''] = splitList(getCell(row, ...AUTHOR_COLUMNS));
    const fields: Record<string, unknown> = {
      id: createBookId(title, author),
      source: 'catalog',
      title,
      author,
      year: parseInteger(getCell(row, 'year')),
      genre: findGenre(row),
      // Open data sets write 0 for an unknown page count.
      totalPages: parseInteger(getCell(row, ...PAGE_COLUMNS)) || null,
      hasCover: false,
      series: parseSeries(row),
      isbns: listIsbns(row),
    };
    const result = bookSchema.safeParse(fields);
    if (isErotica(row)) {
      bookList.rejections.push(`${location}: labelled as erotica`);
    } else if (result.success) {
      bookList.rows.push({
        rowNumber: row.rowNumber,
        storedId: getCell(row, 'id'),
        record: {
          book: result.data,
          alternateTitles: splitList(getCell(row, 'alternate_titles')),
          alternateAuthors: splitList(getCell(row, 'alternate_authors')),
        },
      });
    } else {
      const issues = result.error.issues.map(
        ({ path: [field = ''], message }) =>
          `${field} is ${JSON.stringify(fields[field])}: ${message}`,
      );
      bookList.rejections.push(`${location}: ${issues.join('; ')}`);
    }
  }
  return bookList;
}

/** Reads a CSV file of books. Only the title and author columns are required. */
export function readBookList(filePath: string): BookList {
  return parseBookRows(readCsvFile(filePath, ['title', AUTHOR_COLUMNS]), filePath);
}
