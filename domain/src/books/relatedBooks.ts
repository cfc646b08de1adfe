import { compareAuthors, parseAuthorNames } from './authorNames';
import type { Book } from './book';
import { compareBooks } from './compareBooks';
import { getSeriesKey } from './parseBookTitle';

/** Unrelated series share names, so the author is part of the identity. */
export interface SeriesIdentity {
  name: string;
  author: string;
}

/** Keeps the first of each work, whatever its id and spelling. */
function removeDuplicateBooks(books: Book[]): Book[] {
  const uniqueBooks: Book[] = [];
  for (const book of books) {
    const isSame = (other: Book): boolean =>
      other.id === book.id ||
      ((other.source !== 'catalog' || book.source !== 'catalog') &&
        compareBooks(other, book) === 'same');
    if (!uniqueBooks.some(isSame)) {
      uniqueBooks.push(book);
    }
  }
  return uniqueBooks;
}

function compareOptionalNumbers(first: number | null, second: number | null): number {
  return (first ?? Number.MAX_SAFE_INTEGER) - (second ?? Number.MAX_SAFE_INTEGER);
}

/** Returns the series in reading order, unnumbered books last. Earlier `candidates` take priority. */
export function listSeriesBooks({ name, author }: SeriesIdentity, candidates: Book[]): Book[] {
  const seriesKey = getSeriesKey(name);
  const authors = parseAuthorNames(author);
  const books = candidates.filter(
    (book) =>
      book.series !== null &&
      getSeriesKey(book.series.name) === seriesKey &&
      compareAuthors(parseAuthorNames(book.author), authors) !== 'different',
  );
  return removeDuplicateBooks(books).sort(
    (first, second) =>
      compareOptionalNumbers(first.series?.number ?? null, second.series?.number ?? null) ||
      compareOptionalNumbers(first.year, second.year),
  );
}

/**
 * Returns the first later volume that is not finished. A novella such as 2.5 is offered only when
 * no whole volume follows.
 */
export function findNextInSeries(
  book: Book,
  seriesBooks: Book[],
  isFinished: (book: Book) => boolean,
): Book | null {
  const currentNumber = book.series?.number ?? Infinity;
  const laterBooks = seriesBooks.filter(
    (other) => (other.series?.number ?? -1) > currentNumber && !isFinished(other),
  );
  return laterBooks.find(({ series }) => Number.isInteger(series?.number)) ?? laterBooks[0] ?? null;
}

/** Returns the books by any person that `author` names, oldest first. */
export function listAuthorBooks(author: string, candidates: Book[]): Book[] {
  const authors = parseAuthorNames(author);
  const books = candidates.filter(
    (book) => compareAuthors(parseAuthorNames(book.author), authors) === 'same',
  );
  return removeDuplicateBooks(books).sort(
    (first, second) =>
      compareOptionalNumbers(first.year, second.year) ||
      compareOptionalNumbers(first.series?.number ?? null, second.series?.number ?? null),
  );
}

/** Returns one search for each person. It leaves out initials, which sources write differently. */
export function listAuthorQueries(author: string): string[] {
  return parseAuthorNames(author).map((words) =>
    words.filter((word, index) => word.length > 2 || index === words.length - 1).join(' '),
  );
}
