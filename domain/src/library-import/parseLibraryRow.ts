import {
  type Book,
  bookSchema,
  MAX_AUTHOR_LENGTH,
  MAX_BOOK_ISBNS,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_PAGES,
} from '../books/book';
import { parseIsbn } from '../books/isbn';
import { parseSeriesText, splitSeriesSuffix } from '../books/parseBookTitle';
import { MAX_REVIEW_LENGTH } from '../reading-list/listEntry';
import { calculateProgressPercent } from '../reading-list/progress';
import { getShelfFields } from '../reading-list/shelf';
import { normalizeSearchText } from '../search/normalizeSearchText';
import type { ImportedEntry } from './importedEntry';
import { LibraryRowError } from './importErrors';
import type { LibraryRow } from './iterateLibraryRows';
import {
  convertReviewHtml,
  parseFlagCell,
  parseIntegerCell,
  parseLineCell,
  parseRatingCell,
  requireMaxLength,
  requireText,
} from './parseCells';
import { parseRowDates, type RowContext } from './parseRowDates';
import { parseRowMarks } from './parseRowMarks';
import { unescapeSpreadsheetText } from './spreadsheetText';

const MAX_ABSOLUTE_YEAR = 9999;
/** Leaves room for the series that Goodreads appends to a title. */
const MAX_TITLE_CELL_LENGTH = 3 * MAX_TITLE_LENGTH;

const exportedBookSchema = bookSchema.extend({ id: bookSchema.shape.id.uuid() });

type RowTexts = Pick<
  ImportedEntry,
  'title' | 'author' | 'series' | 'volumeNumber' | 'hasSpoilers'
> & {
  review: string;
};

function readOwnTexts({ getCell }: LibraryRow): RowTexts {
  return {
    title: unescapeSpreadsheetText(getCell('title').trim()),
    author: unescapeSpreadsheetText(getCell('author').trim()),
    series: parseSeriesText(unescapeSpreadsheetText(getCell('series').trim())),
    volumeNumber: null,
    review: unescapeSpreadsheetText(getCell('review').trim()),
    hasSpoilers: parseFlagCell(getCell('hasSpoilers')),
  };
}

function readExternalTexts({ getCell }: LibraryRow): RowTexts {
  const fullTitle = parseLineCell(getCell('title'));
  const { title, series, position } =
    fullTitle.length > MAX_TITLE_CELL_LENGTH
      ? { title: fullTitle, series: null, position: null }
      : splitSeriesSuffix(fullTitle);
  const isLaterVolume =
    series !== null &&
    position !== '1' &&
    normalizeSearchText(series.name) === normalizeSearchText(title);
  return {
    title,
    author: parseLineCell(getCell('author')),
    series: series ?? parseSeriesText(parseLineCell(getCell('series'))),
    volumeNumber: isLaterVolume ? position : null,
    review: convertReviewHtml(getCell('review')),
    hasSpoilers: parseFlagCell(getCell('hasSpoilers')) || /<spoiler>/i.test(getCell('review')),
  };
}

/** Goodreads writes 0 for an unknown page count. */
function parsePageCount(cell: string): number | null {
  const pageCount = parseIntegerCell(cell, 'page count', 0, MAX_TOTAL_PAGES);
  return pageCount === 0 ? null : pageCount;
}

function parseExportedBook(
  { getCell }: LibraryRow,
  fields: Pick<Book, 'title' | 'author' | 'year' | 'series' | 'isbns'>,
): Book {
  const { data } = exportedBookSchema.safeParse({
    ...fields,
    id: getCell('bookId').trim(),
    source: getCell('bookSource').trim().toLowerCase(),
    genre: getCell('genre').trim().toLowerCase() || null,
    totalPages: parsePageCount(getCell('bookPages')),
    hasCover: parseFlagCell(getCell('hasCover')),
  });
  if (data === undefined) {
    throw new LibraryRowError('the Inkgrove columns were changed; empty them for this row');
  }
  return data;
}

/** A damaged ISBN, such as a spreadsheet's 9.78044E+12, fails its checksum and is ignored. */
function parseIsbnCells({ getCell }: LibraryRow): string[] {
  const texts = [...getCell('isbn13').split(',', MAX_BOOK_ISBNS), getCell('isbn10')];
  return [...new Set(texts.flatMap((text) => parseIsbn(text) ?? []))].slice(0, MAX_BOOK_ISBNS);
}

function parseProgressCells({
  getCell,
}: LibraryRow): Pick<ImportedEntry, 'totalPages' | 'currentPage' | 'percent'> {
  const totalPages = parsePageCount(getCell('totalPages'));
  const currentPage = parseIntegerCell(getCell('currentPage'), 'current page', 0, MAX_TOTAL_PAGES);
  const percent = parseIntegerCell(getCell('percent').replace('%', ''), 'percent', 0, 100);
  const pagePercent =
    currentPage === null || totalPages === null
      ? 0
      : calculateProgressPercent(currentPage, totalPages);
  return { totalPages, currentPage, percent: percent ?? pagePercent };
}

/** Throws LibraryRowError for a row that cannot be imported. */
export function parseLibraryRow(
  row: LibraryRow,
  context: RowContext,
): { entry: ImportedEntry; adjustments: string[] } {
  const { getCell } = row;
  if (row.hasExtraCells) {
    throw new LibraryRowError('more cells than there are columns');
  }
  if (parseFlagCell(getCell('isDeleted'))) {
    throw new LibraryRowError('the file marks it as deleted');
  }
  const isOwnExport = getCell('bookId').trim() !== '';
  const texts = isOwnExport ? readOwnTexts(row) : readExternalTexts(row);
  if ((texts.title + texts.author + texts.review).includes('\uFFFD')) {
    throw new LibraryRowError('damaged characters; save the file as CSV (UTF-8)');
  }
  const bookFields = {
    title: requireText(texts.title, 'title', MAX_TITLE_LENGTH),
    author: requireText(texts.author, 'author', MAX_AUTHOR_LENGTH),
    year: parseIntegerCell(getCell('year'), 'year', -MAX_ABSOLUTE_YEAR, MAX_ABSOLUTE_YEAR),
    series: texts.series,
    isbns: parseIsbnCells(row),
  };
  const { dates, adjustments } = parseRowDates(row, context, isOwnExport);
  const rowMarks = parseRowMarks(row, context.shelf, isOwnExport);

  const entry = {
    lineNumber: row.lineNumber,
    ...bookFields,
    volumeNumber: texts.volumeNumber,
    exportedBook: isOwnExport ? parseExportedBook(row, bookFields) : null,
    ...getShelfFields(context.shelf),
    ...parseProgressCells(row),
    ...dates,
    ...rowMarks.marks,
    rating: parseRatingCell(getCell('rating')),
    review: requireMaxLength(texts.review, 'review', MAX_REVIEW_LENGTH) || null,
    hasSpoilers: texts.hasSpoilers,
    isPrivate: parseFlagCell(getCell('isPrivate')),
  };
  return { entry, adjustments: [...adjustments, ...rowMarks.adjustments] };
}
