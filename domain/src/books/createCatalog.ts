import { openSearchIndex } from '../search/openSearchIndex';
import type { Book } from './book';
import {
  CATALOG_FORMAT,
  type CatalogRecord,
  listRecordDescriptions,
  serializeCatalog,
} from './catalogFile';
import { type BookDescription, listIdentityKeys, parseBookIdentity } from './compareBooks';
import { type BookMatch, selectBestMatch } from './createBookMatcher';
import { searchBookIndex } from './searchBookIndex';

export interface Catalog {
  bookCount: number;
  /** Returns the best-known books. */
  listPopularBooks(limit: number): Book[];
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

  return {
    bookCount: index.itemCount,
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
