import { openSearchIndex } from '../search/openSearchIndex';
import { compareAuthors, parseAuthorNames } from './authorNames';
import { type Book, MAX_SERIES_NUMBER } from './book';
import {
  CATALOG_FORMAT,
  type CatalogRecord,
  listRecordDescriptions,
  serializeCatalog,
} from './catalogFile';
import { type BookDescription, listIdentityKeys, parseBookIdentity } from './compareBooks';
import { type BookMatch, selectBestMatch } from './createBookMatcher';
import { type Genre, GENRES } from './genres';
import { getSeriesKey } from './parseBookTitle';
import { searchBookIndex } from './searchBookIndex';

/** More than the longest series or the most prolific author of the bundled list has. */
const MAX_RELATED_BOOK_COUNT = 300;

export interface Catalog {
  /** Returns the best-known books. */
  listPopularBooks(limit: number): Book[];
  /** Returns the best-known books of `genre`. */
  listGenreBooks(genre: Genre, limit: number): Book[];
  /** Returns the books that have one of the people in `author`, best-known first. */
  listAuthorBooks(author: string): Book[];
  /** Returns the books of the series in reading order, unnumbered ones last. */
  listSeriesBooks(seriesName: string): Book[];
  /** Returns the same object on each call for one `bookId`. */
  getBook(bookId: string): Book | null;
  /** Searches titles, authors, series and ISBNs as the reader types. */
  search(query: string, limit: number): Book[];
  /** Returns the book that is certainly this one, however its title and author are written. */
  findMatch(title: string, author: string): Book | null;
  /** Also uses the series and ISBNs, and also returns a match that a reader must confirm. */
  matchBook(book: BookDescription): BookMatch<Book> | null;
}

/** Opens the bytes of catalog.inkdata, which hold the index. Throws for any other file. */
export function loadCatalog(bytes: Uint8Array): Catalog {
  const index = openSearchIndex(bytes, CATALOG_FORMAT);
  const requestedBooksById = new Map<string, Book | null>();

  function getBook(bookId: string): Book | null {
    if (!requestedBooksById.has(bookId)) {
      const record = index.findByKey(bookId).find(({ book }) => book.id === bookId);
      requestedBooksById.set(bookId, record?.book ?? null);
    }
    return requestedBooksById.get(bookId) ?? null;
  }

  function matchBook(book: BookDescription): BookMatch<Book> | null {
    const identity = parseBookIdentity(book);
    const records = listIdentityKeys(identity).flatMap((key) => index.findByKey(key));
    const recordsById = new Map(records.map((record) => [record.book.id, record]));
    const candidates = [...recordsById.values()].flatMap((record) =>
      listRecordDescriptions(record).map((description) => ({
        item: record.book,
        identity: parseBookIdentity(description),
      })),
    );
    return selectBestMatch(identity, candidates);
  }

  function listGenreBooks(genre: Genre, limit: number): Book[] {
    const genreIndexes = index.getColumn('genre');
    const books: Book[] = [];
    let itemIndex = genreIndexes.indexOf(GENRES.indexOf(genre));
    while (itemIndex !== -1 && books.length < limit) {
      books.push(index.getItem(itemIndex).book);
      itemIndex = genreIndexes.indexOf(GENRES.indexOf(genre), itemIndex + 1);
    }
    return books;
  }

  function listBooksWithWords(words: string): Book[] {
    const options = { limit: MAX_RELATED_BOOK_COUNT, correctsTypos: false };
    return index.search(words, options).map(({ book }) => book);
  }

  function listAuthorBooks(author: string): Book[] {
    const names = parseAuthorNames(author);
    const surnames = author.split(/[,;&]| and /).map(
      (name) =>
        name
          .trim()
          .replace(/ [JS]r\.?$/, '')
          .split(' ')
          .at(-1) ?? '',
    );
    const books = surnames
      .slice(0, names.length)
      .flatMap(listBooksWithWords)
      .filter((book) => compareAuthors(names, parseAuthorNames(book.author)) === 'same');
    return [...new Map(books.map((book) => [book.id, book])).values()];
  }

  function listSeriesBooks(seriesName: string): Book[] {
    const key = getSeriesKey(seriesName);
    const getNumber = ({ series }: Book): number => series?.number ?? MAX_SERIES_NUMBER;
    return listBooksWithWords(key)
      .filter(({ series }) => series !== null && getSeriesKey(series.name) === key)
      .sort((first, second) => getNumber(first) - getNumber(second));
  }

  return {
    listAuthorBooks,
    listSeriesBooks,
    listGenreBooks,
    listPopularBooks: (limit) =>
      Array.from(
        { length: Math.min(limit, index.itemCount) },
        (_, itemIndex) => index.getItem(itemIndex).book,
      ),
    getBook,
    search: (query, limit) => searchBookIndex(index, query, limit),
    findMatch: (title, author) => {
      const match = matchBook({ title, author });
      return match?.similarity === 'same' ? match.item : null;
    },
    matchBook,
  };
}

/** Indexes `records` in memory. */
export function createCatalog(records: CatalogRecord[]): Catalog {
  return loadCatalog(serializeCatalog(records));
}
