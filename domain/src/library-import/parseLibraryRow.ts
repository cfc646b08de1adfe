import {
  type Book,
  bookSchema,
  MAX_AUTHOR_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_PAGES,
} from '../books/book';
import { MAX_REVIEW_LENGTH } from '../reading-list/listEntry';
import { getShelfFields, type Shelf } from '../reading-list/shelf';
import { normalizeSearchText } from '../search/normalizeSearchText';
import type { ImportedEntry } from './importedEntry';
import { LibraryRowError } from './importErrors';
import type { LibraryRow } from './iterateLibraryRows';
import {
  collapseWhitespace,
  convertReviewHtml,
  parseFlagCell,
  parseIntegerCell,
  parseRatingCell,
  requireMaxLength,
  requireText,
} from './parseCells';
import type { DateOrder } from './parseDateText';
import { parseRowDates } from './parseRowDates';
import { unescapeSpreadsheetText } from './spreadsheetText';

const MAX_ABSOLUTE_YEAR = 9999;
/** Goodreads appends the series to a title: "Catching Fire (The Hunger Games, #2)". */
const SERIES_SUFFIX = / \(([^()#]*)#([\d.–-]+)[^()]*\)$/;

const exportedBookSchema = bookSchema.extend({ id: bookSchema.shape.id.uuid() });

type RowTexts = Pick<ImportedEntry, 'title' | 'author' | 'volumeNumber' | 'hasSpoilers'> & {
  review: string;
};

function readOwnTexts({ getCell }: LibraryRow): RowTexts {
  return {
    title: unescapeSpreadsheetText(getCell('title').trim()),
    author: unescapeSpreadsheetText(getCell('author').trim()),
    volumeNumber: null,
    review: unescapeSpreadsheetText(getCell('review').trim()),
    hasSpoilers: parseFlagCell(getCell('hasSpoilers')),
  };
}

function readExternalTexts({ getCell }: LibraryRow): RowTexts {
  const fullTitle = collapseWhitespace(getCell('title'));
  const title = fullTitle.replace(SERIES_SUFFIX, '');
  const [, seriesName = '', seriesNumber = '1'] = SERIES_SUFFIX.exec(fullTitle) ?? [];
  const isLaterVolume =
    seriesNumber !== '1' && normalizeSearchText(seriesName) === normalizeSearchText(title);
  return {
    title,
    author: collapseWhitespace(getCell('author')),
    volumeNumber: isLaterVolume ? seriesNumber : null,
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
  fields: Pick<Book, 'title' | 'author' | 'year'>,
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

/** Throws LibraryRowError for a row that cannot be imported. */
export function parseLibraryRow(
  row: LibraryRow,
  shelf: Shelf,
  dateOrder: DateOrder | null,
): ImportedEntry {
  const { getCell } = row;
  if (row.hasExtraCells) {
    throw new LibraryRowError('more cells than there are columns');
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
  };

  return {
    lineNumber: row.lineNumber,
    ...bookFields,
    volumeNumber: texts.volumeNumber,
    exportedBook: isOwnExport ? parseExportedBook(row, bookFields) : null,
    ...getShelfFields(shelf),
    totalPages: parsePageCount(getCell('totalPages')),
    currentPage: parseIntegerCell(getCell('currentPage'), 'current page', 0, MAX_TOTAL_PAGES),
    percent: parseIntegerCell(getCell('percent').replace('%', ''), 'percent', 0, 100) ?? 0,
    ...parseRowDates(row, shelf, dateOrder, isOwnExport),
    rating: parseRatingCell(getCell('rating')),
    review: requireMaxLength(texts.review, 'review', MAX_REVIEW_LENGTH) || null,
    hasSpoilers: texts.hasSpoilers,
  };
}
